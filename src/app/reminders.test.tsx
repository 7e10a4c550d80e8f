import { act, screen } from '@testing-library/react-native';

import { SHEET_TRANSITION_MS } from '../shared/ui';
import type { TestDevice } from '../testing/createTestDevice';
import { createDose, createEpisode, createProfile } from '../testing/fixtures';
import {
  advanceTime,
  changeAppState,
  press,
  renderApp,
  restartApp,
  resumeAt,
} from '../testing/renderApp';
import { TAB_ROLE } from './navigation/TabBar';

const MIA_ID = 'profile-1';
const BELL = 'Remind me when paracetamol is allowed';
/** Mia had paracetamol at 10:00, and the time is 12:00. */
const RECORDS = {
  profiles: [createProfile(), createProfile({ id: 'profile-2', name: 'Leo' })],
  episodes: [createEpisode()],
  doses: [createDose()],
};

function renderWithReminder() {
  return renderApp({
    records: RECORDS,
    settings: { remindersByDefault: true },
    prepareDevice: ({ services }) => {
      services.reminderScheduler.permission.isGranted = true;
    },
  });
}

async function openDashboard() {
  const device = await renderApp({ records: RECORDS });
  await press(/^Mia,/);
  return device.services.reminderScheduler;
}

async function pressReminder(device: TestDevice, profileId: string) {
  await act(async () =>
    device.services.reminderScheduler.pressReminder(profileId),
  );
  await advanceTime(SHEET_TRANSITION_MS);
}

function getSwitch(name: string | RegExp) {
  return screen.getByRole('switch', { name });
}

function queryMiaDashboard() {
  return screen.queryByRole('button', { name: 'Edit Mia' });
}

