import { getHourMs, getHourTimestamp } from '../../../testing/hours';
import {
  createHarnessWithChild,
  toDoseInput,
} from '../../../testing/storeHarness';
import {
  allDataDeleted,
  backupImported,
  deleteDose,
  deleteEpisode,
  deleteProfile,
  deleteTemperature,
  editDose,
  endEpisode,
  resetEpisode,
} from '..';

describe('undoing a log', () => {
  it('removes the episode that the entry started', () => {
    const { dispatch, getCollections, logTemperatureAt, profileId } =
      createHarnessWithChild();
    dispatch(logTemperatureAt(profileId, 10).undo);
    expect(getCollections()).toMatchObject({ episodes: [], temperatures: [] });
  });

  it('keeps that episode when it has a later entry', () => {
    const { dispatch, getCollections, logDoseAt, logTemperatureAt, profileId } =
      createHarnessWithChild();
    const { undo } = logDoseAt(profileId, 9);
    const { entry } = logTemperatureAt(profileId, 10);
    dispatch(undo);
    expect(getCollections()).toMatchObject({
      episodes: [{ startedAt: getHourTimestamp(10) }],
      doses: [],
      temperatures: [entry],
    });
  });

  it('restores the start of a reset episode after a back-dated entry', () => {
    const { dispatch, getActiveEpisode, logDoseAt, profileId } =
      createHarnessWithChild();
    dispatch(resetEpisode(logDoseAt(profileId, 9).dose.episodeId));
    dispatch(logDoseAt(profileId, 2).undo);
    expect(getActiveEpisode(profileId).startedAt).toBe(getHourTimestamp(9));
  });

  it('finds an entry that has moved to another person', () => {
    const { addChild, dispatch, getCollections, logDoseAt, profileId } =
      createHarnessWithChild();
    const { dose, undo } = logDoseAt(profileId, 9);
    dispatch(editDose(dose, toDoseInput(dose, addChild())));
    dispatch(undo);
    expect(getCollections().doses).toEqual([]);
  });
});

describe('undoing a deletion', () => {
  it('restores two deleted doses with their flags and the start', () => {
    const { dispatch, getActiveEpisode, getDoses, logDoseAt, profileId } =
      createHarnessWithChild();
    const doses = [logDoseAt(profileId, 8).dose, logDoseAt(profileId, 10).dose];
    const undos = doses.map(dose => dispatch(deleteDose(dose)));
    undos.forEach(undo => dispatch(undo));
    expect(getDoses(profileId)).toEqual(
      doses.map(dose => ({ ...dose, updatedAt: expect.any(String) })),
    );
    expect(getActiveEpisode(profileId).startedAt).toBe(getHourTimestamp(8));
  });

  it("starts an episode when the entry's own was removed by another undo", () => {
    const {
      dispatch,
      getActiveEpisode,
      getCollections,
      logDoseAt,
      logTemperatureAt,
      profileId,
    } = createHarnessWithChild();
    const undoLog = logDoseAt(profileId, 9).undo;
    const undoDeletion = dispatch(
      deleteTemperature(logTemperatureAt(profileId, 10).entry),
    );
    dispatch(undoLog);
    dispatch(undoDeletion);
    expect(getCollections().temperatures).toMatchObject([
      { episodeId: getActiveEpisode(profileId).id },
    ]);
  });
});

describe('undoing an edit', () => {
  it('restores the entry with a later updatedAt', () => {
    const { dispatch, getDoses, logDoseAt, profileId, setHour } =
      createHarnessWithChild();
    const { dose } = logDoseAt(profileId, 9);
    const undo = dispatch(
      editDose(dose, { ...toDoseInput(dose, profileId), mg: 500 }),
    );
    setHour(11);
    dispatch(undo);
    expect(getDoses(profileId)).toEqual([
      { ...dose, updatedAt: getHourTimestamp(11) },
    ]);
  });

  it('restores the end of a completed episode that the edit extended', () => {
    const { dispatch, getCollections, logDoseAt, profileId } =
      createHarnessWithChild();
    const { dose } = logDoseAt(profileId, 2);
    dispatch(endEpisode(dose.episodeId, getHourMs(4)));
    const input = { ...toDoseInput(dose, profileId), givenAtMs: getHourMs(9) };
    dispatch(dispatch(editDose(dose, input)));
    expect(getCollections().episodes).toMatchObject([
      { endedAt: getHourTimestamp(4) },
    ]);
  });

  it('removes the episode that a move started', () => {
    const { addChild, dispatch, getCollections, logDoseAt, profileId } =
      createHarnessWithChild();
    const { dose } = logDoseAt(profileId, 9);
    dispatch(dispatch(editDose(dose, toDoseInput(dose, addChild()))));
    expect(getCollections()).toMatchObject({
      episodes: [{ profileId }],
      doses: [{ episodeId: dose.episodeId }],
    });
  });

  it('does not restore an entry deleted meanwhile', () => {
    const { dispatch, getDoses, logDoseAt, profileId } =
      createHarnessWithChild();
    const { dose } = logDoseAt(profileId, 9);
    const undo = dispatch(
      editDose(dose, { ...toDoseInput(dose, profileId), mg: 200 }),
    );
    dispatch(deleteDose(dose));
    dispatch(undo);
    expect(getDoses(profileId)).toEqual([]);
  });
});

it('runs an undo at most once', () => {
  const { dispatch, getDoses, logDoseAt, profileId } = createHarnessWithChild();
  const { dose } = logDoseAt(profileId, 9);
  const undo = dispatch(deleteDose(dose));
  dispatch(undo);
  dispatch(deleteDose(dose));
  dispatch(undo);
  expect(getDoses(profileId)).toEqual([]);
});

it.each([
  ['resetEpisode', ({ episodeId }) => resetEpisode(episodeId)],
  ['deleteEpisode', ({ episodeId }) => deleteEpisode(episodeId)],
  ['deleteProfile', ({ profileId }) => deleteProfile(profileId)],
  ['backupImported', ({ state }) => backupImported(state)],
  ['allDataDeleted', () => allDataDeleted()],
])('%s cancels the pending undos', (_name, createAction) => {
  const { dispatch, getState, logDoseAt, profileId } = createHarnessWithChild();
  const { dose } = logDoseAt(profileId, 9);
  const undos = [
    dispatch(deleteDose(dose)),
    dispatch(endEpisode(dose.episodeId)),
  ];
  dispatch(
    createAction({ profileId, episodeId: dose.episodeId, state: getState() }),
  );
  const expectedState = getState();
  undos.forEach(undo => dispatch(undo));
  expect(getState()).toBe(expectedState);
});
