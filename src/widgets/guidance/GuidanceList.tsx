import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ToneName, useTheme } from '../../shared/theme';
import { Fill, IconBadge, type IconName, Row, Text } from '../../shared/ui';

export type GuidanceItem = {
  icon: IconName;
  title: string;
  description: string;
};

type Props = { title: string; tone: ToneName; items: GuidanceItem[] };

/** A heading in `tone` above points that each have an icon, a title and one sentence. */
export function GuidanceList({ title, tone, items }: Props): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <View style={styles.list}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg, padding: spacing.xs },
  item: { alignItems: 'flex-start' },
});
