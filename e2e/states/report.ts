import {
  EDGE_CASES,
  NO_PEOPLE,
  openDashboard,
  openTimeline,
  pickDate,
  pressControl,
  saveProfile,
} from './steps';
import type { AppState } from './types';

const OPEN_MIA_REPORT = [openTimeline('Mia'), pressControl('Report')];
const OPEN_DATES = [...OPEN_MIA_REPORT, pressControl('Dates', 'radio')];

export const REPORT_STATES: AppState[] = [
  {
    name: 'episode',
    steps: [...OPEN_MIA_REPORT],
    expectedText: 'Share or print PDF',
    isScreenshotOnly: true,
  },
  {
    name: 'flagged',
    parameters: EDGE_CASES,
    steps: [openTimeline('Omar'), pressControl('Report')],
    expectedText: 'Share or print PDF',
  },
  {
    name: 'us-region',
    parameters: { region: 'US' },
    steps: [openTimeline('Leo'), pressControl('Report')],
    expectedText: 'Share or print PDF',
  },
  {
    name: 'several-pages',
    parameters: EDGE_CASES,
    steps: [openTimeline('Ravi'), pressControl('Report')],
    expectedText: 'Share or print PDF',
    isScreenshotOnly: true,
  },
  {
    name: 'episode-picker',
    steps: [...OPEN_MIA_REPORT, pressControl(/^Episode, /)],
    expectedText: 'Ear infection',
  },
  {
    name: 'no-people',
    parameters: NO_PEOPLE,
    // The report stays open in the History tab while its only person is deleted.
    steps: [
      pressControl('Add person'),
      saveProfile({ name: 'Mia', birthDate: '2022-09-03', weight: '16' }),
      pressControl('History', 'tab'),
      pressControl('Report'),
      pressControl('People', 'tab'),
      openDashboard('Mia'),
      pressControl('Edit Mia'),
      pressControl('Delete person'),
      pressControl('Delete'),
      pressControl('History', 'tab'),
    ],
    expectedText: 'No one to report on yet',
    isScreenshotOnly: true,
  },
  {
    name: 'nothing-logged',
    parameters: EDGE_CASES,
    steps: [
      openTimeline('Ada'),
      pressControl('Report'),
      pressControl(/^Person, /),
      pressControl(/^Zoe/, 'radio'),
    ],
    expectedText: 'Nothing logged yet',
    isScreenshotOnly: true,
  },
  {
    name: 'nothing-in-range',
    steps: [
      ...OPEN_DATES,
      pickDate(/^From/, '2026-12-01'),
      pickDate(/^To,/, '2026-12-05'),
    ],
    expectedText: 'Nothing in these dates',
    isScreenshotOnly: true,
  },
  {
    name: 'reversed-range',
    steps: [...OPEN_DATES, pickDate(/^To,/, '2026-12-05')],
    expectedText: 'The end date is before the start date.',
  },
  {
    name: 'creating',
    parameters: { fault: 'slowPdf' },
    steps: [
      openTimeline('Leo'),
      pressControl('Report'),
      pressControl('Share or print PDF'),
    ],
    expectedText: 'Creating PDF…',
    isScreenshotOnly: true,
  },
  {
    name: 'failed',
    parameters: { fault: 'pdf' },
    steps: [
      openTimeline('Leo'),
      pressControl('Report'),
      pressControl('Share or print PDF'),
    ],
    expectedText: 'Could not create report, try again',
  },
];
