import { createContext, type RefObject, useCallback, useRef } from 'react';
import type { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../theme';

type ScrollIntoView = (target: View) => void;

type Scrollable = { scrollTo(options: { y: number; animated: boolean }): void };

/** Provided by the nearest scrolling screen or sheet. */
export const ScrollIntoViewContext = createContext<ScrollIntoView | null>(null);

type ScrollViews = {
  scrollRef: RefObject<Scrollable | null>;
  /** A view with the bounds of the visible part of the content. */
  viewportRef: RefObject<View | null>;
  /** A view that starts at the top of the scrolled content. */
  contentRef: RefObject<View | null>;
};

/** Returns a function that scrolls to a view that is not fully visible. Of several calls in one frame, the first wins. */
export function useScrollIntoView({
  scrollRef,
  viewportRef,
  contentRef,
}: ScrollViews): ScrollIntoView {
  const isMotionReduced = useReducedMotion();
  const isScheduledRef = useRef(false);

  return useCallback(
    target => {
      function scrollToTarget(): void {
        if (contentRef.current) {
          target.measureLayout(contentRef.current, (_x, y) =>
            scrollRef.current?.scrollTo({
              y: Math.max(0, y - spacing.lg),
              animated: !isMotionReduced,
            }),
          );
        }
      }

      function scrollIfHidden(): void {
        isScheduledRef.current = false;
        viewportRef.current?.measureInWindow((_x, top, _width, height) =>
          target.measureInWindow(
            (_targetX, targetTop, _targetWidth, targetHeight) => {
              if (targetTop < top || targetTop + targetHeight > top + height) {
                scrollToTarget();
              }
            },
          ),
        );
      }

      if (!isScheduledRef.current) {
        isScheduledRef.current = true;
        requestAnimationFrame(scrollIfHidden);
      }
    },
    [scrollRef, viewportRef, contentRef, isMotionReduced],
  );
}
