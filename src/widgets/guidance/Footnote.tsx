import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../shared/theme';
import { Text } from '../../shared/ui';

type Props = { children: string };

export function Footnote({ children }: Props): ReactElement {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      isCentered
      style={styles.footnote}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
});
