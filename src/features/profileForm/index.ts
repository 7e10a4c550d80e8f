export * from './applyProfileEdits';
export * from './profileForm';
