export * from './compare';
export * from './groupBy';
export * from './indexById';
