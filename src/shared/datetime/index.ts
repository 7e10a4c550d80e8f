export * from './formatDateTime';
export * from './formatDuration';
export * from './instants';
export * from './localTime';
export * from './types';
export * from './utcOffset';
