import type { ReactElement } from 'react';
import { Circle, G, Rect } from 'react-native-svg';

import type { DoseMarker } from '../../features/chart';
import { hues, useTheme } from '../../shared/theme';
import { SvgLabel } from './SvgLabel';

type Props = { marker: DoseMarker; fontSize: number };

export function MarkerDrawing({ marker, fontSize }: Props): ReactElement {
  const { colors } = useTheme();
  const { x, y, width, height, flag } = marker;
  return (
    <G>
      <Rect
        x={x - width / 2}
        y={y - height / 2}
        width={width}
        height={height}
        rx={marker.cornerRadius}
        fill={hues[marker.drug]}
        fillOpacity={0.35}
        stroke={flag ? colors.tones.danger.text : 'none'}
        strokeWidth={1.5}
      />
      <SvgLabel
        isBold
        label={marker.label}
        fontSize={fontSize}
        color={colors.textPrimary}
      />
      {flag && (
        <>
          <Circle
            cx={flag.x}
            cy={flag.y}
            r={flag.radius}
            fill={colors.tones.danger.text}
          />
          <SvgLabel
            isBold
            label={flag.label}
            fontSize={fontSize}
            color={colors.surface}
          />
        </>
      )}
    </G>
  );
}
