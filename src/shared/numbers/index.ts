export * from './decimals';
export * from './parseDecimal';
export * from './parseMeasurement';
export * from './weight';
