import { createMemoryReminderScheduler } from '../../../dev/standIns/memoryReminderScheduler';
import { HOUR_MS } from '../../shared/datetime';
import { getHourMs, getHourTimestamp } from '../../testing/hours';
import { createStoreHarness, toDoseInput } from '../../testing/storeHarness';
import {
  allDataDeleted,
  chooseReminder,
  deleteDose,
  deleteProfile,
  editDose,
  endEpisode,
  resetEpisode,
  settingsChanged,
  storageFoundCorrupt,
  storageFoundEmpty,
  storageLeftUnread,
  updateProfile,
} from '../store';
import { createReconciler } from './createReconciler';

/** A store that is still loading, with a reconciler and permission. The clock starts at 10:00. */
function createHarness() {
  const harness = createStoreHarness();
  const scheduler = createMemoryReminderScheduler(harness.clock);
  scheduler.permission.isGranted = true;
  const frameCallbacks: (() => void)[] = [];
  const { reconcile, subscribeToStore } = createReconciler({
    ...harness,
    reminderScheduler: scheduler,
    scheduleAfterFrame: callback => frameCallbacks.push(callback),
    onPermissionRead: () => {},
  });
  subscribeToStore();

  async function renderFrame() {
    frameCallbacks.splice(0).forEach(callback => callback());
    await new Promise(resolve => setImmediate(resolve));
  }

  /** Renders a frame, then returns each pending reminder's time in hours after midnight. */
  async function getPendingHours() {
    await renderFrame();
    const pending = await scheduler.listPending();
    return pending
      .map(({ fireAtMs }) => (fireAtMs - getHourMs(0)) / HOUR_MS)
      .sort((left, right) => left - right);
  }

  return { ...harness, scheduler, reconcile, renderFrame, getPendingHours };
}

/** Mia had paracetamol at 10:00, and its reminder is pending for 14:00. */
async function createHarnessWithReminder() {
  const harness = createHarness();
  harness.dispatch(storageFoundEmpty());
  harness.dispatch(settingsChanged({ remindersByDefault: true }));
  const profileId = harness.addChild();
  const { dose, undo } = harness.logDoseAt(profileId, 10);
  await harness.renderFrame();
  return { ...harness, profileId, dose, undo };
}

afterEach(() => jest.restoreAllMocks());

