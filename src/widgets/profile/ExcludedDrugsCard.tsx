import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProfileFormValues } from '../../features/profileForm';
import { useDeviceLocale } from '../../features/store';
import { formatDrugName, formatInlineDrugName } from '../../shared/format';
import { DRUGS } from '../../shared/schemas';
import { Card, Chip, Row } from '../../shared/ui';
import { CardHeading } from './CardHeading';

export function ExcludedDrugsCard(): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'excluded' });
  const { region } = useDeviceLocale();
  const { field } = useController<ProfileFormValues, 'excludedDrugs'>({
    name: 'excludedDrugs',
  });

  return (
    <Card>
      <CardHeading title={t('title')} description={t('description')} />
      <Row wraps>
        {DRUGS.map(drug => {
          const isExcluded = field.value.includes(drug);
          const otherDrugs = field.value.filter(other => other !== drug);
          return (
            <Chip
              key={drug}
              role="checkbox"
              icon={isExcluded ? 'ban' : undefined}
              title={formatDrugName(drug, region)}
              label={t('label', { drug: formatInlineDrugName(drug, region) })}
              isSelected={isExcluded}
              onPress={() =>
                field.onChange(isExcluded ? otherDrugs : [...otherDrugs, drug])
              }
            />
          );
        })}
      </Row>
    </Card>
  );
}
