import { getHourMs, getHourTimestamp } from '../../../testing/hours';
import {
  createHarnessWithChild,
  toDoseInput,
} from '../../../testing/storeHarness';
import {
  deleteDose,
  deleteEpisode,
  editDose,
  endEpisode,
  resetEpisode,
  selectDoseStatus,
  selectNowMs,
  updateProfile,
} from '..';

const getFlagReasons = doses => doses.map(dose => dose.flagReason);

describe('logDose', () => {
  it('starts an episode at the time of the dose', () => {
    const { getActiveEpisode, logDoseAt, profileId } = createHarnessWithChild();
    const { dose } = logDoseAt(profileId, 9);
    expect(getActiveEpisode(profileId)).toMatchObject({
      id: dose.episodeId,
      startedAt: getHourTimestamp(9),
    });
  });

  it('truncates the time to the minute', () => {
    const { getState, logDoseAt, profileId } = createHarnessWithChild();
    logDoseAt(profileId, 10, { givenAtMs: getHourMs(10) + 20_000 });
    expect(
      selectDoseStatus(getState(), profileId, 'paracetamol')?.nextAllowedAtMs,
    ).toBe(getHourMs(14));
  });

  it('refreshes the current minute', () => {
    const { device, getState, logDoseAt, profileId } = createHarnessWithChild();
    device.nowMs = getHourMs(11) + 30_000;
    logDoseAt(profileId, 11);
    expect(selectNowMs(getState())).toBe(getHourMs(11));
  });

  it('stores the weight and limits that apply', () => {
    const { logDoseAt, profileId } = createHarnessWithChild();
    expect(logDoseAt(profileId, 10).dose).toMatchObject({
      weightKgAtDose: 16,
      limits: { singleMaxMg: 240, dailyMaxMg: 960 },
      flagged: false,
    });
  });

  it('stores weight-based limits until the choice of limits is made', () => {
    const { dispatch, logDoseAt, profileId } = createHarnessWithChild();
    dispatch(
      updateProfile(profileId, { birthDate: '2014-01-01', weightKg: 41 }),
    );
    expect(logDoseAt(profileId, 10).dose.limits.singleMaxMg).toBe(615);
  });

  it.each([
    { mg: 0 },
    { ml: -1 },
    { givenAtMs: NaN },
    { note: 'x'.repeat(501) },
    { profileId: 'unknown-id' },
  ])('throws and stores nothing for invalid input %#', input => {
    const { getState, logDoseAt, profileId } = createHarnessWithChild();
    const { records } = getState();
    expect(() => logDoseAt(profileId, 10, input)).toThrow();
    expect(getState().records).toBe(records);
  });
});

describe('flags', () => {
  it('flags the second of two doses logged in the same millisecond', () => {
    const { getDoses, logDoseAt, profileId } = createHarnessWithChild();
    logDoseAt(profileId, 10);
    logDoseAt(profileId, 10);
    expect(getFlagReasons(getDoses(profileId))).toEqual([null, 'early']);
  });

  it('flags a back-dated dose logged after the clock went back', () => {
    const { logDoseAt, profileId, setHour } = createHarnessWithChild();
    logDoseAt(profileId, 10);
    setHour(9);
    expect(logDoseAt(profileId, 9).dose.flagReason).toBe('early');
  });

  it('counts the doses of an ended episode', () => {
    const { dispatch, logDoseAt, profileId } = createHarnessWithChild();
    dispatch(endEpisode(logDoseAt(profileId, 8).dose.episodeId));
    expect(logDoseAt(profileId, 10).dose.flagReason).toBe('early');
  });

  it.each([
    ['deleteDose', dose => deleteDose(dose)],
    ['resetEpisode', dose => resetEpisode(dose.episodeId)],
    ['deleteEpisode', dose => deleteEpisode(dose.episodeId)],
  ])(
    '%s clears a flag in another episode and keeps updatedAt',
    (_name, removeDose) => {
      const { dispatch, getDoses, logDoseAt, profileId, setHour } =
        createHarnessWithChild();
      const first = logDoseAt(profileId, 8).dose;
      dispatch(endEpisode(first.episodeId));
      const second = logDoseAt(profileId, 10).dose;
      setHour(11);
      dispatch(removeDose(first));
      expect(getDoses(profileId)).toEqual([
        { ...second, flagged: false, flagReason: null },
      ]);
    },
  );
});

describe('editDose', () => {
  function setUpDose() {
    const harness = createHarnessWithChild();
    const { dose } = harness.logDoseAt(harness.profileId, 8);
    harness.setHour(12);
    const dispatchEdit = changes =>
      harness.dispatch(
        editDose(dose, { ...toDoseInput(dose, harness.profileId), ...changes }),
      );
    return { ...harness, dose, dispatchEdit };
  }

  it('leaves the records identical when no field changes', () => {
    const { dispatchEdit, getState } = setUpDose();
    const { records } = getState();
    dispatchEdit({ note: ' ' });
    expect(getState().records).toBe(records);
  });

  it('keeps loggedAt when only the note changes', () => {
    const { dose, dispatchEdit, getDoses, profileId } = setUpDose();
    dispatchEdit({ note: 'With food' });
    expect(getDoses(profileId)).toEqual([
      { ...dose, note: 'With food', updatedAt: getHourTimestamp(12) },
    ]);
  });

  it('renews loggedAt and the flag when the amount changes', () => {
    const { dispatchEdit, getDoses, profileId } = setUpDose();
    dispatchEdit({ mg: 300 });
    expect(getDoses(profileId)).toMatchObject([
      { loggedAt: getHourTimestamp(12), flagReason: 'singleMax' },
    ]);
  });

  it('keeps the limits after a weight change', () => {
    const { dispatch, dose, dispatchEdit, getDoses, profileId } = setUpDose();
    dispatch(updateProfile(profileId, { weightKg: 10 }));
    dispatchEdit({ mg: 230 });
    expect(getDoses(profileId)).toMatchObject([
      { limits: dose.limits, weightKgAtDose: 16, flagged: false },
    ]);
  });

  it("applies another drug's limits at the entry's weight", () => {
    const { dispatch, dispatchEdit, getDoses, profileId } = setUpDose();
    dispatch(updateProfile(profileId, { weightKg: 30 }));
    dispatchEdit({ drug: 'ibuprofen' });
    expect(getDoses(profileId)).toMatchObject([
      { limits: { singleMaxMg: 160 }, flagReason: 'singleMax' },
    ]);
  });

  it('applies the limits of the person it moves to', () => {
    const { addChild, dispatchEdit, getDoses, profileId } = setUpDose();
    const siblingId = addChild({ weightKg: 10 });
    dispatchEdit({ profileId: siblingId });
    expect(getDoses(profileId)).toEqual([]);
    expect(getDoses(siblingId)).toMatchObject([
      { weightKgAtDose: 10, flagReason: 'singleMax' },
    ]);
  });

  it('clears the flag that a moved dose caused', () => {
    const { addChild, dispatchEdit, getDoses, logDoseAt, profileId } =
      setUpDose();
    logDoseAt(profileId, 10);
    dispatchEdit({ profileId: addChild() });
    expect(getFlagReasons(getDoses(profileId))).toEqual([null]);
  });

  it('stores the dose again if it was deleted meanwhile', () => {
    const { dispatch, dose, dispatchEdit, getDoses, profileId } = setUpDose();
    dispatch(deleteDose(dose));
    dispatchEdit({ mg: 200 });
    expect(getDoses(profileId)).toMatchObject([{ id: dose.id, mg: 200 }]);
  });
});
