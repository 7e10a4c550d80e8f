import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectStorageStatus, useAppSelector } from '../features/store';
import { createStyles } from '../shared/theme';
import { SheetProvider, ToastProvider } from '../shared/ui';
import { FullScreenMessage } from './FullScreenMessage';
import { RootNavigator } from './navigation/RootNavigator';

export function AppContent(): ReactElement {
  const { t } = useTranslation('storage');
  const styles = useStyles();
  const readStatus = useAppSelector(
    state => selectStorageStatus(state).readStatus,
  );

  if (readStatus === 'loading') {
    return <View style={styles.canvas} />;
  }
  if (readStatus === 'newerVersion') {
    return (
      <FullScreenMessage
        icon="download"
        title={t('newerVersion.title')}
        message={t('newerVersion.message')}
      />
    );
  }
  return (
    <ToastProvider>
      <SheetProvider>
        <RootNavigator />
      </SheetProvider>
    </ToastProvider>
  );
}

const useStyles = createStyles(({ colors }) => ({
  canvas: { flex: 1, backgroundColor: colors.background },
}));
