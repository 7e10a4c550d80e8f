import { expect, type Page, test } from '@playwright/test';

import {
  answerPicker,
  getControl,
  getVisibleText,
  openApp,
  press,
  typeText,
} from './support/app';
import { openReportTab, printReportTab } from './support/pdf';
import { swipeLeft } from './support/swipe';

const TEN_O_CLOCK = '2027-01-12T10:00:00Z';
const NOON = '2027-01-12T12:00:00Z';

const getTile = (page: Page, drugName: string) =>
  getControl(page, new RegExp(`^${drugName},`), 'group');

/** From Welcome to the new person's Dashboard. */
async function addMia(
  page: Page,
  { birthDate = '2022-09-03', weight = '16' } = {},
) {
  await press(page, 'I understand');
  await typeText(page, 'Name', 'Mia');
  await press(page, 'Date of birth');
  await answerPicker(page, { date: birthDate });
  await typeText(page, 'Weight', weight);
  await press(page, 'Save');
  await press(page, /^Mia,/);
}

async function installWithMia(page: Page, now: string, fields = {}) {
  await openApp(page, { now });
  await addMia(page, fields);
}

async function saveParacetamol(page: Page, time?: string) {
  await press(page, 'Log dose of paracetamol');
  if (time) {
    await press(page, /^Choose a time/, 'radio');
    await answerPicker(page, { time });
  }
  await press(page, 'Save dose');
}

async function logTemperature(page: Page, text: string) {
  await press(page, 'Log temperature');
  for (const key of text) {
    await press(page, key === '.' ? 'Decimal point' : key);
  }
  await press(page, 'Save');
}

/** At noon: one dose at 10:00, and a flagged one now. */
async function logEarlyDose(page: Page) {
  await saveParacetamol(page, '10:00');
  await saveParacetamol(page);
  await press(page, 'Log anyway');
}

async function printCompletedEpisode(page: Page) {
  await press(page, 'History', 'tab');
  await press(page, /^Mia/);
  await press(page, 'Report');
  const tab = await openReportTab(page);
  return { tab, pdf: await printReportTab(tab) };
}

test('check 1: a fresh install in the US shows °F, the disclaimer and an empty list', async ({
  page,
}) => {
  await openApp(page, { region: 'US' });
  await expect(getControl(page, '°F', 'radio')).toBeChecked();
  await expect(getVisibleText(page, 'It is not medical advice')).toBeVisible();
  await press(page, 'I understand');
  await press(page, 'Back');
  await expect(
    getVisibleText(page, 'Add the first person to start tracking.'),
  ).toBeVisible();
});

test('check 2: a child of 4 years and 16 kg gets 240 mg and 160 mg', async ({
  page,
}) => {
  await installWithMia(page, NOON);
  await expect(getTile(page, 'Paracetamol')).toContainText('240 mg');
  await expect(getTile(page, 'Ibuprofen')).toContainText('160 mg');
});

test('check 3: 240 mg of a 24 mg/ml liquid is 10 ml', async ({ page }) => {
  await openApp(page, { scenario: 'family' });
  await press(page, /^Log paracetamol for Mia/);
  await expect(page.getByRole('dialog')).toContainText('240 mg = 10 ml');
});

test('check 4: a dose at 10:00 starts an episode and allows the next at 14:00', async ({
  page,
}) => {
  await installWithMia(page, TEN_O_CLOCK);
  await saveParacetamol(page);
  await expect(getVisibleText(page, /^Since today/)).toBeVisible();
  await expect(getTile(page, 'Paracetamol')).toContainText(
    'Next allowed at 14:00',
  );
});

test('check 5: a dose at 12:00 is blocked, and "Log anyway" flags it on the Timeline', async ({
  page,
}) => {
  await installWithMia(page, NOON);
  await saveParacetamol(page, '10:00');
  await saveParacetamol(page);
  await expect(
    getControl(page, 'Too early for paracetamol', 'dialog'),
  ).toBeVisible();
  await press(page, 'Log anyway');
  await press(page, 'Timeline');
  await expect(
    getControl(page, 'Paracetamol, 240 mg, Too early, 12:00'),
  ).toBeVisible();
});

