import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  getOtherUnit,
  type TemperatureReading,
  type TemperatureResult,
} from '../../features/temperature';
import {
  describeReadingError,
  describeSheetAdvice,
  hasCompleteInteger,
  type TemperatureDraft,
  typeKey,
} from '../../features/temperatureForm';
import { useTheme } from '../../shared/theme';
import { Button } from '../../shared/ui';
import { Keypad } from './Keypad';
import { PresetChips } from './PresetChips';
import { ReadingAdvice } from './ReadingAdvice';
import { ReadingStatus } from './ReadingStatus';
import { TemperatureReadout } from './TemperatureReadout';
import { useStatusHeight } from './useStatusHeight';

type Props = {
  draft: TemperatureDraft;
  result: TemperatureResult;
  lastReading: TemperatureReading | null;
  ageInMonths: number;
  submitCount: number;
  onChange: (changes: Partial<TemperatureDraft>) => void;
};

/**
 * The value with its band and advice, and the two ways to enter it.
 * The keypad must not move between two taps, so the rows above it have a constant height.
 * Large text wraps, so there they stand below the keypad, in a sheet of full height.
 */
export function ReadingInput({
  draft,
  result,
  lastReading,
  ageInMonths,
  submitCount,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation('temperature');
  const { isLargeText } = useTheme();
  const statusHeight = useStatusHeight();
  const { text, unit } = draft;
  const { reading } = result;
  const isEmpty = text === '';
  const spokenValue = isEmpty
    ? t('sheet.emptyLabel')
    : t(`value.${unit}`, { value: text });
  const otherUnit = getOtherUnit(unit);
  const isComplete = hasCompleteInteger(text);
  const error =
    result.error !== null && (isComplete || submitCount > 0)
      ? describeReadingError(result.error, unit)
      : undefined;
  const advice = isComplete ? describeSheetAdvice(result, ageInMonths) : null;

  // The status row shows the error, so the next step after it replaces the chips.
  const errorAction =
    result.error === 'otherUnit' ? (
      <Button
        variant="tinted"
        title={t('sheet.useUnit', {
          temperature: t(`value.${otherUnit}`, { value: text }),
        })}
        onPress={() => onChange({ unit: otherUnit })}
      />
    ) : (
      error && advice && <ReadingAdvice advice={advice} spokenPrefix={error} />
    );
  const readout = (
    <TemperatureReadout
      {...{ text, unit, spokenValue, reading, advice }}
      hasError={error !== undefined}
    />
  );
  const status = (
    <ReadingStatus
      {...{ isEmpty, spokenValue, reading, advice, error, submitCount }}
    />
  );
  const presetChips = (
    <PresetChips
      {...{ lastReading, text, unit }}
      onSelect={preset => onChange({ text: preset, isTyped: false })}
    />
  );
  const keypad = <Keypad onPressKey={key => onChange(typeKey(draft, key))} />;

  return isLargeText ? (
    <View style={styles.input}>
      {readout}
      {keypad}
      {status}
      {errorAction}
      {presetChips}
    </View>
  ) : (
    <View style={styles.input}>
      <View>
        {readout}
        {status}
      </View>
      <View style={[styles.actionRow, { minHeight: statusHeight }]}>
        {errorAction || presetChips}
      </View>
      {keypad}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { gap: 6 },
  actionRow: { justifyContent: 'center' },
});
