import { getLocalDate } from '../../shared/datetime';
import { getNameKey } from '../../shared/format';
import type { PageSize, PdfGenerator } from '../../shared/services';
import { renderDocument } from './html/renderDocument';
import { getDateRange } from './period';
import type { Report } from './types';

const LETTER_REGIONS = ['US', 'CA'];

type PdfRequest = Parameters<PdfGenerator['generatePdf']>[0];

/** "fever-report-zoe-2027-01-12". Characters of the name that have no ASCII form are dropped. */
function createFileName(report: Report, nowMs: number): string {
  const { timeZone } = report.locale;
  const today = getLocalDate(nowMs, timeZone);
  const { startDate } = getDateRange(report.period, today, timeZone);
  const nameParts = getNameKey(report.profile.name).match(/[a-z0-9]+/g) ?? [];
  return ['fever-report', ...nameParts, startDate].join('-');
}

export function createPdfRequest(report: Report, nowMs: number): PdfRequest {
  const fileName = createFileName(report, nowMs);
  const pageSize: PageSize = LETTER_REGIONS.includes(report.locale.region)
    ? 'Letter'
    : 'A4';
  const html = renderDocument(report, { title: fileName, pageSize, nowMs });
  return { html, fileName, pageSize };
}
