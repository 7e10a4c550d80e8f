import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Text } from '../Text';
import { Row } from './Row';

type Props = {
  /** A string is shown as the heading. */
  title: ReactNode;
  trailing?: ReactNode;
  isOnGradient?: boolean;
};

export function BackHeader({
  title,
  trailing,
  isOnGradient = false,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap={0} style={styles.header}>
      <IconButton
        icon="chevron-left"
        label={t('back')}
        color={isOnGradient ? 'onGradient' : 'textPrimary'}
        onPress={() => navigation.goBack()}
      />
      {typeof title === 'string' ? (
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
      ) : (
        title
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingRight: spacing.sm, paddingBottom: spacing.xs },
  title: { flex: 1 },
});
