import { getHourTimestamp } from '../../../testing/hours';
import {
  createHarnessWithChild,
  createStoreHarness,
} from '../../../testing/storeHarness';
import {
  chooseReminder,
  confirmWeight,
  deleteProfile,
  selectProfileById,
  selectProfiles,
  updateProfile,
} from '..';

describe('addProfile', () => {
  it('gives six siblings different badges', () => {
    const { addChild, getState } = createStoreHarness();
    Array.from({ length: 6 }).forEach(() => addChild());
    expect(
      selectProfiles(getState()).map(profile => profile.badgeIndex),
    ).toEqual([0, 1, 2, 3, 4, 5]);
  });

  it('reuses the badge of a deleted profile', () => {
    const { addChild, dispatch, getState, profileId } =
      createHarnessWithChild();
    addChild();
    dispatch(deleteProfile(profileId));
    const addedId = addChild();
    expect(selectProfileById(getState(), addedId)?.badgeIndex).toBe(0);
  });

  it.each([
    { name: '' },
    { weightKg: 201 },
    { weightKg: NaN },
    { birthDate: '2022-02-30' },
  ])('throws and stores nothing for %p', fields => {
    const { addChild, getState } = createStoreHarness();
    expect(() => addChild(fields)).toThrow();
    expect(selectProfiles(getState())).toEqual([]);
  });
});

describe('updateProfile', () => {
  it('leaves the records identical when no field changes', () => {
    const { dispatch, getState, profileId } = createHarnessWithChild();
    const { records } = getState();
    dispatch(
      updateProfile(profileId, {
        name: 'Mia',
        weightKg: 16,
        excludedDrugs: [],
      }),
    );
    expect(getState().records).toBe(records);
  });

  it.each([
    [{ weightKg: 17 }, 12],
    [{ name: 'Mia B' }, 10],
    [{ excludedDrugs: ['ibuprofen' as const] }, 10],
  ])('after %j, weightUpdatedAt is at hour %d', (changes, expectedHour) => {
    const { dispatch, getState, profileId, setHour } = createHarnessWithChild();
    setHour(12);
    dispatch(updateProfile(profileId, changes));
    expect(selectProfileById(getState(), profileId)).toMatchObject({
      ...changes,
      weightUpdatedAt: getHourTimestamp(expectedHour),
      updatedAt: getHourTimestamp(12),
    });
  });

  it('increases both timestamps when the clock went back', () => {
    const { dispatch, getState, profileId, setHour } = createHarnessWithChild();
    setHour(2);
    dispatch(updateProfile(profileId, { weightKg: 17 }));
    expect(selectProfileById(getState(), profileId)).toMatchObject({
      updatedAt: '2027-01-12T10:00:00.001Z',
      weightUpdatedAt: '2027-01-12T10:00:00.001Z',
    });
  });

  it('dates a new weight now when the previous date is over a day ahead', () => {
    const { dispatch, getState, profileId, setHour } = createHarnessWithChild();
    setHour(-20);
    dispatch(updateProfile(profileId, { weightKg: 17 }));
    expect(selectProfileById(getState(), profileId)?.weightUpdatedAt).toBe(
      getHourTimestamp(-20),
    );
  });

  it('leaves past doses unchanged', () => {
    const { dispatch, getDoses, logDoseAt, profileId } =
      createHarnessWithChild();
    const { dose } = logDoseAt(profileId, 10);
    dispatch(updateProfile(profileId, { weightKg: 8 }));
    expect(getDoses(profileId)).toEqual([dose]);
  });
});

it('confirmWeight renews weightUpdatedAt and keeps the weight', () => {
  const { dispatch, getState, profileId, setHour } = createHarnessWithChild();
  setHour(30);
  dispatch(confirmWeight(profileId));
  expect(selectProfileById(getState(), profileId)).toMatchObject({
    weightKg: 16,
    weightUpdatedAt: getHourTimestamp(30),
  });
});

it("deleteProfile removes all of that person's data and nobody else's", () => {
  const harness = createHarnessWithChild();
  const { dispatch, profileId } = harness;
  harness.logDoseAt(harness.addChild({ name: 'Leo' }), 9);
  const { profiles, ...expectedCollections } = harness.getCollections();
  harness.logDoseAt(profileId, 10);
  harness.logTemperatureAt(profileId, 10);
  dispatch(chooseReminder(profileId, 'paracetamol', true));

  dispatch(deleteProfile(profileId));

  expect(harness.getCollections()).toEqual({
    ...expectedCollections,
    profiles: profiles.slice(1),
  });
  expect(harness.getState().reminderChoices).toEqual([]);
});
