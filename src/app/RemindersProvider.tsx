import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { AppState } from 'react-native';

import { createReconciler, RemindersContext } from '../features/reminders';
import { useAppStore } from '../features/store';
import { scheduleAfterFrame } from '../shared/async';
import { useServices } from '../shared/services';
import { useExactAlarmPermission } from './useExactAlarmPermission';

type Props = { children: ReactNode };

/** Keeps the scheduled reminders in agreement with the store, and tracks their permissions. */
export function RemindersProvider({ children }: Props): ReactElement {
  const store = useAppStore();
  const { clock, reminderScheduler } = useServices();
  const [hasPermission, setHasPermission] = useState(false);
  const hasExactAlarmPermission = useExactAlarmPermission();
  const [{ reconcile, subscribeToStore }] = useState(() =>
    createReconciler({
      store,
      clock,
      reminderScheduler,
      scheduleAfterFrame,
      onPermissionRead: setHasPermission,
    }),
  );

  useEffect(() => {
    reconcile();
    const unsubscribe = subscribeToStore();
    // Leaving the foreground stops frames, and the permission can change before the return.
    const subscription = AppState.addEventListener('change', () => reconcile());
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [reconcile, subscribeToStore]);

  const reminders = useMemo(
    () => ({ hasPermission, hasExactAlarmPermission, reconcile }),
    [hasPermission, hasExactAlarmPermission, reconcile],
  );
  return <RemindersContext value={reminders}>{children}</RemindersContext>;
}
