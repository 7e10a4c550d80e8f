import { getHourMs, getHourTimestamp } from '../../../testing/hours';
import { createHarnessWithChild } from '../../../testing/storeHarness';
import {
  deleteEpisode,
  endEpisode,
  reopenEpisode,
  resetEpisode,
  selectDoseStatus,
  selectEpisodeById,
  updateEpisodeNote,
} from '..';

function createHarnessWithEpisode() {
  const harness = createHarnessWithChild();
  harness.logTemperatureAt(harness.profileId, 4);
  const { episodeId } = harness.logDoseAt(harness.profileId, 8).dose;
  return {
    ...harness,
    episodeId,
    getEpisode: () => selectEpisodeById(harness.getState(), episodeId),
  };
}

describe('endEpisode', () => {
  it.each([
    ['now by default', undefined, 10],
    ['at the given time', getHourMs(9), 9],
    ['no earlier than the last entry', getHourMs(5), 8],
  ])('ends %s', (_name, endedAtMs, expectedHour) => {
    const { dispatch, episodeId, getEpisode } = createHarnessWithEpisode();
    dispatch(endEpisode(episodeId, endedAtMs));
    expect(getEpisode()).toMatchObject({
      status: 'completed',
      endedAt: getHourTimestamp(expectedHour),
    });
  });

  it('ends an empty episode no earlier than its start', () => {
    const { dispatch, episodeId, getEpisode, setHour } =
      createHarnessWithEpisode();
    dispatch(resetEpisode(episodeId));
    setHour(1);
    dispatch(endEpisode(episodeId));
    expect(getEpisode()?.endedAt).toBe(getHourTimestamp(4));
  });

  it('keeps the timers', () => {
    const { dispatch, episodeId, getState, profileId } =
      createHarnessWithEpisode();
    dispatch(endEpisode(episodeId));
    expect(
      selectDoseStatus(getState(), profileId, 'paracetamol')?.nextAllowedAtMs,
    ).toBe(getHourMs(12));
  });

  it('is undone', () => {
    const { dispatch, episodeId, getEpisode } = createHarnessWithEpisode();
    dispatch(dispatch(endEpisode(episodeId)));
    expect(getEpisode()).toMatchObject({ status: 'active', endedAt: null });
  });

  it('merges an episode started meanwhile when undone', () => {
    const { dispatch, episodeId, getCollections, logDoseAt, profileId } =
      createHarnessWithEpisode();
    const undo = dispatch(endEpisode(episodeId));
    logDoseAt(profileId, 10);
    dispatch(undo);
    expect(getCollections()).toMatchObject({
      episodes: [{ id: episodeId, status: 'active' }],
      doses: [{ episodeId }, { episodeId }],
    });
  });
});

describe('reopenEpisode', () => {
  it('makes a completed episode active', () => {
    const { dispatch, episodeId, getEpisode } = createHarnessWithEpisode();
    dispatch(endEpisode(episodeId));
    expect(dispatch(reopenEpisode(episodeId))).toBe(true);
    expect(getEpisode()).toMatchObject({ status: 'active', endedAt: null });
  });

  it('is refused while another episode is active', () => {
    const { dispatch, episodeId, getEpisode, logTemperatureAt, profileId } =
      createHarnessWithEpisode();
    dispatch(endEpisode(episodeId));
    logTemperatureAt(profileId, 10);
    expect(dispatch(reopenEpisode(episodeId))).toBe(false);
    expect(getEpisode()?.status).toBe('completed');
  });
});

it.each([
  [' Ear infection ', 'Ear infection'],
  [' ', null],
])('updateEpisodeNote stores %p as %p', (text, expectedNote) => {
  const { dispatch, episodeId, getEpisode } = createHarnessWithEpisode();
  dispatch(updateEpisodeNote(episodeId, 'Cold'));
  dispatch(updateEpisodeNote(episodeId, text));
  expect(getEpisode()?.note).toBe(expectedNote);
});

it('resetEpisode removes the entries and keeps the episode', () => {
  const { dispatch, episodeId, getCollections } = createHarnessWithEpisode();
  dispatch(resetEpisode(episodeId));
  expect(getCollections()).toMatchObject({
    episodes: [{ id: episodeId }],
    doses: [],
    temperatures: [],
  });
});

it('deleteEpisode removes the episode and its entries', () => {
  const { dispatch, episodeId, getCollections } = createHarnessWithEpisode();
  dispatch(deleteEpisode(episodeId));
  expect(getCollections()).toMatchObject({
    episodes: [],
    doses: [],
    temperatures: [],
  });
});
