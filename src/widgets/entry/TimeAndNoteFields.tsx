import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryDraft, EntryErrors } from '../../features/entryForm';
import { TextField } from '../../shared/ui';
import { TimeField } from './TimeField';
import type { EntryForm } from './useEntryForm';

type Props = {
  form: EntryForm<EntryDraft>;
  errors: EntryErrors;
  timeLabel: string;
  isTimeLabelHidden?: boolean;
  /** Shown above the note. */
  noteNotice?: ReactNode;
  /** A control beside the note. */
  noteAccessory?: ReactNode;
};

export function TimeAndNoteFields({
  form: { draft, submitCount, updateDraft },
  errors,
  timeLabel,
  isTimeLabelHidden,
  noteNotice,
  noteAccessory,
}: Props): ReactElement {
  const { t } = useTranslation('entry');
  return (
    <>
      <TimeField
        label={timeLabel}
        isLabelHidden={isTimeLabelHidden}
        timeMs={draft.timeMs}
        error={errors.time}
        submitCount={submitCount}
        onChange={timeMs => updateDraft({ timeMs })}
      />
      {noteNotice}
      <TextField
        label={t('note')}
        isLabelHidden
        placeholder={t('note')}
        returnKeyType="done"
        value={draft.note}
        error={errors.note}
        submitCount={submitCount}
        accessory={noteAccessory}
        onChangeText={note => updateDraft({ note })}
      />
    </>
  );
}
