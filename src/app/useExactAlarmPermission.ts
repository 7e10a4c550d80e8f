import { useEffect, useState } from 'react';

import { runNowAndOnForeground } from '../shared/react/runNowAndOnForeground';
import { useServices } from '../shared/services';

/** Reads the permission at start-up and on each return to the foreground. It is `true` until the first read. */
export function useExactAlarmPermission(): boolean {
  const { reminderScheduler } = useServices();
  const [isGranted, setIsGranted] = useState(true);

  useEffect(() => {
    function readPermission(): void {
      reminderScheduler
        .hasExactAlarmPermission()
        .then(setIsGranted, error =>
          console.warn('hasExactAlarmPermission failed.', error),
        );
    }

    return runNowAndOnForeground(readPermission);
  }, [reminderScheduler]);

  return isGranted;
}
