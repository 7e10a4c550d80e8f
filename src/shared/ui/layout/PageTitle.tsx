import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_GUTTER, spacing, TOUCH_TARGET } from '../../theme';
import { Text } from '../Text';
import { Row } from './Row';

type Props = {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  isOnGradient?: boolean;
};

/** The heading of a tab's first screen. */
export function PageTitle({
  title,
  subtitle,
  trailing,
  isOnGradient = false,
}: Props): ReactElement {
  const color = isOnGradient ? 'onGradient' : 'textPrimary';
  return (
    <Row wraps style={styles.row}>
      <View style={styles.titles}>
        <Text role="heading" variant="pageTitle" color={color}>
          {title}
        </Text>
        {subtitle && <Text color={color}>{subtitle}</Text>}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'space-between',
    paddingLeft: spacing.xl,
    paddingRight: SCREEN_GUTTER,
    paddingVertical: spacing.sm,
  },
  titles: {
    flexGrow: 1,
    flexBasis: 160,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
  },
});
