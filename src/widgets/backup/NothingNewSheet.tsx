import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, PromptSheet } from '../../shared/ui';
import { useTimeFormatter } from './useTimeFormatter';

type Props = { exportedAt: string; onDone: () => void };

export function NothingNewSheet({ exportedAt, onDone }: Props): ReactElement {
  const { t } = useTranslation(['backup', 'common']);
  const formatTimestamp = useTimeFormatter();
  return (
    <PromptSheet
      icon="circle-check"
      tone="success"
      title={t('nothingNew.title')}
      message={t('nothingNew.message', { time: formatTimestamp(exportedAt) })}
      buttons={<Button title={t('common:done')} onPress={onDone} />}
    />
  );
}
