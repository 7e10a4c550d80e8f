import fc from 'fast-check';
import uuid from 'react-native-uuid';

import { DRUGS } from '../../shared/schemas';
import { exportText, importText, sendFile } from '../../testing/handover';
import { getHourMs } from '../../testing/hours';
import { createStoreHarness, toDoseInput } from '../../testing/storeHarness';
import { createLiquidStrength } from '../dosing';
import {
  deleteDose,
  deleteEpisode,
  editDose,
  endEpisode,
  reopenEpisode,
  resetEpisode,
  selectDoseStatus,
  updateEpisodeNote,
  updateProfile,
} from '../store';
import { isEmptySummary } from '.';

const RUN_OPTIONS = { seed: 1, numRuns: 60 };
const TWIN_NAMES = ['Mia', 'Leo'];

const pickItem = (items, index) => items[index % items.length];

const OPERATIONS = {
  logDose: ({ phone, profile, hourCount, index }) =>
    phone.logDoseAt(profile.id, hourCount, {
      drug: pickItem(DRUGS, index),
      strength: createLiquidStrength(100 + 5 * (index % 3), 5),
    }),
  logTemperature: ({ phone, profile, hourCount }) =>
    phone.logTemperatureAt(profile.id, hourCount),
  editOrMoveDose: ({ phone, dose, profile, hourCount, index }) =>
    dose &&
    phone.dispatch(
      editDose(dose, {
        ...toDoseInput(dose, profile.id),
        ...pickItem(
          [{}, { givenAtMs: getHourMs(hourCount) }, { mg: 100 + index }],
          index,
        ),
      }),
    ),
  deleteDose: ({ phone, dose }) => dose && phone.dispatch(deleteDose(dose)),
  endEpisode: ({ phone, episode }) =>
    episode && phone.dispatch(endEpisode(episode.id)),
  changeEpisode: ({ phone, episode, index }) =>
    episode &&
    phone.dispatch(
      pickItem(
        [
          reopenEpisode,
          resetEpisode,
          deleteEpisode,
          id => updateEpisodeNote(id, `Note ${index}.`),
        ],
        index,
      )(episode.id),
    ),
  updateProfile: ({ phone, profile, index }) =>
    phone.dispatch(
      updateProfile(
        profile.id,
        pickItem(
          [
            { weightKg: 14 + index },
            { isAdultOverride: pickItem([true, false, null], index) },
            { excludedDrugs: ['ibuprofen'] },
            { excludedDrugs: [] },
          ],
          index,
        ),
      ),
    ),
  // People created separately are matched by these fields.
  correctIdentity: ({ phone, profile, index, areCreatedSeparately }) =>
    areCreatedSeparately ||
    phone.dispatch(
      updateProfile(
        profile.id,
        pickItem(
          [
            { name: `Name ${index}` },
            { birthDate: `20${10 + (index % 16)}-05-01` },
          ],
          index,
        ),
      ),
    ),
  receiveFile: ({ phone, otherPhone }) => sendFile(otherPhone, phone),
};

const historyArbitrary = fc.record({
  areCreatedSeparately: fc.boolean(),
  steps: fc.array(
    fc.record({
      name: fc.oneof(
        fc.constantFrom(...Object.keys(OPERATIONS)),
        fc.constantFrom(
          'logDose',
          'editOrMoveDose',
          'endEpisode',
          'receiveFile',
        ),
      ),
      phoneIndex: fc.nat(1),
      profileIndex: fc.nat(1),
      index: fc.nat(47),
      // The clocks often stand still, so that `updatedAt` ties.
      elapsedHours: fc.constantFrom(0, 0, 1),
      backdatedHours: fc.nat(3),
    }),
    { minLength: 10, maxLength: 30 },
  ),
});

/** Deterministic, in an order unrelated to that of creation. */
function seedIds() {
  let count = 0;
  jest.spyOn(uuid, 'v4').mockImplementation(() => {
    count += 1;
    return `id-${(count * 37) % 101}-${count}`;
  });
}

