import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import {
  type ChartGeometry,
  findNearestItem,
  getChartItemId,
  listChartItems,
} from '../../features/chart';
import { useDeviceLocale, useSettings } from '../../features/store';
import { ChartCallout } from './ChartCallout';
import { describeChartItem } from './describeChartItem';

const LABELLED_VIEW_SIZE = 24;

type Props = { geometry: ChartGeometry };

/** Covers the drawing with a labelled view for each item. A tap selects the nearest item, and a second tap clears it. */
export function ChartOverlay({ geometry }: Props): ReactElement {
  const { tempUnit } = useSettings();
  const locale = useDeviceLocale();
  const [selectedId, setSelectedId] = useState<string>();
  const describedItems = useMemo(
    () =>
      listChartItems(geometry).map(item => ({
        item,
        id: getChartItemId(item),
        ...describeChartItem(item, tempUnit, locale),
      })),
    [geometry, tempUnit, locale],
  );
  const tap = useMemo(
    () =>
      Gesture.Tap()
        .maxDistance(LABELLED_VIEW_SIZE / 2)
        .runOnJS(true)
        .onStart(position => {
          const item = findNearestItem(geometry, position);
          const id = item && getChartItemId(item);
          setSelectedId(currentId => (currentId === id ? undefined : id));
        }),
    [geometry],
  );
  const selected = describedItems.find(({ id }) => id === selectedId);

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {describedItems.map(({ item, id, title, time }) => (
          <View
            key={id}
            accessible
            role="img"
            aria-label={`${title}, ${time}`}
            style={[styles.labelledView, { left: item.x, top: item.y }]}
          />
        ))}
        {selected && <ChartCallout {...selected} geometry={geometry} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  labelledView: {
    position: 'absolute',
    width: LABELLED_VIEW_SIZE,
    height: LABELLED_VIEW_SIZE,
    marginLeft: -LABELLED_VIEW_SIZE / 2,
    marginTop: -LABELLED_VIEW_SIZE / 2,
  },
});
