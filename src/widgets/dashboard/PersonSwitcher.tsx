import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Profile } from '../../shared/schemas';
import { spacing } from '../../shared/theme';
import { Icon, Row, Text, Touchable } from '../../shared/ui';
import { useAgeAndWeight } from '../common/useAgeAndWeight';
import { usePersonPicker } from '../common/usePersonPicker';

type Props = { profile: Profile; onSwitch: (profileId: string) => void };

export function PersonSwitcher({ profile, onSwitch }: Props): ReactElement {
  const { t } = useTranslation('dashboard');
  const pickPerson = usePersonPicker();
  const ageAndWeight = useAgeAndWeight(profile);

  async function switchPerson(): Promise<void> {
    const profileId = await pickPerson({
      title: t('switchPerson'),
      selectedValue: profile.id,
    });
    if (profileId) {
      onSwitch(profileId);
    }
  }

  return (
    <Touchable
      label={t('switchPersonLabel', { name: profile.name, ageAndWeight })}
      onPress={switchPerson}
      style={styles.switcher}
    >
      <Row wraps gap={spacing.md} rowGap={0}>
        <Row gap={spacing.xs} style={styles.name}>
          <Text variant="title" color="onGradient">
            {profile.name}
          </Text>
          <Icon name="chevron-down" size={18} color="onGradient" />
        </Row>
        <Text color="onGradient">{ageAndWeight}</Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  switcher: { justifyContent: 'center' },
  name: { maxWidth: '100%' },
});
