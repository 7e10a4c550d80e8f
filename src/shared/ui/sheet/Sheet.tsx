import BottomSheet from '@gorhom/bottom-sheet';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { Easing, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations } from '../../theme';
import { SheetControlsContext } from './contexts';
import {
  SHEET_TOP_MARGIN,
  SheetBackdrop,
  SheetBackground,
  SheetHandle,
} from './SheetChrome';
import { useDiscardConfirmation } from './useConfirm';

/** How long touches are absorbed after a sheet starts to open or close. */
export const SHEET_TRANSITION_MS = 300;

const ANIMATION = {
  duration: durations.normal,
  easing: Easing.out(Easing.cubic),
};

type Props = {
  isTop: boolean;
  isClosing: boolean;
  hasOwnGestures?: boolean;
  onDismiss: () => void;
  /** Called when the closing transition has ended. */
  onClosed: () => void;
  children: ReactNode;
};

export function Sheet({
  isTop,
  isClosing,
  hasOwnGestures = false,
  onDismiss,
  onClosed,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const confirmDiscard = useDiscardConfirmation();
  const [isOpen, setIsOpen] = useState(false);
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const [wasCovered, setWasCovered] = useState(false);
  if (!isTop && !wasCovered) {
    setWasCovered(true);
  }
  const isRevealed = isTop && wasCovered;

  const requestDismissal = useCallback(async () => {
    if (!hasUnsavedChanges || (await confirmDiscard())) {
      onDismiss();
    }
  }, [hasUnsavedChanges, confirmDiscard, onDismiss]);

  const dismissKeyboardOrSheet = useCallback(() => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else {
      requestDismissal();
    }
  }, [requestDismissal]);

  const endTransition = useEffectEvent(() =>
    isClosing ? onClosed() : setIsOpen(true),
  );
  useEffect(() => {
    if (isClosing) {
      sheetRef.current?.forceClose();
    }
    const timeout = setTimeout(() => endTransition(), SHEET_TRANSITION_MS);
    return () => clearTimeout(timeout);
  }, [isClosing]);

  useEffect(() => {
    if (!isTop || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        dismissKeyboardOrSheet();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isTop, dismissKeyboardOrSheet]);

  const controls = useMemo(
    () => ({ isOpen, isRevealed, requestDismissal, setHasUnsavedChanges }),
    [isOpen, isRevealed, requestDismissal],
  );

  return (
    <>
      <View aria-hidden={!isTop} collapsable={false} style={styles.layer}>
        <SheetBackdrop
          animatedIndex={animatedIndex}
          onPress={dismissKeyboardOrSheet}
        />
        <BottomSheet
          ref={sheetRef}
          // Otherwise VoiceOver treats the whole sheet as one element, with an English label.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={animatedIndex}
          animationConfigs={ANIMATION}
          topInset={insets.top + SHEET_TOP_MARGIN}
          enablePanDownToClose={!hasUnsavedChanges}
          enableContentPanningGesture={!hasOwnGestures}
          keyboardBlurBehavior="restore"
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={isClosing ? undefined : onDismiss}
        >
          <SheetControlsContext value={controls}>
            {children}
          </SheetControlsContext>
        </BottomSheet>
      </View>
      {(isClosing || !isOpen) && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
