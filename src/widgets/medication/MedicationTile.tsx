import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  selectPreselectedProduct,
  useAppSelector,
  useDeviceLocale,
  useSettings,
} from '../../features/store';
import { formatDrugName, formatInlineDrugName } from '../../shared/format';
import type { Drug, Profile } from '../../shared/schemas';
import { createStyles, spacing, useTheme } from '../../shared/theme';
import {
  Button,
  Card,
  DrugBadge,
  Notice,
  ProgressPill,
  Row,
  Text,
} from '../../shared/ui';
import { WaitPill } from '../common/WaitPill';
import { useEntrySheets } from '../entry/useEntrySheets';
import { ReminderBell } from '../reminders/ReminderBell';
import { describeDoseAmount } from './describeDoseAmount';
import { DoseCounter } from './DoseCounter';
import { type MedicationState, useMedicationState } from './useMedicationState';

function AvailabilityPill({
  status,
  availability,
  tone,
}: MedicationState): ReactElement {
  const { t } = useTranslation('dashboard');
  switch (availability) {
    case 'waiting':
    case 'atLimit':
      return (
        <WaitPill
          lastDoseAtMs={status.lastDoseAtMs!}
          nextAllowedAtMs={status.nextAllowedAtMs!}
          tone={tone}
        />
      );
    case 'allowed':
    case 'unused':
      return (
        <ProgressPill
          icon="circle-check"
          tone="success"
          title={t('tile.allowed')}
        />
      );
    case 'notSuitable':
      return (
        <ProgressPill icon="ban" tone={tone} title={t('tile.notSuitable')} />
      );
    default:
      return (
        <ProgressPill
          icon="triangle-alert"
          tone={tone}
          title={t(`availability.${availability}`)}
        />
      );
  }
}

type Props = { profile: Profile; drug: Drug };

export function MedicationTile({ profile, drug }: Props): ReactElement | null {
  const { t } = useTranslation('dashboard');
  const styles = useStyles();
  const { isLargeText, isNarrow } = useTheme();
  const { region } = useDeviceLocale();
  const { weightUnit } = useSettings();
  const { openDoseSheet } = useEntrySheets();
  const product = useAppSelector(state =>
    selectPreselectedProduct(state, profile.id, drug),
  );
  const state = useMedicationState(profile.id, drug);
  if (!state) {
    return null;
  }

  const { status, availability, spokenAvailability } = state;
  const drugName = formatDrugName(drug, region);
  const { amount, mg, caption, isStrengthTooHigh } = describeDoseAmount(
    drug,
    status,
    product,
    weightUnit,
  );
  const isAllowed = availability === 'allowed' || availability === 'unused';
  const spokenAmount = [amount, mg, caption].filter(Boolean).join(', ');

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="group"
        aria-label={`${drugName}, ${spokenAvailability}. ${spokenAmount}.`}
        style={styles.summary}
      >
        <Row
          gap={isLargeText ? spacing.xs : spacing.md}
          stacking="start"
          wraps={!isLargeText}
        >
          {!isNarrow && <DrugBadge drug={drug} />}
          <View style={styles.names}>
            <Text variant="title">{drugName}</Text>
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          </View>
          {amount && (
            <View style={styles.amount}>
              <Text variant="heading" style={styles.amountText}>
                {amount}
              </Text>
              {mg && (
                <Text variant="caption" color="textSecondary">
                  {mg}
                </Text>
              )}
            </View>
          )}
        </Row>
        <AvailabilityPill {...state} />
      </View>
      {isStrengthTooHigh && (
        <Notice
          tone="warning"
          message={t('tile.strengthTooHigh', { name: profile.name })}
        />
      )}
      <Row gap={isLargeText ? spacing.md : spacing.xs} stacking="stretch">
        <DoseCounter drug={drug} status={status} availability={availability} />
        <Row gap={spacing.xs}>
          <ReminderBell profileId={profile.id} drug={drug} />
          <Button
            variant={isAllowed && !isStrengthTooHigh ? 'primary' : 'secondary'}
            title={t('tile.logDose')}
            label={t('tile.logDoseLabel', {
              drug: formatInlineDrugName(drug, region),
            })}
            onPress={() => openDoseSheet({ profileId: profile.id, drug })}
            style={styles.button}
          />
        </Row>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  card: { gap: spacing.sm, paddingVertical: 14 },
  summary: { gap: spacing.sm },
  names: isLargeText ? { maxWidth: '100%' } : { flexGrow: 1, flexBasis: 152 },
  amount: isLargeText
    ? { maxWidth: '100%' }
    : { alignItems: 'flex-end', marginLeft: 'auto' },
  amountText: { textAlign: isLargeText ? 'left' : 'right' },
  button: isLargeText ? { flex: 1 } : {},
}));
