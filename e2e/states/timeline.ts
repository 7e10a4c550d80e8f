import { getControl } from '../support/app';
import { swipeLeft } from '../support/swipe';
import { EDGE_CASES, openTimeline, pressControl } from './steps';
import type { AppState, Step } from './types';

const selectPeak: Step = page => getControl(page, /^39.6 °C/, 'img').tap();

export const TIMELINE_STATES: AppState[] = [
  {
    name: 'active',
    steps: [openTimeline('Mia')],
    expectedText: 'Drinking well',
    isScreenshotOnly: true,
  },
  {
    name: 'us-region',
    parameters: { region: 'US' },
    steps: [openTimeline('Leo')],
    expectedText: 'Fever from 100.4 °F',
  },
  {
    name: 'empty',
    parameters: EDGE_CASES,
    steps: [openTimeline('Yuki')],
    expectedText: 'No entries yet',
  },
  {
    name: 'one-point',
    parameters: EDGE_CASES,
    steps: [openTimeline('Ada')],
    expectedText: 'Fever from',
    isScreenshotOnly: true,
  },
  {
    name: 'doses-only',
    parameters: EDGE_CASES,
    steps: [openTimeline('Noah')],
    expectedText: 'No temperature in this period',
    isScreenshotOnly: true,
  },
  {
    name: 'fourteen-days',
    parameters: EDGE_CASES,
    steps: [openTimeline('Ravi')],
    expectedText: 'Fever from',
    isScreenshotOnly: true,
  },
  {
    name: 'flagged',
    parameters: EDGE_CASES,
    steps: [openTimeline('Omar')],
    expectedText: 'Too early',
  },
  {
    name: 'selected-point',
    steps: [openTimeline('Leo'), selectPeak],
    expectedText: 'Fever from',
  },
  {
    name: 'undo',
    steps: [
      openTimeline('Leo'),
      page => swipeLeft(getControl(page, /^Paracetamol, 1/)),
    ],
    expectedText: 'Undo',
    isScreenshotOnly: true,
  },
  {
    name: 'note',
    steps: [openTimeline('Leo'), pressControl(/^Add an episode note/)],
    expectedText: 'Episode note for Leo',
  },
  {
    name: 'reset',
    steps: [openTimeline('Leo'), pressControl('Reset treatment history')],
    expectedText: 'The timers will forget',
  },
];