describe('pending reminders', () => {
  test('a logged dose schedules one that names the person and the drug', async () => {
    const { scheduler, profileId } = await createHarnessWithReminder();
    expect(await scheduler.listPending()).toMatchObject([
      {
        profileId,
        fireAtMs: getHourMs(14),
        title: 'Mia',
        body: 'Paracetamol is allowed again, if still needed.',
      },
    ]);
  });

  test('there are none by default', async () => {
    const harness = createHarness();
    harness.dispatch(storageFoundEmpty());
    harness.logDoseAt(harness.addChild(), 10);
    expect(await harness.getPendingHours()).toEqual([]);
  });

  test('each drug has its own', async () => {
    const harness = await createHarnessWithReminder();
    harness.logDoseAt(harness.profileId, 10, { drug: 'ibuprofen', mg: 160 });
    expect(await harness.getPendingHours()).toEqual([14, 16]);
  });

  test('an early second dose postpones it', async () => {
    const harness = await createHarnessWithReminder();
    harness.setHour(12);
    harness.logDoseAt(harness.profileId, 12);
    expect(await harness.getPendingHours()).toEqual([16]);
  });

  test('back-dated doses that reach the 24 h limit postpone it', async () => {
    const harness = await createHarnessWithReminder();
    [-2, 2, 6].forEach(hour => harness.logDoseAt(harness.profileId, hour));
    expect(await harness.getPendingHours()).toEqual([22]);
  });

  test('it goes by weight, like the tile, until the limits are chosen', async () => {
    const harness = await createHarnessWithReminder();
    const { dispatch, profileId } = harness;
    dispatch(
      updateProfile(profileId, { birthDate: '2015-01-12', weightKg: 40 }),
    );
    // The total is 2240 mg. Another 600 mg exceeds 60 mg/kg, but 1000 mg is within the adult limit.
    [2, 6].forEach(hour => harness.logDoseAt(profileId, hour, { mg: 1000 }));
    expect(await harness.getPendingHours()).toEqual([26]);
  });

  test('an edit of the time moves it', async () => {
    const { dispatch, dose, profileId, getPendingHours } =
      await createHarnessWithReminder();
    dispatch(
      editDose(dose, {
        ...toDoseInput(dose, profileId),
        givenAtMs: getHourMs(9),
      }),
    );
    expect(await getPendingHours()).toEqual([13]);
  });

  test('deleting the dose cancels it', async () => {
    const { dispatch, dose, getPendingHours } =
      await createHarnessWithReminder();
    dispatch(deleteDose(dose));
    expect(await getPendingHours()).toEqual([]);
  });

  test('undoing the log cancels it', async () => {
    const { dispatch, undo, getPendingHours } =
      await createHarnessWithReminder();
    dispatch(undo);
    expect(await getPendingHours()).toEqual([]);
  });

  test('undoing a deletion restores it', async () => {
    const harness = await createHarnessWithReminder();
    const undo = harness.dispatch(deleteDose(harness.dose));
    await harness.renderFrame();
    harness.dispatch(undo);
    expect(await harness.getPendingHours()).toEqual([14]);
  });

  test('a reset cancels it', async () => {
    const { dispatch, dose, getPendingHours } =
      await createHarnessWithReminder();
    dispatch(resetEpisode(dose.episodeId));
    expect(await getPendingHours()).toEqual([]);
  });

  test('a lower weight that reaches the mg limit postpones it', async () => {
    const { dispatch, profileId, getPendingHours } =
      await createHarnessWithReminder();
    dispatch(updateProfile(profileId, { weightKg: 5 }));
    expect(await getPendingHours()).toEqual([34]);
  });

  test('excluding the drug cancels it', async () => {
    const { dispatch, profileId, getPendingHours } =
      await createHarnessWithReminder();
    dispatch(updateProfile(profileId, { excludedDrugs: ['paracetamol'] }));
    expect(await getPendingHours()).toEqual([]);
  });

  test('a new name replaces its text', async () => {
    const harness = await createHarnessWithReminder();
    harness.dispatch(updateProfile(harness.profileId, { name: 'Amelia' }));
    await harness.renderFrame();
    expect(await harness.scheduler.listPending()).toMatchObject([
      { title: 'Amelia' },
    ]);
  });

  test('ending the episode cancels it', async () => {
    const { dispatch, dose, getPendingHours } =
      await createHarnessWithReminder();
    dispatch(endEpisode(dose.episodeId));
    expect(await getPendingHours()).toEqual([]);
  });

  test('deleting the profile cancels it', async () => {
    const { dispatch, profileId, getPendingHours } =
      await createHarnessWithReminder();
    dispatch(deleteProfile(profileId));
    expect(await getPendingHours()).toEqual([]);
  });

  test('deleting all data cancels it', async () => {
    const { dispatch, getPendingHours } = await createHarnessWithReminder();
    dispatch(allDataDeleted());
    expect(await getPendingHours()).toEqual([]);
  });

  test('the choice for one wait overrides the default', async () => {
    const { dispatch, profileId, getPendingHours } =
      await createHarnessWithReminder();
    dispatch(chooseReminder(profileId, 'paracetamol', false));
    expect(await getPendingHours()).toEqual([]);
  });

  test('only the nearest 50 are pending', async () => {
    const harness = await createHarnessWithReminder();
    for (let index = 0; index < 50; index += 1) {
      harness.logDoseAt(harness.addChild(), 9);
    }
    expect(await harness.getPendingHours()).toEqual(Array(50).fill(13));
  });

  test('none is added without permission', async () => {
    const harness = await createHarnessWithReminder();
    harness.scheduler.permission.isGranted = false;
    harness.logDoseAt(harness.profileId, 10, { drug: 'ibuprofen', mg: 160 });
    expect(await harness.getPendingHours()).toEqual([14]);
  });
});

describe('after its time', () => {
  test('a delivered reminder stays while the dose is allowed', async () => {
    const { setHour, reconcile, scheduler } = await createHarnessWithReminder();
    setHour(15);
    await reconcile();
    expect(await scheduler.listDelivered()).toHaveLength(1);
  });

  test('the next dose withdraws a delivered reminder', async () => {
    const harness = await createHarnessWithReminder();
    harness.setHour(15);
    harness.logDoseAt(harness.profileId, 15);
    await harness.renderFrame();
    expect(await harness.scheduler.listDelivered()).toEqual([]);
  });

  test('a dismissed reminder is not scheduled again', async () => {
    const { setHour, reconcile, scheduler } = await createHarnessWithReminder();
    setHour(15);
    await scheduler.cancel(
      (await scheduler.listDelivered()).map(({ id }) => id),
    );
    const schedule = jest.spyOn(scheduler, 'schedule');
    await reconcile();
    expect(schedule).not.toHaveBeenCalled();
  });

  test('a reminder that the system has not delivered yet is not cancelled', async () => {
    const { setHour, reconcile, scheduler } = await createHarnessWithReminder();
    const pending = await scheduler.listPending();
    jest.spyOn(scheduler, 'listPending').mockResolvedValue(pending);
    jest.spyOn(scheduler, 'listDelivered').mockResolvedValue([]);
    const cancel = jest.spyOn(scheduler, 'cancel');
    setHour(14.1);
    await reconcile();
    expect(cancel).not.toHaveBeenCalled();
  });

  test('a delivered reminder is pending again when the clock goes back', async () => {
    const { reconcile, scheduler } = await createHarnessWithReminder();
    const reminders = await scheduler.listPending();
    jest.spyOn(scheduler, 'listPending').mockResolvedValueOnce([]);
    jest.spyOn(scheduler, 'listDelivered').mockResolvedValueOnce(reminders);
    const cancel = jest.spyOn(scheduler, 'cancel');
    await reconcile();
    expect(cancel).toHaveBeenCalledWith(reminders.map(({ id }) => id));
    expect(await scheduler.listPending()).toEqual(reminders);
  });
});

