import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii } from '../../theme';
import { Icon } from '../Icon';
import type { IconName } from '../icons';
import type { ForegroundColor } from '../textStyle';
import { Touchable } from './Touchable';

type Props = Omit<ComponentProps<typeof Touchable>, 'children'> & {
  icon: IconName;
  color?: ForegroundColor;
};

export function IconButton({
  icon,
  color,
  style,
  ...touchableProps
}: Props): ReactElement {
  return (
    <Touchable {...touchableProps} style={[styles.button, style]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
