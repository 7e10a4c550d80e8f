export * from './applyProfileEdits';
export * from './createProfileResolver';
export * from './profileForm';
