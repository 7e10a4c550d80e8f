import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  selectEpisodeDoses,
  selectEpisodeTemperatures,
  useAppSelector,
  useDeviceLocale,
  useLocalDate,
} from '../../features/store';
import { formatDay } from '../../shared/datetime';
import { capitalizeFirstLetter } from '../../shared/format';
import { SCREEN_GUTTER, spacing, useTheme } from '../../shared/theme';
import { ScreenScroll, SectionLabel, Text, ToastSpacer } from '../../shared/ui';
import { ActiveEpisodeCard } from './ActiveEpisodeCard';
import { ChartCard } from './ChartCard';
import { CompletedEpisodeCard } from './CompletedEpisodeCard';
import { EmptyTimeline } from './EmptyTimeline';
import { EntryRow } from './EntryRow';
import { createListItems, type ListItem } from './listItems';
import { useEntryActions } from './useEntryActions';
import type { EpisodeProps } from './useEpisodeActions';

function DayHeading({ localDate }: { localDate: string }): ReactElement {
  const day = formatDay(localDate, useLocalDate(), useDeviceLocale());
  return (
    <View style={styles.dayHeading}>
      <SectionLabel>{capitalizeFirstLetter(day)}</SectionLabel>
    </View>
  );
}

/** The chart and entries of an episode. A completed episode is read-only, except for its note. */
export function Timeline(props: EpisodeProps): ReactElement {
  const { t } = useTranslation('timeline');
  const { isLargeText } = useTheme();
  const { episode } = props;
  const isActive = episode.status === 'active';
  const doses = useAppSelector(state => selectEpisodeDoses(state, episode.id));
  const temperatures = useAppSelector(state =>
    selectEpisodeTemperatures(state, episode.id),
  );
  const { timeZone } = useDeviceLocale();
  const items = useMemo(
    () => createListItems({ temperatures, doses }, timeZone),
    [temperatures, doses, timeZone],
  );
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const entryActions = useEntryActions(episode.profileId, listRef);
  const renderItem = useCallback(
    ({ item }: { item: ListItem }) =>
      item.type === 'day' ? (
        <DayHeading localDate={item.localDate} />
      ) : (
        <EntryRow item={item} isReadOnly={!isActive} {...entryActions} />
      ),
    [isActive, entryActions],
  );

  const overview = (
    <>
      {/* At large text, a long name in the fixed header would cover the screen. */}
      {isLargeText && <SectionLabel>{props.profile.name}</SectionLabel>}
      {!isActive && <CompletedEpisodeCard {...props} />}
    </>
  );

  if (items.length === 0) {
    return (
      <ScreenScroll>
        {overview}
        <EmptyTimeline episode={episode} />
        {isActive && <ActiveEpisodeCard {...props} hasEntries={false} />}
      </ScreenScroll>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {overview}
          <ChartCard entries={{ temperatures, doses }} isActive={isActive} />
        </View>
      }
      ListFooterComponent={
        <>
          {isActive && (
            <View style={styles.footer}>
              <Text variant="caption" color="textSecondary" isCentered>
                {t('swipeHint')}
              </Text>
              <ActiveEpisodeCard {...props} hasEntries />
            </View>
          )}
          <ToastSpacer />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.lg },
  header: { gap: spacing.md, paddingTop: spacing.xs },
  dayHeading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  footer: { gap: spacing.lg, paddingTop: spacing.lg },
});
