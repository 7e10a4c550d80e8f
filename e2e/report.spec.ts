import { expect, type Page, test } from '@playwright/test';

import { STORAGE_ITEM_KEY } from '../dev/standIns/browserStorage';
import { createStorageValues } from '../dev/scenarios';
import { createFeverCourse } from '../dev/scenarios/createFeverCourse';
import {
  createScenarioBuilder,
  type EntrySample,
  type EpisodeSample,
} from '../dev/scenarios/createScenarioBuilder';
import { addSyrups } from '../dev/scenarios/family';
import { DEFAULT_NOW, getControl, openApp, press } from './support/app';
import { openReportTab, printReportTab } from './support/pdf';

const MARKUP_NOTE = 'Was <38 & "ok" at bedtime. '.repeat(19).slice(0, 500);
const UNBROKEN_NOTE = 'W'.repeat(500);

const FIVE_ENTRIES: EntrySample[] = [
  { minutesAgo: 400, celsius: 39.4, note: MARKUP_NOTE },
  { minutesAgo: 360, drug: 'paracetamol' },
  { minutesAgo: 240, drug: 'paracetamol', mg: 360, note: UNBROKEN_NOTE },
  { minutesAgo: 120, drug: 'ibuprofen' },
  { minutesAgo: 15, celsius: 38.1 },
];

/** 40 days of fever, followed by eight overdoses. */
const THREE_HUNDRED_ENTRIES: EntrySample[] = [
  ...createFeverCourse({
    entryCount: 292,
    endMinutesAgo: 900,
    peakCelsius: 40.6,
  }),
  ...[480, 420, 360, 300, 240, 180, 120, 60].map(minutesAgo => ({
    minutesAgo,
    drug: 'paracetamol' as const,
    mg: 480,
  })),
];

type Sample = EpisodeSample & { name?: string; region?: string; now?: string };

/** Stores one child of 16 kg with one episode, and opens the Report screen. */
async function openReport(page: Page, sample: Sample) {
  const { name = 'Mia', region = 'GB', now = DEFAULT_NOW, ...episode } = sample;
  const builder = createScenarioBuilder(Date.parse(now));
  const products = addSyrups(builder);
  const person = { name, ageDays: 1593, weightKg: 16, products };
  builder.addEpisode(builder.addPerson(person), episode);
  await page.addInitScript(
    ([key, value]) => localStorage.setItem(key, value),
    [
      STORAGE_ITEM_KEY,
      JSON.stringify(createStorageValues(builder.collections, region)),
    ],
  );
  await openApp(page, { now, region });
  await press(page, /History/, 'tab');
  await press(page, 'Report');
}

async function printReport(page: Page, sample: Sample) {
  await openReport(page, sample);
  return printReportTab(await openReportTab(page));
}

test('page one holds the summary, chart, flagged entries and daily totals', async ({
  page,
}) => {
  const { pageTexts } = await printReport(page, { entries: FIVE_ENTRIES });
  for (const expectedText of [
    'Mia 4 years, born 3 Sep 2022 · 16 kg on 4 Jan 2027',
    'Peak 39.4 °C Wed 13 Jan, 06:00',
    'Duration 6 h 40 min',
    'Last paracetamol 360 mg Wed 13 Jan, 08:40',
    'Last ibuprofen 160 mg Wed 13 Jan, 10:40',
    'Times are in Europe/London (UTC+00:00). Temperatures are in °C',
    'Temperature and doses 37° 38° 39° 40°',
    'Over single dose: 360 mg given; limit 240 mg.',
    'Too early: 2 h after the previous dose; minimum 4 h.',
    'Wed 13 Jan 2027 39.4 °C 2 doses 600 mg 37.5 mg/kg 1 dose 160 mg 10 mg/kg',
  ]) {
    expect(pageTexts[0]).toContain(expectedText);
  }
});

test('500-character notes print in full', async ({ page }) => {
  const { text } = await printReport(page, { entries: FIVE_ENTRIES });
  expect(text).toContain(MARKUP_NOTE);
  expect(text.replaceAll(' ', '')).toContain(UNBROKEN_NOTE);
});

test('a name in another script prints on every page', async ({ page }) => {
  const name = 'Мария Иванова';
  const { pageTexts } = await printReport(page, {
    name,
    entries: FIVE_ENTRIES,
  });
  expect(pageTexts).toEqual([
    expect.stringContaining(name),
    expect.stringContaining(name),
  ]);
});

for (const [region, expectedSize] of [
  ['GB', { width: 595, height: 842 }],
  ['US', { width: 612, height: 792 }],
] as const) {
  test(`the page is ${expectedSize.width} × ${expectedSize.height} points in ${region}`, async ({
    page,
  }) => {
    const { pageSize } = await printReport(page, {
      region,
      entries: FIVE_ENTRIES,
    });
    expect(pageSize).toEqual(expectedSize);
  });
}

test('with 300 entries, a Letter page one keeps the worst flag and the latest total', async ({
  page,
}) => {
  const { pageTexts } = await printReport(page, {
    region: 'US',
    note: MARKUP_NOTE,
    entries: THREE_HUNDRED_ENTRIES,
  });
  expect(pageTexts[0]).toMatch(/Over 24 h limit: 9 doses, 4080 mg/);
  expect(pageTexts[0]).toContain('8 doses 3840 mg 240 mg/kg');
});

test('the full table has a row for each of 300 entries', async ({ page }) => {
  const { text } = await printReport(page, { entries: THREE_HUNDRED_ENTRIES });
  const table = text.slice(text.indexOf('All entries'));
  const rows = table.match(/\d\d:\d\d (\d\d\.\d °C|Paracetamol|Ibuprofen)/g);
  expect(rows).toHaveLength(300);
});

test.describe('in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('days split at local midnight across a daylight-saving change', async ({
    page,
  }) => {
    // 23:30 on 27 March, 00:30 and 23:30 on 28 March, and 00:30 on 29 March.
    const { text } = await printReport(page, {
      now: '2027-03-28T23:00:00Z',
      entries: [
        { minutesAgo: 1470, celsius: 38.1 },
        { minutesAgo: 1410, celsius: 38.2 },
        { minutesAgo: 90, celsius: 38.3 },
        { minutesAgo: 30, celsius: 38.4 },
      ],
    });
    expect(text).toContain(
      [
        'Sat 27 Mar 2027 23:30 38.1 °C Fever',
        'Sun 28 Mar 2027 00:30 38.2 °C Fever 23:30 38.3 °C Fever',
        'Mon 29 Mar 2027 00:30 38.4 °C Fever',
      ].join(' '),
    );
  });
});

test('a double tap opens one report', async ({ page, context }) => {
  await openReport(page, { entries: FIVE_ENTRIES });
  const tabPromise = context.waitForEvent('page');
  await getControl(page, 'Share or print PDF').dblclick({ delay: 50 });
  await tabPromise;
  await expect(getControl(page, 'Share or print PDF')).toBeVisible();
  expect(context.pages()).toHaveLength(2);
});
