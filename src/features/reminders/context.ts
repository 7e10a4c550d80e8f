import { createRequiredContext } from '../../shared/react/createRequiredContext';
import type { Reconciler } from './createReconciler';

export type Reminders = Pick<Reconciler, 'reconcile'> & {
  /** The notification permission, as of the last run of `reconcile`. */
  hasPermission: boolean;
  /** As of the last return to the foreground. Without it, a reminder can be late. */
  hasExactAlarmPermission: boolean;
};

export const [RemindersContext, useReminders] =
  createRequiredContext<Reminders>('RemindersProvider');
