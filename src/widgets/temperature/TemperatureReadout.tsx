import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EnteredReading } from '../../features/temperature';
import type { TemperatureUnit } from '../../shared/schemas';
import { spacing } from '../../shared/theme';
import { Field, Row, Tag, Text, useAnnouncement } from '../../shared/ui';
import { useBandAppearance } from '../common/temperatureBands';

/** The height of a `Tag`, reserved so that the sheet keeps its height while the value is typed. */
const STATUS_MIN_HEIGHT = 28;

type Props = {
  text: string;
  unit: TemperatureUnit;
  /** Null while `text` is incomplete or invalid. */
  reading: EnteredReading | null;
  error?: string;
  submitCount: number;
};

type BandTagProps = { celsius: number; spokenValue: string };

function BandTag({ celsius, spokenValue }: BandTagProps): ReactElement {
  const band = useBandAppearance(celsius);
  useAnnouncement(`${spokenValue}, ${band.title}`);
  return <Tag {...band} />;
}

/** The value as it is typed, with its band or its error. */
export function TemperatureReadout({
  text,
  unit,
  reading,
  error,
  submitCount,
}: Props): ReactElement {
  const { t } = useTranslation(['temperature', 'format']);
  const isEmpty = text === '';
  const spokenValue = isEmpty
    ? t('sheet.emptyLabel')
    : t(`value.${unit}`, { value: text });

  return (
    <View style={styles.centered}>
      <Field label={spokenValue} isLabelHidden {...{ error, submitCount }}>
        <View style={styles.centered}>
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
          </Row>
          {!error && (
            <View style={styles.status}>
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
  value: { alignItems: 'baseline' },
  status: { minHeight: STATUS_MIN_HEIGHT, justifyContent: 'center' },
});
