import {
  selectAreEarlierDosesUnknown,
  selectDoseStatus,
} from '../../../features/store';
import { DRUGS } from '../../../shared/schemas';
import type { Phone } from '../createPhone';
import { findTileProduct, getDoses } from '../expected/data';
import {
  calculateTile,
  calculateLimits,
  findFlagReason,
} from '../expected/dosing';
import { areEarlierDosesUnknown } from '../expected/storage';
import { expectEqual } from './records';

export function listExpectedTiles(phone: Phone) {
  const { data } = phone;
  const localDate = phone.getLocalDate();
  return data.profiles.flatMap(profile =>
    DRUGS.map(drug => {
      const doses = getDoses(data, profile.id, drug);
      const limits = calculateLimits(profile, drug, localDate);
      const product = findTileProduct(data, profile.id, drug);
      return {
        profile,
        drug,
        doses,
        limits,
        status: calculateTile(doses, limits, product, phone.getMinuteMs()),
      };
    }),
  );
}

export function checkTiles(phone: Phone): void {
  const state = phone.app.store.getState();
  for (const { profile, drug, limits, status } of listExpectedTiles(phone)) {
    const actual = {
      profile,
      drug,
      ...selectDoseStatus(state, profile.id, drug),
    };
    expectEqual(actual, { ...actual, ...status, limits });
    phone.countEvent(`tile ${status.blockingReason ?? 'allowed'}`);
  }
  expectEqual(
    { areEarlierDosesUnknown: selectAreEarlierDosesUnknown(state) },
    { areEarlierDosesUnknown: areEarlierDosesUnknown(phone) },
  );
}

export function checkFlags(phone: Phone): void {
  const expectedFlags = {};
  for (const { id } of phone.data.profiles) {
    for (const doses of DRUGS.map(drug => getDoses(phone.data, id, drug))) {
      for (const dose of doses) {
        const flagReason = findFlagReason(dose, doses);
        expectedFlags[dose.id] = { flagged: flagReason !== null, flagReason };
        phone.countEvent(`flag ${flagReason ?? 'none'}`);
      }
    }
  }
  const actualFlags = Object.fromEntries(
    phone
      .getCollections()
      .doses.map(({ id, flagged, flagReason }) => [
        id,
        { flagged, flagReason },
      ]),
  );
  expectEqual(actualFlags, expectedFlags);
}
