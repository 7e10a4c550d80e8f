import { type RefObject, useContext, useEffect, useState } from 'react';
import { Keyboard, type View, type ViewProps } from 'react-native';

import { durations } from '../../theme';
import { ScrollIntoViewContext } from '../layout/scrollIntoView';

/**
 * While `isEnabled`, scrolls the view back into the viewport after the keyboard
 * opens and after content above it moves it. Returns the view's `onLayout`.
 */
export function useKeepInView(
  viewRef: RefObject<View | null>,
  isEnabled: boolean,
): ViewProps['onLayout'] {
  const scrollIntoView = useContext(ScrollIntoViewContext);
  // The height is not tracked: scrolling to the top of a growing field would hide its caret.
  const [offsetY, setOffsetY] = useState(0);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    let timeout: ReturnType<typeof setTimeout> | undefined;

    // The delay lets a sheet finish resizing.
    function scheduleScroll(): void {
      clearTimeout(timeout);
      timeout = setTimeout(
        () => viewRef.current && scrollIntoView?.(viewRef.current),
        durations.normal,
      );
    }

    scheduleScroll();
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      scheduleScroll,
    );
    return () => {
      subscription.remove();
      clearTimeout(timeout);
    };
  }, [isEnabled, offsetY, scrollIntoView, viewRef]);

  return isEnabled
    ? event => setOffsetY(event.nativeEvent.layout.y)
    : undefined;
}
