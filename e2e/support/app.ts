import type { FileChooser, Locator, Page } from '@playwright/test';

export const DEFAULT_NOW = '2027-01-13T12:40:00Z';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** Opens the preview with its URL parameters. The clock starts at `DEFAULT_NOW` unless `now` is given. */
export async function openApp(
  page: Page,
  parameters: Record<string, string> = {},
) {
  await page.goto(
    `/?${new URLSearchParams({ now: DEFAULT_NOW, ...parameters })}`,
  );
  await page.getByRole('main').getByRole('heading').first().waitFor();
}

/** A string matches the whole accessible name. */
export function getControl(
  page: Page,
  name: Name,
  role: Role = 'button',
): Locator {
  return page.getByRole(role, { name, exact: true });
}

export async function press(page: Page, name: Name, role: Role = 'button') {
  await getControl(page, name, role).click();
}

export async function typeText(page: Page, label: Name, text: string) {
  await getControl(page, label, 'textbox').fill(text);
}

/** Screens lower in a stack stay in the DOM, so text queries keep only what is displayed. */
export function getVisibleText(page: Page, text: Name): Locator {
  return page.getByRole('main').getByText(text).filter({ visible: true });
}

/** Answers the open date or time picker. */
export async function answerPicker(
  page: Page,
  value: { date?: string; time?: string },
) {
  if (value.date) {
    await page.getByLabel('Date', { exact: true }).fill(value.date);
  }
  if (value.time) {
    await page.getByLabel('Time', { exact: true }).fill(value.time);
  }
  await press(page, 'Done');
}

/** Presses a button that opens the file picker, and picks `file`. */
export async function pickFile(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await press(page, buttonName);
  await (await fileChooser).setFiles(file);
}
