export * from './availability';
export * from './inactiveEpisode';
export * from './peopleOrder';
