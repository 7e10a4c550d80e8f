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
 * Its height is constant: a sheet that grows moves the keypad between two taps.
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
  // At large text the chips wrap, and above the keypad they would push it away from the value.
  const presetChips = (
    <PresetChips
      {...{ lastReading, text, unit }}
      onSelect={preset => onChange({ text: preset, isTyped: false })}
    />
  );

  return (
    <View style={styles.input}>
      <TemperatureReadout
        {...{ text, unit, advice, error, submitCount }}
        reading={result.reading}
      />
      {isLargeText ? (
        errorAction
      ) : (
        <View style={[styles.actionRow, { minHeight: statusHeight }]}>
          {errorAction || presetChips}
        </View>
      )}
      <Keypad onPressKey={key => onChange(typeKey(draft, key))} />
      {isLargeText && presetChips}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { gap: 6 },
  actionRow: { justifyContent: 'center' },
});
