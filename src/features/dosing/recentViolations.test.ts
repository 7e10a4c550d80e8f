import { createDose, createProfile } from '../../testing/fixtures';
import { findWorstSeverity } from './recentViolations';

const createDoseAt = (time, mg = 240) =>
  createDose({ givenAt: `2027-01-12T${time}:00.000Z`, mg });

const getSeverity = (candidateDoses, otherDoses = []) =>
  findWorstSeverity({
    profile: createProfile(),
    localDate: '2027-01-12',
    candidateDoses,
    doses: [...otherDoses, ...candidateDoses],
  });

test('doses within the limits have no violation', () => {
  expect(getSeverity([createDoseAt('06:00'), createDoseAt('10:00')])).toBe(
    'none',
  );
});

test('a dose is judged against a later dose', () => {
  expect(
    getSeverity(
      [createDoseAt('06:00'), createDoseAt('10:15')],
      [createDoseAt('11:00')],
    ),
  ).toBe('violation');
});

test('one dose of twice the present limit is urgent', () => {
  expect(getSeverity([createDoseAt('06:00'), createDoseAt('10:00', 480)])).toBe(
    'urgent',
  );
});

test.each([
  [null, 'urgent'],
  [false, 'urgent'],
  [true, 'none'],
])(
  '4000 mg at 13 years and 42 kg with isAdultOverride %s is %s',
  (isAdultOverride, expectedSeverity) => {
    const doses = ['06:00', '10:00', '14:00', '18:00'].map(time =>
      createDoseAt(time, 1000),
    );

    expect(
      findWorstSeverity({
        profile: createProfile({
          birthDate: '2014-01-01',
          weightKg: 42,
          isAdultOverride,
        }),
        localDate: '2027-01-12',
        candidateDoses: doses,
        doses,
      }),
    ).toBe(expectedSeverity);
  },
);
