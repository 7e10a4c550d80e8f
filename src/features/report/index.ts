export * from './createPdfRequest';
export * from './createReport';
export * from './formatFootnotes';
export * from './formatRows';
export * from './formatSummary';
export { formatPeriodOption, getDateRange } from './period';
export * from './types';
