import { pressControl } from './steps';
import type { AppState } from './types';

export const START_UP_STATES: AppState[] = [
  {
    name: 'welcome',
    parameters: { scenario: 'empty' },
    expectedText: 'It is not medical advice',
    isScreenshotOnly: true,
  },
  {
    name: 'read-failed',
    parameters: { fault: 'read' },
    expectedText: 'Your saved data could not be opened',
    isScreenshotOnly: true,
  },
  {
    name: 'corrupt',
    parameters: { fault: 'corrupt' },
    expectedText: 'Your saved data could not be read',
  },
  {
    name: 'not-saved',
    parameters: { fault: 'write' },
    steps: [pressControl(/^Log ibuprofen for Mia/), pressControl('Save dose')],
    expectedText: 'Not saved yet',
  },
  {
    name: 'newer-version',
    parameters: { fault: 'newerVersion' },
    expectedText: 'Update the app',
    isScreenshotOnly: true,
  },
  {
    name: 'error-boundary',
    parameters: { fault: 'pickerCrash' },
    steps: [pressControl('Add person'), pressControl('Date of birth')],
    expectedText: 'Something went wrong',
  },
];
