import type { Page } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';

import { press } from './app';

export type PrintedReport = {
  bytes: Buffer;
  /** The text of each page, with every run of whitespace reduced to one space. */
  pageTexts: string[];
  /** All pages. */
  text: string;
  /** Rounded to whole points. */
  pageSize: { width: number; height: number };
};

/** Presses the Report screen's share button, and returns the tab that the share sheet's stand-in opens. */
export async function openReportTab(page: Page): Promise<Page> {
  // The stand-in calls `print`, and `page.pdf` rejects while that dialog is open.
  await page.context().addInitScript('window.print = () => {};');
  const tabPromise = page.context().waitForEvent('page');
  await press(page, 'Share or print PDF');
  const tab = await tabPromise;
  await tab.getByRole('heading', { level: 1 }).waitFor();
  // A long table is still being parsed when the heading appears.
  await tab.waitForFunction(() => document.readyState === 'complete');
  return tab;
}

/** Prints `tab` to a PDF at the page size that its own CSS sets, and reads the PDF back. */
export async function printReportTab(tab: Page): Promise<PrintedReport> {
  const bytes = await tab.pdf({ preferCSSPageSize: true });
  const document = await getDocumentProxy(new Uint8Array(bytes));
  const firstPage = await document.getPage(1);
  const { width, height } = firstPage.getViewport({ scale: 1 });
  const { text } = await extractText(document);
  const pageTexts = text.map(pageText => pageText.replace(/\s+/g, ' '));
  return {
    bytes,
    pageTexts,
    text: pageTexts.join(' '),
    pageSize: { width: Math.round(width), height: Math.round(height) },
  };
}
