export * from './advice';
export * from './bands';
export * from './comparison';
export * from './display';
export * from './input';
