export { createReminderScheduler } from './reminderScheduler';
