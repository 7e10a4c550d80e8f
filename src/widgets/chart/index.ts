export * from './Sparkline';
export * from './TemperatureChart';
