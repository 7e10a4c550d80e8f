import { generatePDF } from 'react-native-html-to-pdf';

import { resetFileSystem, textByPath } from '../testing/memoryFs';
import { createPdfGenerator, PDF_TIMEOUT_MS } from './pdfGenerator';

jest.mock('@dr.pogodin/react-native-fs', () => require('../testing/memoryFs'));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const EXPORT_PATH = '/app/caches/exports/Fever-report.pdf';

let generator;

beforeEach(() => {
  jest.useFakeTimers();
  resetFileSystem();
  generatePDF.mockReset().mockImplementation(async ({ html, fileName }) => {
    const filePath = `/app/tmp/${fileName}8271.pdf`;
    textByPath.set(filePath, html.trim());
    return { filePath };
  });
  generator = createPdfGenerator();
});

function generateReport(html = 'Mia', pageSize = 'A4') {
  return generator.generatePdf({ html, fileName: 'Fever-report', pageSize });
}

test('leaves one file, under the requested name', async () => {
  expect(await generateReport()).toBe(EXPORT_PATH);
  expect([...textByPath]).toEqual([[EXPORT_PATH, 'Mia']]);
});

test('replaces an earlier report of the same name', async () => {
  await generateReport('earlier');
  await generateReport('later');

  expect(textByPath.get(EXPORT_PATH)).toBe('later');
});

test.each([
  ['A4', 595, 842],
  ['Letter', 612, 792],
])('requests white %s pages with margins', async (pageSize, width, height) => {
  await generateReport('Mia', pageSize);

  expect(generatePDF.mock.lastCall[0]).toMatchObject({
    width,
    height,
    padding: 36,
    bgColor: '#FFFFFF',
  });
});

test('keeps the report out of the 4 kB that Android logs', async () => {
  await generateReport('Mia');

  const loggedText = JSON.stringify(generatePDF.mock.lastCall[0]).slice(
    0,
    4096,
  );
  expect(loggedText).not.toContain('Mia');
});

test('rejects when the conversion fails', async () => {
  generatePDF.mockRejectedValueOnce(new Error('PDF_WRITE_FAILED'));

  await expect(generateReport()).rejects.toThrow('PDF_WRITE_FAILED');
});

test('rejects when the library reports a file that it did not write', async () => {
  generatePDF.mockResolvedValueOnce({ filePath: '/app/tmp/missing.pdf' });

  await expect(generateReport()).rejects.toThrow('ENOENT');
});

describe('when a conversion never settles', () => {
  let firstError;

  beforeEach(() => {
    generatePDF.mockReturnValueOnce(new Promise(() => {}));
    firstError = generateReport().catch(error => error);
  });

  test('rejects after the timeout', async () => {
    await jest.advanceTimersByTimeAsync(PDF_TIMEOUT_MS);

    expect((await firstError).message).toContain('exceeded 35000 ms');
  });

  test('starts the next conversion only after the timeout', async () => {
    const secondPath = generateReport();

    await jest.advanceTimersByTimeAsync(PDF_TIMEOUT_MS - 1);
    expect(generatePDF).toHaveBeenCalledTimes(1);

    await jest.advanceTimersByTimeAsync(1);
    expect(await secondPath).toBe(EXPORT_PATH);
  });
});
