import { expect, test } from '@playwright/test';

import { getControl, openApp, press } from './support/app';

const FRAME_MS = 16;
const SLOW_DOUBLE_TAP_MS = 400;

test.beforeEach(({ page }) => openApp(page, { scenario: 'family' }));

test('a first ibuprofen dose fits the screen with its cautions', async ({
  page,
}) => {
  await press(page, /^Log ibuprofen for Sam/);
  const saveButton = getControl(page, 'Save dose');
  await saveButton.click({ trial: true });

  await expect(page.getByText('Before you give ibuprofen')).toBeInViewport();
  const note = await getControl(page, 'Vomited', 'checkbox').boundingBox();
  const save = await saveButton.boundingBox();
  expect(note!.y + note!.height).toBeLessThanOrEqual(save!.y);
});

test('a slow double tap on Save stops at the warning', async ({ page }) => {
  await press(page, /^Log paracetamol for Mia/);
  const saveButton = getControl(page, 'Save dose');
  await saveButton.click({ trial: true });
  const { x, y, width, height } = (await saveButton.boundingBox())!;

  // A fixed clock keeps the gap between the taps independent of the machine's load.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  // The browser lays the warning out in real time, and only then does it start to rise.
  const warning = getControl(page, 'Too early for paracetamol', 'dialog');
  await expect(async () => {
    await page.clock.runFor(FRAME_MS);
    await expect(warning).toBeInViewport({ timeout: 200 });
  }).toPass();
  await page.clock.runFor(SLOW_DOUBLE_TAP_MS);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.resume();

  await expect(getControl(page, 'Log anyway')).toBeEnabled();
  await expect(page.getByText('Paracetamol logged for Mia')).toHaveCount(0);
});

test('a double tap on Undo leaves the other person’s dose', async ({
  page,
}) => {
  await openApp(page, { scenario: 'family' });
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
