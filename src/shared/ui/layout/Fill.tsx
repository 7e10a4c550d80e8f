import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Takes the remaining width of a `Row`. Unlike `flex: 1`, it keeps its height when the row stacks. */
export function Fill({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});
