import type { ReactElement } from 'react';
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg';

import { formatQuantity } from '../../shared/format';
import { formatNumber } from '../../shared/numbers';
import type { Drug } from '../../shared/schemas';
import { FONT_FAMILY, fontWeights, useTheme } from '../../shared/theme';

const SYRINGE_SIZES = [
  { capacityMl: 1, tickCount: 10, ticksPerLabel: 2 },
  { capacityMl: 2.5, tickCount: 25, ticksPerLabel: 5 },
  { capacityMl: 5, tickCount: 10, ticksPerLabel: 2 },
  { capacityMl: 10, tickCount: 20, ticksPerLabel: 4 },
  { capacityMl: 20, tickCount: 20, ticksPerLabel: 5 },
  { capacityMl: 50, tickCount: 25, ticksPerLabel: 5 },
];

const VIEW_BOX = { width: 334, height: 58 };
const BARREL = { x: 22, y: 3, width: 272, height: 34, rx: 8 };
const SCALE = { x: BARREL.x + 3, width: 256 };
const AXIS_Y = BARREL.y + BARREL.height / 2;
const BARREL_BOTTOM = BARREL.y + BARREL.height;
/** A scale label closer than this to the volume's label is left out. */
const MIN_LABEL_DISTANCE = 32;
const LABEL_PROPS = {
  y: 54,
  fontFamily: FONT_FAMILY,
  fontSize: 12,
  textAnchor: 'middle',
} as const;

type Props = {
  drug: Drug;
  volumeMl: number;
  /** The syringe is chosen to hold this too, so that its scale stays while the volume is lowered. */
  referenceMl: number;
};

/** An oral syringe drawn up to `volumeMl`. Renders nothing for a volume that no syringe holds. */
export function SyringeDrawing({
  drug,
  volumeMl,
  referenceMl,
}: Props): ReactElement | null {
  const { colors } = useTheme();
  const size = SYRINGE_SIZES.find(
    ({ capacityMl }) => capacityMl >= Math.max(volumeMl, referenceMl),
  );
  if (!size) {
    return null;
  }

  const drugColor = colors.tones[drug].text;
  const getX = (ml: number): number =>
    SCALE.x + (ml / size.capacityMl) * SCALE.width;
  const plungerX = getX(volumeMl);
  const ticks = Array.from({ length: size.tickCount }, (_, index) => {
    const ml = ((index + 1) * size.capacityMl) / size.tickCount;
    return { ml, x: getX(ml), isMajor: (index + 1) % size.ticksPerLabel === 0 };
  });
  const labeledTicks = ticks.filter(
    ({ x, isMajor }) => isMajor && Math.abs(x - plungerX) >= MIN_LABEL_DISTANCE,
  );

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
    >
      <Rect
        x={2}
        y={AXIS_Y - 4}
        width={326}
        height={8}
        rx={4}
        fill={colors.iconMuted}
      />
      <Rect
        x={325}
        y={BARREL.y}
        width={7}
        height={BARREL.height}
        rx={3.5}
        fill={colors.iconMuted}
      />
      <Rect
        {...BARREL}
        fill={colors.surface}
        stroke={colors.iconMuted}
        strokeWidth={2}
      />
      <Rect
        x={plungerX}
        y={AXIS_Y - 4}
        width={BARREL.x + BARREL.width - plungerX}
        height={8}
        fill={colors.iconMuted}
      />
      <Rect
        x={SCALE.x}
        y={BARREL.y + 3}
        width={plungerX - SCALE.x}
        height={BARREL.height - 6}
        rx={5}
        fill={drugColor}
        fillOpacity={0.3}
      />
      {ticks.map(({ ml, x, isMajor }) => (
        <Line
          key={ml}
          x1={x}
          x2={x}
          y1={BARREL_BOTTOM - 1}
          y2={BARREL_BOTTOM - (isMajor ? 13 : 7)}
          stroke={colors.textSecondary}
        />
      ))}
      <Rect
        x={plungerX - 1}
        y={BARREL.y + 1}
        width={7}
        height={BARREL.height - 2}
        rx={3}
        fill={drugColor}
      />
      {labeledTicks.map(({ ml, x }) => (
        <SvgText key={ml} {...LABEL_PROPS} x={x} fill={colors.textSecondary}>
          {formatNumber(ml)}
        </SvgText>
      ))}
      {volumeMl > 0 && (
        <SvgText
          {...LABEL_PROPS}
          x={plungerX}
          fill={drugColor}
          fontWeight={fontWeights.bold}
        >
          {formatQuantity(volumeMl, 'liquid')}
        </SvgText>
      )}
    </Svg>
  );
}
