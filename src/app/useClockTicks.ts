import { useEffect } from 'react';
import { AppState } from 'react-native';

import { refreshDevice, useAppDispatch } from '../features/store';
import { MINUTE_MS } from '../shared/datetime';

/** Refreshes the store's time and locale at each full minute and on return to the foreground. */
export function useClockTicks(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function handleTick(): void {
      const nowMs = dispatch(refreshDevice());
      timeout = setTimeout(handleTick, MINUTE_MS - (nowMs % MINUTE_MS));
    }

    handleTick();
    const subscription = AppState.addEventListener('change', appState => {
      clearTimeout(timeout);
      if (appState !== 'background') {
        handleTick();
      }
    });
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [dispatch]);
}
