import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles, radii, spacing } from '../../theme';
import { Icon } from '../Icon';
import type { IconName } from '../icons';
import { Text } from '../Text';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  /** What a screen reader says, where `title` alone is ambiguous. */
  label?: string;
  role?: 'radio' | 'checkbox';
  icon?: IconName;
  isSelected: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

export function Chip({
  title,
  label = title,
  role = 'radio',
  icon,
  isSelected,
  style,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textPrimary';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text
        color={color}
        weight={isSelected ? 'semibold' : 'medium'}
        isCentered
      >
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.inputBackground,
    backgroundColor: colors.inputBackground,
  },
  selected: {
    borderColor: colors.tones.accent.text,
    backgroundColor: colors.tones.accent.tint,
  },
}));
