import { LONDON_LOCALE } from '../../testing/fixtures';
import { createSyncedPhones, sendFile } from '../../testing/handover';
import { updateProfile } from '../store';
import { describeCounts, describeProfileChanges } from '.';

it.each([
  [{ weightKg: 17.5 }, 'Weight changes from 16 kg to 17.5 kg'],
  [{ name: 'Mimi' }, 'Name changes from Mia to Mimi'],
  [
    { birthDate: '2021-09-03' },
    'Birth date changes from 3 Sep 2022 to 3 Sep 2021',
  ],
  [
    { isAdultOverride: false },
    'Dose limits change from automatic to by weight',
  ],
  [{ excludedDrugs: ['ibuprofen'] }, 'Must not take ibuprofen'],
])('describes the profile change %j', (changes, expectedLine) => {
  const { phone, otherPhone, profileId } = createSyncedPhones();
  otherPhone.dispatch(updateProfile(profileId, changes));
  const [person] = sendFile(otherPhone, phone).people;
  expect(describeProfileChanges(person, LONDON_LOCALE, 'kg')).toEqual([
    expectedLine,
  ]);
});

it('joins the counts into one line', () => {
  expect(describeCounts({ endedEpisodes: 1, addedDoses: 2 })).toBe(
    '2 new doses, episode ended',
  );
});
