import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useContext,
  useEffect,
  useRef,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../theme';
import { useAnnouncement } from '../announce';
import { ScrollIntoViewContext } from '../layout/scrollIntoView';
import { Text } from '../Text';

export type FieldProps = {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  /** When it changes, an error that is still shown is scrolled into view again. */
  submitCount?: number;
};

type Props = FieldProps & {
  containerRef?: RefObject<View | null>;
  onLayout?: ViewProps['onLayout'];
  children: ReactNode;
};

/** A label above a control, and its error below, announced and scrolled into view. */
export function Field({
  label,
  isLabelHidden = false,
  error,
  submitCount,
  containerRef,
  onLayout,
  children,
}: Props): ReactElement {
  const ownRef = useRef<View>(null);
  const viewRef = containerRef ?? ownRef;
  const scrollIntoView = useContext(ScrollIntoViewContext);

  useAnnouncement(error);
  useEffect(() => {
    if (error && viewRef.current) {
      scrollIntoView?.(viewRef.current);
    }
  }, [error, submitCount, scrollIntoView, viewRef]);

  return (
    <View
      ref={viewRef}
      collapsable={false}
      onLayout={onLayout}
      style={styles.field}
    >
      {!isLabelHidden && (
        <Text color="textSecondary" style={styles.inset}>
          {label}
        </Text>
      )}
      {children}
      {error && (
        <Text
          variant="caption"
          weight="medium"
          color="danger"
          style={styles.inset}
        >
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inset: { paddingHorizontal: spacing.lg },
});