describe('the bell', () => {
  test('permission is not requested before it is pressed', async () => {
    const scheduler = await openDashboard();
    expect(getSwitch(BELL)).not.toBeChecked();
    expect(scheduler.callCounts.requestPermission).toBe(0);
  });

  test('it schedules the reminder and confirms the time', async () => {
    const scheduler = await openDashboard();
    await press(BELL, 'switch');
    expect(getSwitch(BELL)).toBeChecked();
    expect(screen.getByText('Reminder set for 14:00')).toBeOnTheScreen();
    expect(await scheduler.listPending()).toMatchObject([
      { fireAtMs: Date.parse('2027-01-12T14:00:00Z') },
    ]);
  });

  test('a second press cancels the reminder', async () => {
    const scheduler = await openDashboard();
    await press(BELL, 'switch');
    await press(BELL, 'switch');
    expect(await scheduler.listPending()).toEqual([]);
  });

  test('a tile without a wait has none', async () => {
    await openDashboard();
    await resumeAt('2027-01-12T14:00:00Z');
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('a refusal is explained and leaves it off', async () => {
    const scheduler = await openDashboard();
    scheduler.permission.grantsOnRequest = false;
    await press(BELL, 'switch');
    expect(
      screen.getByRole('heading', { name: 'Notifications are off' }),
    ).toBeOnTheScreen();
    await press('Not now');
    expect(getSwitch(BELL)).not.toBeChecked();
  });

  test('permission from the system settings schedules the reminder on return', async () => {
    const scheduler = await openDashboard();
    scheduler.permission.grantsOnRequest = false;
    await press(BELL, 'switch');
    await press('Open phone settings');
    expect(scheduler.callCounts.openSystemSettings).toBe(1);
    scheduler.permission.isGranted = true;
    await resumeAt('2027-01-12T12:01:00Z');
    expect(getSwitch(BELL)).toBeChecked();
    expect(await scheduler.listPending()).toHaveLength(1);
  });

  test('it is off once the permission is revoked', async () => {
    const scheduler = await openDashboard();
    await press(BELL, 'switch');
    scheduler.permission.isGranted = false;
    await resumeAt('2027-01-12T12:01:00Z');
    expect(getSwitch(BELL)).not.toBeChecked();
  });

  test('a scheduler failure is shown and leaves it off', async () => {
    const scheduler = await openDashboard();
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    jest
      .spyOn(scheduler, 'schedule')
      .mockRejectedValue(new Error('Native failure.'));
    await press(BELL, 'switch');
    warn.mockRestore();
    expect(
      screen.getByText('Could not set the reminder, try again'),
    ).toBeOnTheScreen();
    expect(getSwitch(BELL)).not.toBeChecked();
  });
});

describe('Settings', () => {
  test('the switch schedules the current waits', async () => {
    const device = await renderApp({ records: RECORDS });
    await press('Settings', 'tab');
    await press('Dose reminders', 'switch');
    expect(getSwitch('Dose reminders')).toBeChecked();
    expect(await device.services.reminderScheduler.listPending()).toHaveLength(
      1,
    );
  });

  test('without permission the switch is off and says why', async () => {
    await renderApp({
      records: RECORDS,
      settings: { remindersByDefault: true },
    });
    await press('Settings', 'tab');
    expect(
      getSwitch('Dose reminders, Notifications are off for this app'),
    ).not.toBeChecked();
  });

  test('"Delete all data" removes the reminders', async () => {
    const device = await renderWithReminder();
    await press('Settings', 'tab');
    await press('Delete all data');
    await press('Delete everything');
    expect(await device.services.reminderScheduler.listPending()).toEqual([]);
  });
});

describe('without the exact-alarm permission', () => {
  async function renderWithoutExactAlarms({ remindersByDefault }) {
    const device = await renderApp({
      records: RECORDS,
      settings: { remindersByDefault },
      prepareDevice: ({ services: { reminderScheduler } }) => {
        reminderScheduler.permission.isGranted = true;
        reminderScheduler.exactAlarmPermission.isGranted = false;
      },
    });
    return device.services.reminderScheduler;
  }

  async function openSettings() {
    const scheduler = await renderWithoutExactAlarms({
      remindersByDefault: true,
    });
    await press('Settings', 'tab');
    return scheduler;
  }

  async function pressBell() {
    await renderWithoutExactAlarms({ remindersByDefault: false });
    await press(/^Mia,/);
    await press(BELL, 'switch');
  }

  function queryNotice() {
    return screen.queryByText('Reminders may be late');
  }

  test('the notice in Settings opens the system page', async () => {
    const scheduler = await openSettings();
    expect(queryNotice()).toBeOnTheScreen();
    await press('Open phone settings');
    expect(scheduler.callCounts.openExactAlarmSettings).toBe(1);
  });

  test('a failure to open the system page is shown', async () => {
    const scheduler = await openSettings();
    jest
      .spyOn(scheduler, 'openExactAlarmSettings')
      .mockRejectedValue(new Error('Native failure.'));
    await press('Open phone settings');
    expect(
      screen.getByText('Could not open your phone’s settings'),
    ).toBeOnTheScreen();
  });

  test('the notice is removed on return with the permission', async () => {
    const scheduler = await openSettings();
    scheduler.exactAlarmPermission.isGranted = true;
    await resumeAt('2027-01-12T12:01:00Z');
    expect(queryNotice()).toBeNull();
  });

  test('there is no notice while reminders are off', async () => {
    await openSettings();
    await press('Dose reminders', 'switch');
    expect(queryNotice()).toBeNull();
  });

  test('there is no notice while notifications are off', async () => {
    const scheduler = await openSettings();
    scheduler.permission.isGranted = false;
    await resumeAt('2027-01-12T12:01:00Z');
    expect(queryNotice()).toBeNull();
  });

  test('the bell says that its reminder may be late', async () => {
    await pressBell();
    expect(
      screen.getByText('Reminder set for 14:00. It may be late: see Settings.'),
    ).toBeOnTheScreen();
  });

  test('one bell shows the notice until its wait ends', async () => {
    await pressBell();
    await press('Settings', 'tab');
    expect(queryNotice()).toBeOnTheScreen();
    await resumeAt('2027-01-12T14:00:00Z');
    expect(queryNotice()).toBeNull();
  });
});

describe('the life cycle', () => {
  test('a launch whose read fails keeps the reminders', async () => {
    const device = await renderWithReminder();
    device.services.storage.faults.failsReads = true;
    await restartApp(device);
    expect(await device.services.reminderScheduler.listPending()).toHaveLength(
      1,
    );
  });

  test('leaving the foreground reconciles without a frame', async () => {
    const { reminderScheduler } = (await renderWithReminder()).services;
    await reminderScheduler.cancel(
      (await reminderScheduler.listPending()).map(({ id }) => id),
    );
    await changeAppState('background');
    expect(await reminderScheduler.listPending()).toHaveLength(1);
  });
});

describe('a press on a reminder', () => {
  test('opens the Dashboard from another tab', async () => {
    const device = await renderWithReminder();
    await press('Settings', 'tab');
    await pressReminder(device, MIA_ID);
    expect(queryMiaDashboard()).toBeOnTheScreen();
  });

  test('opens the Dashboard above People from a cold start', async () => {
    await renderApp({
      records: RECORDS,
      prepareDevice: ({ services }) =>
        services.reminderScheduler.pressReminder(MIA_ID),
    });
    expect(queryMiaDashboard()).toBeOnTheScreen();
    await press('Back');
    expect(screen.getByRole('heading', { name: 'People' })).toBeOnTheScreen();
  });

  test('replaces the Dashboard of someone else', async () => {
    const device = await renderWithReminder();
    await press(/^Leo,/);
    await pressReminder(device, MIA_ID);
    expect(queryMiaDashboard()).toBeOnTheScreen();
    await press('Back');
    expect(screen.getByRole('heading', { name: 'People' })).toBeOnTheScreen();
  });

  test('returns to a Dashboard that is lower in the stack', async () => {
    const device = await renderWithReminder();
    await press(/^Mia,/);
    await press('Timeline');
    await pressReminder(device, MIA_ID);
    expect(queryMiaDashboard()).toBeOnTheScreen();
    await press('Back');
    expect(screen.getByRole('heading', { name: 'People' })).toBeOnTheScreen();
  });

  test('is not repeated by a later change of tab', async () => {
    const device = await renderWithReminder();
    await pressReminder(device, MIA_ID);
    await press('Back');
    await press('Settings', 'tab');
    await press('People', 'tab');
    expect(queryMiaDashboard()).toBeNull();
  });

  test('closes a sheet that is open for someone else', async () => {
    const device = await renderWithReminder();
    await press(/^Log temperature for Leo/);
    await pressReminder(device, MIA_ID);
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
    expect(queryMiaDashboard()).toBeOnTheScreen();
  });

  test('keeps a sheet that is open for the same person', async () => {
    const device = await renderWithReminder();
    await press(/^Log temperature for Mia/);
    await pressReminder(device, MIA_ID);
    expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
  });

  test('changes nothing when the person is deleted', async () => {
    const device = await renderWithReminder();
    await press('Settings', 'tab');
    await pressReminder(device, 'deleted-profile');
    expect(screen.getByRole(TAB_ROLE, { name: 'Settings' })).toBeSelected();
  });
});