function replayHistory({ areCreatedSeparately, steps }) {
  seedIds();
  const phones = [createStoreHarness(), createStoreHarness()];
  TWIN_NAMES.forEach(name => phones[0].addChild({ name }));
  if (areCreatedSeparately) {
    TWIN_NAMES.forEach(name => phones[1].addChild({ name, weightKg: 17 }));
  } else {
    sendFile(phones[0], phones[1]);
  }

  let nowHours = 10;
  for (const step of steps) {
    nowHours += step.elapsedHours;
    phones.forEach(({ setHour }) => setHour(nowHours));
    const phone = phones[step.phoneIndex];
    const { profiles, doses, episodes } = phone.getCollections();
    OPERATIONS[step.name]({
      phone,
      otherPhone: phones[1 - step.phoneIndex],
      profile: profiles[step.profileIndex],
      dose: pickItem(doses, step.index),
      episode: pickItem(episodes, step.index),
      index: step.index,
      areCreatedSeparately,
      hourCount: nowHours - step.backdatedHours,
    });
  }
  return phones;
}

/** The volume is left out, since each phone keeps its own bottle. */
function getTimers(phone) {
  return phone.getCollections().profiles.map(({ id, name }) => ({
    name,
    flags: Object.fromEntries(
      phone.getDoses(id).map(dose => [dose.id, dose.flagReason]),
    ),
    statuses: DRUGS.map(drug => ({
      ...selectDoseStatus(phone.getState(), id, drug),
      volumeMl: null,
      deliveredMg: null,
    })),
  }));
}

const SWAP_ORDERS = [
  ([first, second]) => [sendFile(first, second), sendFile(second, first)],
  ([first, second]) => [sendFile(second, first), sendFile(first, second)],
  phones => {
    const texts = phones.map(phone => exportText(phone));
    return [importText(phones[0], texts[1]), importText(phones[1], texts[0])];
  },
];

afterEach(() => jest.restoreAllMocks());

it('gives both phones the same timers and flags, in whichever order they swap files', () => {
  const property = fc.property(historyArbitrary, history => {
    const [expectedTimers, ...otherTimers] = SWAP_ORDERS.flatMap(swapFiles => {
      const phones = replayHistory(history);
      swapFiles(phones);
      return phones.map(getTimers);
    });
    otherTimers.forEach(timers => expect(timers).toEqual(expectedTimers));
  });
  fc.assert(property, RUN_OPTIONS);
});

it('changes and asks nothing when a file is imported again', () => {
  const property = fc.property(historyArbitrary, history => {
    const [phone, otherPhone] = replayHistory(history);
    sendFile(otherPhone, phone);
    const expectedCollections = phone.getCollections();
    const result = sendFile(otherPhone, phone);
    expect(phone.getCollections()).toEqual(expectedCollections);
    expect(isEmptySummary(result)).toBe(true);
    expect(result.questionCount).toBe(0);
  });
  fc.assert(property, RUN_OPTIONS);
});

it('keeps every entry of both phones, once', () => {
  const getEntryIds = phone => {
    const { doses, temperatures } = phone.getCollections();
    return [...doses, ...temperatures].map(({ id }) => id).sort();
  };
  const property = fc.property(historyArbitrary, history => {
    const phones = replayHistory(history);
    const expectedIds = [...new Set(phones.flatMap(getEntryIds))].sort();
    sendFile(phones[1], phones[0]);
    expect(getEntryIds(phones[0])).toEqual(expectedIds);
  });
  fc.assert(property, RUN_OPTIONS);
});

it('never reports nothing new for an import that changes a timer', () => {
  const property = fc.property(historyArbitrary, history => {
    const [phone, otherPhone] = replayHistory(history);
    sendFile(otherPhone, phone);
    const timersBefore = getTimers(otherPhone);
    const { people } = sendFile(phone, otherPhone);
    const { profiles } = otherPhone.getCollections();
    const isUnlisted = (_timers, index) =>
      !people.some(({ profile }) => profile.id === profiles[index].id);
    expect(getTimers(otherPhone).filter(isUnlisted)).toEqual(
      timersBefore.filter(isUnlisted),
    );
  });
  fc.assert(property, RUN_OPTIONS);
});
