import { answerPicker, pickFile, press, typeText } from '../support/app';
import type { Step } from './types';

export const EDGE_CASES = { scenario: 'edgeCases' };
export const NO_PEOPLE = { scenario: 'noPeople' };

export function pressControl(
  name: string | RegExp,
  role?: Parameters<typeof press>[2],
): Step {
  return page => press(page, name, role);
}

export function fillField(label: string, text: string): Step {
  return page => typeText(page, label, text);
}

export function pickDate(fieldName: string | RegExp, date: string): Step {
  return async page => {
    await press(page, fieldName);
    await answerPicker(page, { date });
    await page
      .getByLabel('Date', { exact: true })
      .waitFor({ state: 'detached' });
  };
}

export function importFile(content: string): Step {
  return page =>
    pickFile(page, 'Import a file', {
      name: 'fever-dose-backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from(content),
    });
}

/** Searches first where the list has a search field, since the list renders only the cards near the viewport. */
export function openDashboard(name: string): Step {
  return async page => {
    if (await page.getByRole('textbox', { name: 'Search' }).isVisible()) {
      await typeText(page, 'Search', name);
    }
    await press(page, new RegExp(`^${name}[^,]*, \\d`));
  };
}

export function openTimeline(name: string): Step {
  return async page => {
    await openDashboard(name)(page);
    await press(page, 'Timeline');
  };
}

export function openSetting(name: string | RegExp): Step {
  return async page => {
    await press(page, 'Settings', 'tab');
    await press(page, name);
  };
}

/** Fills in the open profile form. */
export function saveProfile(person: {
  name: string;
  birthDate: string;
  weight: string;
}): Step {
  return async page => {
    await typeText(page, 'Name', person.name);
    await pickDate('Date of birth', person.birthDate)(page);
    await typeText(page, 'Weight', person.weight);
    await press(page, 'Save');
  };
}

/** Types `text` on the keypad of the Log Temperature sheet. */
export function typeReading(text: string): Step {
  return async page => {
    for (const key of text) {
      await press(page, key === '.' ? 'Decimal point' : key);
    }
  };
}
