import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createStyles, radii, spacing, useTheme } from '../../theme';
import { GradientFill } from '../GradientFill';
import { Icon } from '../Icon';
import type { IconName } from '../icons';
import { Text } from '../Text';
import { getForegroundColor } from '../textStyle';
import { Touchable } from './Touchable';

const FOREGROUND_BY_VARIANT = {
  primary: 'onGradient',
  secondary: 'textPrimary',
  tinted: 'accent',
  danger: 'danger',
  surface: 'textPrimary',
  plain: 'textSecondary',
} as const;

export type ButtonVariant = keyof typeof FOREGROUND_BY_VARIANT;

type Props = {
  title: string;
  /** What a screen reader says, where `title` alone is ambiguous. */
  label?: string;
  variant?: ButtonVariant;
  /** Omitted at large text. */
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

export function Button({
  title,
  label = title,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy = false,
  style,
  onPress,
}: Props): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const color = FOREGROUND_BY_VARIANT[variant];
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {variant === 'primary' && (
        <GradientFill gradient={theme.colors.buttonGradient} />
      )}
      {isBusy && (
        <ActivityIndicator
          aria-hidden
          color={getForegroundColor(theme, color)}
        />
      )}
      {icon && !isBusy && !theme.isLargeText && (
        <Icon name={icon} size={20} color={color} />
      )}
      <Text variant="body" weight="semibold" color={color} isCentered>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isNarrow }) => ({
  button: {
    flexDirection: 'row',

    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: isNarrow ? spacing.md : spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  primary: { backgroundColor: colors.buttonGradient[1] },
  secondary: { backgroundColor: colors.progressTrack },
  tinted: { backgroundColor: colors.tones.accent.tint },
  danger: { backgroundColor: colors.tones.danger.tint },
  surface: { backgroundColor: colors.surface },
  plain: {},
}));
