import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressPill, useAnnouncement } from '../../shared/ui';

const STAGES = ['reading', 'checking', 'comparing'] as const;
export type ImportStage = (typeof STAGES)[number];

type Props = { stage: ImportStage };

export function ImportProgress({ stage }: Props): ReactElement {
  const { t } = useTranslation('backup');
  const title = t(`import.stage.${stage}`);
  const step = STAGES.indexOf(stage) + 1;
  useAnnouncement(title);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={title}
      aria-valuemin={0}
      aria-valuemax={STAGES.length}
      aria-valuenow={step}
    >
      <ProgressPill
        icon="file-text"
        tone="accent"
        title={title}
        value={t('import.step', { step, stepCount: STAGES.length })}
        progress={step / (STAGES.length + 1)}
      />
    </View>
  );
}
