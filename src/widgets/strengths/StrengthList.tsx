import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceLocale } from '../../features/store';
import { formatDrugName, formatStrength } from '../../shared/format';
import { DRUGS, type Product } from '../../shared/schemas';
import { DrugBadge, ListCard, ListRow, SectionLabel } from '../../shared/ui';

type Props = {
  products: readonly Product[];
  onSelect: (product: Product) => void;
};

/** One card per drug that has products. */
export function StrengthList({ products, onSelect }: Props): ReactElement {
  const { t } = useTranslation(['strengths', 'format']);
  const { region } = useDeviceLocale();
  const groups = DRUGS.map(drug => ({
    drug,
    drugProducts: products.filter(product => product.drug === drug),
  })).filter(group => group.drugProducts.length > 0);

  function describeProduct({ label, form, isImported }: Product): string {
    return [label, t(`format:form.${form}`), isImported && t('imported')]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <>
      {groups.map(({ drug, drugProducts }) => (
        <Fragment key={drug}>
          <SectionLabel>{formatDrugName(drug, region)}</SectionLabel>
          <ListCard>
            {drugProducts.map(product => (
              <ListRow
                key={product.id}
                leading={<DrugBadge drug={drug} size={36} />}
                title={formatStrength(product)}
                description={describeProduct(product)}
                onPress={() => onSelect(product)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </>
  );
}
