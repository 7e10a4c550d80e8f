import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../Text';

type Props = { children: string };

export function SectionLabel({ children }: Props): ReactElement {
  return (
    <Text role="heading" color="textSecondary" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.lg },
});
