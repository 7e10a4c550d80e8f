import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DRUG_RULES } from '../../features/dosing';
import { useDeviceLocale, useSettings } from '../../features/store';
import { ADVICE_RULES } from '../../features/temperature';
import { formatDuration, HOUR_MS } from '../../shared/datetime';
import { formatDrugName, formatMg } from '../../shared/format';
import type { Drug } from '../../shared/schemas';
import { spacing, useTheme } from '../../shared/theme';
import { Card, DrugBadge, Fill, Row, Text } from '../../shared/ui';
import { FigureTiles } from './FigureTiles';
import { formatDays, formatRuleWeight } from './formatRules';

const EXAMPLE_WEIGHT_KG = 16;

type Props = { drug: Drug };

/** The limits of `drug`, from the table that the calculation uses. */
export function DrugRulesCard({ drug }: Props): ReactElement {
  const { t } = useTranslation('guidance', { keyPrefix: 'rules.drug' });
  const { isLargeText } = useTheme();
  const { region } = useDeviceLocale();
  const { weightUnit } = useSettings();
  const rules = DRUG_RULES[drug];

  const example = t('example', {
    weight: formatRuleWeight(EXAMPLE_WEIGHT_KG, weightUnit),
    dose: formatMg(EXAMPLE_WEIGHT_KG * rules.singleMgPerKg),
  });
  const figures = [
    { value: formatMg(rules.singleMgPerKg), label: t('perKg') },
    {
      value: formatDuration(rules.intervalHours * HOUR_MS),
      label: t('interval'),
    },
    {
      value: t('doseCount', { count: rules.dailyMaxCount }),
      label: t('count'),
    },
  ];
  const facts = [
    { label: t('adultDose'), value: formatMg(rules.adultSingleMg) },
    {
      label: t('dailyLimit'),
      value: t('dailyLimitValue', {
        mgPerKg: formatMg(rules.dailyMgPerKg),
        max: formatMg(rules.adultDailyMg),
      }),
    },
    {
      label: t('minimum'),
      value: t('minimumValue', {
        months: rules.minAgeMonths,
        weight: formatRuleWeight(rules.minWeightKg, weightUnit),
      }),
    },
    {
      label: t('duration'),
      value: t(`durationValue.${drug}`, {
        duration: formatDays(ADVICE_RULES.dosingMaxDays),
        infantDuration: formatDays(ADVICE_RULES.infantIbuprofenMaxDays),
        infantMonths: ADVICE_RULES.infantBelowMonths,
      }),
    },
  ];

  return (
    <Card>
      <Row gap={spacing.md}>
        {!isLargeText && <DrugBadge drug={drug} />}
        <Fill>
          <Text role="heading" variant="title">
            {formatDrugName(drug, region)}
          </Text>
          <Text color="textSecondary">{example}</Text>
        </Fill>
      </Row>
      <FigureTiles
        figures={figures.map(figure => ({ ...figure, tone: drug }))}
      />
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={styles.fact}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="body">{value}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { paddingHorizontal: spacing.xs },
});
