export * from './statusText';
