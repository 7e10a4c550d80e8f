import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDeviceLocale } from '../../features/store';
import type { Episode } from '../../shared/schemas';
import { SCREEN_GUTTER, spacing } from '../../shared/theme';
import { SectionLabel, ToastSpacer } from '../../shared/ui';
import { EpisodeCard } from './EpisodeCard';
import { getStartDate } from './episodePeriod';

const SCROLLING_DRAW_DISTANCE = 250;

type Props = {
  /** Newest first. */
  episodes: Episode[];
  header: ReactElement | null;
  onEpisodePress: (episodeId: string) => void;
};

/** Each row decides whether it starts a year, so that nothing is computed for rows that are not shown. */
export function EpisodeList({
  episodes,
  header,
  onEpisodePress,
}: Props): ReactElement {
  const { timeZone } = useDeviceLocale();
  // Until the list scrolls, only the visible cards render, so a long history opens as fast as a short one.
  const [drawDistance, setDrawDistance] = useState(0);
  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<Episode>) => {
      const getYear = (episode: Episode): string =>
        getStartDate(episode, timeZone).slice(0, 4);
      const previous = episodes[index - 1];
      const year = getYear(item);
      return (
        <View style={styles.item}>
          {(!previous || getYear(previous) !== year) && (
            <SectionLabel>{year}</SectionLabel>
          )}
          <EpisodeCard episode={item} onPress={onEpisodePress} />
        </View>
      );
    },
    [episodes, onEpisodePress, timeZone],
  );

  return (
    <FlashList
      data={episodes}
      drawDistance={drawDistance}
      onScroll={() => setDrawDistance(SCROLLING_DRAW_DISTANCE)}
      renderItem={renderItem}
      keyExtractor={episode => episode.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListFooterComponent={ToastSpacer}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  item: { gap: spacing.sm, paddingTop: spacing.md },
});
