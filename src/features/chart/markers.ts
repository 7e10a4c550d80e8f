import { i18n } from '../../shared/i18n';
import type { DoseEntry, Drug } from '../../shared/schemas';
import { clampCenter, createLabel, estimateTextWidth } from './labels';
import type { Box, DoseMarker } from './types';

const MARKER_GAP = 2;
const TICK_LENGTH = 3;
/** As in the drug badges, paracetamol is round and ibuprofen is a rounded square. */
const CORNER_RATIO_BY_DRUG: Record<Drug, number> = {
  paracetamol: 0.5,
  ibuprofen: 0.25,
};

export type Lane = {
  drug: Drug;
  y: number;
  markerSize: number;
  fontSize: number;
  plot: Box;
  getX: (epochMs: number) => number;
};

type PlacedDose = { dose: DoseEntry; x: number };
type Cluster = {
  members: PlacedDose[];
  x: number;
  width: number;
  text: string;
};

function createCluster(members: PlacedDose[], lane: Lane): Cluster {
  const initial = i18n.t(`format:drugInitial.${lane.drug}`);
  const count = members.length;
  const text =
    count === 1 ? initial : i18n.t('chart:doseCluster', { initial, count });
  const width = Math.max(
    lane.markerSize,
    estimateTextWidth(text, lane.fontSize) + lane.fontSize * 0.7,
  );
  const middleX = (members[0]!.x + members.at(-1)!.x) / 2;
  return { members, text, width, x: clampCenter(middleX, width, lane.plot) };
}

function isOverlapping(left: Cluster, right: Cluster): boolean {
  return right.x - left.x < (left.width + right.width) / 2 + MARKER_GAP;
}

function clusterDoses(doses: DoseEntry[], lane: Lane): Cluster[] {
  const clusters: Cluster[] = [];
  for (const dose of doses) {
    const x = lane.getX(Date.parse(dose.givenAt));
    let cluster = createCluster([{ dose, x }], lane);
    // A merged cluster is wider, so it can reach the one before it.
    while (clusters.length > 0 && isOverlapping(clusters.at(-1)!, cluster)) {
      const members = clusters.pop()!.members.concat(cluster.members);
      cluster = createCluster(members, lane);
    }
    clusters.push(cluster);
  }
  return clusters;
}

function createStemPath({ members }: Cluster, lane: Lane): string {
  const markerTop = lane.y - lane.markerSize / 2;
  const [top, bottom] =
    members.length === 1
      ? [lane.plot.top, markerTop]
      : [markerTop - TICK_LENGTH - 1, markerTop - 1];
  const segments = members.map(({ x }) => `M${x.toFixed(1)},${top}V${bottom}`);
  return [...new Set(segments)].join('');
}

function createFlag({ x, width }: Cluster, lane: Lane): DoseMarker['flag'] {
  const radius = lane.fontSize * 0.58;
  const center = {
    x: x + width / 2 - radius / 2,
    y: lane.y - lane.markerSize / 2 + radius / 3,
  };
  const text = i18n.t('chart:flagSymbol');
  return { ...center, radius, label: createLabel(text, center, lane.fontSize) };
}

/** The markers of `lane.drug`. They never overlap, however dense `doses` are. */
export function computeMarkers(
  doses: readonly DoseEntry[],
  lane: Lane,
): DoseMarker[] {
  const { drug, y, markerSize, fontSize } = lane;
  const laneDoses = doses.filter(dose => dose.drug === drug);
  return clusterDoses(laneDoses, lane).map(cluster => {
    const { x, width, text, members } = cluster;
    const isFlagged = members.some(({ dose }) => dose.flagged);
    return {
      drug,
      doses: members.map(({ dose }) => dose),
      x,
      y,
      width,
      height: markerSize,
      cornerRadius: markerSize * CORNER_RATIO_BY_DRUG[drug],
      label: createLabel(text, { x, y }, fontSize),
      stemPath: createStemPath(cluster, lane),
      flag: isFlagged ? createFlag(cluster, lane) : null,
    };
  });
}
