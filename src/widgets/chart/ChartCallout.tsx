import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ChartGeometry, ChartItem } from '../../features/chart';
import { createStyles, spacing } from '../../shared/theme';
import { Text } from '../../shared/ui';
import type { ItemDescription } from './describeChartItem';

const POINT_RING_SIZE = 18;
const RING_PADDING = 3;

type Props = ItemDescription & { item: ChartItem; geometry: ChartGeometry };

/** A ring around the selected item, and its value and time above it, or below it near the top. */
export function ChartCallout({
  item,
  geometry,
  title,
  time,
}: Props): ReactElement {
  const styles = useStyles();
  const { x, y } = item;
  const ring =
    'doses' in item
      ? {
          width: item.width + 2 * RING_PADDING,
          height: item.height + 2 * RING_PADDING,
          borderRadius: item.cornerRadius + RING_PADDING,
        }
      : {
          width: POINT_RING_SIZE,
          height: POINT_RING_SIZE,
          borderRadius: POINT_RING_SIZE / 2,
        };
  const offset = ring.height / 2 + spacing.xs;
  const edge =
    y < geometry.height / 3
      ? { top: y + offset }
      : { bottom: geometry.height - y + offset };
  return (
    <>
      <View
        style={[
          styles.ring,
          ring,
          { left: x - ring.width / 2, top: y - ring.height / 2 },
        ]}
      />
      {/* Spacers in the ratio of `x` keep the bubble over the item and inside the chart. */}
      <View aria-hidden style={[styles.track, edge]}>
        <View style={{ flexGrow: x }} />
        <View style={styles.bubble}>
          <Text weight="semibold" color="surface">
            {title}
          </Text>
          <Text variant="tabLabel" color="surface">
            {time}
          </Text>
        </View>
        <View style={{ flexGrow: geometry.width - x }} />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ring: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: colors.textPrimary,
  },
  track: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: spacing.lg,
    backgroundColor: colors.textPrimary,
  },
}));
