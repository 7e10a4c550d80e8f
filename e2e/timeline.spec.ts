import { expect, type Locator, type Page, test } from '@playwright/test';

import { getControl, getVisibleText, openApp, press } from './support/app';
import { dragByTouch, swipeLeft } from './support/swipe';

const LATEST_DOSE = /^Paracetamol, 240 mg.*, 10:00$/;
const LATEST_READING = /^38\.5 °C, Fever, 12:15/;

async function openTimeline(page: Page) {
  await openApp(page, { scenario: 'family' });
  await getControl(page, /^Mia, /).click({ position: { x: 60, y: 24 } });
  await press(page, 'Timeline');
}

/** Relative to the document, which Playwright may scroll before a click. */
function getPosition(locator: Locator) {
  return locator.evaluate(element => {
    const { x, y } = element.getBoundingClientRect();
    return { x: x + window.scrollX, y: y + window.scrollY };
  });
}

test('a swipe deletes a row, and Undo restores it in place', async ({
  page,
}) => {
  await openTimeline(page);
  const row = getControl(page, LATEST_DOSE);
  const position = await getPosition(row);

  await swipeLeft(row);
  await expect(row).toBeHidden();
  await press(page, /^Undo/);

  await expect.poll(() => getPosition(row)).toEqual(position);
});

test('two quick swipes can both be undone', async ({ page }) => {
  await openTimeline(page);
  const rows = [LATEST_DOSE, LATEST_READING].map(name =>
    getControl(page, name),
  );
  for (const row of rows) {
    await swipeLeft(row);
    await expect(row).toBeHidden();
  }

  await getControl(page, /^Undo/).last().click();
  await getControl(page, /^Undo/).first().click();

  for (const row of rows) {
    await expect(row).toBeVisible();
  }
});

test('the view of a deleted row is recycled without its offset', async ({
  page,
}) => {
  await openTimeline(page);
  const row = getControl(page, LATEST_DOSE);
  const { x } = await getPosition(row);
  await swipeLeft(row);
  await expect(row).toBeHidden();

  await getControl(page, 'Reset treatment history').scrollIntoViewIfNeeded();

  const oldestDose = getControl(page, /^Paracetamol, 240 mg.*, 08:00$/);
  await expect.poll(async () => (await getPosition(oldestDose)).x).toBe(x);
});

test('a short swipe moves the row back', async ({ page }) => {
  await openTimeline(page);
  const row = getControl(page, LATEST_DOSE);
  const position = await getPosition(row);

  await swipeLeft(row, 50);

  await expect.poll(() => getPosition(row)).toEqual(position);
  await expect(getControl(page, /^Undo/)).toBeHidden();
});

test('a vertical drag on a row scrolls the list', async ({ page }) => {
  await openTimeline(page);
  const row = getControl(page, LATEST_DOSE);
  const { y } = await getPosition(row);

  await dragByTouch(row, { x: -100, y: -250 });

  await expect.poll(async () => (await getPosition(row)).y).toBeLessThan(y);
  await expect(getControl(page, /^Undo/)).toBeHidden();
});

test('a swipe deletes under Reduce Motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openTimeline(page);

  await swipeLeft(getControl(page, LATEST_DOSE));

  await expect(getControl(page, LATEST_DOSE)).toBeHidden();
});

test('a drag with a mouse deletes the row and opens no sheet', async ({
  page,
}) => {
  await openTimeline(page);
  const row = getControl(page, LATEST_DOSE);
  const { x, y } = await getPosition(row);

  await page.mouse.move(x + 300, y + 24);
  await page.mouse.down();
  await page.mouse.move(x + 100, y + 24, { steps: 10 });
  await page.mouse.up();

  await expect(getControl(page, /^Undo/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a tap near a chart point shows its value and time', async ({ page }) => {
  await openTimeline(page);
  const { x, y } = await getPosition(
    getControl(page, /^39\.7 °C, High/, 'img'),
  );

  await page.touchscreen.tap(x, y);

  await expect(getVisibleText(page, '39.7 °C, High')).toBeVisible();
  await expect(getVisibleText(page, 'Wed 13 Jan, 03:05')).toBeVisible();
});

test('History renders only the first episodes of a large store', async ({
  page,
}) => {
  await openApp(page, { scenario: 'largeHistory' });

  await press(page, 'History', 'tab');

  const cards = getControl(page, /, peak /);
  await expect(cards.first()).toBeVisible();
  expect(await cards.count()).toBeLessThan(20);
});
