import { type DeviceLocale, formatDate } from '../../../shared/datetime';
import { formatDrugName, formatMg } from '../../../shared/format';
import { i18n } from '../../../shared/i18n';
import { DRUGS } from '../../../shared/schemas';
import { formatTemperature } from '../../temperature';
import {
  type EntryText,
  formatDose,
  formatDrugTotal,
  formatEntry,
  formatInstant,
  type ReasonText,
} from '../formatRows';
import type { DrugTotal, FlaggedDose, Report, ReportDay } from '../types';
import { html, type Markup, renderUserText } from './markup';

const NO_VALUE = '–';

function renderColumns(widthsPercent: number[]): Markup {
  const columns = widthsPercent.map(
    width => html`<col style="width: ${width}%" />`,
  );
  return html`<colgroup>
    ${columns}
  </colgroup>`;
}

function renderReason({ title, detail }: ReasonText): Markup {
  return html`<p><strong class="danger">${title}:</strong> ${detail}</p>`;
}

function renderFlaggedRow(
  { dose, assessment }: FlaggedDose,
  locale: DeviceLocale,
): Markup {
  const text = formatDose(dose, assessment, locale);
  return html`<tr class="flagged">
    <td>${formatInstant(Date.parse(dose.givenAt), locale)}</td>
    <td>
      <strong>${text.title} ${formatMg(dose.mg)}</strong>
      <p class="secondary">${text.weightBasis}</p>
    </td>
    <td>${text.reasons.map(renderReason)}</td>
  </tr>`;
}

export function renderFlaggedTable(
  flaggedDoses: FlaggedDose[],
  locale: DeviceLocale,
): Markup {
  return html`<table>
    ${renderColumns([24, 20, 56])}
    <thead>
      <tr>
        <th>${i18n.t('report:entries.time')}</th>
        <th>${i18n.t('report:entries.entry')}</th>
        <th>${i18n.t('report:flagged.reason')}</th>
      </tr>
    </thead>
    <tbody>
      ${flaggedDoses.map(flagged => renderFlaggedRow(flagged, locale))}
    </tbody>
  </table>`;
}

function renderTotalCells(total: DrugTotal): Markup {
  const [doseCount = NO_VALUE, mg = '', mgPerKg = ''] = formatDrugTotal(total);
  return html`<td class="column-group">${doseCount}</td>
    <td class="number">${mg}</td>
    <td class="number"><strong>${mgPerKg}</strong></td>`;
}

function renderTotalsRow(day: ReportDay, { settings, locale }: Report): Markup {
  return html`<tr>
    <td>${formatDate(day.date, 'weekdayMedium', locale)}</td>
    <td>
      ${day.peak ? formatTemperature(day.peak, settings.tempUnit) : NO_VALUE}
    </td>
    ${DRUGS.map(drug => renderTotalCells(day.totals[drug]))}
  </tr>`;
}

/** Newest first, so that page one holds the latest days of a long period. */
export function renderTotalsTable(report: Report): Markup {
  const drugHeadings = DRUGS.map(
    drug =>
      html`<th class="column-group" colspan="3">
        ${formatDrugName(drug, report.locale.region)}
      </th>`,
  );
  return html`<table>
    ${renderColumns([20, 12, 10, 11, 13, 10, 11, 13])}
    <thead>
      <tr>
        <th>${i18n.t('report:totals.day')}</th>
        <th>${i18n.t('report:peak')}</th>
        ${drugHeadings}
      </tr>
    </thead>
    <tbody>
      ${report.days.map(day => renderTotalsRow(day, report)).reverse()}
    </tbody>
  </table>`;
}

function renderEntryRow(text: EntryText): Markup {
  const { time, title, detail, weightBasis, reasons, note } = text;
  return html`<tr class="${reasons.length > 0 && 'flagged'}">
    <td>${time}</td>
    <td><strong>${title}</strong></td>
    <td>
      ${detail}${weightBasis && html`<p class="secondary">${weightBasis}</p>`}
    </td>
    <td>${reasons.map(renderReason)}${note && renderUserText(note)}</td>
  </tr>`;
}

function renderDayEntries(day: ReportDay, report: Report): Markup {
  return html`<tbody>
    <tr class="day-heading">
      <th colspan="4">
        ${formatDate(day.date, 'weekdayMedium', report.locale)}
      </th>
    </tr>
    ${day.entries.map(entry => renderEntryRow(formatEntry(entry, report)))}
  </tbody>`;
}

/** The head repeats on every page, so it holds the title and the name, which identifies a loose sheet. */
export function renderEntriesTable(report: Report): Markup {
  return html`<table class="entries">
    ${renderColumns([10, 13, 29, 48])}
    <thead>
      <tr class="running-head">
        <th colspan="2"><h2>${i18n.t('report:entries.title')}</h2></th>
        <td colspan="2">${renderUserText(report.profile.name)}</td>
      </tr>
      <tr>
        <th>${i18n.t('report:entries.time')}</th>
        <th>${i18n.t('report:entries.entry')}</th>
        <th>${i18n.t('report:entries.details')}</th>
        <th>${i18n.t('report:entries.notes')}</th>
      </tr>
    </thead>
    ${report.days.map(day => renderDayEntries(day, report))}
  </table>`;
}
