import type { ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  changeWeightText,
  changeWeightUnit,
  parseWeight,
  type ProfileFormValues,
} from '../../features/profileForm';
import { useDeviceLocale, useLocalDate } from '../../features/store';
import { formatAge, formatDate } from '../../shared/datetime';
import { formatWeight } from '../../shared/format';
import {
  Card,
  PersonBadge,
  SelectField,
  TextField,
  useDateTimePicker,
} from '../../shared/ui';
import { WeightUnitControl } from '../common/UnitControls';

function BirthDateField(): ReactElement {
  const { t } = useTranslation('profile');
  const locale = useDeviceLocale();
  const today = useLocalDate();
  const pickDateTime = useDateTimePicker();
  const { submitCount } = useFormState();
  const { field, fieldState } = useController<ProfileFormValues, 'birthDate'>({
    name: 'birthDate',
  });
  const birthDate = field.value;

  async function pickBirthDate(): Promise<void> {
    const picked = await pickDateTime(t('birthDate'), {
      mode: 'date',
      value: { date: birthDate || today, time: '12:00' },
      maxDate: today,
      uses24HourClock: locale.uses24HourClock,
    });
    if (picked) {
      field.onChange(picked.date);
    }
  }

  return (
    <SelectField
      label={t('birthDate')}
      placeholder={t('birthDatePlaceholder')}
      value={birthDate ? formatDate(birthDate, 'long', locale) : null}
      suffix={
        birthDate && birthDate <= today
          ? formatAge(birthDate, today)
          : undefined
      }
      error={fieldState.error?.message}
      submitCount={submitCount}
      onPress={pickBirthDate}
    />
  );
}

function WeightField(): ReactElement {
  const { t } = useTranslation('profile');
  const { submitCount } = useFormState();
  const { field, fieldState } = useController<ProfileFormValues, 'weight'>({
    name: 'weight',
  });
  const input = field.value;
  const { weightKg } = parseWeight(input);
  const otherUnit = input.unit === 'kg' ? 'lb' : 'kg';

  return (
    <TextField
      label={t('weight')}
      inputMode="decimal"
      value={input.text}
      suffix={weightKg === null ? undefined : formatWeight(weightKg, otherUnit)}
      error={fieldState.error?.message}
      submitCount={submitCount}
      onChangeText={text => field.onChange(changeWeightText(input, text))}
      accessory={
        <WeightUnitControl
          label={t('weightUnit')}
          value={input.unit}
          onChange={unit => field.onChange(changeWeightUnit(input, unit))}
        />
      }
    />
  );
}

type Props = { badgeIndex: number };

/** The profile form's name, birth date and weight. */
export function IdentityCard({ badgeIndex }: Props): ReactElement {
  const { t } = useTranslation('profile');
  const { submitCount } = useFormState();
  const { field, fieldState } = useController<ProfileFormValues, 'name'>({
    name: 'name',
  });

  return (
    <Card>
      <View style={styles.badge}>
        <PersonBadge
          profile={{ name: field.value.trim() || '?', badgeIndex }}
          size={72}
        />
      </View>
      <TextField
        label={t('name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        value={field.value}
        error={fieldState.error?.message}
        submitCount={submitCount}
        onChangeText={field.onChange}
      />
      <BirthDateField />
      <WeightField />
    </Card>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center' } });
