import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ADULT_RULES } from '../../features/dosing';
import { useSettings } from '../../features/store';
import { DRUGS } from '../../shared/schemas';
import {
  BackHeader,
  Notice,
  Screen,
  ScreenScroll,
  SectionLabel,
} from '../../shared/ui';
import { DrugRulesCard } from '../../widgets/guidance/DrugRulesCard';
import { Footnote } from '../../widgets/guidance/Footnote';
import { formatRuleWeight } from '../../widgets/guidance/formatRules';
import { GuidanceCard } from '../../widgets/guidance/GuidanceCard';
import { SourceList } from '../../widgets/guidance/SourceList';

/** The text of an item is at `guidance:rules.<id>`. */
const SECTIONS = [
  {
    id: 'checks',
    tone: 'warning',
    items: [
      { id: 'pack', icon: 'file-text' },
      { id: 'remedies', icon: 'pill' },
      { id: 'conditions', icon: 'stethoscope' },
    ],
  },
  {
    id: 'method',
    tone: 'accent',
    items: [
      { id: 'window', icon: 'clock' },
      { id: 'separate', icon: 'arrow-right-left' },
      { id: 'rounding', icon: 'droplets' },
      { id: 'adults', icon: 'scale' },
    ],
  },
] as const;

export function DoseRulesScreen(): ReactElement {
  const { t } = useTranslation('guidance', { keyPrefix: 'rules' });
  const { weightUnit } = useSettings();
  const values = {
    adultAgeYears: ADULT_RULES.minAgeYears,
    adultWeight: formatRuleWeight(ADULT_RULES.minWeightKg, weightUnit),
    choiceWeight: formatRuleWeight(ADULT_RULES.choiceBelowWeightKg, weightUnit),
  };

  return (
    <Screen header={<BackHeader title={t('title')} />}>
      <ScreenScroll>
        <Notice
          title={t('unreviewed.title')}
          message={t('unreviewed.message')}
        />
        {DRUGS.map(drug => (
          <DrugRulesCard key={drug} drug={drug} />
        ))}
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
        <SectionLabel>{t('section.sources')}</SectionLabel>
        <SourceList />
        <Footnote>{t('sourcesNote')}</Footnote>
      </ScreenScroll>
    </Screen>
  );
}
