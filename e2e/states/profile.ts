import { fillField, openDashboard, pressControl, saveProfile } from './steps';
import type { AppState } from './types';

const EDIT_MIA = [openDashboard('Mia'), pressControl('Edit Mia')];

export const PROFILE_STATES: AppState[] = [
  {
    name: 'add',
    steps: [pressControl('Add person')],
    expectedText: 'Worked out from age and weight',
    isScreenshotOnly: true,
  },
  {
    name: 'edit',
    steps: [...EDIT_MIA],
    expectedText: 'Delete person',
  },
  {
    name: 'empty-fields',
    steps: [pressControl('Add person'), pressControl('Save')],
    expectedText: 'Enter a name.',
  },
  {
    name: 'out-of-range',
    steps: [
      pressControl('Add person'),
      saveProfile({
        name: 'M'.repeat(41),
        birthDate: '2022-09-03',
        weight: '300',
      }),
    ],
    expectedText: 'A name can have up to 40',
    isScreenshotOnly: true,
  },
  {
    name: 'duplicate',
    steps: [
      pressControl('Add person'),
      saveProfile({ name: 'Mia', birthDate: '2022-09-03', weight: '16' }),
    ],
    expectedText: 'Mia is already in your list',
    isScreenshotOnly: true,
  },
  {
    name: 'date-picker',
    steps: [pressControl('Add person'), pressControl('Date of birth')],
    expectedText: 'Done',
  },
  {
    name: 'weight-question',
    steps: [...EDIT_MIA, fillField('Weight', '35'), pressControl('Save')],
    expectedText: 'Did you mean',
  },
  {
    name: 'limits-question',
    steps: [
      pressControl('Add person'),
      saveProfile({ name: 'Zoe', birthDate: '2014-06-01', weight: '45' }),
    ],
    expectedText: 'Which limits for Zoe?',
    isScreenshotOnly: true,
  },
  {
    name: 'delete',
    steps: [...EDIT_MIA, pressControl('Delete person')],
    expectedText: 'Delete Mia?',
    isScreenshotOnly: true,
  },
  {
    name: 'unsaved-changes',
    steps: [
      pressControl('Add person'),
      fillField('Name', 'Ada'),
      pressControl('Back'),
    ],
    expectedText: 'Discard your changes?',
    isScreenshotOnly: true,
  },
];
