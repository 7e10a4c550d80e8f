import {
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';

import {
  getAnnouncements,
  press,
  renderApp,
  typeText,
} from '../testing/renderApp';

/** A button's name, or a control's name and role. */
type Step = string | RegExp | [name: string | RegExp, role: string];

const NOW = '2027-01-13T12:40:00.000Z';
const DASHBOARD = /^Mia,/;
const DOSE_SHEET = /^Log ibuprofen for Mia/;
const HISTORY_TAB: Step = ['History', 'tab'];
const SETTINGS_TAB: Step = ['Settings', 'tab'];

/** Each route is checked after every step. Together they open every screen and every kind of sheet. */
const STEPS_BY_ROUTE: Record<string, Step[]> = {
  'the profile form and its confirmation': [
    DASHBOARD,
    'Edit Mia',
    'Delete person',
  ],
  'the person picker': [DASHBOARD, /^Switch person/],
  'the dose sheet and its strength sheets': [
    DOSE_SHEET,
    /^Check that your bottle/,
    [/^Other/, 'radio'],
  ],
  'the dose warning': [/^Log paracetamol for Mia/, 'Save dose'],
  'the temperature sheet and its advice': [
    /^Log temperature for Mia/,
    '4',
    '1',
    /When to get help$/,
  ],
  'the Timeline and its sheets': [
    /^Leo,/,
    'Timeline',
    /^39.6 °C/,
    'Close',
    'Add an episode note',
  ],
  'History and the report': [
    HISTORY_TAB,
    /^Leo.*peak/,
    'Report',
    ['Dates', 'radio'],
  ],
  'the fever threshold sheet': [SETTINGS_TAB, /^Fever from/],
  'the strengths and their form': [
    SETTINGS_TAB,
    /^Medicine strengths/,
    /120 mg/,
  ],
  'the guidance screens': [
    SETTINGS_TAB,
    'When to get help',
    'Back',
    'How doses are worked out',
  ],
  'the backup screen': [
    SETTINGS_TAB,
    'Backup and handover',
    'Export one person',
  ],
};

function renderFamily() {
  return renderApp({ scenario: 'family', now: NOW });
}

/** Finds controls by their handlers, because a query by role would miss a control that has none. */
function findControls() {
  const cache = new WeakMap();
  return screen.UNSAFE_root.findAll(
    node =>
      typeof node.type === 'string' &&
      (node.props.onClick || node.props.onChangeText) &&
      node.props.accessible !== false &&
      !isHiddenFromAccessibility(node, { cache }),
  );
}

function expectRolesAndNames() {
  const controls = findControls().map(({ props }) => ({
    // A text input has its role from the platform.
    role: props.onChangeText ? 'textbox' : props.role,
    name: props.accessibilityLabel ?? props['aria-label'],
  }));

  expect(controls).not.toHaveLength(0);
  expect(controls.filter(({ role, name }) => !role || !name)).toEqual([]);
}

describe('every control has a role and a name', () => {
  test('on Welcome and the first form', async () => {
    await renderApp();
    expectRolesAndNames();

    await press('I understand');
    expectRolesAndNames();
  });

  test('on People with its search field', async () => {
    await renderApp({ scenario: 'manyProfiles' });

    expectRolesAndNames();
  });

  test.each(Object.entries(STEPS_BY_ROUTE))('on %s', async (_route, steps) => {
    await renderFamily();

    for (const step of steps) {
      await (Array.isArray(step) ? press(...step) : press(step));
      expectRolesAndNames();
    }
  });
});

describe('a screen reader announces', () => {
  beforeEach(renderFamily);

  test('a saved dose', async () => {
    await press(DOSE_SHEET);
    await press('Save dose');

    expect(getAnnouncements()).toContain(
      'Ibuprofen logged for Mia. Undo is available.',
    );
  });

  test('a saved temperature', async () => {
    await press(/^Log temperature for Mia/);
    await press('38.7 °C', 'radio');
    await press('Save');

    expect(getAnnouncements()).toContain(
      '38.7 °C logged for Mia. Undo is available.',
    );
  });

  test('a saved person', async () => {
    await press(DASHBOARD);
    await press('Edit Mia');
    await typeText('Weight', '16.5');
    await press('Save');

    expect(getAnnouncements()).toContain('Mia saved');
  });

  test('an undo', async () => {
    await press(DOSE_SHEET);
    await press('Save dose');
    await press('Undo');

    expect(getAnnouncements().at(-1)).toBe('Undone');
  });

  test('the warning about an overdose, with its urgent advice', async () => {
    await press(DOSE_SHEET);
    await typeText('Amount in ml', '40');
    await press('Save dose');

    expect(getAnnouncements().at(-1)).toMatch(
      /^Over the 24 h limit for ibuprofen\..*Call a doctor or poison line now/,
    );
  });

  test('the advice on a very high reading', async () => {
    await press(/^Log temperature for Mia/);
    await press('4');
    await press('1');

    expect(getAnnouncements()).toContain(
      '41 °C. Seek medical advice. This temperature is very high.',
    );
  });
});
