import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Notice } from '../../shared/ui';
import { NoteField } from '../entry/NoteField';

const LEADING_SEPARATOR_PATTERN = /^[.,\s]+/;

type Props = {
  note: string;
  error?: string;
  submitCount: number;
  onChange: (note: string) => void;
};

/** The note, with a chip that adds or removes "Vomited" at its start. */
export function DoseNoteField(props: Props): ReactElement {
  const { t } = useTranslation('dose');
  const { note, onChange } = props;
  const prefix = t('vomited.chip');
  const hasPrefix = note.toLowerCase().startsWith(prefix.toLowerCase());

  function togglePrefix(): void {
    onChange(
      hasPrefix
        ? note.slice(prefix.length).replace(LEADING_SEPARATOR_PATTERN, '')
        : [prefix, note.trim()].filter(Boolean).join('. '),
    );
  }

  return (
    <>
      {hasPrefix && (
        <Notice isAnnounced tone="warning" message={t('vomited.notice')} />
      )}
      <NoteField
        {...props}
        accessory={
          <Chip
            role="checkbox"
            title={prefix}
            isSelected={hasPrefix}
            onPress={togglePrefix}
          />
        }
      />
    </>
  );
}
