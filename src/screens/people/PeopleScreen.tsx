import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PEOPLE_ORDERS, type PeopleOrder } from '../../features/people';
import {
  settingsChanged,
  useAppDispatch,
  useSettings,
} from '../../features/store';
import { getNameKey } from '../../shared/format';
import type { PeopleScreenProps } from '../../shared/navigation';
import { SCREEN_GUTTER, spacing } from '../../shared/theme';
import {
  Button,
  Card,
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  FloatingAddButton,
  Screen,
  ScreenScroll,
  SEARCH_MIN_ITEM_COUNT,
  SearchField,
  SegmentedControl,
  ToastSpacer,
} from '../../shared/ui';
import { PeopleHeader } from '../../widgets/people/PeopleHeader';
import { PersonCard } from '../../widgets/people/PersonCard';
import { useOrderedProfiles } from '../../widgets/people/useOrderedProfiles';
import { StorageNotice } from '../../widgets/storage/StorageNotice';

export function PeopleScreen({
  navigation,
}: PeopleScreenProps<'People'>): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const dispatch = useAppDispatch();
  const { firstLaunchDone } = useSettings();
  const [order, setOrder] = useState<PeopleOrder>('unwellFirst');
  const [query, setQuery] = useState('');
  const profiles = useOrderedProfiles(order);
  const isEmpty = profiles.length === 0;
  const addPerson = useCallback(
    () => navigation.navigate('ProfileForm', {}),
    [navigation],
  );
  const openDashboard = useCallback(
    (profileId: string) => navigation.navigate('Dashboard', { profileId }),
    [navigation],
  );

  // Welcome leads to the form, with this screen beneath it.
  useEffect(() => {
    if (!firstLaunchDone) {
      dispatch(settingsChanged({ firstLaunchDone: true }));
      if (isEmpty) {
        addPerson();
      }
    }
  }, [firstLaunchDone, isEmpty, dispatch, addPerson]);

  if (isEmpty) {
    return (
      <Screen hasGradient>
        <ScreenScroll hero={<PeopleHeader />}>
          <StorageNotice />
          <EmptyState
            icon="users"
            title={t('empty.title')}
            message={t('empty.message')}
            action={<Button icon="plus" title={t('add')} onPress={addPerson} />}
          />
        </ScreenScroll>
      </Screen>
    );
  }

  const isSearchable = profiles.length >= SEARCH_MIN_ITEM_COUNT;
  const queryKey = isSearchable ? getNameKey(query) : '';
  return (
    <Screen hasGradient>
      <FlashList
        data={profiles.filter(({ name }) =>
          getNameKey(name).includes(queryKey),
        )}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PersonCard profile={item} onOpen={openDashboard} />
        )}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListFooterComponent={ToastSpacer}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('common:noMatches', { query })}
            action={
              <Button
                variant="tinted"
                title={t('clearSearch')}
                onPress={() => setQuery('')}
              />
            }
          />
        }
        ListHeaderComponent={
          <>
            <PeopleHeader />
            <View style={styles.tools}>
              <StorageNotice />
              {isSearchable && (
                <Card>
                  <SearchField query={query} onChange={setQuery} />
                  <SegmentedControl
                    label={t('order.label')}
                    segments={PEOPLE_ORDERS.map(value => ({
                      value,
                      title: t(`order.${value}`),
                    }))}
                    value={order}
                    onChange={setOrder}
                  />
                </Card>
              )}
              {/* Adds the gap after the last tool, and nothing when there is none. */}
              <View />
            </View>
          </>
        }
      />
      <FloatingAddButton label={t('add')} onPress={addPerson} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  tools: {
    gap: spacing.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: spacing.xs,
  },
});