test('check 6: four doses within 20 h show 4/4 and the first dose + 24 h', async ({
  page,
}) => {
  await installWithMia(page, '2027-01-12T21:00:00Z');
  for (const time of ['02:00', '08:00', '14:00', '20:00']) {
    await saveParacetamol(page, time);
  }
  await expect(getVisibleText(page, '4/4')).toBeVisible();
  await expect(getTile(page, 'Paracetamol')).toContainText(
    'Next allowed at 02:00 tomorrow',
  );
});

test('check 7: ibuprofen at 2 months is not suitable and has no dose', async ({
  page,
}) => {
  await installWithMia(page, NOON, { birthDate: '2026-11-05', weight: '5.5' });
  await expect(getTile(page, 'Ibuprofen')).toContainText(
    'Not suitable, ask a doctor.',
  );
  await expect(getTile(page, 'Ibuprofen')).not.toContainText(/mg|ml/);
});

test('check 8: 38.5 °C shows as 101.3 °F and fever', async ({ page }) => {
  await installWithMia(page, NOON);
  await logTemperature(page, '38.5');
  await press(page, 'Settings', 'tab');
  await press(page, '°F', 'radio');
  await press(page, 'People', 'tab');
  await press(page, 'Timeline');
  await expect(getControl(page, '101.3 °F, Fever, 12:00')).toBeVisible();
});

test('check 9: a swipe deletes the latest dose, offers undo and recomputes the countdown', async ({
  page,
}) => {
  await openApp(page, { scenario: 'family' });
  await press(page, /^Mia,/);
  await expect(getTile(page, 'Paracetamol')).toContainText(
    'Next allowed at 14:00',
  );
  await press(page, 'Timeline');
  const row = getControl(page, /^Paracetamol, .*, 10:00$/);
  await swipeLeft(row);
  await expect(row).toHaveCount(0);
  await expect(getControl(page, 'Undo')).toBeVisible();
  await press(page, 'Back');
  await expect(getTile(page, 'Paracetamol')).toContainText('Allowed now');
});

test('check 10: an ended episode is in History with its dates and peak', async ({
  page,
}) => {
  await openApp(page, { scenario: 'family' });
  await press(page, /^Mia,/);
  await press(page, 'End episode');
  await expect(getVisibleText(page, 'No active episode')).toBeVisible();
  await press(page, 'History', 'tab');
  await expect(
    getControl(page, /^Mia.*12–13 Jan.*peak 39\.7 °C/),
  ).toBeVisible();
});

test('check 11: the PDF of a completed episode has its chart, table and flags', async ({
  page,
}) => {
  await installWithMia(page, NOON);
  await logEarlyDose(page);
  await logTemperature(page, '38.5');
  await press(page, 'End episode');
  const { tab, pdf } = await printCompletedEpisode(page);
  await expect(getControl(tab, 'Temperature chart', 'img')).toBeVisible();
  expect(pdf.text).toMatch(/Too early.*All entries.*10:00.*240 mg/i);
});

test('check 12: the flows work with the network off and make no request', async ({
  page,
  context,
}) => {
  await openApp(page, { now: NOON });
  await context.setOffline(true);
  const requestedUrls: string[] = [];
  context.on('request', request => requestedUrls.push(request.url()));

  await addMia(page);
  await logEarlyDose(page);
  await logTemperature(page, '38.5');
  await press(page, 'Settings', 'tab');
  await press(page, '°F', 'radio');
  await press(page, 'People', 'tab');
  await press(page, 'Timeline');
  await swipeLeft(getControl(page, /^Paracetamol, .*, 12:00$/));
  await press(page, 'Back');
  await expect(getTile(page, 'Paracetamol')).toContainText(
    'Next allowed at 14:00',
  );
  await press(page, 'End episode');
  const { pdf } = await printCompletedEpisode(page);

  expect(pdf.text).toContain('101.3 °F');
  // A blob: URL is the report in memory, which the share sheet's stand-in opens.
  expect(requestedUrls.filter(url => !url.startsWith('blob:'))).toEqual([]);
});

test('a logged dose survives a reload', async ({ page }) => {
  await installWithMia(page, TEN_O_CLOCK);
  await saveParacetamol(page);
  await expect(getControl(page, 'Undo')).toBeVisible();
  await page.reload();
  await expect(
    getControl(page, /^Log paracetamol for Mia.*At 14:00$/),
  ).toBeVisible();
});
