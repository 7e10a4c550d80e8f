import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Entry, isDose } from '../../features/store';
import { createStyles, spacing, useTheme } from '../../shared/theme';
import { DrugBadge, Fill, IconBadge, Row, Tag, Text } from '../../shared/ui';
import type { EntryDescription } from './describeEntry';

const BADGE_SIZE = 36;

type Props = EntryDescription & { entry: Entry; time: string };

export function EntryContent({
  entry,
  time,
  title,
  amount,
  status,
}: Props): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const badge = isDose(entry) ? (
    <DrugBadge drug={entry.drug} size={BADGE_SIZE} />
  ) : (
    <IconBadge icon="thermometer" tone={status?.tone} size={BADGE_SIZE} />
  );
  const tag = status && (
    <Tag {...status} icon={isDose(entry) ? 'flag' : undefined} />
  );
  const isTagBelow = tag !== null && (isDose(entry) || isLargeText);

  return (
    <Row stacking="stretch" gap={isLargeText ? 0 : 10} style={styles.row}>
      <Text isTabular color="textSecondary" style={styles.time}>
        {time}
      </Text>
      {!isLargeText && badge}
      <Fill style={styles.texts}>
        <Text variant="body">{title}</Text>
        {amount && (
          <Text variant="caption" color="textSecondary">
            {amount}
          </Text>
        )}
        {entry.note && (
          <Text variant="caption" color="textSecondary">
            {entry.note}
          </Text>
        )}
        {isTagBelow && <View style={styles.tagBelow}>{tag}</View>}
      </Fill>
      {!isTagBelow && tag}
    </Row>
  );
}

const useStyles = createStyles(({ fontScale, isLargeText }) => ({
  row: {
    minHeight: 58,
    paddingVertical: isLargeText ? spacing.md : spacing.sm,
    paddingLeft: isLargeText ? spacing.lg : spacing.xl,
    paddingRight: spacing.lg,
  },
  // "AM" or "PM" wraps below the digits.
  time: isLargeText ? {} : { flexShrink: 0, width: 44 * fontScale },
  texts: isLargeText ? {} : { flexBasis: 0 },
  tagBelow: { alignItems: 'flex-start', paddingVertical: spacing.xs },
}));
