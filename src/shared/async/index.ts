export * from './frames';
export * from './serialQueue';
