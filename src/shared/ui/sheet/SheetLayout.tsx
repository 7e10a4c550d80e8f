import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, SCREEN_GUTTER, spacing } from '../../theme';
import {
  ScrollIntoViewContext,
  useScrollIntoView,
} from '../layout/scrollIntoView';
import { SheetControlsContext } from './contexts';
import { DoubleTapGuard } from './DoubleTapGuard';
import { HANDLE_HEIGHT, SHEET_TOP_MARGIN } from './SheetChrome';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';

type Props = SheetHeaderProps & {
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Makes dismissal ask first. */
  hasUnsavedChanges?: boolean;
  /** Keeps the top edge still when the content changes height. */
  isFullHeight?: boolean;
  children?: ReactNode;
};

/** The root of every sheet's content. */
export function SheetLayout({
  footer,
  hasUnsavedChanges = false,
  isFullHeight = false,
  children,
  ...headerProps
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = Math.max(insets.bottom, spacing.md);
  const fullHeight =
    useWindowDimensions().height -
    insets.top -
    SHEET_TOP_MARGIN -
    HANDLE_HEIGHT;
  const controls = useContext(SheetControlsContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const viewportRef = useRef<View>(null);
  const contentRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView({
    scrollRef,
    viewportRef,
    contentRef,
  });

  useEffect(() => {
    controls?.setHasUnsavedChanges(hasUnsavedChanges);
  }, [controls, hasUnsavedChanges]);

  return (
    <View
      role="dialog"
      aria-modal
      // A flattened view would lose its escape handler.
      collapsable={false}
      aria-label={headerProps.title}
      onAccessibilityEscape={controls?.requestDismissal}
      style={styles.dialog}
    >
      <View
        ref={viewportRef}
        collapsable={false}
        style={[styles.viewport, { bottom: footerHeight }]}
      />
      <BottomSheetScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[
            styles.content,
            { paddingBottom: footer ? footerHeight : bottomInset },
            isFullHeight && { minHeight: fullHeight },
          ]}
        >
          <SheetHeader {...headerProps} />
          <ScrollIntoViewContext value={scrollIntoView}>
            {children}
          </ScrollIntoViewContext>
        </View>
      </BottomSheetScrollView>
      {footer && (
        <View
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          {footer}
          {controls?.isRevealed && <DoubleTapGuard />}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dialog: { flex: 1 },
  viewport: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  content: { gap: spacing.md, paddingHorizontal: SCREEN_GUTTER },
  // Absolute, because the sheet takes its height from the scroll view's content alone.
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
  },
}));
