import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { i18n } from '../../shared/i18n';
import { Chip } from '../../shared/ui';

const LEADING_SEPARATOR_PATTERN = /^[.,\s]+/;

type Props = { note: string; onChange: (note: string) => void };

export function hasVomitedPrefix(note: string): boolean {
  const prefix = i18n.t('dose:vomited.chip');
  return note.toLowerCase().startsWith(prefix.toLowerCase());
}

/** Adds or removes "Vomited" at the start of `note`. */
export function VomitedChip({ note, onChange }: Props): ReactElement {
  const { t } = useTranslation('dose');
  const prefix = t('vomited.chip');
  const isSelected = hasVomitedPrefix(note);
  const toggledNote = isSelected
    ? note.slice(prefix.length).replace(LEADING_SEPARATOR_PATTERN, '')
    : [prefix, note.trim()].filter(Boolean).join('. ');
  return (
    <Chip
      role="checkbox"
      title={prefix}
      isSelected={isSelected}
      onPress={() => onChange(toggledNote)}
    />
  );
}
