import { moveFile } from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import uuid from 'react-native-uuid';

import { createSerialQueue } from '../../shared/async';
import { PDF_MARGIN_POINTS, type PdfGenerator } from '../../shared/services';
import { prepareExportPath } from './exportDirectory';

/** Above the library's own 30 s timeout on Android, which frees its converter. iOS has none. */
export const PDF_TIMEOUT_MS = 35_000;

/** On Android the library logs its options. Logcat cuts an entry at 4 kB, so this keeps the report out of the log. */
const LOG_PADDING = ' '.repeat(4096);

const PAGE_POINTS = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

function rejectOnTimeout<Result>(conversion: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`generatePDF exceeded ${PDF_TIMEOUT_MS} ms.`)),
      PDF_TIMEOUT_MS,
    );
    conversion.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function createPdfGenerator(): PdfGenerator {
  // The library has one converter. On iOS a concurrent call drops the earlier promise.
  const enqueue = createSerialQueue();

  return {
    generatePdf: ({ html, fileName, pageSize }) =>
      enqueue(async () => {
        const { filePath } = await rejectOnTimeout(
          generatePDF({
            html: LOG_PADDING + html,
            // Unique, so that the output of a timed-out conversion is never taken for this one.
            fileName: uuid.v4(),
            ...PAGE_POINTS[pageSize],
            // Only iOS reads these two. Its default page colour is beige.
            padding: PDF_MARGIN_POINTS,
            bgColor: '#FFFFFF',
          }),
        );
        const exportPath = await prepareExportPath(`${fileName}.pdf`);
        // iOS resolves even if it failed to write filePath. moveFile then rejects.
        await moveFile(filePath, exportPath);
        return exportPath;
      }),
  };
}
