import { expect, type Page, test } from '@playwright/test';

import {
  getControl,
  getVisibleText,
  openApp,
  press,
  typeText,
} from './support/app';

const FRAME_MS = 16;
const SLOW_DOUBLE_TAP_MS = 400;

/** Taps a button's position twice. `openedTitle` names the sheet that the first tap opens, if any. */
async function tapTwiceSlowly(
  page: Page,
  buttonName: string,
  openedTitle?: string | RegExp,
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
  await page.clock.runFor(SLOW_DOUBLE_TAP_MS);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.resume();
}

test.beforeEach(({ page }) => openApp(page, { scenario: 'family' }));

test('a slow double tap on Save stops at the warning', async ({ page }) => {
  await press(page, /^Log paracetamol for Mia/);
  await tapTwiceSlowly(page, 'Save dose', 'Too early for paracetamol');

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
  await tapTwiceSlowly(page, 'Save strength', /^Does the pack say/);

  await press(page, 'Check again');
  await expect(getVisibleText(page, 'Add a strength')).toBeVisible();
});

test('a slow double tap on the time picker’s Done logs no dose', async ({
  page,
}) => {
  await press(page, /^Log ibuprofen for Mia/);
  await press(page, /^Choose a time/, 'radio');
  await tapTwiceSlowly(page, 'Done');

  await getControl(page, 'Save dose').click({ trial: true });
  await expect(page.getByText('Ibuprofen logged for Mia')).toHaveCount(0);
});

test('a double tap on Save does not reach the tab bar', async ({ page }) => {
  await press(page, /^Log ibuprofen for Mia/);
  await getControl(page, 'Save dose').dblclick({ delay: 60 });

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
