export * from './collectionsIndex';
export { matchProfiles, type ProfilePair } from './matchProfiles';
export * from './mergeCollections';
export { serializeEntryContent } from './mergeEntries';
export { mergeProfile } from './mergeProfiles';
