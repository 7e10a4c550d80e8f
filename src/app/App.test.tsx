import { act, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Platform,
} from 'react-native';

import { createDose, createEpisode, createProfile } from '../testing/fixtures';
import {
  advanceTime,
  answerPicker,
  changeAppState,
  expectText,
  getAnnouncements,
  press,
  readStoredCollection,
  renderApp,
  restartApp,
  typeText,
} from '../testing/renderApp';

const RECORDS = {
  profiles: [createProfile()],
  episodes: [createEpisode()],
  doses: [createDose()],
};

afterEach(() => jest.restoreAllMocks());

describe('first launch', () => {
  test('Welcome leads to the form', async () => {
    await renderApp();
    await press('I understand');
    expect(
      screen.getByRole('heading', { name: 'Add person' }),
    ).toBeOnTheScreen();
  });

  test('a restart shows People, not Welcome or the form', async () => {
    const device = await renderApp();
    await press('I understand');
    await restartApp(device);
    expectText('Add the first person to start tracking.');
  });

  test.each([
    ['US', 'lb'],
    ['DE', 'kg'],
  ])('the weight unit in region %s is %s', async (region, expectedUnit) => {
    await renderApp({ locale: { region } });
    await press('I understand');
    expect(screen.getByRole('radio', { name: expectedUnit })).toBeChecked();
  });
});

describe('storage faults', () => {
  function renderWithFault(injectFault) {
    return renderApp({
      records: RECORDS,
      prepareDevice: device => injectFault(device.services.storage),
    });
  }

  async function enterMiaAgain(device) {
    await press('I understand');
    await typeText('Name', 'Mia');
    await press('Date of birth');
    await answerPicker(device, { date: '2022-09-03' });
    await typeText('Weight', '16');
    await press('Save');
  }

  test('"Try again" after a failed read shows the stored people', async () => {
    const device = await renderWithFault(
      storage => (storage.faults.failsReads = true),
    );
    device.services.storage.faults.failsReads = false;
    await press('Try again');
    expect(screen.getByRole('button', { name: /^Mia,/ })).toBeOnTheScreen();
  });

  test('recovery that closes an open dose sheet says so', async () => {
    const device = await renderWithFault(
      storage => (storage.faults.failsReads = true),
    );
    await enterMiaAgain(device);
    await press(/^Log ibuprofen for Mia/);
    device.services.storage.faults.failsReads = false;
    await changeAppState('background');
    await changeAppState('active');
    expectText(/this entry was not saved/);
  });

  test('after a corrupt document, a pill says that earlier doses are unknown', async () => {
    const device = await renderWithFault(storage =>
      storage.values.set('doses', '[{'),
    );
    expectText('Your saved data could not be read');
    await enterMiaAgain(device);
    expect(screen.getAllByText('Earlier doses unknown')).toHaveLength(2);
  });

  test('after a failed read, a tile claims no dose count', async () => {
    const device = await renderWithFault(
      storage => (storage.faults.failsReads = true),
    );
    await enterMiaAgain(device);
    await press(/^Mia,/);
    expect(screen.getAllByText('Check when the last dose was')).toHaveLength(2);
    expect(screen.queryByText('0/4')).toBeNull();
  });

  test('after a failed read, the unsaved bar names that cause', async () => {
    const device = await renderWithFault(
      storage => (storage.faults.failsReads = true),
    );
    await enterMiaAgain(device);
    expectText(/Your earlier data has to open first/);
  });

  test('a newer version asks for an update', async () => {
    await renderWithFault(storage => storage.values.set('schemaVersion', '2'));
    expectText('Update the app');
  });

  test('a failed write is shown and announced', async () => {
    await renderWithFault(storage => (storage.faults.failsWrites = true));
    await press(/^Mia,/);
    await press('End episode');
    expectText('Not saved yet');
    expect(getAnnouncements()).toContainEqual(
      expect.stringContaining('Not saved yet'),
    );
  });

  test('a failed write is retried on going to the background', async () => {
    const device = await renderWithFault(
      storage => (storage.faults.failsWrites = true),
    );
    await press(/^Mia,/);
    await press('End episode');
    device.services.storage.faults.failsWrites = false;
    await changeAppState('background');
    expect(readStoredCollection(device, 'episodes')[0].status).toBe(
      'completed',
    );
  });
});

test('the clock is not read in the background', async () => {
  const device = await renderApp({ records: RECORDS });
  await changeAppState('background');
  const getNowMs = jest.spyOn(device.services.clock, 'getNowMs');
  await advanceTime(5 * 60_000);
  expect(getNowMs).not.toHaveBeenCalled();
});

test('a render error offers a way back, with the data intact', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({
    records: RECORDS,
    prepareDevice({ services }) {
      services.dateTimePicker = {
        presentation: 'inline',
        InlinePicker() {
          throw new Error('Render failure');
        },
      };
    },
  });
  await press('Add person');
  await press('Date of birth');
  await press('Back to the app');
  expect(screen.getByRole('button', { name: /^Mia,/ })).toBeOnTheScreen();
});

describe('a sheet', () => {
  async function openPersonSwitcher() {
    await renderApp({ records: RECORDS });
    await press(/^Mia,/);
    await press(/^Switch person/);
  }

  test('hides the screen beneath it from screen readers', async () => {
    await openPersonSwitcher();
    expect(
      screen
        .getAllByRole('button')
        .map(button => button.props.accessibilityLabel),
    ).toEqual(['Close']);
  });

  test('takes the focus', async () => {
    jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();
    await openPersonSwitcher();
    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
      expect.anything(),
      'focus',
    );
  });

  test('returns the screen when it closes', async () => {
    await openPersonSwitcher();
    await press('Close');
    expect(
      screen.getByRole('button', { name: 'End episode' }),
    ).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('Android back closes the keyboard, then the sheet, then the screen', async () => {
      const handlers = [];
      jest
        .spyOn(BackHandler, 'addEventListener')
        .mockImplementation((_type, handler) => {
          handlers.unshift(handler);
          return {
            remove: () => handlers.splice(handlers.indexOf(handler), 1),
          };
        });
      async function pressBack() {
        await act(async () => handlers.some(handler => handler()));
        return screen
          .queryAllByRole('heading')
          .map(heading => heading.props.children);
      }
      await openPersonSwitcher();
      jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);

      expect(await pressBack()).toEqual(['Switch person']);
      expect(await pressBack()).toEqual([]);
      expect(await pressBack()).toEqual(['People']);
    });
  }
});
