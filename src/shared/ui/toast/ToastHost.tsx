import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';

import {
  createStyles,
  durations,
  radii,
  SCREEN_GUTTER,
  spacing,
  TOAST_DURATION_MS,
  TOUCH_TARGET,
  useTheme,
} from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { Row } from '../layout/Row';
import { Text } from '../Text';
import { useToasts, useToastSlots } from './ToastProvider';
import type { ToastRecord } from './toastSlots';

const ENTERING_ANIMATION = FadeInDown.duration(durations.normal);
const EXITING_ANIMATION = FadeOut.duration(durations.fast);

function Toast({ id, message, isError, onUndo }: ToastRecord): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { dismissToast } = useToasts();

  useEffect(() => {
    const timeout = setTimeout(() => dismissToast(id), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [id, dismissToast]);

  return (
    <Animated.View
      entering={ENTERING_ANIMATION}
      exiting={EXITING_ANIMATION}
      style={styles.toast}
    >
      <Row gap={0} stacking="stretch">
        <Row style={styles.message}>
          {!isLargeText && (
            <Icon
              name={isError ? 'circle-alert' : 'check'}
              size={20}
              color="surface"
            />
          )}
          <Text weight="medium" color="surface">
            {message}
          </Text>
        </Row>
        {onUndo && (
          <Touchable
            label={t('undo')}
            accessibilityHint={message}
            onPress={() => {
              dismissToast(id);
              onUndo();
            }}
            style={styles.undo}
          >
            <Text variant="body" weight="bold" color="surface">
              {t('undo')}
            </Text>
          </Touchable>
        )}
      </Row>
    </Animated.View>
  );
}

/** An empty slot keeps the height of the toast that left it. */
function ToastSlot({ toast }: { toast: ToastRecord | null }): ReactElement {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.slot, !toast && { height }]}
    >
      {toast && <Toast key={toast.id} {...toast} />}
    </View>
  );
}

type Props = { bottomOffset: number };

export function ToastHost({ bottomOffset }: Props): ReactElement {
  const styles = useStyles();
  const { setToastInset } = useToasts();
  return (
    <View
      onLayout={event => setToastInset(event.nativeEvent.layout.height)}
      style={[styles.host, { bottom: bottomOffset }]}
    >
      {useToastSlots().map((toast, index) => (
        <ToastSlot key={index} toast={toast} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  host: {
    position: 'absolute',
    left: SCREEN_GUTTER,
    right: SCREEN_GUTTER,
    flexDirection: 'column-reverse',
    pointerEvents: 'box-none',
  },
  slot: { pointerEvents: 'box-none' },
  toast: {
    marginBottom: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.textPrimary,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  undo: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.xl,
  },
}));
