import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeviceLocale } from '../../features/store';
import { formatDrugName, formatInlineDrugName } from '../../shared/format';
import type { Drug, Profile } from '../../shared/schemas';
import { createStyles, radii, spacing, useTheme } from '../../shared/theme';
import { Icon, Row, Text, Touchable } from '../../shared/ui';
import { useEntrySheets } from '../entry/useEntrySheets';
import { useMedicationState } from './useMedicationState';

type Props = { profile: Profile; drug: Drug };

/** A drug's countdown on a person's card. It opens Log Dose. */
export function DrugPill({ profile, drug }: Props): ReactElement | null {
  const { t } = useTranslation(['dashboard', 'people']);
  const styles = useStyles();
  const { colors, isLargeText } = useTheme();
  const { region } = useDeviceLocale();
  const { openDoseSheet } = useEntrySheets();
  const state = useMedicationState(profile.id, drug);
  if (!state) {
    return null;
  }

  const { availability, tone, wait, spokenAvailability } = state;
  const action = t('people:card.logDoseLabel', {
    drug: formatInlineDrugName(drug, region),
    name: profile.name,
  });
  const isAtLimit = availability === 'atLimit';
  return (
    <Touchable
      label={`${action}, ${spokenAvailability}`}
      onPress={() => openDoseSheet({ profileId: profile.id, drug })}
      style={[styles.pill, { backgroundColor: colors.tones[tone].tint }]}
    >
      <Text variant="caption" color={tone}>
        {formatDrugName(drug, region)}
      </Text>
      <Row
        wraps
        gap={isLargeText ? spacing.sm : spacing.xs}
        rowGap={0}
        style={styles.status}
      >
        <Text weight="semibold" color={tone}>
          {t(`availability.${isAtLimit ? 'waiting' : availability}`, {
            duration: wait?.duration,
          })}
        </Text>
        {/* A grey pill would otherwise look like a label. */}
        {availability === 'unused' && (
          <View style={styles.addIcon}>
            <Icon name="plus" size={16} color="accent" />
          </View>
        )}
        {wait && (
          <Text variant="caption" color={tone}>
            {t('availability.time', { time: wait.time })}
          </Text>
        )}
      </Row>
      {isAtLimit && (
        <Text variant="caption" color={tone}>
          {t('tile.atLimit')}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  pill: {
    ...(!isLargeText && { flex: 1 }),
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.control,
  },
  addIcon: { alignSelf: 'center', marginLeft: 'auto' },
  status: { alignItems: 'baseline' },
}));
