import { NO_PEOPLE, fillField, openSetting, pressControl } from './steps';
import type { AppState } from './types';

const OPEN_STRENGTHS = openSetting(/^Medicine strengths/);

export const SETTINGS_STATES: AppState[] = [
  {
    name: 'list',
    steps: [pressControl('Settings', 'tab')],
    expectedText: 'Delete all data',
  },
  {
    name: 'fever-threshold',
    steps: [openSetting(/^Fever from/)],
    expectedText: 'This only changes how readings',
  },
  {
    name: 'appearance',
    steps: [openSetting(/^Appearance/)],
    expectedText: 'Dark',
    isScreenshotOnly: true,
  },
  {
    name: 'reminders-refused',
    parameters: { fault: 'permission' },
    steps: [
      pressControl('Settings', 'tab'),
      pressControl(/^Dose reminders/, 'switch'),
    ],
    expectedText: 'Open phone settings',
  },
  {
    name: 'reminders-may-be-late',
    parameters: { fault: 'exactAlarms' },
    steps: [
      pressControl('Settings', 'tab'),
      pressControl(/^Dose reminders/, 'switch'),
    ],
    expectedText: 'Reminders may be late',
    isScreenshotOnly: true,
  },
  {
    name: 'get-help',
    steps: [openSetting('When to get help')],
    expectedText: 'Call an ambulance',
  },
  {
    name: 'dose-rules',
    parameters: { region: 'US' },
    steps: [openSetting('How doses are worked out')],
    expectedText: 'No clinician has reviewed these rules',
  },
  {
    name: 'delete-all',
    steps: [openSetting('Delete all data')],
    expectedText: 'Delete all data?',
    isScreenshotOnly: true,
  },
  {
    name: 'strengths-empty',
    parameters: NO_PEOPLE,
    steps: [OPEN_STRENGTHS],
    expectedText: 'No strengths yet',
    isScreenshotOnly: true,
  },
  {
    name: 'strengths',
    parameters: { region: 'US' },
    steps: [OPEN_STRENGTHS],
    expectedText: 'A strength turns a dose',
  },
  {
    name: 'strength-form',
    steps: [OPEN_STRENGTHS, pressControl('Add strength')],
    expectedText: 'Add a strength',
    isScreenshotOnly: true,
  },
  {
    name: 'strength-errors',
    parameters: { region: 'US' },
    steps: [
      OPEN_STRENGTHS,
      pressControl('Add strength'),
      pressControl('Save strength'),
    ],
    expectedText: 'Enter the mg on the pack.',
  },
  {
    name: 'strength-edit',
    steps: [OPEN_STRENGTHS, pressControl(/120 mg/)],
    expectedText: 'Edit strength',
    isScreenshotOnly: true,
  },
  {
    name: 'strength-uncommon',
    steps: [
      OPEN_STRENGTHS,
      pressControl('Add strength'),
      fillField('Strength in mg', '12'),
      fillField('In how many ml', '5'),
      pressControl('Save strength'),
    ],
    expectedText: 'Does the pack say',
    isScreenshotOnly: true,
  },
];
