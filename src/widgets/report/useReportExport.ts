import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { createPdfRequest, type Report } from '../../features/report';
import { useServices } from '../../shared/services';
import { durations } from '../../shared/theme';

/** Lets the progress state render before the HTML occupies the JavaScript thread, and outlasts a double tap. */
const START_DELAY_MS = durations.normal;

export type ExportStatus = 'idle' | 'creating' | 'failed';

type ReportExport = { status: ExportStatus; startExport(): void };

/**
 * Creates the PDF of `report` and opens the share sheet. Changing `report` or leaving
 * the screen cancels the export, so that only the report on display is ever shared.
 */
export function useReportExport(report: Report): ReportExport {
  const { clock, pdfGenerator, shareSheet } = useServices();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<ExportStatus>('idle');
  const [previous, setPrevious] = useState({ report, isFocused });
  if (previous.report !== report || previous.isFocused !== isFocused) {
    setPrevious({ report, isFocused });
    setStatus('idle');
  }

  useEffect(() => {
    if (status !== 'creating') {
      return;
    }
    let isCancelled = false;
    async function exportReport(): Promise<ExportStatus> {
      try {
        const request = createPdfRequest(report, clock.getNowMs());
        const path = await pdfGenerator.generatePdf(request);
        if (!isCancelled) {
          await shareSheet.shareFile({ path, mimeType: 'application/pdf' });
        }
        return 'idle';
      } catch {
        return 'failed';
      }
    }
    const timer = setTimeout(async () => {
      const nextStatus = await exportReport();
      if (!isCancelled) {
        setStatus(nextStatus);
      }
    }, START_DELAY_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [status, report, clock, pdfGenerator, shareSheet]);

  return { status, startExport: () => setStatus('creating') };
}
