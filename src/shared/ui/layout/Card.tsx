import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, radii, spacing } from '../../theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createStyles(({ colors, isNarrow }) => ({
  card: {
    gap: spacing.md,
    paddingVertical: spacing.lg,
    paddingHorizontal: isNarrow ? spacing.md : spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
