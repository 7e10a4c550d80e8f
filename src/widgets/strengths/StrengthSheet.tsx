import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { useDeviceLocale } from '../../features/store';
import {
  createEmptyValues,
  parseStrengthValues,
  type StrengthValues,
  toStrengthValues,
} from '../../features/strengthForm';
import { formatDrugName } from '../../shared/format';
import { type Drug, DRUGS, type Product } from '../../shared/schemas';
import {
  Button,
  DrugBadge,
  SegmentedControl,
  SheetLayout,
} from '../../shared/ui';
import { StrengthFields } from './StrengthFields';
import { useProductActions } from './useProductActions';

type Props = {
  /** The product to edit. Without it, the sheet adds one. */
  product?: Product;
  /** Fixes the drug of a new product. */
  drug?: Drug;
  /** Receives the saved product, or `undefined` after a deletion. */
  onDone: (product: Product | undefined) => void;
};

export function StrengthSheet({ product, drug, onDone }: Props): ReactElement {
  const { t } = useTranslation(['strengths', 'format']);
  const { region } = useDeviceLocale();
  const { confirmAndSave, confirmAndDelete } = useProductActions();
  const initialValues = product
    ? toStrengthValues(product)
    : createEmptyValues(drug ?? DRUGS[0]);
  const [values, setValues] = useState(initialValues);
  const [submitCount, setSubmitCount] = useState(0);
  const { strength, errors } = parseStrengthValues(values);
  const hasChanges = !shallowEqual(values, {
    ...initialValues,
    drug: values.drug,
  });

  function updateValues(changes: Partial<StrengthValues>): void {
    setValues(current => ({ ...current, ...changes }));
  }

  async function handleSave(): Promise<void> {
    setSubmitCount(count => count + 1);
    if (!strength) {
      return;
    }
    const savedProduct = await confirmAndSave({
      id: product?.id,
      drug: values.drug,
      label: values.label,
      strength,
    });
    if (savedProduct) {
      onDone(savedProduct);
    }
  }

  async function handleDelete(): Promise<void> {
    if (product && (await confirmAndDelete(product))) {
      onDone(undefined);
    }
  }

  return (
    <SheetLayout
      title={t(product ? 'form.editTitle' : 'form.addTitle')}
      subtitle={formatDrugName(values.drug, region)}
      leading={<DrugBadge drug={values.drug} />}
      hasUnsavedChanges={hasChanges}
      footer={<Button title={t('form.save')} onPress={handleSave} />}
    >
      {!product && !drug && (
        <SegmentedControl
          label={t('form.drug')}
          segments={DRUGS.map(value => ({
            value,
            title: t(`format:drug.${value}`),
          }))}
          value={values.drug}
          onChange={value => updateValues({ drug: value })}
        />
      )}
      <StrengthFields
        values={values}
        errors={submitCount > 0 ? errors : {}}
        submitCount={submitCount}
        onChange={updateValues}
      />
      {product && (
        <Button
          variant="danger"
          icon="trash-2"
          title={t('form.delete')}
          onPress={handleDelete}
        />
      )}
    </SheetLayout>
  );
}
