import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  type ReactElement,
  type ReactNode,
  useContext,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { createStyles, SCREEN_GUTTER, spacing } from '../../theme';
import { ScrollIntoViewContext, useScrollIntoView } from './scrollIntoView';
import { ToastSpacer } from '../toast/ToastSpacer';

type Props = {
  /** Spans the full width above the children, and scrolls with them. */
  hero?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

/** The scrolling body of a `Screen`: children stack with the gutter and card spacing. */
export function ScreenScroll({ hero, footer, children }: Props): ReactElement {
  const styles = useStyles();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const viewportRef = useRef<View>(null);
  const contentRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView({
    scrollRef,
    viewportRef,
    contentRef,
  });

  return (
    <ScrollIntoViewContext value={scrollIntoView}>
      <View ref={viewportRef} collapsable={false} style={styles.viewport}>
        <KeyboardAwareScrollView
          ref={scrollRef}
          bounces={!hero}
          bottomOffset={footerHeight + 2 * spacing.xxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.grow}
        >
          <View ref={contentRef} collapsable={false} style={styles.grow}>
            {hero}
            <View style={[styles.grow, styles.content]}>{children}</View>
            {!footer && <ToastSpacer />}
          </View>
        </KeyboardAwareScrollView>
      </View>
      {footer && (
        <KeyboardStickyView offset={{ opened: tabBarHeight }}>
          <View
            style={styles.footer}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
          <ToastSpacer />
        </KeyboardStickyView>
      )}
    </ScrollIntoViewContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewport: { flex: 1 },
  grow: { flexGrow: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    backgroundColor: colors.background,
  },
}));
