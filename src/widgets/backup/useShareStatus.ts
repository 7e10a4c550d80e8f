import { useCallback } from 'react';

import { createStatusText } from '../../features/backup';
import { refreshDevice, useAppStore } from '../../features/store';
import { i18n } from '../../shared/i18n';
import { useServices } from '../../shared/services';
import { useToasts } from '../../shared/ui';

/** Returns a function that shares the status text of everyone who is unwell. It never rejects. */
export function useShareStatus(): () => Promise<void> {
  const store = useAppStore();
  const { shareSheet } = useServices();
  const { showToast } = useToasts();

  return useCallback(async () => {
    store.dispatch(refreshDevice());
    const text = createStatusText(store.getState());
    if (text === null) {
      showToast({ message: i18n.t('backup:status.nobodyUnwell') });
      return;
    }
    try {
      await shareSheet.shareText(text);
    } catch {
      showToast({ message: i18n.t('backup:status.failed'), isError: true });
    }
  }, [store, shareSheet, showToast]);
}
