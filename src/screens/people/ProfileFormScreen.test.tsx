import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createDose,
  createEpisode,
  createProfile,
  createTemperature,
} from '../../testing/fixtures';
import {
  advanceTime,
  answerPicker,
  expectText,
  getAnnouncements,
  press,
  readStoredCollection,
  renderApp,
  restartApp,
  typeText,
} from '../../testing/renderApp';

async function fillNewPerson({ birthDate = '2022-09-03', weight = '16' } = {}) {
  const device = await renderApp({ scenario: 'noPeople' });
  await press('Add person');
  await typeText('Name', 'Mia');
  await press('Date of birth');
  await answerPicker(device, { date: birthDate });
  await typeText('Weight', weight);
  return device;
}

async function openEditForm(records = {}, settings = {}) {
  const device = await renderApp({
    records: { profiles: [createProfile()], ...records },
    settings,
  });
  await press(/^Mia,/);
  await press('Edit Mia');
  return device;
}

const readProfile = device => readStoredCollection(device, 'profiles')[0];

describe('adding a person', () => {
  test('the person is still there after a restart', async () => {
    const device = await fillNewPerson({ weight: '12,5' });
    await press('Save');
    await restartApp(device);
    expect(
      screen.getByRole('button', { name: 'Mia, 4 years · 12.5 kg' }),
    ).toBeOnTheScreen();
  });

  test('an empty form announces an error for each field', async () => {
    await renderApp({ scenario: 'noPeople' });
    await press('Add person');
    await press('Save');
    expect(getAnnouncements()).toEqual([
      'Enter a name.',
      'Choose the date of birth.',
      'Enter the weight. The dose depends on it.',
    ]);
  });

  test('a refused weight stays as it was typed', async () => {
    await fillNewPerson({ weight: '1,000' });
    await press('Save');
    expect(
      screen.getByText(/could mean thousands or decimals/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('1,000');
  });

  test('the weight is shown in the other unit while typing', async () => {
    await fillNewPerson();
    expect(screen.getByText('35.3 lb')).toBeOnTheScreen();
  });

  test('a double tap on Save adds one person', async () => {
    const device = await fillNewPerson();
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTime(500);
    expect(readStoredCollection(device, 'profiles')).toHaveLength(1);
  });

  test('35 kg at 4 years offers 35 lb', async () => {
    const device = await fillNewPerson({ weight: '35' });
    await press('Save');
    await press('Use 35 lb');
    expect(readProfile(device).weightKg).toBe(15.876);
  });

  test('an unusual weight is stored once it is confirmed', async () => {
    const device = await fillNewPerson({ weight: '90' });
    await press('Save');
    expect(
      screen.getByRole('heading', { name: 'Is this right?' }),
    ).toBeOnTheScreen();
    await press('Keep 90 kg');
    expect(readProfile(device).weightKg).toBe(90);
  });

  test('45 kg at 13 years asks which limits to use', async () => {
    const device = await fillNewPerson({
      birthDate: '2013-05-01',
      weight: '45',
    });
    await press('Save');
    await press('By weight (recommended)');
    expect(readProfile(device).isAdultOverride).toBe(false);
  });

  test('Adult is disabled under 40 kg, with the reason', async () => {
    await fillNewPerson();
    expect(screen.getByRole('radio', { name: 'Adult' })).toBeDisabled();
    expect(
      screen.getByText(/Adult limits need a weight of 40 kg/),
    ).toBeOnTheScreen();
  });

  test('going back with typed text asks first', async () => {
    await fillNewPerson();
    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mia');
  });

  test('discarding stores nothing', async () => {
    await fillNewPerson();
    await press('Back');
    await press('Discard');
    expect(
      screen.getByText('Add the first person to start tracking.'),
    ).toBeOnTheScreen();
  });
});

describe('editing a person', () => {
  test('toggling the unit and saving leaves the record unchanged', async () => {
    const device = await openEditForm({}, { weightUnit: 'lb' });
    await press('kg', 'radio');
    await press('lb', 'radio');
    await press('Save');
    expect(readProfile(device)).toEqual(createProfile());
  });

  test('saving returns to the list', async () => {
    await openEditForm();
    await press('Save');
    expect(screen.getByRole('heading', { name: 'People' })).toBeOnTheScreen();
  });

  test('a corrected weight that reveals an overdose says to call now', async () => {
    await openEditForm({
      profiles: [createProfile({ weightKg: 35 })],
      episodes: [createEpisode()],
      doses: [createDose({ mg: 516 })],
    });
    expect(
      screen.queryByText('Mia may have had too much', {
        includeHiddenElements: true,
      }),
    ).toBeNull();
    await typeText('Weight', '15.9');
    await press('Save');
    expectText('Mia may have had too much');
  });

  test('an excluded drug is not suitable on the Dashboard', async () => {
    await openEditForm();
    await press('Avoid ibuprofen', 'checkbox');
    await press('Save');
    await press(/^Mia,/);
    expect(
      screen.getByLabelText(/^Ibuprofen, not suitable, ask a doctor/),
    ).toBeOnTheScreen();
  });

  test('deleting removes the episodes and entries too', async () => {
    const device = await openEditForm({
      episodes: [createEpisode()],
      doses: [createDose()],
      temperatures: [createTemperature()],
    });
    await press('Delete person');
    await press('Delete');
    const names = ['profiles', 'episodes', 'doses', 'temperatures'];
    expect(names.flatMap(name => readStoredCollection(device, name))).toEqual(
      [],
    );
  });

  test('cancelling the deletion keeps the person', async () => {
    const device = await openEditForm();
    await press('Delete person');
    await press('Cancel');
    expect(readProfile(device).name).toBe('Mia');
  });
});
