export * from './geometry';
export * from './ranges';
export * from './selection';
export * from './sparkline';
export * from './types';
