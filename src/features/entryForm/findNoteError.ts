import { countCharacters } from '../../shared/format';
import { i18n } from '../../shared/i18n';
import { NOTE_MAX_LENGTH } from '../../shared/schemas';

export function findNoteError(note: string): string | undefined {
  const length = countCharacters(note.trim());
  return length > NOTE_MAX_LENGTH
    ? i18n.t('noteTooLong', { max: NOTE_MAX_LENGTH, length })
    : undefined;
}
