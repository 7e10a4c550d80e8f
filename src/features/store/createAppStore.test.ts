import { LONDON_LOCALE } from '../../testing/fixtures';
import { getHourMs } from '../../testing/hours';
import {
  createHarnessWithChild,
  createStoreHarness,
} from '../../testing/storeHarness';
import {
  chooseReminder,
  refreshDevice,
  selectDeviceLocale,
  selectIsReminderEnabled,
  selectLocalDate,
  selectNowMs,
  selectSettings,
  settingsChanged,
} from '.';

describe('settings', () => {
  it.each([
    ['US', 'F', 'lb'],
    ['LR', 'F', 'lb'],
    ['MM', 'F', 'lb'],
    ['GB', 'C', 'kg'],
    ['BS', 'C', 'kg'],
  ])('default in %s to °%s and %s', (region, tempUnit, weightUnit) => {
    const { getState } = createStoreHarness({ ...LONDON_LOCALE, region });
    expect(selectSettings(getState())).toMatchObject({
      tempUnit,
      weightUnit,
      feverThresholdC: 38,
    });
  });

  it('change only in the given fields', () => {
    const { dispatch, getState } = createStoreHarness();
    const defaults = selectSettings(getState());
    dispatch(settingsChanged({ theme: 'dark' }));
    expect(selectSettings(getState())).toEqual({ ...defaults, theme: 'dark' });
  });

  it('keep their identity when no value changes', () => {
    const { dispatch, getState } = createStoreHarness();
    const defaults = selectSettings(getState());
    dispatch(settingsChanged({ theme: 'system' }));
    expect(selectSettings(getState())).toBe(defaults);
  });

  it.each([{ feverThresholdC: 45 }, { theme: undefined }])(
    'reject %p',
    changes => {
      const { dispatch } = createStoreHarness();
      expect(() => dispatch(settingsChanged(changes))).toThrow();
    },
  );
});

describe('refreshDevice', () => {
  it('dispatches nothing within the same minute', () => {
    const { device, dispatch, store } = createStoreHarness();
    const listener = jest.fn();
    store.subscribe(listener);
    device.nowMs += 59_999;
    dispatch(refreshDevice());
    expect(listener).not.toHaveBeenCalled();
  });

  it("keeps the locale's identity on a tick", () => {
    const { getState, setHour } = createStoreHarness();
    const locale = selectDeviceLocale(getState());
    setHour(11);
    expect(selectNowMs(getState())).toBe(getHourMs(11));
    expect(selectDeviceLocale(getState())).toBe(locale);
  });

  it('follows a time zone change', () => {
    const { device, dispatch, getState } = createStoreHarness();
    device.locale = { ...LONDON_LOCALE, timeZone: 'Pacific/Kiritimati' };
    dispatch(refreshDevice());
    expect(selectLocalDate(getState())).toBe('2027-01-13');
  });
});

describe('a reminder choice', () => {
  function setUpChoice(isEnabled) {
    const harness = createHarnessWithChild();
    const { dispatch, getState, profileId } = harness;
    dispatch(settingsChanged({ remindersByDefault: !isEnabled }));
    harness.logDoseAt(profileId, 6);
    dispatch(chooseReminder(profileId, 'paracetamol', isEnabled));
    return {
      ...harness,
      isEnabledFor: drug =>
        selectIsReminderEnabled(getState(), profileId, drug),
    };
  }

  it.each([true, false])(
    'of %p overrides the default for its drug only',
    isEnabled => {
      const { isEnabledFor } = setUpChoice(isEnabled);
      expect([isEnabledFor('paracetamol'), isEnabledFor('ibuprofen')]).toEqual([
        isEnabled,
        !isEnabled,
      ]);
    },
  );

  it('expires with the next dose', () => {
    const { isEnabledFor, logDoseAt, profileId } = setUpChoice(true);
    logDoseAt(profileId, 10);
    expect(isEnabledFor('paracetamol')).toBe(false);
  });
});
