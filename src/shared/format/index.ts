export * from './medication';
export * from './person';
export * from './text';
