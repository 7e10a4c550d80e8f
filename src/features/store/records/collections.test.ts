import {
  createDose,
  createEpisode,
  createProfile,
  createTemperature,
} from '../../../testing/fixtures';
import { getHourTimestamp } from '../../../testing/hours';
import { buildRecordsState, flattenRecords } from './collections';

function createCollections(overrides = {}) {
  return {
    profiles: [createProfile()],
    episodes: [createEpisode()],
    doses: [],
    temperatures: [],
    products: [],
    ...overrides,
  };
}

const rebuildCollections = (collections, changedDoses?) =>
  flattenRecords(buildRecordsState(collections, changedDoses), []);
const createDoseAt = (hourCount, overrides = {}) =>
  createDose({ givenAt: getHourTimestamp(hourCount), ...overrides });

it('sorts entries by time', () => {
  const doses = [createDoseAt(10), createDoseAt(2)];
  expect(rebuildCollections(createCollections({ doses })).doses).toEqual([
    doses[1],
    doses[0],
  ]);
});

it('extends an episode to enclose its entries', () => {
  const episodes = [
    createEpisode({ status: 'completed', endedAt: getHourTimestamp(1) }),
  ];
  const doses = [createDoseAt(-5), createDoseAt(5)];
  expect(
    rebuildCollections(createCollections({ episodes, doses })).episodes,
  ).toMatchObject([
    { startedAt: getHourTimestamp(-5), endedAt: getHourTimestamp(5) },
  ]);
});

it('refreshes every flag by default', () => {
  const doses = [
    createDoseAt(2, { flagged: true, flagReason: 'early' }),
    createDoseAt(4),
  ];
  expect(rebuildCollections(createCollections({ doses })).doses).toMatchObject([
    { flagged: false },
    { flagReason: 'early' },
  ]);
});

it('refreshes only the flags within 24 h of changedDoses', () => {
  const doses = [2, 4, 100, 102].map(hourCount => createDoseAt(hourCount));
  const { doses: rebuiltDoses } = rebuildCollections(
    createCollections({ doses }),
    [doses[2]],
  );
  expect(rebuiltDoses.map(dose => dose.flagged)).toEqual([
    false,
    false,
    false,
    true,
  ]);
});

describe('two active episodes of one person', () => {
  const episodes = [
    createEpisode({ id: 'episode-2', note: 'Cough' }),
    createEpisode({
      id: 'episode-1',
      note: 'Rash',
      startedAt: getHourTimestamp(3),
    }),
  ];
  const entries = {
    doses: [createDoseAt(5)],
    temperatures: [createTemperature()],
  };

  it('merge into the one that started first, with both notes', () => {
    expect(
      rebuildCollections(createCollections({ episodes, ...entries })),
    ).toMatchObject({
      episodes: [{ id: 'episode-2', note: 'Cough\nRash' }],
      doses: [{ episodeId: 'episode-2' }],
      temperatures: [{ episodeId: 'episode-2' }],
    });
  });

  it('merge the same way in either order when they started together', () => {
    const simultaneous = [createEpisode({ id: 'episode-2' }), createEpisode()];
    expect(
      rebuildCollections(createCollections({ episodes: simultaneous })),
    ).toEqual(
      rebuildCollections(
        createCollections({ episodes: [...simultaneous].reverse() }),
      ),
    );
  });

  it('are unchanged by a repeated merge', () => {
    const merged = rebuildCollections(
      createCollections({ episodes, ...entries }),
    );
    expect(
      rebuildCollections({
        ...merged,
        episodes: [...merged.episodes, episodes[1]],
      }),
    ).toEqual(merged);
  });
});

it.each([
  [{ profiles: [] }, 'unknown profileId profile-1'],
  [
    { doses: [createDose({ episodeId: 'episode-9' })] },
    'unknown episodeId episode-9',
  ],
  [
    { episodes: [createEpisode(), createEpisode()] },
    'Two records have the id episode-1',
  ],
])('throws for broken references %#', (overrides, expectedMessage) => {
  expect(() => buildRecordsState(createCollections(overrides))).toThrow(
    expectedMessage,
  );
});
