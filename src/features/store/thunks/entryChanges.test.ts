import {
  createHarnessWithChild,
  toDoseInput,
  toTemperatureInput,
} from '../../../testing/storeHarness';
import {
  editDose,
  editTemperature,
  endEpisode,
  selectProfileEpisodes,
  updateEpisodeNote,
} from '..';

/** Mia has an active episode with one dose, and Leo has no episode. */
function createHarnessWithDose() {
  const harness = createHarnessWithChild();
  const { addChild, dispatch, getState, logDoseAt, profileId } = harness;
  const siblingId = addChild({ name: 'Leo' });
  const { dose } = logDoseAt(profileId, 8);
  return {
    ...harness,
    siblingId,
    dose,
    moveDose: () => dispatch(editDose(dose, toDoseInput(dose, siblingId))),
    getEpisodes: (id = profileId) => selectProfileEpisodes(getState(), id),
  };
}

describe('a move to another person', () => {
  it('removes the episode of which the dose was the only entry', () => {
    const { getEpisodes, moveDose } = createHarnessWithDose();
    moveDose();
    expect(getEpisodes()).toEqual([]);
  });

  it('removes the episode of which the temperature was the only entry', () => {
    const { dispatch, getEpisodes, logTemperatureAt, profileId, siblingId } =
      createHarnessWithDose();
    const { entry } = logTemperatureAt(siblingId, 9);
    dispatch(editTemperature(entry, toTemperatureInput(entry, profileId)));
    expect(getEpisodes(siblingId)).toEqual([]);
  });

  it('keeps an episode that has another entry', () => {
    const { dose, getEpisodes, logTemperatureAt, moveDose, profileId } =
      createHarnessWithDose();
    logTemperatureAt(profileId, 9);
    moveDose();
    expect(getEpisodes()).toMatchObject([{ id: dose.episodeId }]);
  });

  it('keeps an episode that has a note', () => {
    const { dispatch, dose, getEpisodes, moveDose } = createHarnessWithDose();
    dispatch(updateEpisodeNote(dose.episodeId, 'Sore throat'));
    moveDose();
    expect(getEpisodes()).toMatchObject([{ note: 'Sore throat' }]);
  });
});

describe('undoing a move that removed an episode', () => {
  it('restores the episode', () => {
    const { dispatch, getEpisodes, moveDose } = createHarnessWithDose();
    const expectedEpisodes = getEpisodes();
    dispatch(moveDose());
    expect(getEpisodes()).toEqual(expectedEpisodes);
  });

  it('uses the episode that the person has started since', () => {
    const { dispatch, getDoses, logTemperatureAt, moveDose, profileId } =
      createHarnessWithDose();
    const undo = moveDose();
    const { episodeId } = logTemperatureAt(profileId, 9).entry;
    dispatch(undo);
    expect(getDoses(profileId)).toMatchObject([{ episodeId }]);
  });

  it('restores a completed episode beside the active one', () => {
    const { dispatch, dose, getDoses, logTemperatureAt, moveDose, profileId } =
      createHarnessWithDose();
    dispatch(endEpisode(dose.episodeId));
    logTemperatureAt(profileId, 10);
    dispatch(moveDose());
    expect(getDoses(profileId)).toMatchObject([{ episodeId: dose.episodeId }]);
  });
});
