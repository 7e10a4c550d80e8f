import { TextInput } from 'react-native';

import type { InlinePickerProps } from '../shared/services';

/** Stands for the iOS wheel: the date and time are typed. */
export function TextDateTimePicker({ value, onChange }: InlinePickerProps) {
  return (
    <>
      <TextInput
        aria-label="Date"
        value={value.date}
        onChangeText={date => onChange({ ...value, date })}
      />
      <TextInput
        aria-label="Time"
        value={value.time}
        onChangeText={time => onChange({ ...value, time })}
      />
    </>
  );
}
