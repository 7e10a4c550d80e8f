import { test } from '@playwright/test';

import { APP_STATES, openState } from '../states';
import {
  DEFAULT_DISPLAY,
  type Display,
  expandViewportToContent,
  setDisplay,
  SMALL_DISPLAY,
} from '../support/display';

const OUTPUT_DIRECTORY = 'screenshots';

/** Captured as the phone shows them, at 2 pixels per point. */
const SCREEN_DISPLAYS: Record<string, Display> = {
  light: DEFAULT_DISPLAY,
  dark: { ...DEFAULT_DISPLAY, colorScheme: 'dark' },
};

/** Captured with all of the scrolled content, at 1 pixel per point. */
const FULL_CONTENT_DISPLAYS: Record<string, Display> = {
  '430-scale-1': { ...DEFAULT_DISPLAY, width: 430, height: 932 },
  '320-scale-1': SMALL_DISPLAY,
  '320-scale-2': { ...SMALL_DISPLAY, fontScale: 2 },
  '320-scale-3.1': { ...SMALL_DISPLAY, fontScale: 3.1 },
};

for (const state of APP_STATES) {
  test(state.name, async ({ page }) => {
    const getPath = (displayName: string) =>
      `${OUTPUT_DIRECTORY}/${displayName}/${state.name}.png`;
    await openState(page, state);

    for (const [name, display] of Object.entries(SCREEN_DISPLAYS)) {
      await setDisplay(page, display);
      await page.screenshot({ path: getPath(name) });
    }
    for (const [name, display] of Object.entries(FULL_CONTENT_DISPLAYS)) {
      await setDisplay(page, display);
      await expandViewportToContent(page);
      await page.screenshot({ path: getPath(name), scale: 'css' });
    }
  });
}
