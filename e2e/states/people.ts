import { EDGE_CASES, NO_PEOPLE, fillField, pressControl } from './steps';
import type { AppState } from './types';

export const PEOPLE_STATES: AppState[] = [
  {
    name: 'empty',
    parameters: NO_PEOPLE,
    expectedText: 'Add the first person to start tracking.',
  },
  {
    name: 'family',
    expectedText: '2 unwell right now',
    isScreenshotOnly: true,
  },
  {
    name: 'us-region',
    parameters: { region: 'US' },
    expectedText: 'Paracetamol (acetaminophen)',
  },
  {
    name: 'twelve-people',
    parameters: { scenario: 'manyProfiles' },
    steps: [pressControl('Next allowed', 'radio')],
    expectedText: '12 unwell right now',
    isScreenshotOnly: true,
  },
  {
    name: 'edge-cases',
    parameters: EDGE_CASES,
    expectedText: '7 unwell right now',
  },
  {
    name: 'long-name',
    parameters: EDGE_CASES,
    steps: [fillField('Search', 'Max')],
    expectedText: 'Maximiliana',
    isScreenshotOnly: true,
  },
  {
    name: 'inactive-episode',
    parameters: EDGE_CASES,
    steps: [fillField('Search', 'Ivy')],
    expectedText: 'Is Ivy better?',
    isScreenshotOnly: true,
  },
  {
    name: 'no-match',
    parameters: EDGE_CASES,
    steps: [fillField('Search', 'Quentin')],
    expectedText: 'No match for',
    isScreenshotOnly: true,
  },
  {
    name: 'overdose',
    steps: [
      pressControl(/^Log ibuprofen for Mia/),
      fillField('Amount in ml', '40'),
      pressControl('Save dose'),
      pressControl('Log anyway'),
    ],
    expectedText: 'Mia may have had too much',
    isScreenshotOnly: true,
  },
  {
    name: 'dose-logged',
    steps: [pressControl(/^Log ibuprofen for Mia/), pressControl('Save dose')],
    expectedText: 'Ibuprofen logged for Mia',
    isScreenshotOnly: true,
  },
];
