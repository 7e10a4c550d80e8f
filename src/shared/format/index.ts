export * from './bindUnits';
export * from './medication';
export * from './person';
export * from './text';
