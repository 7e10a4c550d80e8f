import { expect, type Page, test } from '@playwright/test';

import {
  getControl,
  getVisibleText,
  openApp,
  pickFile,
  press,
} from './support/app';

async function exportEveryone(page: Page) {
  await press(page, 'Settings', 'tab');
  await press(page, 'Backup and handover');
  const download = page.waitForEvent('download');
  await press(page, 'Export everyone');
  return (await download).path();
}

test("the second phone warns about the first phone's dose", async ({
  page: firstPhone,
  browser,
}) => {
  await openApp(firstPhone, {
    scenario: 'family',
    now: '2027-01-13T12:40:00Z',
  });
  await press(firstPhone, /^Log ibuprofen for Sam/);
  await press(firstPhone, 'Save dose');
  await expect(
    getVisibleText(firstPhone, 'Ibuprofen logged for Sam'),
  ).toBeVisible();
  const filePath = await exportEveryone(firstPhone);

  const secondContext = await browser.newContext();
  const secondPhone = await secondContext.newPage();
  await openApp(secondPhone, {
    scenario: 'empty',
    now: '2027-01-13T13:00:00Z',
  });
  await pickFile(secondPhone, 'Import a backup', filePath);
  await expect(getVisibleText(secondPhone, 'Ibuprofen at 12:40')).toBeVisible();
  await press(secondPhone, 'Import');
  await press(secondPhone, 'I understand');

  await press(secondPhone, /^Log ibuprofen for Sam/);
  await press(secondPhone, 'Save dose');
  const warning = getControl(secondPhone, 'Too early for ibuprofen', 'dialog');
  await expect(warning).toContainText('Sam had 400 mg at 12:40');
  await expect(warning).toContainText('18:40');
  await expect(getControl(secondPhone, 'Log anyway')).toBeVisible();
  await secondContext.close();
});
