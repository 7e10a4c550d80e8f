import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radii, spacing, useTheme } from '../../shared/theme';
import { GradientFill, Text } from '../../shared/ui';
import { AppLogo } from './AppLogo';

/** Its lower edge lies under the rounded top of the panel that follows. */
export function WelcomeHero(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.hero}>
      <GradientFill gradient={colors.headerGradient} />
      <View style={[styles.circle, styles.leftCircle]} />
      <View style={[styles.circle, styles.rightCircle]} />
      <View style={styles.logo}>
        <AppLogo />
      </View>
      <Text role="heading" variant="heading" color="onGradient" isCentered>
        {t('appName')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    marginBottom: -radii.card,
    paddingTop: spacing.xxl,
    paddingBottom: radii.card + spacing.xxl,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.headerGradient[1],
    overflow: 'hidden',
  },
  circle: {
    position: 'absolute',
    borderRadius: radii.round,
    backgroundColor: colors.headerHighlight,
  },
  leftCircle: { top: spacing.sm, left: -70, width: 170, height: 170 },
  rightCircle: { bottom: -110, right: -80, width: 270, height: 270 },
  logo: {
    borderRadius: 32,
    backgroundColor: colors.headerCard,
  },
}));
