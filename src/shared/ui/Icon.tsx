import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme';
import { type IconName, icons } from './icons';
import { type ForegroundColor, getForegroundColor } from './textStyle';

const MAX_ICON_SCALE = 1.35;

type Props = { name: IconName; size?: number; color?: ForegroundColor };

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({
  name,
  size = 24,
  color = 'textPrimary',
}: Props): ReactElement {
  const theme = useTheme();
  const LucideIcon = icons[name];
  return (
    <View aria-hidden>
      <LucideIcon
        size={size * Math.min(theme.fontScale, MAX_ICON_SCALE)}
        color={getForegroundColor(theme, color)}
        strokeWidth={size < 20 ? 1.9 : 1.5}
      />
    </View>
  );
}
