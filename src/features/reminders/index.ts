export * from './context';
export * from './createReconciler';
export { selectAreRemindersInUse, selectReminderTimeMs } from './selectors';
