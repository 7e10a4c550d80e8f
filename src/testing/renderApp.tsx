import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  type AppStateStatus,
  Dimensions,
} from 'react-native';

import {
  createScenarioValues,
  createStorageValues,
  type ScenarioName,
} from '../../dev/scenarios';
import { App } from '../app/App';
import { TAB_ROLE } from '../app/navigation/TabBar';
import type { DeviceLocale, LocalDateTime } from '../shared/datetime';
import type { Collections, Settings } from '../shared/schemas';
import { SHEET_TRANSITION_MS } from '../shared/ui';
import { createTestDevice, type TestDevice } from './createTestDevice';
import { LONDON_LOCALE } from './fixtures';

const DEFAULT_NOW = '2027-01-12T12:00:00.000Z';

const FRAME_MS = 20;
const PHONE_WINDOW = { width: 390, height: 844, scale: 3 };

const NO_RECORDS: Collections = {
  profiles: [],
  episodes: [],
  doses: [],
  temperatures: [],
  products: [],
};

type Options = {
  now?: string;
  fontScale?: number;
  locale?: Partial<DeviceLocale>;
  /** With neither `scenario` nor `records`, the app is a fresh install. */
  scenario?: ScenarioName;
  records?: Partial<Collections>;
  settings?: Partial<Settings>;
  /** Runs before the first render, for example to inject a fault. */
  prepareDevice?: (device: TestDevice) => void;
};

type Name = string | RegExp;

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

/** Advances the clock and the timers, and settles the promises that they release. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function mountApp(device: TestDevice) {
  render(<App services={device.services} />);
  await advanceTime(0);
  // Persistence and reminders act after the frame that shows the loaded data.
  await advanceTime(FRAME_MS);
}

/** Renders the whole app with stand-in services and fake timers, at 12:00 on 12 January 2027 in London by default. */
export async function renderApp(options: Options = {}) {
  const { now = DEFAULT_NOW, scenario = 'empty', records, settings } = options;
  const locale = { ...LONDON_LOCALE, ...options.locale };
  Dimensions.set({
    window: { ...PHONE_WINDOW, fontScale: options.fontScale ?? 1 },
  });
  jest.useFakeTimers({ now: Date.parse(now) });
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });

  const device = createTestDevice(
    records
      ? createStorageValues(
          { ...NO_RECORDS, ...records },
          locale.region,
          settings,
        )
      : createScenarioValues(scenario, Date.parse(now), locale.region),
    locale,
  );
  options.prepareDevice?.(device);
  await mountApp(device);
  return device;
}

/** Unmounts the app and starts it again on the same storage. */
export async function restartApp(device: TestDevice) {
  screen.unmount();
  await advanceTime(0);
  await mountApp(device);
}

export async function changeAppState(appState: AppStateStatus) {
  await act(async () =>
    appStateListeners.forEach(listener => listener(appState)),
  );
}

/** Moves the clock to `time` while the app is in the background. */
export async function resumeAt(time: string) {
  await changeAppState('background');
  jest.setSystemTime(Date.parse(time));
  await changeAppState('active');
}

/** Presses a control, and waits for any sheet transition and storage write that follows. */
export async function press(name: Name, role = 'button') {
  await act(async () => {
    fireEvent.press(
      screen.getByRole(role === 'tab' ? TAB_ROLE : role, { name }),
    );
  });
  await advanceTime(SHEET_TRANSITION_MS);
}

export async function typeText(label: Name, text: string) {
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

/** Answers the date or time picker that is open: the wheel sheet on iOS, the dialog on Android. */
export async function answerPicker(
  device: TestDevice,
  value: Partial<LocalDateTime>,
) {
  const dialog = device.openDialog;
  if (dialog) {
    device.openDialog = null;
    await act(async () =>
      dialog.resolve({ ...dialog.request.value, ...value }),
    );
    return;
  }
  if (value.date) {
    await typeText('Date', value.date);
  }
  if (value.time) {
    await typeText('Time', value.time);
  }
  await press('Done');
}

export function expectText(text: Name) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

export function getAnnouncements() {
  return jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mock.calls.map(([message]) => message);
}

export function readStoredCollection<Key extends keyof Collections>(
  device: TestDevice,
  name: Key,
): Collections[Key] {
  return JSON.parse(device.services.storage.values.get(name) ?? '[]');
}
