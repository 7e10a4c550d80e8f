import type { ChartItem, DoseMarker } from '../../features/chart';
import { formatTemperature } from '../../features/temperature';
import {
  type DeviceLocale,
  formatDate,
  formatTime,
  getLocalDate,
} from '../../shared/datetime';
import {
  formatDrugName,
  formatInlineDrugName,
  formatMg,
} from '../../shared/format';
import { i18n } from '../../shared/i18n';
import type { TemperatureUnit } from '../../shared/schemas';

export type ItemDescription = { title: string; time: string };

function formatDateTime(timestamp: string, locale: DeviceLocale): string {
  const epochMs = Date.parse(timestamp);
  const localDate = getLocalDate(epochMs, locale.timeZone);
  return i18n.t('chart:dateTime', {
    day: formatDate(localDate, 'weekdayDayMonth', locale),
    time: formatTime(epochMs, locale),
  });
}

function joinParts(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(', ');
}

function describeMarker(
  { drug, doses }: DoseMarker,
  locale: DeviceLocale,
): ItemDescription {
  const { mg, flagReason, givenAt } = doses[0]!;
  const firstTime = formatDateTime(givenAt, locale);
  if (doses.length === 1) {
    return {
      title: joinParts(
        `${formatDrugName(drug, locale.region)} ${formatMg(mg)}`,
        flagReason && i18n.t(`format:flagReason.${flagReason}`),
      ),
      time: firstTime,
    };
  }
  const flaggedCount = doses.filter(dose => dose.flagged).length;
  return {
    title: joinParts(
      i18n.t('chart:clusterTitle', {
        count: doses.length,
        drug: formatInlineDrugName(drug, locale.region),
      }),
      flaggedCount > 0 && i18n.t('chart:clusterFlags', { count: flaggedCount }),
    ),
    time: i18n.t('chart:clusterTime', {
      first: firstTime,
      last: formatDateTime(doses.at(-1)!.givenAt, locale),
    }),
  };
}

/** The text of an item's callout and spoken label. */
export function describeChartItem(
  item: ChartItem,
  unit: TemperatureUnit,
  locale: DeviceLocale,
): ItemDescription {
  if ('doses' in item) {
    return describeMarker(item, locale);
  }
  return {
    title: joinParts(
      formatTemperature(item.temperature, unit),
      i18n.t(`temperature:band.${item.band}`),
    ),
    time: formatDateTime(item.temperature.takenAt, locale),
  };
}
