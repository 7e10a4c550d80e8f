import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than the gap between the taps of a slow double tap. */
export const DOUBLE_TAP_MS = 800;

/** False for `DOUBLE_TAP_MS` after the component mounts. */
export function useHasDoubleTapExpired(): boolean {
  const [hasExpired, setHasExpired] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setHasExpired(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timeout);
  }, []);
  return hasExpired;
}

/** Absorbs the touches on its parent for `DOUBLE_TAP_MS` after it mounts. For buttons that appear where another was just tapped. */
export function DoubleTapGuard(): ReactElement | null {
  return useHasDoubleTapExpired() ? null : (
    <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
