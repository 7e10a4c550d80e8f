import type { Page } from '@playwright/test';

export type Step = (page: Page) => Promise<unknown>;

export type AppState = {
  /** Unique within its area. It is part of the screenshot's file name. */
  name: string;
  /** URL parameters of the preview. `scenario` defaults to `family`. */
  parameters?: Record<string, string>;
  steps?: Step[];
  /** Visible text that proves that `steps` reached the state. */
  expectedText: string | RegExp;
  /** Excludes the state from the accessibility suite, which covers another state with the same components. */
  isScreenshotOnly?: boolean;
};
