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
  isAnnounced = false,
  actions,
}: Props): ReactElement {
  const backgroundColor = useTheme().colors.tones[tone].tint;
  useAnnouncement(
    isAnnounced ? [title, message].filter(Boolean).join('. ') : null,
  );
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Row gap={10} stacking="start" style={styles.content}>
        <Icon name={icon} size={22} color={tone} />
        <Fill style={styles.texts}>
          {title && (
            <Text variant="body" weight="semibold" color={tone}>
              {title}
            </Text>
          )}
          <Text>{message}</Text>
        </Fill>
      </Row>
      {actions && <View style={styles.actions}>{actions}</View>}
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
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
