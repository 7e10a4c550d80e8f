import { getHourMs } from '../../testing/hours';
import { createHarnessWithChild } from '../../testing/storeHarness';
import { createLiquidStrength } from '../dosing';
import { endEpisode, storageLeftUnread, updateProfile } from '../store';
import { createStatusText } from '.';

function findLine(phone, start) {
  return createStatusText(phone.getState())
    .split('\n')
    .find(line => line.startsWith(start));
}

function createUnwellChild(doseHourCount) {
  const phone = createHarnessWithChild();
  phone.logDoseAt(phone.profileId, doseHourCount);
  return phone;
}

it('describes everyone who is unwell, with the weekday of each time', () => {
  const phone = createHarnessWithChild();
  phone.addChild({ name: 'Leo' });
  phone.setHour(23);
  phone.logTemperatureAt(phone.profileId, 22, 39.1);
  phone.logDoseAt(phone.profileId, 22, {
    ml: 10,
    strength: createLiquidStrength(120, 5),
  });
  expect(createStatusText(phone.getState())?.split('\n')).toEqual([
    'Fever status at 23:00 on Tue 12 Jan 2027 (Europe/London time)',
    '',
    'Mia (16 kg)',
    'Temperature: 39.1 °C at 22:00 Tue.',
    'Paracetamol: last at 22:00 Tue, 240 mg · 10 ml of 120 mg/5 ml. 1 of 4 doses in 24 h. Next allowed at 02:00 Wed.',
    'Ibuprofen: none logged in 24 h. Allowed as of 23:00 Tue, if needed.',
  ]);
});

it('is null when nobody is unwell', () => {
  expect(createStatusText(createHarnessWithChild().getState())).toBeNull();
});

it('includes a person whose episode has ended while a timer runs', () => {
  const phone = createUnwellChild(9);
  phone.dispatch(endEpisode(phone.getActiveEpisode(phone.profileId).id));
  expect(findLine(phone, 'Paracetamol')).toContain(
    'Next allowed at 13:00 Tue.',
  );
});

it('gives the date of a time more than 3 days ago', () => {
  const phone = createUnwellChild(9);
  phone.setHour(7 * 24);
  expect(findLine(phone, 'Paracetamol')).toContain('last at 09:00 Tue 12 Jan,');
});

it('marks the second occurrence of a time on the night the clocks go back', () => {
  const doseHourCount = 291 * 24 + 21.5;
  const phone = createUnwellChild(doseHourCount);
  phone.setHour(doseHourCount);
  expect(findLine(phone, 'Paracetamol')).toContain(
    'Next allowed at 01:30 Sun (after the clocks go back).',
  );
});

describe('never says "allowed"', () => {
  it.each([2, 9])(
    'while earlier doses are unknown, after a dose at hour %d',
    doseHourCount => {
      const phone = createUnwellChild(doseHourCount);
      phone.dispatch(
        storageLeftUnread({ reason: 'readFailed', nowMs: getHourMs(10) }),
      );
      expect(createStatusText(phone.getState())).not.toMatch(/allowed/i);
      expect(findLine(phone, 'Paracetamol')).toContain('Earlier doses unknown');
    },
  );

  it('while the last dose is in the future', () => {
    const line = findLine(createUnwellChild(12), 'Paracetamol');
    expect(line).toMatch(/clock may be wrong/);
    expect(line).not.toMatch(/allowed/i);
  });

  it('for a drug that is not suitable', () => {
    const phone = createUnwellChild(9);
    phone.dispatch(
      updateProfile(phone.profileId, { excludedDrugs: ['ibuprofen'] }),
    );
    expect(findLine(phone, 'Ibuprofen')).toBe(
      'Ibuprofen: none logged in 24 h. Not suitable, ask a doctor.',
    );
  });
});
