export * from './keypadInput';
export * from './temperatureDraft';
