import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, PromptSheet } from '../../shared/ui';

type Props = { message: string; onClose: (picksAnother: boolean) => void };

export function ImportErrorSheet({ message, onClose }: Props): ReactElement {
  const { t } = useTranslation(['backup', 'common']);
  return (
    <PromptSheet
      icon="circle-alert"
      tone="danger"
      title={t('error.title')}
      message={message}
      buttons={
        <>
          <Button
            title={t('error.chooseAnother')}
            onPress={() => onClose(true)}
          />
          <Button
            variant="secondary"
            title={t('common:close')}
            onPress={() => onClose(false)}
          />
        </>
      }
    >
      <Notice message={t('error.unchanged')} />
    </PromptSheet>
  );
}
