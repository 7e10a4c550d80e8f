import { screen } from '@testing-library/react-native';

import {
  createDose,
  createEpisode,
  createProfile,
  createTemperature,
} from '../../testing/fixtures';
import { press, renderApp, typeText } from '../../testing/renderApp';

const createProfiles = names =>
  names.map((name, index) =>
    createProfile({ id: `profile-${index + 1}`, name }),
  );

const EIGHT_NAMES = [
  'Ada',
  'Ben',
  'Chloé',
  'Dev',
  'Elif',
  'Finn',
  'Gus',
  'Hana',
];

/** The list recycles its rows, so their order in the tree is not the displayed order; their `top` is. */
function getListedNames() {
  function getTop(element) {
    return element.props.style?.top ?? getTop(element.parent);
  }
  return screen
    .getAllByRole('button', { name: /, 4 years · 16 kg$/ })
    .sort((left, right) => getTop(left) - getTop(right))
    .map(card => card.props.accessibilityLabel.split(',')[0]);
}

test('a card counts down without an active episode', async () => {
  const episodes = [
    createEpisode({ status: 'completed', endedAt: '2027-01-12T11:00:00.000Z' }),
  ];
  await renderApp({
    records: { profiles: [createProfile()], episodes, doses: [createDose()] },
  });
  expect(
    screen.getByRole('button', {
      name: 'Log paracetamol for Mia, next dose allowed in 2 hours. At 14:00',
    }),
  ).toBeOnTheScreen();
});

test('a card shows urgent advice for a baby whose band is normal', async () => {
  await renderApp({
    records: {
      profiles: [createProfile({ birthDate: '2026-12-01', weightKg: 4.5 })],
      episodes: [createEpisode()],
      temperatures: [createTemperature({ celsius: 35.7 })],
    },
  });
  expect(screen.getByText(/^Get medical help now/)).toBeOnTheScreen();
});

test('the unwell are listed first', async () => {
  const episodes = [createEpisode({ profileId: 'profile-2' })];
  await renderApp({
    records: { profiles: createProfiles(['Ada', 'Ben']), episodes },
  });
  expect(getListedNames()).toEqual(['Ben', 'Ada']);
});

test('no row moves when a dose starts an episode', async () => {
  await renderApp({ records: { profiles: createProfiles(['Ada', 'Ben']) } });
  await press(/^Log paracetamol for Ben/);
  await press('Save dose');
  expect(screen.getByText('1 unwell right now')).toBeOnTheScreen();
  expect(getListedNames()).toEqual(['Ada', 'Ben']);
});

test('seven people have no search field', async () => {
  await renderApp({
    records: { profiles: createProfiles(EIGHT_NAMES.slice(1)) },
  });
  expect(screen.queryByLabelText('Search')).toBeNull();
});

test('search ignores case and accents', async () => {
  await renderApp({ records: { profiles: createProfiles(EIGHT_NAMES) } });
  await typeText('Search', ' CHLOE');
  expect(getListedNames()).toEqual(['Chloé']);
});

test('people can be ordered by their next allowed dose', async () => {
  await renderApp({
    records: {
      profiles: createProfiles(EIGHT_NAMES),
      episodes: [
        createEpisode(),
        createEpisode({ id: 'episode-2', profileId: 'profile-2' }),
      ],
      doses: [
        createDose(),
        createDose({
          episodeId: 'episode-2',
          givenAt: '2027-01-12T09:00:00.000Z',
        }),
      ],
    },
  });
  await press('Next allowed', 'radio');
  expect(getListedNames().slice(0, 2)).toEqual(['Ben', 'Ada']);
});
