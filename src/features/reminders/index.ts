export * from './context';
export * from './createReconciler';
export { selectReminderTimeMs } from './selectors';
