import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  createStyles,
  spacing,
  type ToneName,
  useTheme,
} from '../../shared/theme';
import { Row, Text } from '../../shared/ui';

type Props = { figures: { value: string; label: string; tone: ToneName }[] };

/** Tinted tiles of equal width, each with a value above its label. */
export function FigureTiles({ figures }: Props): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme().colors;
  return (
    <Row stacking="stretch" style={styles.row}>
      {figures.map(({ value, label, tone }) => (
        <View
          key={label}
          accessible
          style={[styles.tile, { backgroundColor: tones[tone].tint }]}
        >
          <Text variant="title" weight="bold" color={tone} isCentered isTabular>
            {value}
          </Text>
          <Text variant="caption" isCentered>
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  row: { alignItems: 'stretch' },
  tile: {
    flex: isLargeText ? undefined : 1,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: spacing.xl,
  },
}));
