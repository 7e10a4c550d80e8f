import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, spacing, useTheme } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import type { IconName } from '../icons';
import { Text } from '../Text';
import { Fill } from './Fill';
import { Row } from './Row';

type Props = {
  title: string;
  description?: string;
  /** The current value, at the end of the row. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron. It may be a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  /** Replaces the chevron, and stays at the end of the row at large text. */
  trailingIcon?: IconName;
  role?: 'button' | 'switch' | 'radio';
  isChecked?: boolean;
  isDestructive?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  description,
  value,
  icon,
  leading,
  trailing,
  trailingIcon,
  role = 'button',
  isChecked,
  isDestructive = false,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const hasChevron =
    onPress &&
    role === 'button' &&
    !isDestructive &&
    !trailing &&
    !trailingIcon;
  const content = (
    <>
      {!isLargeText && leading}
      {!isLargeText && icon && (
        <Icon
          name={icon}
          size={22}
          color={isDestructive ? 'danger' : 'textSecondary'}
        />
      )}
      <Row stacking="start" style={styles.main}>
        <Fill>
          <Text variant="body" color={isDestructive ? 'danger' : 'textPrimary'}>
            {title}
          </Text>
          {description && (
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          )}
        </Fill>
        {value && (
          <Text color="textSecondary" style={styles.value}>
            {value}
          </Text>
        )}
        {trailing}
      </Row>
      {trailingIcon && <Icon name={trailingIcon} size={20} color="accent" />}
      {hasChevron && <Icon name="chevron-right" size={20} color="iconMuted" />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      label={[title, description, value].filter(Boolean).join(', ')}
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: isLargeText ? 0 : spacing.md,
    minHeight: 58,
    paddingVertical: isLargeText ? spacing.md : spacing.sm,
    paddingLeft: isLargeText ? spacing.lg : spacing.xl,
    paddingRight: isLargeText ? spacing.sm : spacing.lg,
  },
  main: { flex: 1 },
  value: { flexShrink: 0 },
}));
