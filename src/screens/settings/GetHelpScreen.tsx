import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, Screen, ScreenScroll } from '../../shared/ui';
import { HelpGuide } from '../../widgets/guidance/HelpGuide';

export function GetHelpScreen(): ReactElement {
  const { t } = useTranslation('guidance');
  return (
    <Screen header={<BackHeader title={t('help.title')} />}>
      <ScreenScroll>
        <HelpGuide />
      </ScreenScroll>
    </Screen>
  );
}
