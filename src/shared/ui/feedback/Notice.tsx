import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type ToneName, useTheme } from '../../theme';
import { useAnnouncement } from '../announce';
import { Icon } from '../Icon';
import type { IconName } from '../icons';
import { Fill } from '../layout/Fill';
import { Row } from '../layout/Row';
import { Text } from '../Text';

type Props = {
  message: string;
  title?: string;
  tone?: ToneName;
  icon?: IconName;
  /** Replaces the tint of `tone` with solid red, for advice that cannot wait. */
  isUrgent?: boolean;
  /** Speaks the notice when it appears or changes. */
  isAnnounced?: boolean;
  /** Buttons of the `surface` variant. */
  actions?: ReactNode;
};

export function Notice({
  message,
  title,
  tone = 'accent',
  icon = tone === 'accent' ? 'info' : 'triangle-alert',
  isUrgent = false,
  isAnnounced = false,
  actions,
}: Props): ReactElement {
  const { colors, isLargeText } = useTheme();
  const backgroundColor = isUrgent
    ? colors.destructiveFill
    : colors.tones[tone].tint;
  const accentColor = isUrgent ? 'onGradient' : tone;
  useAnnouncement(
    isAnnounced ? [title, message].filter(Boolean).join('. ') : null,
  );
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Row gap={10} stacking="start" style={styles.content}>
        <Icon name={icon} size={22} color={accentColor} />
        <Fill style={styles.texts}>
          {title && (
            <Text variant="body" weight="semibold" color={accentColor}>
              {title}
            </Text>
          )}
          {isUrgent ? (
            <Text variant="body" color="onGradient">
              {message}
            </Text>
          ) : (
            <Text>{message}</Text>
          )}
        </Fill>
      </Row>
      {actions && (
        <Row stacking="stretch" wraps={!isLargeText} style={styles.actions}>
          {actions}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  content: { alignItems: 'flex-start' },
  texts: { gap: 2, paddingTop: 1 },
  actions: { justifyContent: 'flex-end' },
});
