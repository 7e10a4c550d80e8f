import { screen } from '@testing-library/react-native';

import version1 from '../../features/backup/fixtures/version1.json';
import {
  createDose,
  createEpisode,
  createProfile,
} from '../../testing/fixtures';
import {
  advanceTime,
  changeAppState,
  getAnnouncements,
  press,
  readStoredCollection,
  renderApp,
} from '../../testing/renderApp';

const BACKUP_TEXT = JSON.stringify(version1);

/** Mia as another parent added her, with a dose 10 minutes after the one in the file. */
const SEPARATE_RECORDS = {
  profiles: [createProfile({ id: 'profile-2', weightKg: 17 })],
  episodes: [createEpisode({ id: 'episode-2', profileId: 'profile-2' })],
  doses: [
    createDose({ episodeId: 'episode-2', givenAt: '2027-01-12T10:10:00.000Z' }),
  ],
};

async function openBackupScreen(options) {
  const device = await renderApp(options);
  await press('Settings', 'tab');
  await press('Backup and handover');
  return device;
}

async function pickFile(device, file, buttonName = 'Import a file') {
  device.pickedFile = file;
  await press(buttonName);
  await advanceTime(300);
}

async function openPreview() {
  const device = await openBackupScreen({ records: SEPARATE_RECORDS });
  await pickFile(device, { text: BACKUP_TEXT });
  await press('Same person');
  return device;
}

describe('importing', () => {
  it('previews the changes before it stores any', async () => {
    const device = await openPreview();
    expect(screen.getByText('1 new dose, 1 new temperature')).toBeOnTheScreen();
    expect(screen.getByText('Paracetamol at 10:00')).toBeOnTheScreen();
    expect(screen.getByText('Likely duplicate')).toBeOnTheScreen();
    expect(
      screen.getByText(/Weight changes from 17 kg to 16 kg/),
    ).toBeOnTheScreen();
    await press('Close');
    expect(readStoredCollection(device, 'doses')).toEqual(
      SEPARATE_RECORDS.doses,
    );
  });

  it('stores the merged records on confirmation', async () => {
    const device = await openPreview();
    await press('Import');
    expect(readStoredCollection(device, 'profiles')).toHaveLength(1);
    expect(readStoredCollection(device, 'doses')).toHaveLength(2);
    expect(getAnnouncements()).toContain('File imported');
  });

  it('says when a file has nothing new', async () => {
    const device = await openPreview();
    await press('Import');
    await pickFile(device, { text: BACKUP_TEXT });
    expect(
      screen.getByRole('heading', { name: 'Nothing new in this file' }),
    ).toBeOnTheScreen();
  });

  it('names the cause for a file over 50 MB, and offers another', async () => {
    const device = await openBackupScreen({ scenario: 'noPeople' });
    await pickFile(device, { text: BACKUP_TEXT, size: 50_000_001 });
    expect(screen.getByText(/larger than 50 MB/)).toBeOnTheScreen();
    await pickFile(device, { text: BACKUP_TEXT }, 'Choose another file');
    expect(screen.getByText('New person · 4 years · 16 kg')).toBeOnTheScreen();
  });

  it('restores a new phone from Welcome, and still asks to accept the disclaimer', async () => {
    const device = await renderApp();
    await pickFile(device, { text: BACKUP_TEXT }, 'Import a backup');
    await press('Import');
    expect(screen.getByText(/It is not medical advice/)).toBeOnTheScreen();
    await press('I understand');
    expect(screen.getByRole('button', { name: /^Mia, / })).toBeOnTheScreen();
  });

  it('keeps the records that a storage recovery loads under the preview', async () => {
    const device = await renderApp({
      records: {
        ...SEPARATE_RECORDS,
        profiles: [createProfile({ id: 'profile-2', name: 'Leo' })],
      },
      prepareDevice: ({ services }) =>
        (services.storage.faults.failsReads = true),
    });
    await pickFile(device, { text: BACKUP_TEXT }, 'Import a backup');
    device.services.storage.faults.failsReads = false;
    await changeAppState('background');
    await changeAppState('active');
    await press('Import');
    await advanceTime(300);
    await press('Import');
    expect(readStoredCollection(device, 'profiles')).toMatchObject([
      { name: 'Leo' },
      { name: 'Mia' },
    ]);
  });
});

describe('sharing', () => {
  it('shares the status as text', async () => {
    const device = await openBackupScreen({ records: SEPARATE_RECORDS });
    await press('Share status');
    expect(device.sharedTexts).toEqual([
      expect.stringContaining('Next allowed at 14:10 Tue.'),
    ]);
  });

  it('exports the picked person', async () => {
    const device = await openBackupScreen({ scenario: 'family' });
    await press('Export one person');
    await press(/^Leo/, 'radio');
    const [file] = device.sharedFiles;
    expect(file.path).toMatch(/fever-dose-backup-2027-01-12-1200\.json$/);
    expect(JSON.parse(file.text).profiles).toMatchObject([{ name: 'Leo' }]);
  });

  it('reports a failed export', async () => {
    const device = await openBackupScreen({ records: SEPARATE_RECORDS });
    device.exportFaults.failsShare = true;
    await press('Export everyone');
    expect(
      screen.getByText('Could not share the file, try again'),
    ).toBeOnTheScreen();
  });

  it('shares the copy of corrupt data from the notice and, once that is dismissed, from the Backup screen', async () => {
    const device = await renderApp({
      records: SEPARATE_RECORDS,
      prepareDevice: ({ services }) =>
        services.storage.values.set('doses', '[{"id":'),
    });
    await press('Share the copy');
    await press('Dismiss');
    await press('I understand');
    await press('Back');
    await press('Settings', 'tab');
    await press('Backup and handover');
    await press('Share the copy');
    expect(
      device.sharedFiles.map(file => JSON.parse(file.text)['backup.1.doses']),
    ).toEqual(['[{"id":', '[{"id":']);
  });
});
