export * from './strengthForm';
