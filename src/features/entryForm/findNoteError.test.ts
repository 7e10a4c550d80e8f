import { NOTE_MAX_LENGTH, noteSchema } from '../../shared/schemas';
import { findNoteError } from './findNoteError';

test('the longest note of emoji passes the form and the stored schema', () => {
  const note = '😀'.repeat(NOTE_MAX_LENGTH);
  expect([findNoteError(note), noteSchema.parse(note)]).toEqual([
    undefined,
    note,
  ]);
});

test('the error counts an emoji as one character', () => {
  const length = NOTE_MAX_LENGTH + 1;
  expect(findNoteError('😀'.repeat(length))).toContain(`has ${length}.`);
});
