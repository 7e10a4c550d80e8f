import type { ReactElement } from 'react';

import {
  createStyles,
  radii,
  SCREEN_GUTTER,
  spacing,
  useTheme,
} from '../../theme';
import { GradientFill } from '../GradientFill';
import { Icon } from '../Icon';
import { Touchable } from './Touchable';

const DIAMETER = 56;

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = DIAMETER + 2 * spacing.lg;

type Props = { label: string; onPress: () => void };

export function FloatingAddButton({ label, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <GradientFill gradient={colors.buttonGradient} />
      <Icon name="plus" size={28} color="onGradient" />
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  button: {
    position: 'absolute',
    right: SCREEN_GUTTER + spacing.xs,
    bottom: spacing.lg,
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
}));
