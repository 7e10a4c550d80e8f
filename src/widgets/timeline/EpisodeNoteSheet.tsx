import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { findNoteError } from '../../features/entryForm';
import {
  selectEpisodeById,
  updateEpisodeNote,
  useAppStore,
} from '../../features/store';
import { Button, SheetLayout, TextField, useToasts } from '../../shared/ui';
import type { EpisodeProps } from './useEpisodeActions';

type Props = EpisodeProps & { onDone: () => void };

export function EpisodeNoteSheet({
  episode,
  profile,
  onDone,
}: Props): ReactElement {
  const { t } = useTranslation(['timeline', 'common']);
  const store = useAppStore();
  const { showToast } = useToasts();
  const savedText = episode.note ?? '';
  const [text, setText] = useState(savedText);
  const error = findNoteError(text);

  function saveNote(): void {
    if (error) {
      return;
    }
    if (selectEpisodeById(store.getState(), episode.id)) {
      store.dispatch(updateEpisodeNote(episode.id, text));
      showToast({ message: t('note.saved') });
    }
    onDone();
  }

  return (
    <SheetLayout
      title={t('note.sheetTitle', { name: profile.name })}
      hasUnsavedChanges={text.trim() !== savedText}
      footer={<Button title={t('note.save')} onPress={saveNote} />}
    >
      <TextField
        multiline
        isLabelHidden
        label={t('note.label')}
        placeholder={t('note.placeholder')}
        value={text}
        error={error}
        onChangeText={setText}
        style={styles.input}
      />
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 140, textAlignVertical: 'top' },
});
