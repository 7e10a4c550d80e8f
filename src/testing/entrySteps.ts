import { DOUBLE_TAP_MS } from '../shared/ui';
import { advanceTime, press } from './renderApp';

/** Overrides the open dose warning, once its button is enabled. */
export async function logAnyway() {
  await advanceTime(DOUBLE_TAP_MS);
  await press('Log anyway');
}

/** Types `text` on the keypad of the Log Temperature sheet. */
export async function typeReading(text: string) {
  for (const key of text) {
    await press(key === '.' ? 'Decimal point' : key);
  }
}
