export { BackupError, createFileError } from './backupError';
export * from './backupFile';
export * from './importPlan';
export * from './importSummary';
export * from './parseBackup';
export type { PersonChanges, RecentDoseChange } from './personChanges';
export * from './statusText';
export * from './summaryText';
