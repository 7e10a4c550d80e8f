import { type Entry, isDose } from '../../features/store';
import {
  formatTemperature,
  getTemperatureBand,
} from '../../features/temperature';
import { formatDoseAmount, formatDrugName } from '../../shared/format';
import { i18n } from '../../shared/i18n';
import type { Settings } from '../../shared/schemas';
import type { ToneName } from '../../shared/theme';
import { TONE_BY_BAND } from '../common/temperatureBands';

export type EntryDescription = {
  title: string;
  /** `null` for a temperature. */
  amount: string | null;
  /** The band of a temperature, or the flag reason of a dose. */
  status: { title: string; tone: ToneName } | null;
};

export function describeEntry(
  entry: Entry,
  { tempUnit, feverThresholdC }: Settings,
  region: string,
): EntryDescription {
  if (isDose(entry)) {
    return {
      title: formatDrugName(entry.drug, region),
      amount: formatDoseAmount(entry),
      status: entry.flagReason && {
        title: i18n.t(`format:flagReason.${entry.flagReason}`),
        tone: 'danger',
      },
    };
  }
  const band = getTemperatureBand(entry.celsius, feverThresholdC);
  return {
    title: formatTemperature(entry, tempUnit),
    amount: null,
    status: {
      title: i18n.t(`temperature:band.${band}`),
      tone: TONE_BY_BAND[band],
    },
  };
}
