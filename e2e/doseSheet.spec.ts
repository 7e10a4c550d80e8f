import { expect, test } from '@playwright/test';

import { getControl, openApp, press } from './support/app';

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
  await page.clock.runFor(SLOW_DOUBLE_TAP_MS);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.resume();

  await expect(getControl(page, 'Log anyway')).toBeEnabled();
  await expect(page.getByText('Paracetamol logged for Mia')).toHaveCount(0);
});
