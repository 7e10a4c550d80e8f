import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import {
  type ChartEntries,
  filterEntries,
  findEntriesRange,
  getNamedRange,
  RANGE_NAMES,
  type RangeName,
} from '../../features/chart';
import { selectNowMs, useAppSelector, useSettings } from '../../features/store';
import { formatTemperature } from '../../features/temperature';
import { spacing, useTheme } from '../../shared/theme';
import { Card, Row, SegmentedControl, Text } from '../../shared/ui';
import { TemperatureChart } from '../chart';

const SWATCH_WIDTH = 17;

type Props = { entries: ChartEntries; isActive: boolean };

function ThresholdLegend(): ReactElement {
  const { t } = useTranslation('timeline');
  const { tempUnit, feverThresholdC } = useSettings();
  const { colors } = useTheme();
  const temperature = formatTemperature({ celsius: feverThresholdC }, tempUnit);
  return (
    <Row style={styles.legend}>
      <View aria-hidden>
        <Svg width={SWATCH_WIDTH} height={2}>
          <Line
            x2={SWATCH_WIDTH}
            y1={1}
            y2={1}
            stroke={colors.tones.warning.text}
            strokeWidth={1.5}
            strokeDasharray="3 4"
          />
        </Svg>
      </View>
      <Text variant="tabLabel" weight="regular" color="textSecondary">
        {t('feverFrom', { temperature })}
      </Text>
    </Row>
  );
}

/** The 24 h and 3-day ranges end now in an active episode, and at the last entry in a completed one. */
export function ChartCard({ entries, isActive }: Props): ReactElement | null {
  const { t } = useTranslation('timeline');
  const [rangeName, setRangeName] = useState<RangeName>('all');
  const followsClock = isActive && rangeName !== 'all';
  const nowMs = useAppSelector(state =>
    followsClock ? selectNowMs(state) : null,
  );
  const entriesRange = findEntriesRange(entries);
  if (!entriesRange) {
    return null;
  }
  const endMs = nowMs ?? entriesRange.toMs;
  const range = getNamedRange(rangeName, entriesRange, endMs);
  const hasReadings = filterEntries(entries, range).temperatures.length > 0;

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={t('range.label')}
        segments={RANGE_NAMES.map(value => ({
          value,
          title: t(`range.${value}`),
        }))}
        value={rangeName}
        onChange={setRangeName}
      />
      <TemperatureChart {...entries} range={range} isInteractive />
      {hasReadings ? (
        <ThresholdLegend />
      ) : (
        <Text variant="caption" color="textSecondary" isCentered>
          {t('noReadings')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  legend: { justifyContent: 'center', marginTop: -spacing.xs },
});