describe('with reminders from an earlier launch', () => {
  const READ_FAILURE = storageLeftUnread({
    reason: 'readFailed',
    nowMs: getHourMs(10),
  });
  const CORRUPTION = storageFoundCorrupt({ detectedAt: getHourTimestamp(10) });

  /** Paracetamol is pending for 14:00 and ibuprofen for 16:00. */
  async function relaunchApp() {
    const earlier = await createHarnessWithReminder();
    earlier.logDoseAt(earlier.profileId, 10, { drug: 'ibuprofen', mg: 160 });
    await earlier.renderFrame();
    const harness = createHarness();
    const reminders = await earlier.scheduler.listPending();
    await Promise.all(reminders.map(harness.scheduler.schedule));
    return harness;
  }

  test('they stay while the store is loading', async () => {
    const { reconcile, getPendingHours } = await relaunchApp();
    await reconcile();
    expect(await getPendingHours()).toEqual([14, 16]);
  });

  describe.each([
    ['a failed read', READ_FAILURE],
    ['a corruption', CORRUPTION],
  ])('after %s', (_name, action) => {
    test('they stay', async () => {
      const { dispatch, reconcile, getPendingHours } = await relaunchApp();
      dispatch(action);
      await reconcile();
      expect(await getPendingHours()).toEqual([14, 16]);
    });

    test('a new dose cancels those of its drug and schedules none', async () => {
      const harness = await relaunchApp();
      harness.dispatch(action);
      harness.dispatch(settingsChanged({ remindersByDefault: true }));
      harness.setHour(13);
      harness.logDoseAt(harness.addChild(), 13);
      expect(await harness.getPendingHours()).toEqual([16]);
    });

    test('deleting all data cancels them', async () => {
      const { dispatch, getPendingHours } = await relaunchApp();
      dispatch(action);
      dispatch(allDataDeleted());
      expect(await getPendingHours()).toEqual([]);
    });
  });

  test('scheduling resumes 24 h after a corruption', async () => {
    const harness = await relaunchApp();
    harness.dispatch(CORRUPTION);
    harness.dispatch(settingsChanged({ remindersByDefault: true }));
    harness.setHour(33);
    harness.logDoseAt(harness.addChild(), 33);
    await harness.renderFrame();
    harness.setHour(34);
    expect(await harness.getPendingHours()).toEqual([37]);
  });
});

describe('runs', () => {
  test('a minute tick calls no scheduler method', async () => {
    const { setHour, renderFrame, scheduler } =
      await createHarnessWithReminder();
    const listPending = jest.spyOn(scheduler, 'listPending');
    setHour(10.5);
    await renderFrame();
    expect(listPending).not.toHaveBeenCalled();
  });

  test('changes within one frame share one run, which starts after it', async () => {
    const harness = await createHarnessWithReminder();
    const listPending = jest.spyOn(harness.scheduler, 'listPending');
    harness.logDoseAt(harness.addChild(), 10);
    await Promise.resolve();
    expect(listPending).not.toHaveBeenCalled();
    await harness.renderFrame();
    expect(listPending).toHaveBeenCalledTimes(1);
  });

  test('an unchanged reminder is not scheduled again', async () => {
    const { reconcile, scheduler } = await createHarnessWithReminder();
    const schedule = jest.spyOn(scheduler, 'schedule');
    await reconcile();
    expect(schedule).not.toHaveBeenCalled();
  });

  test('a change during a run is applied after that run', async () => {
    const harness = await createHarnessWithReminder();
    const { schedule } = harness.scheduler;
    let finishScheduling = () => {};
    jest
      .spyOn(harness.scheduler, 'schedule')
      .mockImplementationOnce(async reminder => {
        await new Promise<void>(resolve => (finishScheduling = resolve));
        await schedule(reminder);
      });
    const { undo } = harness.logDoseAt(harness.addChild(), 9);
    await harness.renderFrame();
    harness.dispatch(undo);
    await harness.renderFrame();
    finishScheduling();
    expect(await harness.getPendingHours()).toEqual([14]);
  });

  test.each([
    'listPending',
    'listDelivered',
    'cancel',
    'hasPermission',
    'schedule',
  ] as const)(
    'a rejection of %s is retried at the next tick',
    async methodName => {
      const harness = await createHarnessWithReminder();
      const warn = jest.spyOn(console, 'warn').mockImplementation();
      jest
        .spyOn(harness.scheduler, methodName)
        .mockRejectedValueOnce(new Error('Native failure.'));
      harness.setHour(12);
      harness.logDoseAt(harness.profileId, 12);
      await harness.renderFrame();
      expect(warn).toHaveBeenCalledTimes(1);
      harness.setHour(12.5);
      expect(await harness.getPendingHours()).toEqual([16]);
    },
  );
});
