export * from './applyProfileEdits';
export * from './createProfileResolver';
export * from './getWeightAnswers';
export * from './profileForm';
export * from './weightInput';
