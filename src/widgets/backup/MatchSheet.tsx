import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type ProfilePair,
  useDeviceLocale,
  useSettings,
} from '../../features/store';
import { formatDate } from '../../shared/datetime';
import { formatWeight } from '../../shared/format';
import { Button, PersonBadge, PromptSheet } from '../../shared/ui';
import { BadgeRow } from './BadgeRow';
import { OutlinedCard } from './OutlinedCard';

const SIDES = ['local', 'incoming'] as const;

type Props = { pair: ProfilePair; onAnswer: (isSamePerson: boolean) => void };

export function MatchSheet({ pair, onAnswer }: Props): ReactElement {
  const { t } = useTranslation('backup');
  const locale = useDeviceLocale();
  const { weightUnit } = useSettings();
  return (
    <PromptSheet
      icon="users"
      tone="accent"
      title={t('match.title', { name: pair.local.name })}
      message={t('match.message', { name: pair.incoming.name })}
      buttons={
        <>
          <Button title={t('match.same')} onPress={() => onAnswer(true)} />
          <Button
            variant="secondary"
            title={t('match.different')}
            onPress={() => onAnswer(false)}
          />
        </>
      }
    >
      <OutlinedCard>
        {SIDES.map(side => (
          <BadgeRow
            key={side}
            badge={<PersonBadge profile={pair[side]} />}
            title={t(`match.${side}`)}
            descriptions={[
              t('match.details', {
                name: pair[side].name,
                birthDate: formatDate(pair[side].birthDate, 'medium', locale),
                weight: formatWeight(pair[side].weightKg, weightUnit),
              }),
            ]}
          />
        ))}
      </OutlinedCard>
    </PromptSheet>
  );
}
