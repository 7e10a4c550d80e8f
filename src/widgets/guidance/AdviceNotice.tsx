import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdviceSeverity } from '../../features/temperature';
import { Button, Notice, useSheets } from '../../shared/ui';
import { HelpSheet } from './HelpSheet';

type Props = { message: string; severity: AdviceSeverity };

/** Medical advice, with a button that opens "When to get help". */
export function AdviceNotice({ message, severity }: Props): ReactElement {
  const { t } = useTranslation('guidance');
  const { openSheet } = useSheets();

  function openHelpSheet(): void {
    openSheet(() => <HelpSheet />);
  }

  return (
    <Notice
      isAnnounced
      tone="warning"
      isUrgent={severity === 'urgent'}
      message={message}
      actions={
        <Button
          variant="surface"
          icon="heart-pulse"
          title={t('help.title')}
          onPress={openHelpSheet}
        />
      }
    />
  );
}
