import { shallowEqual } from 'react-redux';

import type { Clock, ReminderScheduler } from '../../shared/services';
import type { AppStore } from '../store';
import { planChanges } from './planChanges';
import { selectReminderInputs } from './selectors';

type Options = {
  store: AppStore;
  clock: Clock;
  reminderScheduler: ReminderScheduler;
  /** Calls `callback` once the frame that shows the latest change has been drawn. */
  scheduleAfterFrame(callback: () => void): void;
  /** Receives the notification permission that each run reads. */
  onPermissionRead(hasPermission: boolean): void;
};

export type Reconciler = {
  /** Runs after any run in progress. Resolves with whether it succeeded, and never rejects. */
  reconcile(): Promise<boolean>;
  /** Reconciles after each relevant store change, and after any store change while the last run failed. Returns the unsubscribe function. */
  subscribeToStore(): () => void;
};

export function createReconciler({
  store,
  clock,
  reminderScheduler,
  scheduleAfterFrame,
  onPermissionRead,
}: Options): Reconciler {
  let lastRun = Promise.resolve(true);
  let hasFailed = false;
  let isRunScheduled = false;

  async function applyChanges(): Promise<void> {
    const pending = await reminderScheduler.listPending();
    const delivered = await reminderScheduler.listDelivered();
    const { idsToCancel, remindersToSchedule } = planChanges(store.getState(), {
      pending,
      delivered,
      nowMs: clock.getNowMs(),
    });
    // Cancellation comes first, so that no later failure leaves an early reminder.
    if (idsToCancel.length > 0) {
      await reminderScheduler.cancel(idsToCancel);
    }
    const hasPermission = await reminderScheduler.hasPermission();
    onPermissionRead(hasPermission);
    if (hasPermission) {
      for (const reminder of remindersToSchedule) {
        await reminderScheduler.schedule(reminder);
      }
    }
  }

  function reconcile(): Promise<boolean> {
    lastRun = lastRun.then(async () => {
      try {
        await applyChanges();
        hasFailed = false;
      } catch (error) {
        console.warn('Reminder reconciliation failed.', error);
        hasFailed = true;
      }
      return !hasFailed;
    });
    return lastRun;
  }

  function scheduleRun(): void {
    if (!isRunScheduled) {
      isRunScheduled = true;
      scheduleAfterFrame(() => {
        isRunScheduled = false;
        reconcile();
      });
    }
  }

  function subscribeToStore(): () => void {
    let inputs = selectReminderInputs(store.getState());
    return store.subscribe(() => {
      const previousInputs = inputs;
      inputs = selectReminderInputs(store.getState());
      if (hasFailed || !shallowEqual(inputs, previousInputs)) {
        scheduleRun();
      }
    });
  }

  return { reconcile, subscribeToStore };
}
