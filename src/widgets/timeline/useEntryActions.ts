import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useMemo } from 'react';
import { LayoutAnimation } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import {
  deleteDose,
  deleteTemperature,
  type Entry,
  isDose,
  useAppDispatch,
} from '../../features/store';
import { durations } from '../../shared/theme';
import { useUndoToast } from '../common/useUndoToast';
import { useEntrySheets } from '../entry/useEntrySheets';
import type { ListItem } from './listItems';

export type EntryActions = {
  editEntry(entry: Entry): void;
  /** `message` is the text of the Undo toast. */
  deleteEntry(entry: Entry, message: string): void;
};

export function useEntryActions(
  profileId: string,
  listRef: RefObject<FlashListRef<ListItem> | null>,
): EntryActions {
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const { openDoseSheet, openTemperatureSheet } = useEntrySheets();
  const isMotionReduced = useReducedMotion();

  return useMemo(() => {
    function animateNextLayout(): void {
      if (listRef.current && !isMotionReduced) {
        listRef.current.prepareForLayoutAnimationRender();
        LayoutAnimation.configureNext({
          duration: durations.normal,
          update: { type: 'easeInEaseOut' },
        });
      }
    }

    return {
      editEntry(entry) {
        if (isDose(entry)) {
          openDoseSheet({ profileId, drug: entry.drug, entry });
        } else {
          openTemperatureSheet({ profileId, entry });
        }
      },
      deleteEntry(entry, message) {
        animateNextLayout();
        const undo = dispatch(
          isDose(entry) ? deleteDose(entry) : deleteTemperature(entry),
        );
        showUndoToast(message, () => {
          animateNextLayout();
          dispatch(undo);
        });
      },
    };
  }, [
    dispatch,
    isMotionReduced,
    listRef,
    openDoseSheet,
    openTemperatureSheet,
    profileId,
    showUndoToast,
  ]);
}
