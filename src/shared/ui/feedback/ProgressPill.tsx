import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  radii,
  spacing,
  TOUCH_TARGET,
  type ToneName,
  useTheme,
} from '../../theme';
import { GradientFill } from '../GradientFill';
import { Icon } from '../Icon';
import type { IconName } from '../icons';
import { Row } from '../layout/Row';
import { Text } from '../Text';

type Props = {
  title: string;
  icon: IconName;
  tone: ToneName;
  /** The large figure at the end, such as a countdown. */
  value?: string;
  /** From 0 to 1. */
  progress?: number;
};

export function ProgressPill({
  title,
  icon,
  tone,
  value,
  progress,
}: Props): ReactElement {
  const { text, tint } = useTheme().colors.tones[tone];
  // On the darker fill, the tone's own text colour falls below a contrast of 4.5.
  const textColor = progress === undefined ? tone : 'textPrimary';
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      {progress !== undefined && (
        <View style={[styles.progress, { width: `${progress * 100}%` }]}>
          <GradientFill gradient={[text, text]} opacities={[0.02, 0.16]} />
        </View>
      )}
      <Row stacking="start" style={styles.content}>
        <Row style={styles.title}>
          <Icon name={icon} size={18} color={tone} />
          <Text weight="medium" color={textColor}>
            {title}
          </Text>
        </Row>
        {value && (
          <Text
            variant="title"
            weight="bold"
            color={textColor}
            isTabular
            style={styles.value}
          >
            {value}
          </Text>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  content: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  progress: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  title: { flexShrink: 1, maxWidth: '100%' },
  value: { flexShrink: 0 },
});
