import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdviceSeverity } from '../../features/temperature';
import { Button, Notice, SheetLayout, useSheets } from '../../shared/ui';
import { HelpGuide } from './HelpGuide';

type Props = { message: string; severity: AdviceSeverity };

function HelpSheet(): ReactElement {
  const { t } = useTranslation('guidance');
  return (
    <SheetLayout title={t('help.title')}>
      <HelpGuide />
    </SheetLayout>
  );
}

/** Medical advice, with a button that opens "When to get help". It works in a sheet too. */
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
