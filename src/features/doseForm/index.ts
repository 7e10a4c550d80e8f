export * from './amountFields';
export * from './describeCalculation';
export * from './describeViolations';
export * from './doseAmount';
export * from './doseDraft';
export * from './doseReview';
