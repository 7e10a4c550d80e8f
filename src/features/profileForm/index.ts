export * from './profileForm';
