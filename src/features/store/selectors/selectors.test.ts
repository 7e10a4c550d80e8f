import { getHourMs } from '../../../testing/hours';
import { createHarnessWithChild } from '../../../testing/storeHarness';
import {
  deleteProfile,
  endEpisode,
  selectActiveEpisode,
  selectCompletedEpisodes,
  selectDosesBetween,
  selectDoseStatus,
  selectEpisodeById,
  selectEpisodeDoses,
  selectEpisodeSummary,
  selectEpisodeTemperatures,
  selectLastDose,
  selectPreselectedProduct,
  selectProfileById,
  selectProfileEpisodes,
  selectRecentDoses,
} from '..';

/** A completed episode with paracetamol at hours 0 and 4, then an active one with ibuprofen at hour 8. */
function createHarnessWithEntries() {
  const harness = createHarnessWithChild();
  const { dispatch, logDoseAt, logTemperatureAt, profileId } = harness;
  const firstDose = logDoseAt(profileId, 0).dose;
  const secondDose = logDoseAt(profileId, 4).dose;
  const peak = logTemperatureAt(profileId, 1, 39.6).entry;
  logTemperatureAt(profileId, 5, 38);
  const { episodeId } = firstDose;
  dispatch(endEpisode(episodeId, getHourMs(6)));
  const thirdDose = logDoseAt(profileId, 8, {
    drug: 'ibuprofen',
    mg: 160,
  }).dose;
  return { ...harness, episodeId, peak, secondDose, thirdDose };
}

it('selectEpisodeSummary has the peak, the dose counts and the last entry time', () => {
  const { episodeId, getState, peak } = createHarnessWithEntries();
  expect(selectEpisodeSummary(getState(), episodeId)).toEqual({
    peak,
    doseCounts: { paracetamol: 2, ibuprofen: 0 },
    lastEntryAtMs: getHourMs(5),
  });
});

it('selectCompletedEpisodes lists the newest first', () => {
  const { dispatch, episodeId, getState, thirdDose } =
    createHarnessWithEntries();
  dispatch(endEpisode(thirdDose.episodeId));
  expect(selectCompletedEpisodes(getState()).map(({ id }) => id)).toEqual([
    thirdDose.episodeId,
    episodeId,
  ]);
});

it('selectDosesBetween spans episodes and includes both bounds', () => {
  const { getState, profileId, secondDose, thirdDose } =
    createHarnessWithEntries();
  expect(
    selectDosesBetween(getState(), profileId, getHourMs(4), getHourMs(8)),
  ).toEqual([secondDose, thirdDose]);
});

it('selectRecentDoses excludes a dose exactly 24 h old', () => {
  const { getState, profileId, setHour, thirdDose } =
    createHarnessWithEntries();
  setHour(28);
  expect(selectRecentDoses(getState(), profileId)).toEqual([thirdDose]);
});

it('selectLastDose ignores a back-dated dose in a later episode', () => {
  const { getState, logDoseAt, profileId, secondDose } =
    createHarnessWithEntries();
  logDoseAt(profileId, -30);
  expect(selectLastDose(getState(), profileId, 'paracetamol')).toEqual(
    secondDose,
  );
});

it('selectDoseStatus reports a last dose older than 24 h', () => {
  const { getState, profileId, setHour } = createHarnessWithEntries();
  setHour(30);
  expect(selectDoseStatus(getState(), profileId, 'paracetamol')).toMatchObject({
    lastDoseAtMs: getHourMs(4),
    windowDoseCount: 0,
  });
});

it('selectDoseStatus allows the dose on the tick that ends the wait', () => {
  const { getState, profileId, setHour } = createHarnessWithEntries();
  const getReason = () =>
    selectDoseStatus(getState(), profileId, 'ibuprofen')?.blockingReason;
  expect(getReason()).toBe('early');
  setHour(14);
  expect(getReason()).toBeNull();
});

describe.each([
  [
    'selectProfileById',
    (state, ids) => selectProfileById(state, ids.profileId),
    undefined,
  ],
  [
    'selectEpisodeById',
    (state, ids) => selectEpisodeById(state, ids.episodeId),
    undefined,
  ],
  [
    'selectActiveEpisode',
    (state, ids) => selectActiveEpisode(state, ids.profileId),
    undefined,
  ],
  [
    'selectProfileEpisodes',
    (state, ids) => selectProfileEpisodes(state, ids.profileId),
    [],
  ],
  ['selectCompletedEpisodes', state => selectCompletedEpisodes(state), []],
  [
    'selectEpisodeDoses',
    (state, ids) => selectEpisodeDoses(state, ids.episodeId),
    [],
  ],
  [
    'selectEpisodeTemperatures',
    (state, ids) => selectEpisodeTemperatures(state, ids.episodeId),
    [],
  ],
  [
    'selectEpisodeSummary',
    (state, ids) => selectEpisodeSummary(state, ids.episodeId),
    {
      peak: null,
      doseCounts: { paracetamol: 0, ibuprofen: 0 },
      lastEntryAtMs: null,
    },
  ],
  [
    'selectDosesBetween',
    (state, ids) => selectDosesBetween(state, ids.profileId, 0, Infinity),
    [],
  ],
  [
    'selectRecentDoses',
    (state, ids) => selectRecentDoses(state, ids.profileId),
    [],
  ],
  [
    'selectLastDose',
    (state, ids) => selectLastDose(state, ids.profileId, 'ibuprofen'),
    undefined,
  ],
  [
    'selectPreselectedProduct',
    (state, ids) => selectPreselectedProduct(state, ids.profileId, 'ibuprofen'),
    null,
  ],
  [
    'selectDoseStatus',
    (state, ids) => selectDoseStatus(state, ids.profileId, 'ibuprofen'),
    undefined,
  ],
])('%s', (_name, select, expectedEmptyResult) => {
  it("keeps its identity across a tick and another person's dose", () => {
    const harness = createHarnessWithEntries();
    const expectedResult = select(harness.getState(), harness);
    const profileId = harness.addChild({ name: 'Leo' });
    const { episodeId } = harness.logDoseAt(profileId, 10).dose;
    harness.setHour(11);
    select(harness.getState(), { profileId, episodeId });
    expect(select(harness.getState(), harness)).toBe(expectedResult);
  });

  it('tolerates a deleted id', () => {
    const harness = createHarnessWithEntries();
    harness.dispatch(deleteProfile(harness.profileId));
    expect(select(harness.getState(), harness)).toEqual(expectedEmptyResult);
  });
});
