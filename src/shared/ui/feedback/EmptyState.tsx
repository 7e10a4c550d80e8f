import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ToneName } from '../../theme';
import { IconBadge } from '../badges/IconBadge';
import type { IconName } from '../icons';
import { Text } from '../Text';

type Props = {
  icon: IconName;
  tone?: ToneName;
  title: string;
  message?: string;
  action?: ReactNode;
};

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
}: Props): ReactElement {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} tone={tone} size={128} />
      <View style={styles.texts}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        {message && (
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxl,
  },
  texts: { alignSelf: 'stretch', gap: spacing.sm },
});
