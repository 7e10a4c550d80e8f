import fc from 'fast-check';

import { collectionsSchema } from '../../shared/schemas';
import {
  createHarnessWithChild,
  createLiquidStrength,
  getHourMs,
  toDoseInput,
  toTemperatureInput,
} from '../../testing/storeHarness';
import { findStoredFlagReasons } from '../dosing';
import {
  buildRecordsState,
  deleteDose,
  deleteEpisode,
  deleteTemperature,
  editDose,
  editTemperature,
  endEpisode,
  flattenRecords,
  reopenEpisode,
  resetEpisode,
} from '.';

const pickItem = (items, index) => items[index % items.length];

/** Each operation returns its undo, if it has one. */
const OPERATIONS = {
  logDose: ({ logDoseAt }, { profileId, hourCount, index }) =>
    logDoseAt(profileId, hourCount, {
      strength: createLiquidStrength(20 + (index % 3)),
    }).undo,
  logTemperature: ({ logTemperatureAt }, { profileId, hourCount }) =>
    logTemperatureAt(profileId, hourCount).undo,
  editDose: ({ dispatch }, { dose, profileId, hourCount }) =>
    dose &&
    dispatch(
      editDose(dose, {
        ...toDoseInput(dose, profileId),
        givenAtMs: getHourMs(hourCount),
      }),
    ),
  editTemperature: ({ dispatch }, { reading, profileId, hourCount }) =>
    reading &&
    dispatch(
      editTemperature(reading, {
        ...toTemperatureInput(reading, profileId),
        takenAtMs: getHourMs(hourCount),
      }),
    ),
  deleteDose: ({ dispatch }, { dose }) => dose && dispatch(deleteDose(dose)),
  deleteTemperature: ({ dispatch }, { reading }) =>
    reading && dispatch(deleteTemperature(reading)),
  endEpisode: ({ dispatch }, { episode }) =>
    episode && dispatch(endEpisode(episode.id)),
  reopenEpisode: ({ dispatch }, { episode }) =>
    episode && dispatch(reopenEpisode(episode.id)),
  resetEpisode: ({ dispatch }, { episode }) =>
    episode && dispatch(resetEpisode(episode.id)),
  deleteEpisode: ({ dispatch }, { episode }) =>
    episode && dispatch(deleteEpisode(episode.id)),
  setClock: ({ setHour }, { hourCount }) => setHour(hourCount),
  undo: ({ dispatch }, { undo }) => undo && dispatch(undo),
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    fc.constantFrom(...Object.keys(OPERATIONS)),
    fc.constantFrom('logDose', 'undo'),
  ),
  index: fc.nat(100),
  profileIndex: fc.nat(1),
  hourCount: fc.nat(60),
});

function expectInvariants(harness, profileIds) {
  const collections = harness.getCollections();
  expect(collectionsSchema.parse(collections)).toEqual(collections);

  // Rebuilding throws on an orphan, and alters a second active episode, wrong bounds or a wrong order.
  const rebuilt = flattenRecords(
    buildRecordsState(collections, []),
    collections.products,
  );
  expect(rebuilt).toEqual(collections);

  for (const doses of profileIds.map(harness.getDoses)) {
    expect(doses.map(dose => dose.flagReason)).toEqual(
      doses.map(dose => findStoredFlagReasons(dose, doses)[0] ?? null),
    );
  }
}

it('keeps the invariants through any sequence of changes and undos', () => {
  const property = fc.property(
    fc.array(stepArbitrary, { minLength: 30, maxLength: 50 }),
    steps => {
      const harness = createHarnessWithChild();
      const profileIds = [harness.profileId, harness.addChild({ name: 'Leo' })];
      const undos = [];
      for (const step of steps) {
        const { doses, temperatures, episodes } = harness.getCollections();
        const result = OPERATIONS[step.name](harness, {
          ...step,
          profileId: profileIds[step.profileIndex],
          dose: pickItem(doses, step.index),
          reading: pickItem(temperatures, step.index),
          episode: pickItem(episodes, step.index),
          undo: pickItem(undos.slice(-5), step.index),
        });
        if (typeof result === 'function') {
          undos.push(result);
        }
        expectInvariants(harness, profileIds);
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 20 });
});
