import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { shallowEqual } from 'react-redux';

import {
  type PeopleOrder,
  selectOrderedProfileIds,
} from '../../features/people';
import {
  selectProfiles,
  useAppSelector,
  useAppStore,
} from '../../features/store';
import { runNowAndOnForeground } from '../../shared/react/runNowAndOnForeground';
import type { Profile } from '../../shared/schemas';

/**
 * Returns the people in `order`. So that no row moves under a finger, the order is
 * taken only when the screen gains focus, the app returns, or `order` changes.
 */
export function useOrderedProfiles(order: PeopleOrder): Profile[] {
  const store = useAppStore();
  const profiles = useAppSelector(selectProfiles);
  const [orderedIds, setOrderedIds] = useState(() =>
    selectOrderedProfileIds(store.getState(), order),
  );

  useFocusEffect(
    useCallback(() => {
      function refreshOrder(): void {
        const ids = selectOrderedProfileIds(store.getState(), order);
        setOrderedIds(currentIds =>
          shallowEqual(currentIds, ids) ? currentIds : ids,
        );
      }

      return runNowAndOnForeground(refreshOrder);
    }, [store, order]),
  );

  const getRank = ({ id }: Profile): number =>
    orderedIds.includes(id) ? orderedIds.indexOf(id) : orderedIds.length;
  return [...profiles].sort((left, right) => getRank(left) - getRank(right));
}
