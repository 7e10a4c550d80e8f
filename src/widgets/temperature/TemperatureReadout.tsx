import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EnteredReading } from '../../features/temperature';
import type { SheetAdvice } from '../../features/temperatureForm';
import type { TemperatureUnit } from '../../shared/schemas';
import { spacing, textVariants, useTheme } from '../../shared/theme';
import { Field, Row, Tag, Text, useAnnouncement } from '../../shared/ui';
import { TONE_BY_BAND, useBandAppearance } from '../common/temperatureBands';
import { ReadingAdvice } from './ReadingAdvice';
import { useStatusHeight } from './useStatusHeight';

type Props = {
  text: string;
  unit: TemperatureUnit;
  /** Null while `text` is incomplete or invalid. */
  reading: EnteredReading | null;
  advice: SheetAdvice | null;
  error?: string;
  submitCount: number;
};

type BandTagProps = { celsius: number; spokenValue: string };

function BandTag({ celsius, spokenValue }: BandTagProps): ReactElement {
  const band = useBandAppearance(celsius);
  useAnnouncement(`${spokenValue}, ${band.title}`);
  return <Tag {...band} />;
}

/** Stands beside the value while advice takes the status row. "Normal" would contradict the advice, and large text leaves no room. */
function InlineBandTag({ celsius }: { celsius: number }): ReactElement | null {
  const band = useBandAppearance(celsius);
  const { isLargeText } = useTheme();
  return isLargeText || band.tone === TONE_BY_BAND.normal ? null : (
    <View style={styles.inlineTag}>
      <Tag {...band} />
    </View>
  );
}

/** The value as it is typed, with its band, advice or error. All of them take the same height. */
export function TemperatureReadout({
  text,
  unit,
  reading,
  advice,
  error,
  submitCount,
}: Props): ReactElement {
  const { t } = useTranslation(['temperature', 'format']);
  const { fontScale } = useTheme();
  const statusHeight = useStatusHeight();
  const { lineHeight, maxScale } = textVariants.display;
  const minHeight = lineHeight * Math.min(fontScale, maxScale) + statusHeight;
  const isEmpty = text === '';
  const spokenValue = isEmpty
    ? t('sheet.emptyLabel')
    : t(`value.${unit}`, { value: text });

  return (
    <View style={[{ minHeight }, error !== undefined && styles.centered]}>
      <Field label={spokenValue} isLabelHidden {...{ error, submitCount }}>
        <View>
          <Row
            accessible
            role="img"
            aria-label={spokenValue}
            gap={spacing.xs}
            style={styles.value}
          >
            <Text
              variant="display"
              color={isEmpty ? 'textSecondary' : 'textPrimary'}
              weight={isEmpty ? 'regular' : 'bold'}
            >
              {isEmpty ? t('sheet.emptyValue') : text}
            </Text>
            <Text variant="heading" weight="semibold">
              {t(`format:temperatureUnit.${unit}`)}
            </Text>
            {advice && reading && <InlineBandTag celsius={reading.celsius} />}
          </Row>
          {!error && advice && (
            <ReadingAdvice advice={advice} spokenPrefix={`${spokenValue}.`} />
          )}
          {!error && !advice && (
            <View style={[styles.status, { minHeight: statusHeight }]}>
              {reading && (
                <BandTag celsius={reading.celsius} spokenValue={spokenValue} />
              )}
              {isEmpty && (
                <Text variant="caption" color="textSecondary" isCentered>
                  {t('sheet.prompt')}
                </Text>
              )}
            </View>
          )}
        </View>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  value: { alignItems: 'baseline', alignSelf: 'center' },
  inlineTag: { alignSelf: 'center', marginLeft: spacing.xs },
  status: { alignItems: 'center', justifyContent: 'center' },
});
