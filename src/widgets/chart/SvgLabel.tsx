import type { ReactElement } from 'react';
import { Text as SvgText } from 'react-native-svg';

import type { ChartLabel } from '../../features/chart';
import { FONT_FAMILY, fontWeights } from '../../shared/theme';

type Props = {
  label: ChartLabel;
  fontSize: number;
  color: string;
  isBold?: boolean;
};

export function SvgLabel({
  label,
  fontSize,
  color,
  isBold = false,
}: Props): ReactElement {
  return (
    <SvgText
      x={label.x}
      y={label.y}
      textAnchor="middle"
      fontFamily={FONT_FAMILY}
      fontSize={fontSize}
      fontWeight={isBold ? fontWeights.bold : fontWeights.regular}
      fill={color}
    >
      {label.text}
    </SvgText>
  );
}
