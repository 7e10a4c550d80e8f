export * from './decimals';
export * from './parseDecimal';
export * from './weight';
