import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeviceLocale, useSettings } from '../../features/store';
import { formatTime } from '../../shared/datetime';
import { createStyles, radii } from '../../shared/theme';
import { Divider } from '../../shared/ui';
import { describeEntry } from './describeEntry';
import { EntryContent } from './EntryContent';
import type { EntryItem } from './listItems';
import { DeletableRow } from './DeletableRow';
import type { EntryActions } from './useEntryActions';

type Props = EntryActions & { item: EntryItem; isReadOnly: boolean };

/** One row of a day's card. The first and last row of the day draw the card's corners. */
export function EntryRow({
  item,
  isReadOnly,
  editEntry,
  deleteEntry,
}: Props): ReactElement {
  const { t } = useTranslation('timeline');
  const styles = useStyles();
  const locale = useDeviceLocale();
  const { entry } = item;
  const description = describeEntry(entry, useSettings(), locale.region);
  const { title, amount, status } = description;
  const time = formatTime(item.epochMs, locale);
  const content = (
    <>
      {!item.isFirstOfDay && (
        <View style={styles.divider}>
          <Divider />
        </View>
      )}
      <EntryContent {...description} entry={entry} time={time} />
    </>
  );
  const handleDelete = useCallback(
    () => deleteEntry(entry, t('entryDeleted', { entry: title, time })),
    [deleteEntry, entry, t, title, time],
  );

  return (
    <View
      style={[
        styles.row,
        item.isFirstOfDay && styles.first,
        item.isLastOfDay && styles.last,
      ]}
    >
      {isReadOnly ? (
        <View accessible>{content}</View>
      ) : (
        <DeletableRow
          label={[title, amount, status?.title, time, entry.note]
            .filter(Boolean)
            .join(', ')}
          hint={t('editHint')}
          resetKey={entry}
          onPress={() => editEntry(entry)}
          onDelete={handleDelete}
        >
          {content}
        </DeletableRow>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { backgroundColor: colors.surface, overflow: 'hidden' },
  // Absolute, so that a row has the same height wherever it is in its day.
  divider: { position: 'absolute', top: 0, left: 0, right: 0 },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
