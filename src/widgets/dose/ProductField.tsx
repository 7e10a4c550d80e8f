import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DoseProduct } from '../../features/doseForm';
import { getStrengthPresets, isSameStrength } from '../../features/dosing';
import {
  selectProducts,
  useAppSelector,
  useDeviceLocale,
} from '../../features/store';
import { formatProduct, formatStrength } from '../../shared/format';
import type { Drug, Product } from '../../shared/schemas';
import {
  Chip,
  Field,
  Row,
  SelectField,
  useOptionPicker,
  useSheets,
} from '../../shared/ui';
import { StrengthSheet } from '../strengths/StrengthSheet';

type Props = {
  drug: Drug;
  product: DoseProduct | null;
  /** Shows the choices as chips while no product is selected. */
  hasInlineChoices: boolean;
  onChange: (product: DoseProduct | null) => void;
};

/** The saved products of `drug`, and the region's presets that none of them equals. */
function useProductChoices(drug: Drug): {
  savedProducts: Product[];
  choices: DoseProduct[];
} {
  const { region } = useDeviceLocale();
  const savedProducts = useAppSelector(selectProducts).filter(
    product => product.drug === drug,
  );
  const presets = getStrengthPresets(drug, region).filter(
    preset => !savedProducts.some(product => isSameStrength(product, preset)),
  );
  return { savedProducts, choices: [...savedProducts, ...presets] };
}

export function ProductField({
  drug,
  product,
  hasInlineChoices,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation('dose');
  const { openSheet } = useSheets();
  const pickOption = useOptionPicker();
  const { savedProducts, choices } = useProductChoices(drug);

  async function addProduct(): Promise<void> {
    const addedProduct = await openSheet<Product | undefined>(close => (
      <StrengthSheet drug={drug} onDone={close} />
    ));
    if (addedProduct) {
      onChange(addedProduct);
    }
  }

  function describeOrigin(choice: DoseProduct): string | undefined {
    const saved = savedProducts.find(({ id }) => id === choice.id);
    return (
      saved && t(saved.isImported ? 'strength.imported' : 'strength.saved')
    );
  }

  async function pickProduct(): Promise<void> {
    const value = await pickOption<number | 'other' | 'none'>({
      title: t('strength.question'),
      selectedValue: product
        ? choices.findIndex(
            choice =>
              choice.id === product.id && isSameStrength(choice, product),
          )
        : 'none',
      options: [
        ...choices.map((choice, index) => ({
          value: index,
          title: formatProduct(choice),
          description: describeOrigin(choice),
        })),
        ...(['other', 'none'] as const).map(option => ({
          value: option,
          title: t(`strength.${option}`),
          description: t(`strength.${option}Description`),
        })),
      ],
    });
    if (value === 'other') {
      await addProduct();
    } else if (value !== undefined) {
      onChange(value === 'none' ? null : (choices[value] ?? null));
    }
  }

  if (!product && hasInlineChoices) {
    return (
      <Field label={t('strength.question')}>
        <Row
          wraps
          gap={6}
          role="radiogroup"
          aria-label={t('strength.question')}
        >
          {choices.map((choice, index) => (
            <Chip
              key={index}
              title={
                choice.form === 'liquid' && !choice.label
                  ? formatStrength(choice)
                  : formatProduct(choice)
              }
              isSelected={false}
              style={styles.chip}
              onPress={() => onChange(choice)}
            />
          ))}
          <Chip
            icon="plus"
            title={t('strength.other')}
            isSelected={false}
            style={styles.chip}
            onPress={addProduct}
          />
        </Row>
      </Field>
    );
  }

  return (
    <SelectField
      label={t(`strength.label.${product?.form ?? 'none'}`)}
      icon="pill"
      value={product ? formatProduct(product) : t('strength.none')}
      onPress={pickProduct}
    />
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1 } });
