import { readFileSync } from 'node:fs';

import { getControl, press } from '../support/app';
import { importFile, NO_PEOPLE, openSetting, pressControl } from './steps';
import type { AppState, Step } from './types';

const BACKUP = readFileSync(
  'src/features/backup/fixtures/version1.json',
  'utf8',
);
const OPEN_BACKUP = openSetting('Backup and handover');

/** Makes the same records look as if another phone had created them. */
function replaceIds(content: string): string {
  return content.replaceAll('00000000-0000-4000', '11111111-0000-4000');
}

function importOwnExport(transform = (content: string) => content): Step {
  return async page => {
    const download = page.waitForEvent('download');
    await press(page, 'Export everyone');
    const content = readFileSync(await (await download).path(), 'utf8');
    await importFile(transform(content))(page);
  };
}

function confirmSamePerson(name: string): Step {
  return page =>
    getControl(page, `Is this the same ${name}?`, 'dialog')
      .getByRole('button', { name: 'Same person' })
      .click();
}

export const BACKUP_STATES: AppState[] = [
  {
    name: 'actions',
    steps: [OPEN_BACKUP],
    expectedText: 'Tell another carer',
  },
  {
    name: 'empty',
    parameters: NO_PEOPLE,
    steps: [OPEN_BACKUP],
    expectedText: 'Nothing to back up yet',
    isScreenshotOnly: true,
  },
  {
    name: 'saved-copy',
    parameters: { fault: 'corrupt' },
    steps: [
      pressControl('I understand'),
      pressControl('Back'),
      pressControl('Dismiss'),
      OPEN_BACKUP,
    ],
    expectedText: 'Data that could not be read',
    isScreenshotOnly: true,
  },
  {
    name: 'export-failed',
    parameters: { fault: 'share' },
    steps: [OPEN_BACKUP, pressControl('Export everyone')],
    expectedText: 'Could not share the file',
    isScreenshotOnly: true,
  },
  {
    name: 'import-preview',
    parameters: NO_PEOPLE,
    steps: [OPEN_BACKUP, importFile(BACKUP)],
    expectedText: 'Import this file?',
    isScreenshotOnly: true,
  },
  {
    name: 'same-person',
    steps: [OPEN_BACKUP, importOwnExport(replaceIds)],
    expectedText: 'Is this the same Mia?',
  },
  {
    name: 'nothing-new',
    steps: [OPEN_BACKUP, importOwnExport()],
    expectedText: 'Nothing new in this file',
  },
  {
    name: 'import-error',
    steps: [OPEN_BACKUP, importFile('A shopping list')],
    expectedText: 'Could not import this file',
  },
  {
    name: 'import-duplicates',
    steps: [
      OPEN_BACKUP,
      importOwnExport(replaceIds),
      ...['Mia', 'Leo', 'Sam'].map(confirmSamePerson),
    ],
    expectedText: 'Logged on both phones?',
  },
];
