import {
  fillField,
  openDashboard,
  openTimeline,
  pressControl,
  typeReading,
} from './steps';
import type { AppState } from './types';

const LOG_FOR_MIA = pressControl(/^Log temperature for Mia/);

export const TEMPERATURE_STATES: AppState[] = [
  {
    name: 'first-reading',
    steps: [pressControl('Log temperature for Sam')],
    expectedText: 'Type the reading or tap a value',
    isScreenshotOnly: true,
  },
  {
    name: 'celsius',
    steps: [
      openDashboard('Mia'),
      pressControl('Log temperature'),
      pressControl('38.7 °C', 'radio'),
    ],
    expectedText: 'Temperature for Mia',
    isScreenshotOnly: true,
  },
  {
    name: 'fahrenheit',
    parameters: { region: 'US' },
    steps: [LOG_FOR_MIA, typeReading('102.4')],
    expectedText: '102.4',
  },
  {
    name: 'very-high',
    steps: [LOG_FOR_MIA, typeReading('408')],
    expectedText: 'Seek medical advice.',
    isScreenshotOnly: true,
  },
  {
    name: 'other-unit',
    steps: [LOG_FOR_MIA, typeReading('1013')],
    expectedText: 'This looks like',
    isScreenshotOnly: true,
  },
  {
    name: 'out-of-range',
    steps: [LOG_FOR_MIA, typeReading('431')],
    expectedText: 'The app can log',
  },
  {
    name: 'edit',
    steps: [openTimeline('Mia'), pressControl(/^38.5 °C/)],
    expectedText: 'Change person',
  },
  {
    name: 'note-focused',
    steps: [
      LOG_FOR_MIA,
      typeReading('387'),
      fillField('Note (optional)', 'Sleeping'),
    ],
    expectedText: 'Temperature for Mia',
    isScreenshotOnly: true,
  },
];
