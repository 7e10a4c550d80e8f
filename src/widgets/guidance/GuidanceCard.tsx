import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type ToneName, useTheme } from '../../shared/theme';
import {
  Card,
  Fill,
  IconBadge,
  type IconName,
  Row,
  Text,
} from '../../shared/ui';

type GuidanceItem = {
  icon: IconName;
  title: string;
  description: string;
};

type Props = { title: string; tone: ToneName; items: GuidanceItem[] };

/** A heading in `tone` above points that each have an icon, a title and one sentence. */
export function GuidanceCard({ title, tone, items }: Props): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="title" color={tone}>
        {title}
      </Text>
      {items.map(item => (
        <Row key={item.title} accessible gap={spacing.md} style={styles.item}>
          {!isLargeText && <IconBadge icon={item.icon} tone={tone} />}
          <Fill>
            <Text variant="body">{item.title}</Text>
            <Text color="textSecondary">{item.description}</Text>
          </Fill>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingVertical: spacing.xl },
  item: { alignItems: 'flex-start' },
});
