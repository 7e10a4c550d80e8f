import { Platform } from 'react-native';
import NativeShare from 'react-native-share/src/codegenSpec/NativeRNShare';

import { shareSheet } from './shareSheet';

// Only the native module is replaced, so the library's own cancel handling runs.
jest.mock('react-native-share', () =>
  jest.requireActual('react-native-share/src'),
);
jest.mock('react-native-share/src/codegenSpec/NativeRNShare', () => ({
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(),
}));

const FILE = { path: '/caches/Report #1.pdf', mimeType: 'application/pdf' };

beforeEach(() => NativeShare.open.mockResolvedValue({ success: true }));

test('shares a file as an encoded file URL with its type', async () => {
  await shareSheet.shareFile(FILE);

  const url = 'file:///caches/Report%20%231.pdf';
  expect(NativeShare.open.mock.lastCall[0]).toMatchObject({
    type: 'application/pdf',
    ...Platform.select({ ios: { urls: [url] }, android: { url } }),
  });
});

test('shares text unchanged', async () => {
  await shareSheet.shareText('Mia <38 & "ok"');

  expect(NativeShare.open.mock.lastCall[0].message).toBe('Mia <38 & "ok"');
});

describe.each([
  ['shareFile', FILE],
  ['shareText', 'Mia'],
])('%s', (method, argument) => {
  test('resolves when the user cancels', async () => {
    NativeShare.open.mockResolvedValue({ success: false });

    await expect(shareSheet[method](argument)).resolves.toBeUndefined();
  });

  test('rejects when the share sheet fails', async () => {
    NativeShare.open.mockRejectedValue(new Error('activityError'));

    await expect(shareSheet[method](argument)).rejects.toThrow('activityError');
  });
});
