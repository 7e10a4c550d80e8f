export * from './describeSheetAdvice';
export * from './keypadInput';
export * from './temperatureDraft';
