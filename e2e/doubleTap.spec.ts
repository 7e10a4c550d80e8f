import { expect, type Page, test } from '@playwright/test';

import {
  getControl,
  getVisibleText,
  openApp,
  press,
  typeText,
} from './support/app';

const FRAME_MS = 16;
const FAST_GAP_MS = 100;
const SLOW_GAP_MS = 400;

type DoubleTap = {
  gapMs: number;
  /** The title of the sheet that the first tap opens, if any. */
  openedTitle?: string | RegExp;
};

async function tapTwice(
  page: Page,
  buttonName: string,
  { gapMs, openedTitle }: DoubleTap,
) {
  const button = getControl(page, buttonName);
  await button.click({ trial: true });
  const { x, y, width, height } = (await button.boundingBox())!;

  // A fixed clock keeps the gap between the taps independent of the machine's load.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  if (openedTitle) {
    // The browser lays the sheet out in real time, and only then does it start to rise.
    await expect(async () => {
      await page.clock.runFor(FRAME_MS);
      await expect(getControl(page, openedTitle, 'dialog')).toBeInViewport({
        timeout: 200,
      });
    }).toPass();
  }
  await page.clock.runFor(gapMs);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.resume();
}

test.beforeEach(({ page }) => openApp(page, { scenario: 'family' }));

test('a slow double tap on Save stops at the warning', async ({ page }) => {
  await press(page, /^Log paracetamol for Mia/);
  await tapTwice(page, 'Save dose', {
    gapMs: SLOW_GAP_MS,
    openedTitle: 'Too early for paracetamol',
  });

  await expect(getControl(page, 'Log anyway')).toBeEnabled();
  await expect(page.getByText('Paracetamol logged for Mia')).toHaveCount(0);
});

test('a slow double tap does not confirm an uncommon strength', async ({
  page,
}) => {
  await press(page, /^Log ibuprofen for Mia/);
  await press(page, /^Check that your bottle/);
  await press(page, /^Other/, 'radio');
  await typeText(page, 'Strength in mg', '24');
  await typeText(page, 'In how many ml', '5');
  await tapTwice(page, 'Save strength', {
    gapMs: SLOW_GAP_MS,
    openedTitle: /^Does the pack say/,
  });

  await press(page, 'Check again');
  await expect(getVisibleText(page, 'Add a strength')).toBeVisible();
});

test('a slow double tap on the time picker’s Done logs no dose', async ({
  page,
}) => {
  await press(page, /^Log ibuprofen for Mia/);
  await press(page, /^Choose a time/, 'radio');
  await tapTwice(page, 'Done', { gapMs: SLOW_GAP_MS });

  await getControl(page, 'Save dose').click({ trial: true });
  await expect(page.getByText('Ibuprofen logged for Mia')).toHaveCount(0);
});

test('a double tap on Save does not reach the tab bar', async ({ page }) => {
  await press(page, /^Log ibuprofen for Mia/);
  await tapTwice(page, 'Save dose', { gapMs: FAST_GAP_MS });

  await expect(getVisibleText(page, 'Ibuprofen logged for Mia')).toBeVisible();
  await expect(page.getByRole('tab', { selected: true })).toHaveText('People');
});

test('a double tap on Undo leaves the other person’s dose', async ({
  page,
}) => {
  for (const name of ['Mia', 'Sam']) {
    await press(page, new RegExp(`^Log ibuprofen for ${name}`));
    await press(page, 'Save dose');
  }
  await getControl(page, 'Undo').first().dblclick({ delay: 60 });
  await expect(
    getControl(page, /^Log ibuprofen for Mia, allowed now/),
  ).toBeVisible();
  await expect(
    getControl(page, /^Log ibuprofen for Sam, next dose allowed/),
  ).toBeVisible();
});
