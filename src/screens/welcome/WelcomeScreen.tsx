import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  selectProfiles,
  settingsChanged,
  useAppDispatch,
  useAppSelector,
} from '../../features/store';
import {
  createStyles,
  radii,
  SCREEN_GUTTER,
  spacing,
} from '../../shared/theme';
import {
  Button,
  Fill,
  IconBadge,
  Notice,
  Row,
  Screen,
  Text,
} from '../../shared/ui';
import { ImportButton } from '../../widgets/backup/ImportButton';
import { TemperatureUnitControl } from '../../widgets/common/UnitControls';
import { StorageNotice } from '../../widgets/storage/StorageNotice';
import { WelcomeHero } from '../../widgets/welcome/WelcomeHero';

const BENEFITS = [
  { icon: 'scale', textKey: 'benefit.dose' },
  { icon: 'clock', textKey: 'benefit.timing' },
  { icon: 'lock', textKey: 'benefit.privacy' },
] as const;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('welcome');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const profileCount = useAppSelector(state => selectProfiles(state).length);

  return (
    <Screen hasGradient>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <WelcomeHero />
        <View
          style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}
        >
          <StorageNotice />
          {BENEFITS.map(({ icon, textKey }) => (
            <Row key={icon} gap={spacing.md} style={styles.inset}>
              <IconBadge icon={icon} />
              <Text variant="body">{t(textKey)}</Text>
            </Row>
          ))}
          <Notice message={t('disclaimer')} />
          <Row stacking="start" style={styles.unitRow}>
            <Fill>
              <Text variant="body">{t('temperatureUnit')}</Text>
            </Fill>
            <TemperatureUnitControl label={t('temperatureUnit')} />
          </Row>
          <Button
            title={t('accept')}
            onPress={() =>
              dispatch(settingsChanged({ disclaimerAccepted: true }))
            }
          />
          {profileCount === 0 ? (
            <ImportButton variant="plain" title={t('import')} />
          ) : (
            <Notice
              tone="success"
              icon="circle-check"
              message={t('imported', { count: profileCount })}
            />
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  panel: {
    gap: spacing.md,
    paddingTop: spacing.xxl,
    paddingHorizontal: SCREEN_GUTTER,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  inset: { paddingHorizontal: spacing.md },
  unitRow: { paddingLeft: spacing.md, paddingBottom: spacing.md },
}));
