import { useEffect } from 'react';
import { AppState } from 'react-native';

import { usePersistence } from '../features/persistence';
import { useServices } from '../shared/services';
import { useClockTicks } from './useClockTicks';

/** Work that runs for the life of the app. It stands outside the error boundary, so that a render error stops no write. */
export function Lifecycle(): null {
  const persistence = usePersistence();
  const { fileSystem } = useServices();

  useClockTicks();

  useEffect(() => {
    persistence.load();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        persistence.flush();
      }
    });
    return () => {
      subscription.remove();
      persistence.flush();
      persistence.stop();
    };
  }, [persistence]);

  // On Android, sharing can resolve before the receiver has read the file, so exports are deleted at the next launch.
  useEffect(() => {
    fileSystem.deleteExportFiles().catch(console.warn);
  }, [fileSystem]);

  return null;
}
