import {
  createDose,
  createEpisode,
  createTemperature,
} from '../../testing/fixtures';
import {
  createHourlyTemperatures,
  createTestReport,
} from '../../testing/reportFixtures';
import { createPdfRequest } from './createPdfRequest';

const NOW_MS = Date.parse('2027-01-13T12:00:00.000Z');
const MARKUP = '</div><script>alert("&amp;")</script>{{name}}$t(report:title)';

const createRequest = (options = {}) =>
  createPdfRequest(
    createTestReport({ doses: [createDose()], ...options }),
    NOW_MS,
  );

it.each([
  ['US', 'Letter'],
  ['CA', 'Letter'],
  ['GB', 'A4'],
  ['LR', 'A4'],
])('uses the page size of region %s: %s', (region, expectedSize) => {
  const { pageSize, html } = createRequest({ locale: { region } });
  expect(pageSize).toBe(expectedSize);
  expect(html).toContain(`size: ${expectedSize};`);
});

it.each([
  ['Zoë O’Neil', 'fever-report-zoe-o-neil-2027-01-12'],
  ['../a/b.pdf', 'fever-report-a-b-pdf-2027-01-12'],
  ['ليلى', 'fever-report-2027-01-12'],
])('derives an ASCII file name from %s', (name, expectedFileName) => {
  expect(createRequest({ profile: { name } }).fileName).toBe(expectedFileName);
});

it.each([
  ['name', { profile: { name: MARKUP } }],
  ['episode note', { episodes: [createEpisode({ note: MARKUP })] }],
  ['dose note', { doses: [createDose({ note: MARKUP })] }],
  ['reading note', { temperatures: [createTemperature({ note: MARKUP })] }],
])(
  'escapes the %s inside a block with its own direction',
  (_field, options) => {
    const { html } = createRequest(options);
    expect(html).not.toContain('<script');
    expect(html).toContain(
      'dir="auto">&#60;/div&#62;&#60;script&#62;alert(&#34;&#38;amp;&#34;)&#60;/script&#62;{{name}}$t(report:title)</div>',
    );
  },
);

it('names both UTC offsets across a daylight-saving change', () => {
  const { html } = createRequest({
    doses: [],
    temperatures: createHourlyTemperatures('2027-03-14T06:00:00.000Z', 2),
    locale: { timeZone: 'America/New_York' },
  });
  expect(html).toContain('America/New York (UTC-05:00, UTC-04:00)');
});

it('says when the daily totals include doses of another episode', () => {
  const { html } = createRequest({
    episodes: [
      createEpisode(),
      createEpisode({
        id: 'episode-0',
        status: 'completed',
        endedAt: '2027-01-12T10:00:00.000Z',
      }),
    ],
    doses: [
      createDose(),
      createDose({ episodeId: 'episode-0', drug: 'ibuprofen' }),
    ],
  });
  expect(html).toContain('Includes 1 dose from another episode');
});

it('puts an old overdose before the daily totals, ahead of later early doses', () => {
  const earlyDoses = [20, 21, 22, 23, 24, 25, 26].flatMap(day => [
    createDose({ givenAt: `2027-01-${day}T08:00:00.000Z` }),
    createDose({ givenAt: `2027-01-${day}T10:00:00.000Z`, flagged: true }),
  ]);
  const { html } = createRequest({
    doses: [createDose({ mg: 900, flagged: true }), ...earlyDoses],
  });
  const [beforeTotals] = html.split('Daily totals');
  expect(beforeTotals).toContain('900 mg given');
  expect(beforeTotals).toContain('the 5 most serious of 8');
});
