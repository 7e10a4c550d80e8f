import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePersistence } from '../../features/persistence';
import { ListRow, useConfirm, useToasts } from '../../shared/ui';

export function DeleteAllDataRow(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'deleteAll' });
  const persistence = usePersistence();
  const confirm = useConfirm();
  const { showToast } = useToasts();

  async function deleteAfterConfirmation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('title'),
      message: t('message'),
      confirmTitle: t('confirm'),
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await persistence.deleteAllData();
      showToast({ message: t('done') });
    } catch {
      showToast({ message: t('failed'), isError: true });
    }
  }

  return (
    <ListRow
      isDestructive
      icon="trash-2"
      title={t('row')}
      onPress={deleteAfterConfirmation}
    />
  );
}
