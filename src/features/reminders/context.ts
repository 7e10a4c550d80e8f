import { createRequiredContext } from '../../shared/react/createRequiredContext';
import type { Reconciler } from './createReconciler';

export type Reminders = Pick<Reconciler, 'reconcile'> & {
  /** The notification permission, as of the last run of `reconcile`. */
  hasPermission: boolean;
};

export const [RemindersContext, useReminders] =
  createRequiredContext<Reminders>('RemindersProvider');
