import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getOtherUnit,
  type TemperatureReading,
  type TemperatureResult,
} from '../../features/temperature';
import {
  describeReadingError,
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

type Props = {
  draft: TemperatureDraft;
  result: TemperatureResult;
  lastReading: TemperatureReading | null;
  ageInMonths: number;
  submitCount: number;
  onChange: (changes: Partial<TemperatureDraft>) => void;
};

/** The value with its band and advice, and the two ways to enter it. */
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
  const { text, unit } = draft;
  const otherUnit = getOtherUnit(unit);
  const isComplete = hasCompleteInteger(text);
  const error =
    result.error !== null && (isComplete || submitCount > 0)
      ? describeReadingError(result.error, unit)
      : undefined;

  // At large text the chips wrap, and above the keypad they would push it away from the value.
  const presetChips = (
    <PresetChips
      {...{ lastReading, text, unit }}
      onSelect={preset => onChange({ text: preset, isTyped: false })}
    />
  );

  return (
    <>
      <TemperatureReadout
        {...{ text, unit, error, submitCount }}
        reading={result.reading}
      />
      {result.error === 'otherUnit' && (
        <Button
          variant="tinted"
          title={t('sheet.useUnit', {
            temperature: t(`value.${otherUnit}`, { value: text }),
          })}
          onPress={() => onChange({ unit: otherUnit })}
        />
      )}
      {isComplete && <ReadingAdvice {...{ result, ageInMonths }} />}
      {!isLargeText && presetChips}
      <Keypad onPressKey={key => onChange(typeKey(draft, key))} />
      {isLargeText && presetChips}
    </>
  );
}
