import { NO_PEOPLE, pressControl } from './steps';
import type { AppState } from './types';

const OPEN_HISTORY = pressControl('History', 'tab');

export const HISTORY_STATES: AppState[] = [
  {
    name: 'empty',
    parameters: NO_PEOPLE,
    steps: [OPEN_HISTORY],
    expectedText: 'No past illnesses yet',
    isScreenshotOnly: true,
  },
  {
    name: 'list',
    steps: [OPEN_HISTORY],
    expectedText: 'Ear infection',
  },
  {
    name: 'filtered',
    steps: [OPEN_HISTORY, pressControl('Sam', 'radio')],
    expectedText: 'Flu',
    isScreenshotOnly: true,
  },
  {
    name: 'filtered-empty',
    steps: [
      OPEN_HISTORY,
      pressControl('Leo', 'radio'),
      pressControl(/^Leo.*peak/),
      pressControl('Delete episode'),
      pressControl('Delete'),
    ],
    expectedText: 'No past illnesses for Leo',
    isScreenshotOnly: true,
  },
  {
    name: 'read-only-timeline',
    steps: [OPEN_HISTORY, pressControl(/^Leo.*peak/)],
    expectedText: 'Reopen',
  },
  {
    name: 'reopen-refused',
    steps: [
      OPEN_HISTORY,
      pressControl(/^Mia.*peak/),
      pressControl('Reopen episode'),
    ],
    expectedText: 'Mia already has an active episode',
    isScreenshotOnly: true,
  },
  {
    name: 'delete',
    steps: [
      OPEN_HISTORY,
      pressControl(/^Mia.*peak/),
      pressControl('Delete episode'),
    ],
    expectedText: 'Delete Mia’s episode?',
    isScreenshotOnly: true,
  },
];
