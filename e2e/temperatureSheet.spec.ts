import { expect, test } from '@playwright/test';

import { getControl, openApp, press, typeText } from './support/app';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
];

/** What each reading shows for a baby under 3 months. */
const EXPECTED_TEXT_BY_KEYS = {
  '37': 'Normal',
  '38': 'Get medical help now.',
  '41': 'Seek medical advice.',
  '44': 'If it is right, get medical help now.',
  '99': 'Use 99 °F',
};

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('the keypad keeps its position while advice and errors appear', async ({
  page,
}) => {
  await openApp(page, { scenario: 'edgeCases' });
  await typeText(page, 'Search', 'Ada');
  const sheet = getControl(page, 'Temperature for Ada', 'dialog');
  const backspace = getControl(page, 'Delete last digit');
  // A click scrolls a displaced key back into view, which moves the heading instead.
  const getBounds = async () => [
    await sheet.getByRole('heading').boundingBox(),
    await backspace.boundingBox(),
  ];

  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await press(page, /^Log temperature for Ada/);
    await backspace.click();
    const expectedBounds = await getBounds();

    for (const [keys, text] of Object.entries(EXPECTED_TEXT_BY_KEYS)) {
      for (const key of keys) {
        await press(page, key);
      }
      await expect(sheet.getByText(text)).toBeInViewport({ ratio: 1 });
      // A click waits for a resizing sheet to settle.
      await press(page, 'Decimal point');
      expect(await getBounds(), `${keys} at width ${viewport.width}`).toEqual(
        expectedBounds,
      );
      await backspace.click({ clickCount: keys.length + 1 });
    }
    await press(page, 'Close');
    await press(page, 'Discard');
    await sheet.waitFor({ state: 'detached' });
  }
});
