import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import type { Drug } from '../../shared/schemas';
import { useTheme } from '../../shared/theme';

const MAX_UNIT_COUNT = 6;
const UNIT_WIDTH = 54;
const HEIGHT = 58;

/** Each shape is symmetric about x = 0. `half` is its left half. */
const PATHS = {
  tablet: {
    whole: 'M0 7 a22 22 0 0 0 0 44 a22 22 0 0 0 0 -44 Z',
    half: 'M0 7 a22 22 0 0 0 0 44 Z',
    score: 'M0 14 V44',
  },
  suppository: {
    whole: 'M0 4 C-9 10 -13 22 -12 32 L-9 54 H9 L12 32 C13 22 9 10 0 4 Z',
    half: 'M0 4 C-9 10 -13 22 -12 32 L-9 54 H0 Z',
    score: 'M-6 46 H6',
  },
} as const;

type Props = { drug: Drug; form: keyof typeof PATHS; unitCount: number };

/** Whole and half tablets or suppositories. Renders nothing for another fraction, or for too many to draw. */
export function UnitsDrawing({
  drug,
  form,
  unitCount,
}: Props): ReactElement | null {
  const { colors } = useTheme();
  if (unitCount > MAX_UNIT_COUNT || !Number.isInteger(unitCount * 2)) {
    return null;
  }

  const paths = PATHS[form];
  const drugColor = colors.tones[drug].text;
  const shapeCount = Math.max(1, Math.ceil(unitCount));
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${shapeCount * UNIT_WIDTH} ${HEIGHT}`}
    >
      {Array.from({ length: shapeCount }, (_, index) => {
        const fraction = Math.min(1, unitCount - index);
        return (
          <G
            key={index}
            transform={`translate(${(index + 0.5) * UNIT_WIDTH} 0)`}
            fill={colors.surface}
            stroke={drugColor}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            {fraction === 1 ? (
              <Path d={`${paths.whole} ${paths.score}`} />
            ) : (
              <Path
                d={paths.whole}
                fill="none"
                strokeOpacity={0.4}
                strokeDasharray="2 5"
              />
            )}
            {fraction === 0.5 && <Path d={paths.half} />}
          </G>
        );
      })}
    </Svg>
  );
}
