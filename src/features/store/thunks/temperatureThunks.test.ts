import { getHourMs, getHourTimestamp } from '../../../testing/hours';
import {
  createHarnessWithChild,
  toTemperatureInput,
} from '../../../testing/storeHarness';
import {
  deleteTemperature,
  editTemperature,
  endEpisode,
  selectEpisodeTemperatures,
} from '..';

function createHarnessWithTemperature() {
  const harness = createHarnessWithChild();
  const { dispatch, profileId } = harness;
  const { entry } = harness.logTemperatureAt(profileId, 4);
  return {
    ...harness,
    entry,
    dispatchEdit: changes =>
      dispatch(
        editTemperature(entry, {
          ...toTemperatureInput(entry, profileId),
          ...changes,
        }),
      ),
    getStoredEntry: () =>
      harness.getCollections().temperatures.find(({ id }) => id === entry.id),
    getStartedAt: () => harness.getActiveEpisode(profileId).startedAt,
  };
}

it('sorts readings by time, and those of one minute in the order logged', () => {
  const { entry, getState, logTemperatureAt, profileId } =
    createHarnessWithTemperature();
  logTemperatureAt(profileId, 4, 39);
  logTemperatureAt(profileId, 2, 37);
  expect(
    selectEpisodeTemperatures(getState(), entry.episodeId).map(
      ({ celsius }) => celsius,
    ),
  ).toEqual([37, 38.5, 39]);
});

it('keeps the entered Fahrenheit value', () => {
  const { dispatchEdit, getStoredEntry } = createHarnessWithTemperature();
  dispatchEdit({ celsius: 38.3, enteredFahrenheit: 101 });
  expect(getStoredEntry()).toMatchObject({
    celsius: 38.3,
    enteredFahrenheit: 101,
  });
});

it('throws for a reading out of range', () => {
  const { dispatchEdit, entry, getStoredEntry } =
    createHarnessWithTemperature();
  expect(() => dispatchEdit({ celsius: 44 })).toThrow();
  expect(getStoredEntry()).toBe(entry);
});

describe("the episode's start", () => {
  it('moves back to a back-dated entry', () => {
    const { getStartedAt, logDoseAt, profileId } =
      createHarnessWithTemperature();
    logDoseAt(profileId, 1);
    expect(getStartedAt()).toBe(getHourTimestamp(1));
  });

  it('follows the first remaining entry after a deletion', () => {
    const { dispatch, entry, getStartedAt, logDoseAt, profileId } =
      createHarnessWithTemperature();
    logDoseAt(profileId, 7);
    dispatch(deleteTemperature(entry));
    expect(getStartedAt()).toBe(getHourTimestamp(7));
  });

  it('follows the only entry when it moves later', () => {
    const { dispatchEdit, getStartedAt } = createHarnessWithTemperature();
    dispatchEdit({ takenAtMs: getHourMs(9) });
    expect(getStartedAt()).toBe(getHourTimestamp(9));
  });

  it('stays when the only entry is deleted', () => {
    const { dispatch, entry, getStartedAt } = createHarnessWithTemperature();
    dispatch(deleteTemperature(entry));
    expect(getStartedAt()).toBe(getHourTimestamp(4));
  });
});

describe('an entry moved to another person', () => {
  function setUpSibling(endedAtHour) {
    const harness = createHarnessWithTemperature();
    const siblingId = harness.addChild({ name: 'Leo' });
    const completedId = harness.logTemperatureAt(siblingId, 1).entry.episodeId;
    harness.dispatch(endEpisode(completedId, getHourMs(endedAtHour)));
    return { ...harness, siblingId, completedId };
  }

  it('joins the episode that covers its time', () => {
    const {
      completedId,
      dispatchEdit,
      getStoredEntry,
      logTemperatureAt,
      siblingId,
    } = setUpSibling(5);
    logTemperatureAt(siblingId, 9);
    dispatchEdit({ profileId: siblingId });
    expect(getStoredEntry()?.episodeId).toBe(completedId);
  });

  it('joins the active episode when none covers its time', () => {
    const { dispatchEdit, getStoredEntry, logTemperatureAt, siblingId } =
      setUpSibling(2);
    const activeId = logTemperatureAt(siblingId, 9).entry.episodeId;
    dispatchEdit({ profileId: siblingId });
    expect(getStoredEntry()?.episodeId).toBe(activeId);
  });

  it('starts an episode when none is active', () => {
    const { dispatchEdit, getActiveEpisode, getStoredEntry, siblingId } =
      setUpSibling(2);
    dispatchEdit({ profileId: siblingId });
    expect(getActiveEpisode(siblingId)).toMatchObject({
      id: getStoredEntry()?.episodeId,
      startedAt: getHourTimestamp(4),
    });
  });
});
