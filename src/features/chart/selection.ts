import type { ChartGeometry, ChartPoint, DoseMarker, Position } from './types';

export type ChartItem = ChartPoint | DoseMarker;

/** The id of the item's entry, or of the first dose of a marker. */
export function getChartItemId(item: ChartItem): string {
  return 'temperature' in item ? item.temperature.id : item.doses[0]!.id;
}

/** The points and markers, from left to right. */
export function listChartItems(geometry: ChartGeometry): ChartItem[] {
  return [...geometry.points, ...geometry.markers].sort(
    (left, right) => left.x - right.x,
  );
}

/** The nearest point to a `tap` on the plot, or the nearest marker to a tap below it. */
export function findNearestItem(
  { plot, points, markers }: ChartGeometry,
  tap: Position,
): ChartItem | undefined {
  const prefersMarkers = tap.y > plot.bottom && markers.length > 0;
  const items = prefersMarkers || points.length === 0 ? markers : points;
  const getDistance = ({ x, y }: Position): number =>
    Math.hypot(x - tap.x, y - tap.y);
  return [...items].sort(
    (left, right) => getDistance(left) - getDistance(right),
  )[0];
}
