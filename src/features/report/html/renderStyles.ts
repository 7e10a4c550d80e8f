import { type PageSize, PDF_MARGIN_POINTS } from '../../../shared/services';
import { lightColors } from '../../../shared/theme/colors';
import { html, type Markup } from './markup';

const { textPrimary, textSecondary, iconMuted, progressTrack, background } =
  lightColors;
const { danger, accent } = lightColors.tones;

/** Rules, weight and shape carry all meaning, so the pages stay legible in black and white. The page counter needs Chromium 131 or later. */
export function renderStyles(pageSize: PageSize): Markup {
  return html`<style>
    @page {
      size: ${pageSize};
      margin: ${PDF_MARGIN_POINTS}pt;
      @bottom-right {
        content: counter(page) ' / ' counter(pages);
        font: 7.5pt sans-serif;
        color: ${textSecondary};
        vertical-align: top;
        padding-top: 6pt;
      }
    }
    @media screen {
      body {
        max-width: 540pt;
        padding: ${PDF_MARGIN_POINTS}pt;
      }
    }
    html {
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
      -webkit-text-size-adjust: 100%;
    }
    body {
      margin: 0 auto;
      color: ${textPrimary};
      font:
        8.5pt/1.35 -apple-system,
        Roboto,
        Helvetica,
        Arial,
        sans-serif;
      font-variant-numeric: tabular-nums;
    }
    h1,
    h2,
    p,
    dl,
    dd {
      margin: 0;
    }
    h1 {
      font-size: 19pt;
      line-height: 1.2;
      margin-bottom: 2pt;
    }
    h2 {
      margin: 12pt 0 3pt;
      font-size: 10.5pt;
      break-after: avoid;
    }
    .user-text {
      overflow-wrap: anywhere;
      word-break: break-word;
      text-align: left;
    }
    td .user-text {
      white-space: pre-line;
    }
    .secondary {
      color: ${textSecondary};
    }
    .caption {
      margin-top: 3pt;
      font-size: 7.5pt;
      color: ${textSecondary};
    }
    h2 + .caption {
      break-after: avoid;
    }
    .danger {
      color: ${danger.text};
    }
    header {
      display: flex;
      justify-content: space-between;
      padding-bottom: 8pt;
      border-bottom: 1.5pt solid ${textPrimary};
      font-size: 10pt;
    }
    .document-title {
      flex: none;
      margin: 4pt 0 0 16pt;
      text-align: right;
    }
    .document-title strong {
      font-size: 12pt;
      color: ${accent.text};
    }
    .exclusions {
      display: inline-block;
      margin-top: 4pt;
      padding: 1.5pt 6pt;
      border: 1.5pt solid;
      border-radius: 3pt;
      font-weight: 700;
    }
    .episode-note {
      display: flex;
      margin-top: 6pt;
    }
    .episode-note strong {
      flex: none;
      margin-right: 6pt;
    }
    .key-figures {
      display: flex;
      margin-top: 9pt;
      border: 0.75pt solid ${iconMuted};
      border-radius: 5pt;
      background: ${background};
    }
    .key-figures > div {
      flex: auto;
      padding: 6pt 8pt;
      font-size: 8pt;
    }
    .key-figures > div + div {
      border-left: 0.75pt solid ${iconMuted};
    }
    .key-figures .value {
      font-size: 15pt;
      font-weight: 700;
    }
    figure {
      margin: 0;
      break-inside: avoid;
    }
    .chart {
      display: block;
      width: 100%;
      height: auto;
    }
    .legend {
      display: flex;
      flex-wrap: wrap;
      font-size: 7.5pt;
    }
    .legend span {
      margin-right: 10pt;
      white-space: nowrap;
    }
    .legend svg {
      margin-right: 3pt;
      vertical-align: middle;
    }
    table {
      width: 100%;
      border-collapse: collapse;
      table-layout: fixed;
    }
    tr {
      break-inside: avoid;
    }
    th,
    td {
      padding: 2pt 5pt;
      border-bottom: 0.5pt solid ${progressTrack};
      text-align: left;
      vertical-align: top;
    }
    thead th {
      border-bottom: 0.75pt solid ${textPrimary};
      font-size: 8pt;
    }
    .number {
      text-align: right;
    }
    .column-group {
      border-left: 0.5pt solid ${iconMuted};
    }
    .day-heading {
      break-after: avoid;
      background: ${progressTrack};
    }
    .entries {
      margin-top: 12pt;
    }
    .running-head > * {
      padding: 0 0 3pt;
      border: 0;
      vertical-align: baseline;
    }
    .running-head h2 {
      margin: 0;
    }
    .running-head .user-text {
      color: ${textSecondary};
      text-align: right;
    }
    .flagged td:first-child {
      border-left: 2.5pt solid ${danger.text};
    }
  </style>`;
}
