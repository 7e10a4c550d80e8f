import { expect, test } from '@playwright/test';

import { TOUCH_TARGET } from '../src/shared/theme/metrics';
import { findAxeViolations, injectAxe } from './audit/axe';
import { findControlDefects } from './audit/findControlDefects';
import { findTextDefects } from './audit/findTextDefects';
import { APP_STATES, openState } from './states';
import {
  DEFAULT_DISPLAY,
  expandViewportToContent,
  setDisplay,
  SMALL_DISPLAY,
} from './support/display';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

// The checks of a state share one page load, and soft assertions report each of them.
for (const state of APP_STATES.filter(
  ({ isScreenshotOnly }) => !isScreenshotOnly,
)) {
  test(`${state.name} is accessible`, async ({ page }) => {
    await openState(page, state);
    await injectAxe(page);

    for (const colorScheme of ['light', 'dark'] as const) {
      await setDisplay(page, { ...DEFAULT_DISPLAY, colorScheme });
      expect
        .soft(await findAxeViolations(page), `axe, ${colorScheme}`)
        .toEqual([]);
    }
    for (const fontScale of [1, 3.1]) {
      await setDisplay(page, { ...SMALL_DISPLAY, fontScale });
      await expandViewportToContent(page);
      expect
        .soft(await page.evaluate(findTextDefects), `text, scale ${fontScale}`)
        .toEqual([]);
      expect
        .soft(
          await page.evaluate(findControlDefects, TOUCH_TARGET),
          `controls, scale ${fontScale}`,
        )
        .toEqual([]);
    }
  });
}
