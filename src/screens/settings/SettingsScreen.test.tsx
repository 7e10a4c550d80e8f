import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  createEpisode,
  createProduct,
  createProfile,
  createTemperature,
} from '../../testing/fixtures';
import {
  press,
  readStoredCollection,
  renderApp,
  restartApp,
} from '../../testing/renderApp';

const RECORDS = {
  profiles: [createProfile()],
  episodes: [createEpisode()],
  temperatures: [createTemperature({ celsius: 40.6 })],
  products: [createProduct()],
};

async function openSettings(options: Parameters<typeof renderApp>[0] = {}) {
  const device = await renderApp({ records: RECORDS, ...options });
  await press('Settings', 'tab');
  return device;
}

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

beforeEach(() =>
  jest.mocked(Linking.openURL).mockReset().mockResolvedValue(true),
);

describe('Settings', () => {
  test('the threshold is shown in the chosen unit', async () => {
    await openSettings();
    await press('°F', 'radio');
    expect(getButton('Fever from, 100.4 °F')).toBeOnTheScreen();
  });

  test('a unit change alters no stored record', async () => {
    const device = await openSettings();
    await press('°F', 'radio');
    await press('lb', 'radio');
    expect(screen.getByRole('radio', { name: 'lb' })).toBeChecked();
    expect(readStoredCollection(device, 'profiles')).toEqual(RECORDS.profiles);
    expect(readStoredCollection(device, 'temperatures')).toEqual(
      RECORDS.temperatures,
    );
  });

  test('a changed threshold survives a restart', async () => {
    const device = await openSettings();
    await press(/^Fever from/);
    await press('Lower the fever threshold');
    await press('Lower the fever threshold');
    await press('Done');
    await restartApp(device);
    await press('Settings', 'tab');
    expect(getButton('Fever from, 37.8 °C')).toBeOnTheScreen();
  });

  test.each([
    [37, 'Lower the fever threshold'],
    [39, 'Raise the fever threshold'],
  ])('the threshold stops at %s °C', async (feverThresholdC, buttonName) => {
    await openSettings({ settings: { feverThresholdC } });
    await press(/^Fever from/);
    expect(getButton(buttonName)).toBeDisabled();
  });

  test('the appearance reaches the system', async () => {
    const device = await openSettings();
    await press('Appearance, System');
    await press('Dark', 'radio');
    expect(
      device.services.systemAppearance.setColorScheme,
    ).toHaveBeenLastCalledWith('dark');
  });

  test('the strengths row counts the products', async () => {
    await openSettings();
    expect(getButton('Medicine strengths, 1 saved')).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  test('empties the storage and returns to Welcome', async () => {
    const device = await openSettings();
    await press('Delete all data');
    await press('Delete everything');
    expect(getButton('I understand')).toBeOnTheScreen();
    expect(device.services.storage.values.size).toBe(0);
  });

  test('cancelling keeps the records', async () => {
    const device = await openSettings();
    await press('Delete all data');
    await press('Cancel');
    expect(readStoredCollection(device, 'profiles')).toEqual(RECORDS.profiles);
  });

  test('a failure is shown and keeps the records', async () => {
    const device = await openSettings();
    device.services.storage.faults.failsWrites = true;
    await press('Delete all data');
    await press('Delete everything');
    expect(
      screen.getByText('Could not delete your data, try again'),
    ).toBeOnTheScreen();
    expect(readStoredCollection(device, 'profiles')).toEqual(RECORDS.profiles);
  });
});

describe('When to get help', () => {
  test('the age rules use the chosen unit', async () => {
    await openSettings({ locale: { region: 'US' } });
    await press('When to get help');
    expect(
      screen.getByText('At 100.4 °F or more, or below 96.8 °F'),
    ).toBeOnTheScreen();
  });

  test('only the call button dials the emergency number', async () => {
    await openSettings();
    await press('When to get help');
    expect(Linking.openURL).not.toHaveBeenCalled();
    await press('Call 999');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:999');
  });

  test('a device that cannot call says so', async () => {
    await openSettings();
    jest.mocked(Linking.openURL).mockRejectedValue(new Error('No dialler.'));
    await press('When to get help');
    await press('Call 999');
    expect(screen.getByText(/Dial 999 on a phone/)).toBeOnTheScreen();
  });

  test('an unknown region has no call button', async () => {
    await openSettings({ locale: { region: 'LR' } });
    await press('When to get help');
    expect(
      screen.getByText('Call your local emergency number'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();
  });

  test('an advice notice opens it as a sheet', async () => {
    await renderApp({ records: RECORDS });
    await press(/^Mia,/);
    await press('When to get help');
    expect(screen.getByText('A rash that does not fade')).toBeOnTheScreen();
  });
});

describe('How doses are worked out', () => {
  test('it shows the limits of both drugs', async () => {
    await openSettings();
    await press('How doses are worked out');
    expect(screen.getByText('60 mg per kg, up to 4000 mg')).toBeOnTheScreen();
    expect(screen.getByText('30 mg per kg, up to 1200 mg')).toBeOnTheScreen();
  });

  test('a source opens in the browser', async () => {
    await openSettings();
    await press('How doses are worked out');
    await press(/^NHS 111 Wales/);
    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringContaining('111.wales.nhs.uk'),
    );
  });
});
