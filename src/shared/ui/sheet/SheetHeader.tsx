import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  type Text as NativeText,
  StyleSheet,
  View,
} from 'react-native';

import { spacing, type ToneName, useTheme } from '../../theme';
import { IconBadge } from '../badges/IconBadge';
import { IconButton } from '../controls/IconButton';
import type { IconName } from '../icons';
import { Fill } from '../layout/Fill';
import { Row } from '../layout/Row';
import { Text } from '../Text';
import { SheetControlsContext } from './contexts';

export type SheetHeaderProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Centres the title under a large icon, without a close button: the header of a question or warning. */
  prompt?: { icon: IconName; tone: ToneName };
};

export function SheetHeader({
  title,
  subtitle,
  leading,
  prompt,
}: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const controls = useContext(SheetControlsContext);
  const titleRef = useRef<NativeText>(null);
  const isOpen = controls?.isOpen;

  useEffect(() => {
    if (isOpen && titleRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }
  }, [isOpen]);

  if (prompt) {
    return (
      <View style={styles.prompt}>
        <IconBadge {...prompt} size={64} />
        <Text ref={titleRef} role="heading" variant="heading" isCentered>
          {title}
        </Text>
      </View>
    );
  }
  return (
    <Row
      gap={isLargeText ? 0 : spacing.md}
      style={isLargeText && styles.topAligned}
    >
      {!isLargeText && leading}
      <Fill style={!leading && !isLargeText && styles.inset}>
        <Text ref={titleRef} role="heading" variant="title">
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Fill>
      <IconButton
        icon="x"
        label={t('close')}
        color="textSecondary"
        onPress={controls?.requestDismissal}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  prompt: {
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
  },
  inset: { paddingLeft: spacing.sm },
  topAligned: { alignItems: 'flex-start' },
});
