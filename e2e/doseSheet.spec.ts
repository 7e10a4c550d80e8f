import { expect, test } from '@playwright/test';

import { getControl, openApp, press } from './support/app';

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
