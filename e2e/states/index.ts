import { expect, type Page } from '@playwright/test';

import { TOAST_DURATION_MS } from '../../src/shared/theme/metrics';
import { getVisibleText, openApp } from '../support/app';
import { BACKUP_STATES } from './backup';
import { DASHBOARD_STATES } from './dashboard';
import { DOSE_STATES } from './dose';
import { HISTORY_STATES } from './history';
import { PEOPLE_STATES } from './people';
import { PROFILE_STATES } from './profile';
import { REPORT_STATES } from './report';
import { SETTINGS_STATES } from './settings';
import { START_UP_STATES } from './startUp';
import { TEMPERATURE_STATES } from './temperature';
import { TIMELINE_STATES } from './timeline';
import type { AppState } from './types';

const STATES_BY_AREA = {
  'start-up': START_UP_STATES,
  people: PEOPLE_STATES,
  profile: PROFILE_STATES,
  dashboard: DASHBOARD_STATES,
  dose: DOSE_STATES,
  temperature: TEMPERATURE_STATES,
  timeline: TIMELINE_STATES,
  history: HISTORY_STATES,
  report: REPORT_STATES,
  settings: SETTINGS_STATES,
  backup: BACKUP_STATES,
};

/** Every state of every screen and sheet. Each name is prefixed with its area. */
export const APP_STATES: AppState[] = Object.entries(STATES_BY_AREA).flatMap(
  ([area, states]) =>
    states.map(state => ({ ...state, name: `${area}-${state.name}` })),
);

/** Drops the timeout that dismisses a toast, so that a toast outlasts the inspection of its state. */
async function disableToastTimeout(page: Page) {
  await page.addInitScript(toastDurationMs => {
    const { setTimeout } = window;
    Object.assign(window, {
      setTimeout: (
        handler: TimerHandler,
        delayMs?: number,
        ...args: unknown[]
      ) =>
        delayMs === toastDurationMs ? 0 : setTimeout(handler, delayMs, ...args),
    });
  }, TOAST_DURATION_MS);
}

export async function openState(page: Page, state: AppState) {
  await disableToastTimeout(page);
  await openApp(page, { scenario: 'family', ...state.parameters });
  for (const runStep of state.steps ?? []) {
    await runStep(page);
  }
  await expect(getVisibleText(page, state.expectedText).last()).toBeVisible();
  await page.mouse.move(0, 0);
}
