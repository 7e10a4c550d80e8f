import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '../../shared/theme';

type Props = { part: 'top' | 'middle' | 'bottom'; children: ReactNode };

/** One slice of the preview's card, which spans the header, rows and footer of a virtualized list. */
export function CardSlice({ part, children }: Props): ReactElement {
  const styles = useStyles();
  return <View style={[styles.slice, styles[part]]}>{children}</View>;
}

const useStyles = createStyles(({ colors, isNarrow }) => ({
  slice: {
    paddingHorizontal: isNarrow ? spacing.md : spacing.lg,
    backgroundColor: colors.surface,
  },
  top: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  middle: {},
  bottom: {
    paddingVertical: spacing.lg,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
