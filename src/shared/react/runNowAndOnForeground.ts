import { AppState } from 'react-native';

/** Calls `callback` now, and on each return to the foreground. Returns the function that unsubscribes. */
export function runNowAndOnForeground(callback: () => void): () => void {
  callback();
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      callback();
    }
  });
  return () => subscription.remove();
}
