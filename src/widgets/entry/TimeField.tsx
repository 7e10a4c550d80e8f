import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { StyleSheet } from 'react-native';

import { FUTURE_TOLERANCE_MS, resolvePickedTime } from '../../features/dosing';
import { useDeviceLocale, useNowMs } from '../../features/store';
import {
  formatElapsedTime,
  formatTimeWithDay,
  getLocalDate,
  getLocalDateTime,
  HOUR_MS,
  MINUTE_MS,
} from '../../shared/datetime';
import { useServices } from '../../shared/services';
import { spacing } from '../../shared/theme';
import {
  Chip,
  Field,
  type FieldProps,
  Row,
  useDateTimePicker,
} from '../../shared/ui';

const PRESET_OFFSETS_MS = [15 * MINUTE_MS, HOUR_MS];

type Props = FieldProps & {
  /** `null` is "Now". */
  timeMs: number | null;
  onChange: (timeMs: number | null) => void;
};

/**
 * A relative chip sets a fixed instant. Once the clock moves on, the selection
 * passes to the picker's chip, so the field never shows a time that it would not save.
 */
export function TimeField({
  timeMs,
  onChange,
  ...fieldProps
}: Props): ReactElement {
  const { t } = useTranslation('entry');
  const { clock } = useServices();
  const pickDateTime = useDateTimePicker();
  const nowMs = useNowMs();
  const locale = useDeviceLocale();
  const { timeZone, uses24HourClock } = locale;
  const presetTimesMs = PRESET_OFFSETS_MS.map(offsetMs => nowMs - offsetMs);
  const time = formatTimeWithDay(timeMs ?? nowMs, nowMs, locale);

  async function pickTime(): Promise<void> {
    const value = getLocalDateTime(timeMs ?? nowMs, timeZone);
    const picked = await pickDateTime(fieldProps.label, {
      mode: 'dateTime',
      value,
      maxDate: getLocalDate(nowMs + FUTURE_TOLERANCE_MS, timeZone),
      uses24HourClock,
    });
    // Resolving an unchanged value again could move it by an hour when the clocks go back.
    if (picked === null || shallowEqual(picked, value)) {
      return;
    }
    const { epochMs } = resolvePickedTime(
      picked,
      clock.getNowMs(),
      timeZone,
      timeMs ?? nowMs,
    );
    // A future time is kept, and `findEntryErrors` reports it.
    onChange(epochMs);
  }

  return (
    <Field {...fieldProps}>
      <Row wraps gap={6} role="radiogroup" aria-label={fieldProps.label}>
        <Chip
          title={t('time.now')}
          isSelected={timeMs === null}
          style={styles.chip}
          onPress={() => onChange(null)}
        />
        {presetTimesMs.map((presetMs, index) => (
          <Chip
            key={index}
            title={formatElapsedTime(presetMs, nowMs)}
            isSelected={timeMs === presetMs}
            style={styles.chip}
            onPress={() => onChange(presetMs)}
          />
        ))}
        <Chip
          icon="clock"
          title={time}
          label={t('time.pickLabel', { time })}
          isSelected={timeMs !== null && !presetTimesMs.includes(timeMs)}
          style={styles.chip}
          onPress={pickTime}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
