import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  settingsChanged,
  useAppDispatch,
  useSettings,
} from '../../features/store';
import {
  ADVICE_RULES,
  formatTemperature,
  formatTemperatureValue,
} from '../../features/temperature';
import { roundToDecimals } from '../../shared/numbers';
import { FEVER_THRESHOLD_RANGE_CELSIUS } from '../../shared/schemas';
import { createStyles, spacing, useTheme } from '../../shared/theme';
import {
  announceMessage,
  Button,
  IconButton,
  Row,
  SheetLayout,
  Text,
} from '../../shared/ui';
import { Footnote } from '../guidance/Footnote';
import { BandScale } from './BandScale';

const STEP_CELSIUS = 0.1;

type Props = { onDone: () => void };

/** Each step is saved at once, like the other settings. */
export function FeverThresholdSheet({ onDone }: Props): ReactElement {
  const { t } = useTranslation(['settings', 'common', 'format']);
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const dispatch = useAppDispatch();
  const { feverThresholdC, tempUnit } = useSettings();
  const formatCelsius = (celsius: number): string =>
    formatTemperature({ celsius }, tempUnit);

  function saveThreshold(celsius: number): void {
    const roundedCelsius = roundToDecimals(celsius, 1);
    dispatch(settingsChanged({ feverThresholdC: roundedCelsius }));
    announceMessage(formatCelsius(roundedCelsius));
  }

  return (
    <SheetLayout
      title={t('threshold.title')}
      footer={<Button title={t('common:done')} onPress={onDone} />}
    >
      <Row gap={0} style={styles.stepper}>
        <IconButton
          icon="minus"
          label={t('threshold.lower')}
          isDisabled={feverThresholdC <= FEVER_THRESHOLD_RANGE_CELSIUS.min}
          style={styles.stepButton}
          onPress={() => saveThreshold(feverThresholdC - STEP_CELSIUS)}
        />
        <Row accessible wraps gap={spacing.xs} style={styles.value}>
          <Text variant={isLargeText ? 'pageTitle' : 'display'} isTabular>
            {formatTemperatureValue({ celsius: feverThresholdC }, tempUnit)}
          </Text>
          <Text variant="heading">
            {t(`format:temperatureUnit.${tempUnit}`)}
          </Text>
        </Row>
        <IconButton
          icon="plus"
          label={t('threshold.raise')}
          isDisabled={feverThresholdC >= FEVER_THRESHOLD_RANGE_CELSIUS.max}
          style={styles.stepButton}
          onPress={() => saveThreshold(feverThresholdC + STEP_CELSIUS)}
        />
      </Row>
      <BandScale />
      <Footnote>{t('threshold.note')}</Footnote>
      <Button
        variant="tinted"
        title={t('threshold.reset', {
          temperature: formatCelsius(ADVICE_RULES.feverMinCelsius),
        })}
        onPress={() => saveThreshold(ADVICE_RULES.feverMinCelsius)}
      />
    </SheetLayout>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stepper: { paddingVertical: spacing.sm },
  value: { flex: 1, alignItems: 'baseline', justifyContent: 'center' },
  stepButton: { backgroundColor: colors.inputBackground },
}));
