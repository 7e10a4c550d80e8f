import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { SOURCES } from '../../features/guidance';
import { ListCard, ListRow, useToasts } from '../../shared/ui';

export function SourceList(): ReactElement {
  const { t } = useTranslation('guidance');
  const { showToast } = useToasts();

  function openSource(url: string): void {
    Linking.openURL(url).catch(() =>
      showToast({ message: t('rules.sourceFailed'), isError: true }),
    );
  }

  return (
    <ListCard>
      {SOURCES.map(({ id, url }) => (
        <ListRow
          key={id}
          title={t(`sources.${id}.title`)}
          description={t(`sources.${id}.description`)}
          trailingIcon="external-link"
          onPress={() => openSource(url)}
        />
      ))}
    </ListCard>
  );
}
