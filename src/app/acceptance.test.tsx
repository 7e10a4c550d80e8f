import { act, fireEvent, screen } from '@testing-library/react-native';

import { logAnyway, typeReading } from '../testing/entrySteps';
import {
  createDose,
  createEpisode,
  createProduct,
  createProfile,
  createTemperature,
} from '../testing/fixtures';
import {
  answerPicker,
  expectText,
  press,
  renderApp,
  resumeAt,
  typeText,
} from '../testing/renderApp';

const expectButton = name =>
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();

async function openDashboard(records = {}, now = '2027-01-12T10:00:20Z') {
  const device = await renderApp({
    now,
    records: { profiles: [createProfile()], ...records },
  });
  await press(/^Mia,/);
  return device;
}

async function addMia(device) {
  await typeText('Name', 'Mia');
  await press('Date of birth');
  await answerPicker(device, { date: '2022-09-03' });
  await typeText('Weight', '16');
  await press('Save');
}

async function saveParacetamol() {
  await press('Log dose of paracetamol');
  await press('Save dose');
}

async function logTemperature(text) {
  await press('Log temperature');
  await typeReading(text);
  await press('Save');
}

/** Jest cannot swipe a row; the accessibility action runs the same handler. */
async function deleteRow(name) {
  await act(async () =>
    fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    }),
  );
}

async function shareCompletedEpisode() {
  await press('History', 'tab');
  await press(/^Mia/);
  await press('Report');
  await press('Share or print PDF');
}

const createDoses = (...times) =>
  times.map(time => createDose({ givenAt: `2027-01-12T${time}:00.000Z` }));

test('check 1: a fresh install in the US shows °F, the disclaimer and an empty list', async () => {
  await renderApp({ locale: { region: 'US' } });
  expect(screen.getByRole('radio', { name: '°F' })).toBeChecked();
  expectText(/It is not medical advice/);
  await press('I understand');
  await press('Back');
  expectText('Add the first person to start tracking.');
});

test('check 2: a child of 4 years and 16 kg gets 240 mg and 160 mg', async () => {
  const device = await renderApp();
  await press('I understand');
  await addMia(device);
  await press('Mia, 4 years · 16 kg');
  expect(screen.getByLabelText(/^Paracetamol,/)).toHaveTextContent(/240 mg/);
  expect(screen.getByLabelText(/^Ibuprofen,/)).toHaveTextContent(/160 mg/);
});

test('check 3: 240 mg of a 24 mg/ml liquid is 10 ml', async () => {
  await openDashboard({ products: [createProduct()] });
  await press('Log dose of paracetamol');
  expectText('240 mg = 10 ml');
});

test('check 4: a dose at 10:00 starts an episode and allows the next at 14:00', async () => {
  await openDashboard();
  await saveParacetamol();
  expectText(/^Since today/);
  expectText('Next allowed at 14:00');
});

test('check 5: a dose at 12:00 is blocked, and "Log anyway" flags it on the Timeline', async () => {
  await openDashboard(
    { episodes: [createEpisode()], doses: createDoses('10:00') },
    '2027-01-12T12:00:00Z',
  );
  await saveParacetamol();
  expect(
    screen.getByRole('heading', { name: 'Too early for paracetamol' }),
  ).toBeOnTheScreen();
  await logAnyway();
  await press('Timeline');
  expectButton('Paracetamol, 240 mg, Too early, 12:00');
});

test('check 6: four doses within 20 h show 4/4 and the first dose + 24 h', async () => {
  const doses = createDoses('02:00', '08:00', '14:00', '20:00');
  await openDashboard(
    { episodes: [createEpisode()], doses },
    '2027-01-12T21:00:00Z',
  );
  expectText('4/4');
  expectText('Next allowed at 02:00 tomorrow');
});

test('check 7: ibuprofen at 2 months is not suitable and has no dose', async () => {
  await openDashboard({
    profiles: [createProfile({ birthDate: '2026-11-05', weightKg: 5.5 })],
  });
  const tile = screen.getByLabelText(/^Ibuprofen,/);
  expect(tile).toHaveTextContent(/Not suitable, ask a doctor\./);
  expect(tile).not.toHaveTextContent(/mg|ml/);
});

test('check 8: 38.5 °C shows as 101.3 °F and fever', async () => {
  await openDashboard();
  await logTemperature('38.5');
  await press('Settings', 'tab');
  await press('°F', 'radio');
  await press('People', 'tab');
  await press('Timeline');
  expectButton('101.3 °F, Fever, 10:00');
});

test('check 9: deleting the latest dose offers undo and recomputes the countdown', async () => {
  const doses = createDoses('06:00', '10:00');
  await openDashboard(
    { episodes: [createEpisode()], doses },
    '2027-01-12T10:30:00Z',
  );
  await press('Timeline');
  await deleteRow('Paracetamol, 240 mg, 10:00');
  expect(
    screen.queryByRole('button', { name: 'Paracetamol, 240 mg, 10:00' }),
  ).toBeNull();
  expectButton('Undo');
  await press('Back');
  expect(screen.getByLabelText(/^Paracetamol, allowed now/)).toBeOnTheScreen();
});

test('check 10: an ended episode is in History with its dates and peak', async () => {
  const temperatures = [createTemperature({ celsius: 39.4 })];
  await openDashboard(
    { episodes: [createEpisode()], temperatures },
    '2027-01-14T09:00:00Z',
  );
  await press('End episode');
  expectText('No active episode');
  await press('History', 'tab');
  expectButton(/^Mia.*12–14 Jan.*peak 39\.4 °C/);
});

test('check 11: the PDF of a completed episode is shared with its chart, table and flags', async () => {
  const [firstDose, secondDose] = createDoses('10:00', '12:00');
  const device = await renderApp({
    now: '2027-01-14T09:00:00Z',
    records: {
      profiles: [createProfile()],
      episodes: [
        createEpisode({
          status: 'completed',
          endedAt: '2027-01-13T09:00:00.000Z',
        }),
      ],
      doses: [firstDose, { ...secondDose, flagged: true, flagReason: 'early' }],
      temperatures: [createTemperature()],
    },
  });
  await shareCompletedEpisode();
  expect(device.sharedFiles).toEqual([
    expect.objectContaining({
      mimeType: 'application/pdf',
      text: expect.stringMatching(/(?=.*<svg)(?=.*<table)(?=.*Too early)/s),
    }),
  ]);
});

test('check 12: the flows make no network request', async () => {
  const networkApis = {
    fetch: jest.fn(),
    XMLHttpRequest: jest.fn(),
    WebSocket: jest.fn(),
  };
  Object.assign(globalThis, networkApis);

  const device = await renderApp({ now: '2027-01-12T10:00:00Z' });
  await press('I understand');
  await addMia(device);
  await press(/^Mia,/);
  await saveParacetamol();
  await logTemperature('38.5');
  await resumeAt('2027-01-12T12:00:00Z');
  await saveParacetamol();
  await logAnyway();
  await press('Timeline');
  await deleteRow(/^Paracetamol.*12:00$/);
  await press('Back');
  await press('End episode');
  await shareCompletedEpisode();

  expect(device.sharedFiles).toHaveLength(1);
  expect(Object.values(networkApis).flatMap(api => api.mock.calls)).toEqual([]);
});
