import { i18n } from '../../../shared/i18n';
import { lightColors } from '../../../shared/theme/colors';
import {
  type ChartBand,
  type ChartGeometry,
  type ChartLabel,
  computeChartGeometry,
  type DoseMarker,
} from '../../chart';
import type { Report } from '../types';
import { html, type Markup } from './markup';
import { renderChartLegend } from './renderChartLegend';

/** In CSS pixels. The width is that of an A4 page inside its margins. */
const CHART_SIZE = { width: 696, height: 210, fontSize: 10 };
const MAX_POINT_RADIUS = 3;

const { textPrimary, textSecondary, iconMuted, surface, tones } = lightColors;

const TINT_BY_BAND: Record<ChartBand['band'], string> = {
  low: tones.danger.tint,
  normal: surface,
  fever: tones.warning.tint,
  high: tones.high.tint,
  veryHigh: tones.danger.tint,
};

function renderLabel(label: ChartLabel, className: string): Markup {
  return html`<text class="${className}" x="${label.x}" y="${label.y}"
    >${label.text}</text
  >`;
}

function renderPath(path: string, className: string): Markup {
  return html`<path class="${className}" d="${path}" />`;
}

function renderAxes(geometry: ChartGeometry): Markup[] {
  const { plot, bands, temperatureTicks, timeTicks, thresholdY } = geometry;
  const createRule = (y: number): string => `M${plot.left},${y}H${plot.right}`;
  return [
    ...bands.map(
      ({ band, y, height }) =>
        html`<rect
          x="${plot.left}"
          y="${y}"
          width="${plot.right - plot.left}"
          height="${height}"
          fill="${TINT_BY_BAND[band]}"
        />`,
    ),
    ...temperatureTicks.map(({ y }) => renderPath(createRule(y), 'grid')),
    renderPath(createRule(thresholdY), 'threshold'),
    ...[...temperatureTicks, ...timeTicks].map(({ label }) =>
      renderLabel(label, 'axis-label'),
    ),
  ];
}

function renderReadings(geometry: ChartGeometry): Markup {
  const { gapPath, solidPath, points, pointRadius, peakLabel } = geometry;
  const circles = points.map(
    ({ x, y }) =>
      html`<circle
        cx="${x}"
        cy="${y}"
        r="${Math.min(pointRadius, MAX_POINT_RADIUS)}"
      />`,
  );
  return html`${renderPath(gapPath, 'gap')}${renderPath(solidPath, 'line')}
  ${circles}${peakLabel && renderLabel(peakLabel, 'peak-label')}`;
}

function renderMarker(marker: DoseMarker): Markup {
  const { x, y, width, height, flag } = marker;
  const tone = tones[marker.drug];
  return html`<rect
      x="${x - width / 2}"
      y="${y - height / 2}"
      width="${width}"
      height="${height}"
      rx="${marker.cornerRadius}"
      fill="${tone.tint}"
      stroke="${tone.text}"
    />
    ${renderLabel(marker.label, 'marker-label')}
    ${
      flag && [
        html`<circle
          cx="${flag.x}"
          cy="${flag.y}"
          r="${flag.radius}"
          fill="${tones.danger.text}"
        />`,
        renderLabel(flag.label, 'flag-label'),
      ]
    }`;
}

function renderChartStyles({
  fontSize,
  markerFontSize,
}: ChartGeometry): Markup {
  return html`<style>
    svg {
      fill: ${textPrimary};
      text-anchor: middle;
    }
    svg path {
      fill: none;
      stroke: ${textPrimary};
    }
    svg .grid {
      stroke: ${iconMuted};
      stroke-width: 0.5;
    }
    svg .stem {
      stroke: ${textSecondary};
      stroke-width: 0.5;
      stroke-opacity: 0.6;
    }
    svg .threshold {
      stroke: ${tones.warning.text};
      stroke-dasharray: 5 3;
    }
    svg .line {
      stroke-width: 1.4;
      stroke-linecap: round;
    }
    svg .gap {
      stroke-width: 1.4;
      stroke-linecap: round;
      stroke-dasharray: 0.5 4;
    }
    .axis-label {
      font-size: ${fontSize}px;
      fill: ${textSecondary};
    }
    .peak-label {
      font-size: ${fontSize}px;
      font-weight: 700;
    }
    .marker-label,
    .flag-label {
      font-size: ${markerFontSize}px;
      font-weight: 700;
    }
    .flag-label {
      fill: ${surface};
    }
  </style>`;
}

export function renderChart(report: Report): Markup {
  const { chart, settings, locale } = report;
  const geometry = computeChartGeometry({
    ...chart,
    ...CHART_SIZE,
    unit: settings.tempUnit,
    thresholdC: settings.feverThresholdC,
    locale,
  });
  const { width, height, markers } = geometry;
  return html`<figure>
    ${renderChartStyles(geometry)}
    <svg
      class="chart"
      role="img"
      aria-label="${i18n.t('chart:title')}"
      width="${width}"
      height="${height}"
      viewBox="0 0 ${width} ${height}"
    >
      ${renderAxes(geometry)}
      ${markers.map(marker => renderPath(marker.stemPath, 'stem'))}
      ${renderReadings(geometry)} ${markers.map(renderMarker)}
    </svg>
    ${chart.isCondensed && html`<p class="caption">${i18n.t('report:chart.condensed')}</p>`}
    ${renderChartLegend(geometry, report)}
  </figure>`;
}
