import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { selectProducts, useAppSelector } from '../../features/store';
import { formatProduct } from '../../shared/format';
import type { Product } from '../../shared/schemas';
import { spacing } from '../../shared/theme';
import {
  BackHeader,
  Button,
  EmptyState,
  Screen,
  ScreenScroll,
  Text,
  useSheets,
  useToasts,
} from '../../shared/ui';
import { StrengthList } from '../../widgets/strengths/StrengthList';
import { StrengthSheet } from '../../widgets/strengths/StrengthSheet';

export function StrengthsScreen(): ReactElement {
  const { t } = useTranslation('strengths');
  const products = useAppSelector(selectProducts);
  const { openSheet } = useSheets();
  const { showToast } = useToasts();

  async function openForm(product?: Product): Promise<void> {
    const savedProduct = await openSheet<Product | undefined>(close => (
      <StrengthSheet product={product} onDone={close} />
    ));
    if (savedProduct) {
      const message = t('saved', { product: formatProduct(savedProduct) });
      showToast({ message });
    }
  }

  const addButton = <Button icon="plus" title={t('add')} onPress={openForm} />;
  return (
    <Screen header={<BackHeader title={t('title')} />}>
      <ScreenScroll footer={products.length > 0 && addButton}>
        {products.length === 0 ? (
          <EmptyState
            icon="pill"
            title={t('empty.title')}
            message={t('empty.message')}
            action={addButton}
          />
        ) : (
          <>
            <StrengthList products={products} onSelect={openForm} />
            <Text variant="caption" color="textSecondary" style={styles.intro}>
              {t('intro')}
            </Text>
          </>
        )}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ intro: { paddingHorizontal: spacing.lg } });
