import { i18n } from '../../../shared/i18n';
import type { PageSize } from '../../../shared/services';
import { formatConventions, formatTotalsNote } from '../formatFootnotes';
import { formatInstant } from '../formatRows';
import { formatSummary, type KeyFigure } from '../formatSummary';
import type { FlaggedDose, Report } from '../types';
import { html, type Markup, renderUserText } from './markup';
import { renderChart } from './renderChart';
import { renderStyles } from './renderStyles';
import {
  renderEntriesTable,
  renderFlaggedTable,
  renderTotalsTable,
} from './renderTables';
import { splitBySeverity } from './splitBySeverity';

type DocumentOptions = { title: string; pageSize: PageSize; nowMs: number };

function renderKeyFigure({ label, value, details }: KeyFigure): Markup {
  return html`<div>
    <dt class="secondary">${label}</dt>
    <dd class="value">${value}</dd>
    ${details.map(detail => html`<dd>${detail}</dd>`)}
  </div>`;
}

function renderSummary(report: Report, nowMs: number): Markup {
  const { period, age, weight, exclusions, episodeNote, keyFigures } =
    formatSummary(report, nowMs);
  const origin = i18n.t('report:origin', {
    time: formatInstant(nowMs, report.locale),
  });
  return html`<header>
      <div>
        <h1>${renderUserText(report.profile.name)}</h1>
        <p>${age} · <strong>${weight}</strong></p>
        ${exclusions && html`<p class="exclusions danger">${exclusions}</p>`}
      </div>
      <div class="document-title">
        <strong>${i18n.t('report:documentTitle')}</strong>
        <p>${period}</p>
      </div>
    </header>
    <dl class="key-figures">${keyFigures.map(renderKeyFigure)}</dl>
    <p class="caption">${origin}<br />${formatConventions(report)}</p>
    ${episodeNote && html`<div class="episode-note"><strong>${i18n.t('report:episodeNote')}</strong>${renderUserText(episodeNote)}</div>`}`;
}

function renderSection(title: string, content: Markup): Markup {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

function renderMostSevere(report: Report, mostSevere: FlaggedDose[]): Markup {
  const shownCount = mostSevere.length;
  const totalCount = report.flaggedDoses.length;
  if (totalCount === 0) {
    return html`<p>${i18n.t('report:flagged.none')}</p>`;
  }
  const selectionNote = i18n.t('report:flagged.selection', {
    shownCount,
    totalCount,
  });
  return html`${shownCount < totalCount && html`<p><strong>${selectionNote}</strong></p>`}
  ${renderFlaggedTable(mostSevere, report.locale)}`;
}

/** A self-contained page. The native converters enable JavaScript, so its policy forbids scripts and requests. */
export function renderDocument(
  report: Report,
  { title, pageSize, nowMs }: DocumentOptions,
): string {
  const { mostSevere, remaining } = splitBySeverity(report.flaggedDoses);
  const sections = [
    renderSection(i18n.t('report:chart.title'), renderChart(report)),
    renderSection(
      i18n.t('report:flagged.title'),
      renderMostSevere(report, mostSevere),
    ),
    renderSection(
      i18n.t('report:totals.title'),
      html`<p class="caption">${formatTotalsNote(report)}</p>
        ${renderTotalsTable(report)}`,
    ),
    remaining.length > 0 &&
      renderSection(
        i18n.t('report:flagged.remainingTitle'),
        renderFlaggedTable(remaining, report.locale),
      ),
    renderEntriesTable(report),
  ];
  return html`<!DOCTYPE html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${title}</title>
        ${renderStyles(pageSize)}
      </head>
      <body>
        ${renderSummary(report, nowMs)}${sections}
      </body>
    </html>`.source;
}
