import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  selectEpisodeTemperatures,
  useAppSelector,
  useSettings,
} from '../../features/store';
import { formatTemperature } from '../../features/temperature';
import type { TemperatureEntry } from '../../shared/schemas';
import { spacing, useTheme } from '../../shared/theme';
import { Row, Text } from '../../shared/ui';
import { Sparkline } from '../chart';
import { useBandAppearance } from '../common/temperatureBands';

const SPARKLINE_HEIGHT = 40;
const SPARKLINE_MAX_WIDTH = 110;
/** The width of the rest of the card's row, with its padding and the screen's gutters. */
const RESERVED_WIDTH = 290;

type Props = { peak: TemperatureEntry };

/** The peak of an episode, with a sparkline where there is room for one. */
export function PeakTrend({ peak }: Props): ReactElement {
  const { t } = useTranslation('history');
  const { colors, isLargeText } = useTheme();
  const { tempUnit } = useSettings();
  const band = useBandAppearance(peak.celsius);
  const temperatures = useAppSelector(state =>
    selectEpisodeTemperatures(state, peak.episodeId),
  );
  const freeWidth = useWindowDimensions().width - RESERVED_WIDTH;
  return (
    <Row gap={spacing.md} style={styles.row}>
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {t('peak')}
        </Text>
        <Text variant="heading" color={band.tone}>
          {formatTemperature(peak, tempUnit)}
        </Text>
      </View>
      {!isLargeText && (
        <Sparkline
          temperatures={temperatures}
          color={colors.tones[band.tone].text}
          width={Math.max(
            SPARKLINE_HEIGHT,
            Math.min(freeWidth, SPARKLINE_MAX_WIDTH),
          )}
          height={SPARKLINE_HEIGHT}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%' },
  texts: { flexShrink: 1 },
});
