import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../features/store';
import {
  ADVICE_RULES,
  formatTemperature,
  NORMAL_BAND_MIN_CELSIUS,
  VERY_HIGH_BAND_MIN_CELSIUS,
} from '../../features/temperature';
import type { TemperatureUnit } from '../../shared/schemas';
import { EmergencyCard } from './EmergencyCard';
import { Footnote } from './Footnote';
import { formatDays } from './formatRules';
import { GuidanceCard } from './GuidanceCard';

/** Most urgent first. The text of an item is at `guidance:help.<id>`. */
const SECTIONS = [
  {
    id: 'ambulance',
    tone: 'danger',
    items: [
      { id: 'rash', icon: 'grip' },
      { id: 'breathing', icon: 'wind' },
      { id: 'waking', icon: 'bed' },
      { id: 'fit', icon: 'zap' },
      { id: 'skin', icon: 'hand' },
      { id: 'neck', icon: 'person-standing' },
    ],
  },
  {
    id: 'now',
    tone: 'high',
    items: [
      { id: 'youngInfant', icon: 'baby' },
      { id: 'veryHigh', icon: 'thermometer' },
      { id: 'low', icon: 'thermometer' },
      { id: 'dehydration', icon: 'droplets' },
      { id: 'overdose', icon: 'pill' },
    ],
  },
  {
    id: 'today',
    tone: 'warning',
    items: [
      { id: 'infant', icon: 'baby' },
      { id: 'longFever', icon: 'calendar' },
      { id: 'longDosing', icon: 'pill' },
      { id: 'worried', icon: 'stethoscope' },
    ],
  },
  {
    id: 'home',
    tone: 'success',
    items: [
      { id: 'distress', icon: 'smile' },
      { id: 'drinks', icon: 'glass-water' },
      { id: 'checking', icon: 'eye' },
    ],
  },
] as const;

/** The values that the texts interpolate, from the rules that trigger the advice. */
function formatRuleValues(
  unit: TemperatureUnit,
): Record<string, string | number> {
  const formatCelsius = (celsius: number): string =>
    formatTemperature({ celsius }, unit);
  return {
    youngInfantBelowMonths: ADVICE_RULES.youngInfantBelowMonths,
    infantBelowMonths: ADVICE_RULES.infantBelowMonths,
    feverMin: formatCelsius(ADVICE_RULES.feverMinCelsius),
    youngInfantLowBelow: formatCelsius(ADVICE_RULES.youngInfantLowBelowCelsius),
    infantHighMin: formatCelsius(ADVICE_RULES.infantHighMinCelsius),
    normalMin: formatCelsius(NORMAL_BAND_MIN_CELSIUS),
    veryHighMin: formatCelsius(VERY_HIGH_BAND_MIN_CELSIUS),
    feverMinDuration: formatDays(ADVICE_RULES.feverMinDays),
    dosingMaxDuration: formatDays(ADVICE_RULES.dosingMaxDays),
    infantIbuprofenMaxDuration: formatDays(ADVICE_RULES.infantIbuprofenMaxDays),
  };
}

/** The content of "When to get help", for the screen and the sheet. */
export function HelpGuide(): ReactElement {
  const { t } = useTranslation('guidance', { keyPrefix: 'help' });
  const values = formatRuleValues(useSettings().tempUnit);
  return (
    <>
      <EmergencyCard />
      {SECTIONS.map(section => (
        <GuidanceCard
          key={section.id}
          title={t(`section.${section.id}`)}
          tone={section.tone}
          items={section.items.map(({ id, icon }) => ({
            icon,
            title: t(`${id}.title`, values),
            description: t(`${id}.description`, values),
          }))}
        />
      ))}
      <Footnote>{t('disclaimer')}</Footnote>
    </>
  );
}
