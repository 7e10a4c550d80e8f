import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type ToneName, useTheme } from '../../theme';
import { Icon } from '../Icon';
import type { IconName } from '../icons';

type Props = { icon: IconName; tone?: ToneName; size?: number };

export function IconBadge({
  icon,
  tone = 'accent',
  size = 40,
}: Props): ReactElement {
  const backgroundColor = useTheme().colors.tones[tone].tint;
  return (
    <View
      style={[styles.badge, { width: size, height: size, backgroundColor }]}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
