import { expect, type Page, test } from '@playwright/test';

import { lightColors } from '../src/shared/theme/colors';
import { getControl, openApp, press, typeText } from './support/app';

const DISPLAYS = [
  { width: 320, height: 568, fontScale: 1 },
  { width: 430, height: 932, fontScale: 1 },
  { width: 430, height: 932, fontScale: 1.35 },
  { width: 390, height: 844, fontScale: 2 },
];

/** What each reading shows for a baby under 3 months. */
const EXPECTED_TEXT_BY_KEYS = {
  '37': 'Normal',
  '38': 'Get medical help now.',
  '41': 'Seek medical advice.',
  '44': 'If it is right, get medical help now.',
  '99': 'Use 99 °F',
};

async function openSheetForBaby(
  page: Page,
  { fontScale, ...viewport }: (typeof DISPLAYS)[number],
) {
  await page.setViewportSize(viewport);
  await openApp(page, { scenario: 'edgeCases', fontScale: `${fontScale}` });
  await typeText(page, 'Search', 'Ada');
  await press(page, /^Log temperature for Ada/);
}

/** Unlike `press`, this never scrolls the key into view. */
async function tapKey(page: Page, name: string) {
  const { x, y, width, height } = (await getControl(page, name).boundingBox())!;
  await page.touchscreen.tap(x + width / 2, y + height / 2);
}

/** A trial click waits until the sheet is at rest. Close is at the top, so nothing scrolls. */
async function waitForSheet(page: Page) {
  await getControl(page, 'Close').click({ trial: true });
}

async function getSettledKeyBounds(page: Page) {
  await waitForSheet(page);
  return getControl(page, '0').boundingBox();
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const display of DISPLAYS) {
  test(`the keypad keeps its position while advice and errors appear, at width ${display.width} and scale ${display.fontScale}`, async ({
    page,
  }) => {
    await openSheetForBaby(page, display);
    const sheet = getControl(page, 'Temperature for Ada', 'dialog');
    const expectedBounds = await getSettledKeyBounds(page);

    for (const [keys, text] of Object.entries(EXPECTED_TEXT_BY_KEYS)) {
      for (const key of keys) {
        await tapKey(page, key);
      }
      await expect(sheet.getByText(text)).toBeInViewport({ ratio: 1 });
      expect(await getSettledKeyBounds(page), keys).toEqual(expectedBounds);
      await tapKey(page, 'Delete last digit');
      await tapKey(page, 'Delete last digit');
    }
  });
}

test('at large text on a small screen, the value signals urgent advice that is out of view', async ({
  page,
}) => {
  await openSheetForBaby(page, { width: 320, height: 568, fontScale: 2 });
  await waitForSheet(page);
  await tapKey(page, '3');
  await tapKey(page, '8');

  const value = getControl(page, '38 °C', 'img');
  await expect(value.locator('svg')).toBeInViewport({ ratio: 1 });
  await expect(value.locator('svg')).toHaveAttribute(
    'stroke',
    lightColors.tones.danger.text,
  );
});
