import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { dateTimePicker } from '.';
import { InlinePicker } from './InlinePicker';
import { openDialog } from './openDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
// The device is at UTC+13 in January while `Date` keeps the zone of the process, as in Hermes after travel.
jest.mock('react-native-localize', () => ({
  getCountry: () => 'NZ',
  getTimeZone: () => 'Pacific/Auckland',
  uses24HourClock: () => true,
}));

const REQUEST = {
  mode: 'dateTime',
  value: { date: '2027-01-13', time: '00:30' },
  maxDate: '2027-01-13',
  uses24HourClock: true,
};
const DATE_REQUEST = { ...REQUEST, mode: 'date' };
const EXPECTED_PICKER_VALUES = {
  value: new Date('2027-01-13T00:30+13:00'),
  maximumDate: new Date('2027-01-13T23:59+13:00'),
  timeZoneName: 'Pacific/Auckland',
};

beforeEach(() => jest.clearAllMocks());

test('uses the presentation of the platform', () => {
  expect(dateTimePicker.presentation).toBe(
    Platform.select({ android: 'dialog', ios: 'inline' }),
  );
});

describe('openDialog', () => {
  const { open } = DateTimePickerAndroid;
  const confirmNextDialog = timestamp =>
    open.mockImplementationOnce(props =>
      props.onValueChange({}, new Date(timestamp)),
    );
  const dismissNextDialog = () =>
    open.mockImplementationOnce(props => props.onDismiss());

  test('opens on the value in the time zone of the device', async () => {
    dismissNextDialog();

    await openDialog(REQUEST);

    expect(open.mock.lastCall[0]).toMatchObject(EXPECTED_PICKER_VALUES);
  });

  test('asks for the time on the picked date', async () => {
    confirmNextDialog('2027-01-12T00:30+13:00');
    confirmNextDialog('2027-01-12T06:15+13:00');

    expect(await openDialog(REQUEST)).toEqual({
      date: '2027-01-12',
      time: '06:15',
    });
    expect(open.mock.lastCall[0]).toMatchObject({
      mode: 'time',
      value: new Date('2027-01-12T00:30+13:00'),
      timeZoneName: 'Pacific/Auckland',
      is24Hour: true,
    });
  });

  test('changes only the date in date mode', async () => {
    confirmNextDialog('2022-09-03T12:00+12:00');

    expect(await openDialog(DATE_REQUEST)).toEqual({
      date: '2022-09-03',
      time: '00:30',
    });
  });

  test('resolves with null when the date dialog is cancelled', async () => {
    dismissNextDialog();

    expect(await openDialog(REQUEST)).toBeNull();
  });

  test('resolves with null when the time dialog is cancelled', async () => {
    confirmNextDialog('2027-01-12T00:30+13:00');
    dismissNextDialog();

    expect(await openDialog(REQUEST)).toBeNull();
  });

  test('rejects when the dialog cannot open', async () => {
    open.mockImplementationOnce(props =>
      props.onError(new Error('E_NO_ACTIVITY')),
    );

    await expect(openDialog(REQUEST)).rejects.toThrow('E_NO_ACTIVITY');
  });
});

describe('InlinePicker', () => {
  const onChange = jest.fn();

  function renderPicker(request) {
    render(
      <InlinePicker {...request} colorScheme="dark" onChange={onChange} />,
    );
    return NativePicker.mock.lastCall[0];
  }

  test('shows the value in the time zone of the device', () => {
    expect(renderPicker(REQUEST)).toMatchObject(EXPECTED_PICKER_VALUES);
  });

  test('follows the colour scheme of the app', () => {
    expect(renderPicker(REQUEST).themeVariant).toBe('dark');
  });

  test.each([
    ['dateTime', '06:15'],
    ['date', '00:30'],
  ])('reports wall-clock fields in %s mode', (mode, expectedTime) => {
    const { onValueChange } = renderPicker({ ...REQUEST, mode });

    onValueChange({}, new Date('2027-01-12T06:15+13:00'));

    expect(onChange).toHaveBeenCalledWith({
      date: '2027-01-12',
      time: expectedTime,
    });
  });
});
