export * from './entryDraft';
export * from './findNoteError';
