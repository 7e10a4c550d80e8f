import { formatDrugName } from '../../../shared/format';
import { i18n } from '../../../shared/i18n';
import { DRUGS } from '../../../shared/schemas';
import type { ChartGeometry } from '../../chart';
import { formatTemperature } from '../../temperature';
import type { Report } from '../types';
import { html, type Markup } from './markup';

function renderLineKey(className: string, text: string): Markup {
  return html`<span
    ><svg width="20" height="6"><path class="${className}" d="M1,3H19" /></svg
    >${text}</span
  >`;
}

function renderLetterKey(letter: string, text: string): Markup {
  return html`<span><strong>${letter}</strong> ${text}</span>`;
}

/** Explains only the marks that `geometry` contains. */
export function renderChartLegend(
  { points, gapPath, markers }: ChartGeometry,
  { settings, locale }: Report,
): Markup {
  const unit = i18n.t(`format:temperatureUnit.${settings.tempUnit}`);
  const temperature = formatTemperature(
    { celsius: settings.feverThresholdC },
    settings.tempUnit,
  );
  const drugs = DRUGS.filter(drug => markers.some(item => item.drug === drug));
  const keys = [
    points.length > 0 &&
      renderLineKey('line', i18n.t('report:chart.temperature', { unit })),
    gapPath !== '' && renderLineKey('gap', i18n.t('report:chart.gap')),
    renderLineKey(
      'threshold',
      i18n.t('report:chart.threshold', { temperature }),
    ),
    ...drugs.map(drug =>
      renderLetterKey(
        i18n.t(`format:drugInitial.${drug}`),
        formatDrugName(drug, locale.region),
      ),
    ),
    markers.some(marker => marker.flag) &&
      renderLetterKey(
        i18n.t('chart:flagSymbol'),
        i18n.t('report:chart.flagged'),
      ),
  ];
  return html`<figcaption class="legend">${keys}</figcaption>`;
}
