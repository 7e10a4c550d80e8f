export * from './colors';
export * from './createStyles';
export * from './fitText';
export * from './metrics';
export * from './ThemeProvider';
export * from './typography';
