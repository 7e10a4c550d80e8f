import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, spacing } from '../../shared/theme';
import { Row, Text } from '../../shared/ui';

type Props = {
  title: ReactNode;
  /** Secondary text at the end of the title's line. */
  trailingText: string | null;
  children: ReactNode;
};

/** A row of one of the preview's tables, which a screen reader reads as one element. */
export function TableRow({
  title,
  trailingText,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <Row stacking="start" gap={0} style={styles.heading}>
        <Text weight="semibold">{title}</Text>
        <Text variant="caption" color="textSecondary" isTabular>
          {trailingText}
        </Text>
      </Row>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    gap: 2,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  heading: { justifyContent: 'space-between' },
}));
