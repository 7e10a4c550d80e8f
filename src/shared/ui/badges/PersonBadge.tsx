import { curveCatmullRomClosed, line } from 'd3-shape';
import type { ReactElement } from 'react';

import type { Profile } from '../../schemas';
import { hues } from '../../theme';
import { Badge } from './Badge';

const POINTS_PER_LOBE = 4;

function createLobedPath(lobeCount: number): string {
  const pointCount = lobeCount * POINTS_PER_LOBE;
  const points = Array.from(
    { length: pointCount },
    (_, index): [number, number] => {
      const angle = (2 * Math.PI * index) / pointCount;
      const radius = 45.5 + 3.5 * Math.cos(lobeCount * angle);
      return [50 + radius * Math.sin(angle), 50 - radius * Math.cos(angle)];
    },
  );
  return line().curve(curveCatmullRomClosed)(points) ?? '';
}

/** Indexed by `Profile.badgeIndex`. The lobe count tells people apart without colour. */
const BADGE_STYLES = [
  { hue: hues.orange, path: createLobedPath(6) },
  { hue: hues.teal, path: createLobedPath(8) },
  { hue: hues.pink, path: createLobedPath(5) },
  { hue: hues.yellow, path: createLobedPath(10) },
  { hue: hues.green, path: createLobedPath(4) },
  { hue: hues.indigo, path: createLobedPath(7) },
] as const;

type Props = { profile: Pick<Profile, 'name' | 'badgeIndex'>; size?: number };

export function PersonBadge({ profile, size = 44 }: Props): ReactElement {
  const [initial = ''] = profile.name.trim();
  const badgeStyle = BADGE_STYLES[profile.badgeIndex] ?? BADGE_STYLES[0];
  return <Badge {...badgeStyle} initial={initial.toUpperCase()} size={size} />;
}
