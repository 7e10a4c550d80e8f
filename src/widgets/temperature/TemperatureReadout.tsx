import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EnteredReading } from '../../features/temperature';
import type { SheetAdvice } from '../../features/temperatureForm';
import type { TemperatureUnit } from '../../shared/schemas';
import { spacing, textVariants, useTheme } from '../../shared/theme';
import { Icon, Row, Tag, Text } from '../../shared/ui';
import { TONE_BY_BAND, useBandAppearance } from '../common/temperatureBands';

type Props = {
  text: string;
  unit: TemperatureUnit;
  spokenValue: string;
  /** Null while `text` is incomplete or invalid. */
  reading: EnteredReading | null;
  advice: SheetAdvice | null;
  hasError: boolean;
};

/** Stands beside the value while advice takes the status row. "Normal" would contradict the advice. */
function InlineBandTag({ celsius }: { celsius: number }): ReactElement | null {
  const band = useBandAppearance(celsius);
  return band.tone === TONE_BY_BAND.normal ? null : (
    <View style={styles.inlineTag}>
      <Tag {...band} />
    </View>
  );
}

/** The value as it is typed. At large text the advice or error can be scrolled out of view, so the value signals it. */
export function TemperatureReadout({
  text,
  unit,
  spokenValue,
  reading,
  advice,
  hasError,
}: Props): ReactElement {
  const { t } = useTranslation(['temperature', 'format']);
  const { fontScale, isLargeText } = useTheme();
  const { lineHeight, maxScale } = textVariants.display;
  const minHeight = lineHeight * Math.min(fontScale, maxScale);
  const isEmpty = text === '';
  const hasAlert = isLargeText && (advice !== null || hasError);
  const alertColor = hasError || advice?.isUrgent ? 'danger' : 'warning';
  const valueColor = hasAlert ? alertColor : 'textPrimary';

  return (
    <Row
      accessible
      role="img"
      aria-label={spokenValue}
      gap={spacing.xs}
      style={[styles.value, { minHeight }]}
    >
      <Text
        variant="display"
        color={isEmpty ? 'textSecondary' : valueColor}
        weight={isEmpty ? 'regular' : 'bold'}
      >
        {isEmpty ? t('sheet.emptyValue') : text}
      </Text>
      <Text variant="heading" weight="semibold">
        {t(`format:temperatureUnit.${unit}`)}
      </Text>
      {hasAlert && (
        <View style={styles.inlineTag}>
          <Icon name="triangle-alert" color={alertColor} />
        </View>
      )}
      {!isLargeText && advice && reading && (
        <InlineBandTag celsius={reading.celsius} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { alignItems: 'baseline', alignSelf: 'center' },
  inlineTag: { alignSelf: 'center', marginLeft: spacing.xs },
});
