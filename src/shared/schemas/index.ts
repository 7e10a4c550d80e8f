export * from './entries';
export * from './episode';
export * from './fields';
export * from './product';
export * from './profile';
export * from './settings';
