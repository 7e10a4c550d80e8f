import type { Page } from '@playwright/test';

import { darkColors, lightColors } from '../../src/shared/theme/colors';

export type Display = {
  width: number;
  height: number;
  fontScale: number;
  colorScheme: 'light' | 'dark';
};

export const DEFAULT_DISPLAY: Display = {
  width: 390,
  height: 844,
  fontScale: 1,
  colorScheme: 'light',
};

/** The smallest supported screen. */
export const SMALL_DISPLAY: Display = {
  ...DEFAULT_DISPLAY,
  width: 320,
  height: 568,
};

const IDLE_FRAME_COUNT = 5;

/** Resolves once the DOM has not changed for `IDLE_FRAME_COUNT` frames. */
async function waitForStableLayout(page: Page) {
  await page.evaluate(async idleFrameCount => {
    let remainingFrameCount = idleFrameCount;
    const observer = new MutationObserver(() => {
      remainingFrameCount = idleFrameCount;
    });
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    while (remainingFrameCount-- > 0) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  }, IDLE_FRAME_COUNT);
}

/** Resolves once the app has drawn its canvas in the colour of `colorScheme`. */
async function setColorScheme(page: Page, colorScheme: Display['colorScheme']) {
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction(
    canvasColor => {
      // Assigning a colour converts it to the notation of a computed style.
      const { style } = document.createElement('div');
      style.color = canvasColor;
      return [...document.querySelectorAll('main div')].some(
        element => getComputedStyle(element).backgroundColor === style.color,
      );
    },
    (colorScheme === 'dark' ? darkColors : lightColors).background,
  );
}

/** Changes the screen and the system settings of the running app, without a reload. */
export async function setDisplay(
  page: Page,
  { width, height, fontScale, colorScheme }: Display,
) {
  await setColorScheme(page, colorScheme);
  await page.setViewportSize({ width, height });
  // A bottom sheet keeps its old position if the window and its content change size in the same frame.
  await waitForStableLayout(page);
  await page.evaluate(scale => {
    const url = new URL(location.href);
    url.searchParams.set('fontScale', String(scale));
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, fontScale);
  await waitForStableLayout(page);
}

function measureScrollableHeight(): number {
  const distances = [...document.querySelectorAll('main div')]
    .filter(
      element =>
        !element.closest('[aria-hidden=true]') &&
        /auto|scroll/.test(getComputedStyle(element).overflowY),
    )
    .map(element => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...distances);
}

/** Makes the viewport as tall as the content of the top screen or sheet, so that nothing scrolls. */
export async function expandViewportToContent(page: Page) {
  // A virtualised list corrects its estimated height as it renders more rows.
  let scrollableHeight = await page.evaluate(measureScrollableHeight);
  while (scrollableHeight > 1) {
    const { width, height } = page.viewportSize()!;
    await page.setViewportSize({ width, height: height + scrollableHeight });
    await waitForStableLayout(page);
    scrollableHeight = await page.evaluate(measureScrollableHeight);
  }
}
