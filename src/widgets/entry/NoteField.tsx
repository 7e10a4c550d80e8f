import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../shared/ui';

type Props = {
  note: string;
  error?: string;
  submitCount: number;
  accessory?: ReactNode;
  onChange: (note: string) => void;
};

export function NoteField({
  note,
  onChange,
  ...fieldProps
}: Props): ReactElement {
  const { t } = useTranslation('entry');
  return (
    <TextField
      {...fieldProps}
      label={t('note')}
      isLabelHidden
      placeholder={t('note')}
      returnKeyType="done"
      value={note}
      onChangeText={onChange}
    />
  );
}
