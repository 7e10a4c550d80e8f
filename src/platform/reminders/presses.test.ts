import notifee, { EventType } from '@notifee/react-native';

import { toNotification } from './notification';
import { registerPressHandlers } from './presses';

jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  __esModule: true,
  default: {
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const createNotification = (fireAtMs = 1) =>
  toNotification({ id: 'a', profileId: 'mia', fireAtMs, title: '', body: '' });

let listener;
let subscribeToPresses;

beforeEach(() => {
  listener = jest.fn();
  notifee.getInitialNotification.mockResolvedValue(null);
  subscribeToPresses = registerPressHandlers();
});

function emitEvent(registration, type, notification = createNotification()) {
  return notifee[registration].mock.lastCall[0]({
    type,
    detail: { notification },
  });
}

async function subscribeAfterLaunchByPress() {
  notifee.getInitialNotification.mockResolvedValue({
    notification: createNotification(),
  });
  subscribeToPresses(listener);
  await new Promise(setImmediate);
}

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports a press from %s',
  async registration => {
    subscribeToPresses(listener);

    await emitEvent(registration, EventType.PRESS);

    expect(listener.mock.calls).toEqual([['mia']]);
  },
);

test('reports the press that launched the app', async () => {
  await subscribeAfterLaunchByPress();

  expect(listener.mock.calls).toEqual([['mia']]);
});

test('reports the launching press once when an event repeats it', async () => {
  await subscribeAfterLaunchByPress();

  await emitEvent('onForegroundEvent', EventType.PRESS);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports a later reminder that has the same id', async () => {
  await subscribeAfterLaunchByPress();

  await emitEvent('onForegroundEvent', EventType.PRESS, createNotification(2));

  expect(listener).toHaveBeenCalledTimes(2);
});

test('holds a press until there is a listener', async () => {
  await emitEvent('onBackgroundEvent', EventType.PRESS);

  subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([['mia']]);
});

test.each(['DELIVERED', 'DISMISSED'])('ignores a %s event', async type => {
  subscribeToPresses(listener);

  await emitEvent('onForegroundEvent', EventType[type]);

  expect(listener).not.toHaveBeenCalled();
});

test('reports nothing after unsubscribing', async () => {
  const unsubscribe = subscribeToPresses(listener);
  unsubscribe();

  await emitEvent('onForegroundEvent', EventType.PRESS);

  expect(listener).not.toHaveBeenCalled();
});
