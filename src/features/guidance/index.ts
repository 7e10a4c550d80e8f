export * from './emergencyNumbers';
export * from './sources';
