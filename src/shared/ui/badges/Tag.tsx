import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, type ToneName, useTheme } from '../../theme';
import { Icon } from '../Icon';
import type { IconName } from '../icons';
import { Row } from '../layout/Row';
import { Text } from '../Text';

type Props = { title: string; tone: ToneName; icon?: IconName };

/** A small tinted pill that names a status. */
export function Tag({ title, tone, icon }: Props): ReactElement {
  const backgroundColor = useTheme().colors.tones[tone].tint;
  return (
    <Row gap={spacing.xs} style={[styles.tag, { backgroundColor }]}>
      {icon && <Icon name={icon} size={15} color={tone} />}
      <Text variant="caption" weight="semibold" color={tone}>
        {title}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.control,
  },
});
