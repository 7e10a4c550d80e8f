import type { DeviceLocale } from '../../shared/datetime';
import type {
  DoseEntry,
  Drug,
  TemperatureEntry,
  TemperatureUnit,
} from '../../shared/schemas';
import type { TemperatureBand } from '../temperature';

/** Both bounds are inclusive. */
export type TimeRange = { fromMs: number; toMs: number };

/** Each list is oldest first. */
export type ChartEntries = {
  temperatures: readonly TemperatureEntry[];
  doses: readonly DoseEntry[];
};

export type ChartInput = ChartEntries & {
  /** Entries outside it are omitted. */
  range: TimeRange;
  width: number;
  height: number;
  unit: TemperatureUnit;
  thresholdC: number;
  locale: DeviceLocale;
  /** Margins, markers and tick density follow it. The default is 12. */
  fontSize?: number;
};

export type Position = { x: number; y: number };

export type Box = { left: number; right: number; top: number; bottom: number };

/** `x` is the centre of the text (`text-anchor: middle`) and `y` its baseline. */
export type ChartLabel = Position & { text: string };

/** Spans the width of the plot. */
export type ChartBand = { band: TemperatureBand; y: number; height: number };

/** A horizontal grid line at `y`, across the plot. */
export type TemperatureTick = { y: number; label: ChartLabel };

export type TimeTick = { epochMs: number; label: ChartLabel };

export type ChartPoint = Position & {
  band: TemperatureBand;
  temperature: TemperatureEntry;
};

/** One dose, or consecutive doses of one drug whose markers would overlap. `x` and `y` are its centre. */
export type DoseMarker = Position & {
  drug: Drug;
  doses: DoseEntry[];
  width: number;
  height: number;
  cornerRadius: number;
  /** "P", or "P×4" for four doses. */
  label: ChartLabel;
  /** SVG path: a line through the plot for one dose, or a short tick at the time of each of several. */
  stemPath: string;
  /** A circle with "!" on the corner, when any of `doses` is flagged. */
  flag: (Position & { radius: number; label: ChartLabel }) | null;
};

export type ChartGeometry = {
  width: number;
  height: number;
  fontSize: number;
  /** For the labels of markers and flags. */
  markerFontSize: number;
  plot: Box;
  /** The visible bands, except `normal`, which is not tinted. */
  bands: ChartBand[];
  temperatureTicks: TemperatureTick[];
  timeTicks: TimeTick[];
  thresholdY: number;
  /** SVG path between consecutive readings. Empty when there is no such segment. */
  solidPath: string;
  /** SVG path across long gaps between readings, to be dashed. Empty when there is none. */
  gapPath: string;
  points: ChartPoint[];
  pointRadius: number;
  peakLabel: (ChartLabel & { band: TemperatureBand }) | null;
  markers: DoseMarker[];
};
