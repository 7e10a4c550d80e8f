import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ToneName, useTheme } from '../../theme';
import type { IconName } from '../icons';
import { Text } from '../Text';
import { DoubleTapGuard } from './DoubleTapGuard';
import { SheetLayout } from './SheetLayout';

type Props = {
  title: string;
  message: string;
  icon: IconName;
  tone: ToneName;
  buttons: ReactNode;
  children?: ReactNode;
};

/** A question or warning with its answers as buttons. */
export function PromptSheet({
  title,
  message,
  icon,
  tone,
  buttons,
  children,
}: Props): ReactElement {
  // At large text, several pinned buttons would leave no room for the message.
  const { isLargeText } = useTheme();
  const guardedButtons = (
    <View style={styles.buttons}>
      {buttons}
      <DoubleTapGuard />
    </View>
  );
  return (
    <SheetLayout
      title={title}
      prompt={{ icon, tone }}
      footer={!isLargeText && guardedButtons}
    >
      <Text
        variant="body"
        weight="regular"
        color="textSecondary"
        isCentered
        style={styles.message}
      >
        {message}
      </Text>
      {children}
      {isLargeText && guardedButtons}
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  buttons: { gap: spacing.md },
});
