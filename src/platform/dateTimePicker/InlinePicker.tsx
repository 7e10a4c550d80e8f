import NativePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { InlinePickerProps } from '../../shared/services';
import { deviceLocale } from '../deviceLocale';
import { fromPickerValue, toPickerValues } from './pickerValues';

/** The iOS wheels. They read the 12 or 24 h setting from the system. */
export function InlinePicker({
  colorScheme,
  onChange,
  ...request
}: InlinePickerProps): ReactElement {
  const { timeZone } = deviceLocale.getLocale();
  return (
    <NativePicker
      {...toPickerValues(request, timeZone)}
      mode={request.mode === 'date' ? 'date' : 'datetime'}
      display="spinner"
      themeVariant={colorScheme}
      onValueChange={(_event, pickedDate) =>
        onChange(fromPickerValue(pickedDate, request, timeZone))
      }
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
