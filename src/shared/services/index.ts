export * from './context';
export * from './types';
