import { useTranslation } from 'react-i18next';

import { isCommonStrength, isSameStrength } from '../../features/dosing';
import {
  deleteProduct,
  type ProductInput,
  saveProduct,
  selectProducts,
  useAppStore,
  useDeviceLocale,
} from '../../features/store';
import {
  formatInlineDrugName,
  formatProduct,
  formatStrength,
} from '../../shared/format';
import type { Product } from '../../shared/schemas';
import { useConfirm, useQuestion, useToasts } from '../../shared/ui';

type ProductActions = {
  /** Asks first if the strength is new and uncommon. Resolves with `undefined` when the user declines. */
  confirmAndSave(input: ProductInput): Promise<Product | undefined>;
  /** Resolves with whether the product was deleted. */
  confirmAndDelete(product: Product): Promise<boolean>;
};

export function useProductActions(): ProductActions {
  const { t } = useTranslation(['strengths', 'common']);
  const store = useAppStore();
  const { region } = useDeviceLocale();
  const askQuestion = useQuestion();
  const confirm = useConfirm();
  const { showToast } = useToasts();
  const getProducts = (): Product[] => selectProducts(store.getState());

  function findEqualProducts({ drug, strength }: ProductInput): Product[] {
    return getProducts().filter(
      product => product.drug === drug && isSameStrength(product, strength),
    );
  }

  async function confirmStrength(input: ProductInput): Promise<boolean> {
    const isUnchanged = findEqualProducts(input).some(
      ({ id }) => id === input.id,
    );
    if (isUnchanged || isCommonStrength(input.drug, input.strength)) {
      return true;
    }
    const isConfirmed = await askQuestion({
      title: t('uncommon.title', { strength: formatStrength(input.strength) }),
      message: t('uncommon.message', {
        drug: formatInlineDrugName(input.drug, region),
      }),
      answers: [
        { value: false, title: t('uncommon.cancel'), variant: 'primary' },
        { value: true, title: t('uncommon.confirm'), variant: 'secondary' },
      ],
    });
    return isConfirmed === true;
  }

  return {
    async confirmAndSave(input) {
      if (!(await confirmStrength(input))) {
        return undefined;
      }
      // Adding an existing product again updates it, which also makes a double tap idempotent.
      const duplicate = findEqualProducts(input).find(
        ({ label }) => label === input.label.trim(),
      );
      const productId = store.dispatch(
        saveProduct({ ...input, id: input.id ?? duplicate?.id }),
      );
      return getProducts().find(({ id }) => id === productId);
    },

    async confirmAndDelete(product) {
      const name = formatProduct(product);
      const isConfirmed = await confirm({
        title: t('deletion.title', { product: name }),
        message: t('deletion.message'),
        confirmTitle: t('common:delete'),
      });
      if (isConfirmed) {
        store.dispatch(deleteProduct(product.id));
        showToast({ message: t('deleted', { product: name }) });
      }
      return isConfirmed;
    },
  };
}
