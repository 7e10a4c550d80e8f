import {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';

import type { LocalDateTime } from '../../shared/datetime';
import type { DateTimeRequest } from '../../shared/services';
import { deviceLocale } from '../deviceLocale';
import { fromPickerValue, toPickerValues } from './pickerValues';

function openNativeDialog(props: AndroidNativeProps): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...props,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** Android has no combined dialog, so `dateTime` mode opens the date dialog and then the time dialog. */
export async function openDialog(
  request: DateTimeRequest,
): Promise<LocalDateTime | null> {
  const { timeZone } = deviceLocale.getLocale();
  let pickedDate = await openNativeDialog({
    mode: 'date',
    ...toPickerValues(request, timeZone),
  });
  if (pickedDate !== null && request.mode === 'dateTime') {
    pickedDate = await openNativeDialog({
      mode: 'time',
      value: pickedDate,
      timeZoneName: timeZone,
      is24Hour: request.uses24HourClock,
    });
  }
  return pickedDate && fromPickerValue(pickedDate, request, timeZone);
}
