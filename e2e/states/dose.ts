import { getControl } from '../support/app';
import {
  EDGE_CASES,
  fillField,
  openDashboard,
  openTimeline,
  pressControl,
} from './steps';
import type { AppState, Step } from './types';

const LOG_PARACETAMOL = pressControl('Log dose of paracetamol');
const SAVE = pressControl('Save dose');

/** "Log anyway" is disabled for a moment after the warning opens. */
const waitForOverride: Step = page =>
  getControl(page, 'Log anyway').click({ trial: true });

export const DOSE_STATES: AppState[] = [
  {
    name: 'liquid',
    steps: [pressControl(/^Log ibuprofen for Mia/)],
    expectedText: '160 mg = 8 ml',
    isScreenshotOnly: true,
  },
  {
    name: 'tablet',
    steps: [pressControl(/^Log ibuprofen for Sam/)],
    expectedText: 'Before you give ibuprofen',
  },
  {
    name: 'first-use',
    parameters: EDGE_CASES,
    steps: [openDashboard('Max'), LOG_PARACETAMOL],
    expectedText: 'Which strength is on your pack?',
  },
  {
    name: 'us-region',
    parameters: { region: 'US' },
    steps: [pressControl(/^Log paracetamol.* for Mia/)],
    expectedText: '240 mg = 10 ml',
    isScreenshotOnly: true,
  },
  {
    name: 'strength-picker',
    steps: [
      pressControl(/^Log ibuprofen for Mia/),
      pressControl(/^Check that your bottle/),
    ],
    expectedText: 'Type it as printed on the pack',
  },
  {
    name: 'mg-only',
    steps: [
      pressControl(/^Log ibuprofen for Mia/),
      pressControl(/^Check that your bottle/),
      pressControl(/^No strength/, 'radio'),
    ],
    expectedText: 'Choose a strength to see',
    isScreenshotOnly: true,
  },
  {
    name: 'strength-too-high',
    parameters: EDGE_CASES,
    steps: [openDashboard('Yuki'), LOG_PARACETAMOL],
    expectedText: 'The dose is up to',
    isScreenshotOnly: true,
  },
  {
    name: 'vomited',
    steps: [
      pressControl(/^Log ibuprofen for Mia/),
      pressControl('Vomited', 'checkbox'),
    ],
    expectedText: 'Do not repeat the dose',
    isScreenshotOnly: true,
  },
  {
    name: 'amount-error',
    steps: [
      pressControl(/^Log ibuprofen for Mia/),
      fillField('Amount in ml', 'abc'),
      SAVE,
    ],
    expectedText: 'Use digits only',
    isScreenshotOnly: true,
  },
  {
    name: 'time-picker',
    steps: [
      pressControl(/^Log ibuprofen for Mia/),
      pressControl(/^Choose a time/, 'radio'),
    ],
    expectedText: 'Done',
    isScreenshotOnly: true,
  },
  {
    name: 'edit',
    steps: [openTimeline('Mia'), pressControl(/^Paracetamol, .*, 10:00$/)],
    expectedText: 'Change person',
  },
  {
    name: 'warning-early',
    steps: [openDashboard('Mia'), LOG_PARACETAMOL, SAVE, waitForOverride],
    expectedText: 'Already given?',
    isScreenshotOnly: true,
  },
  {
    name: 'warning-us-region',
    parameters: { region: 'US' },
    steps: [pressControl(/^Log paracetamol.* for Mia/), SAVE, waitForOverride],
    expectedText: 'Already given?',
  },
  {
    name: 'warning-single-max',
    steps: [
      pressControl(/^Log ibuprofen for Sam/),
      fillField('Number of tablets', '3'),
      SAVE,
      waitForOverride,
    ],
    expectedText: 'Already given?',
    isScreenshotOnly: true,
  },
  {
    name: 'warning-daily-max',
    parameters: EDGE_CASES,
    steps: [openDashboard('Noah'), LOG_PARACETAMOL, SAVE, waitForOverride],
    expectedText: 'Already given?',
    isScreenshotOnly: true,
  },
  {
    name: 'warning-urgent',
    parameters: EDGE_CASES,
    steps: [
      openDashboard('Noah'),
      LOG_PARACETAMOL,
      fillField('Amount in ml', '25'),
      SAVE,
      waitForOverride,
    ],
    expectedText: 'Get help now',
  },
  {
    name: 'warning-not-suitable',
    parameters: EDGE_CASES,
    steps: [
      openDashboard('Ada'),
      pressControl('Log dose of ibuprofen'),
      fillField('Amount in ml', '2'),
      SAVE,
      waitForOverride,
    ],
    expectedText: 'Already given?',
    isScreenshotOnly: true,
  },
];
