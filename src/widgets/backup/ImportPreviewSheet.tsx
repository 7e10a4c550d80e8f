import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportSummary } from '../../features/backup';
import { Button, IconBadge, Notice, SheetLayout, Text } from '../../shared/ui';
import { PersonChangesCard } from './PersonChangesCard';
import { useTimeFormatter } from './useTimeFormatter';

type Props = {
  summary: ImportSummary;
  exportedAt: string;
  onConfirm: () => void;
};

export function ImportPreviewSheet({
  summary: { people, productCount },
  exportedAt,
  onConfirm,
}: Props): ReactElement {
  const { t } = useTranslation('backup');
  const formatTimestamp = useTimeFormatter();
  const hasLikelyDuplicate = people
    .flatMap(person => person.recentDoses)
    .some(change => change.kind === 'added' && change.isLikelyDuplicate);

  return (
    <SheetLayout
      title={t('preview.title')}
      subtitle={t('preview.subtitle', { time: formatTimestamp(exportedAt) })}
      leading={<IconBadge icon="download" size={44} />}
      footer={<Button title={t('preview.confirm')} onPress={onConfirm} />}
    >
      {people.map(changes => (
        <PersonChangesCard key={changes.profile.id} changes={changes} />
      ))}
      {hasLikelyDuplicate && (
        <Notice
          tone="warning"
          title={t('preview.duplicates.title')}
          message={t('preview.duplicates.message')}
        />
      )}
      {productCount > 0 && (
        <Notice
          icon="pill"
          message={t('preview.products', { count: productCount })}
        />
      )}
      <Text variant="caption" color="textSecondary" isCentered>
        {t('preview.footnote')}
      </Text>
    </SheetLayout>
  );
}
