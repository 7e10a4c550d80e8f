import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDeviceLocale } from '../../features/store';
import { createStyles, spacing, useTheme } from '../../shared/theme';
import { DrugBadge, Fill, IconBadge, Row, Tag, Text } from '../../shared/ui';
import type { EntryDescription } from './describeEntry';
import { type Entry, isDose } from './listItems';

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
  const { uses24HourClock } = useDeviceLocale();
  const badge = isDose(entry) ? (
    <DrugBadge drug={entry.drug} size={BADGE_SIZE} />
  ) : (
    <IconBadge icon="thermometer" tone={status?.tone} size={BADGE_SIZE} />
  );
  const timeStyle = uses24HourClock ? styles.time24Hour : styles.time12Hour;

  return (
    <Row stacking="stretch" gap={isLargeText ? 0 : 10} style={styles.row}>
      <Text isTabular color="textSecondary" style={!isLargeText && timeStyle}>
        {time}
      </Text>
      {!isLargeText && badge}
      <Fill style={styles.texts}>
        <Row wraps gap={spacing.xs} style={styles.titleRow}>
          <Text variant="body">{title}</Text>
          {status && !isDose(entry) && <Tag {...status} />}
        </Row>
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
        {status && isDose(entry) && (
          <View style={styles.flag}>
            <Tag {...status} icon="flag" />
          </View>
        )}
      </Fill>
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
  time24Hour: { flexShrink: 0, minWidth: 42 * fontScale },
  time12Hour: { flexShrink: 0, minWidth: 68 * fontScale },
  texts: isLargeText ? {} : { flexBasis: 0 },
  titleRow: { justifyContent: 'space-between' },
  flag: { alignItems: 'flex-start', paddingVertical: spacing.xs },
}));
