import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetLayout } from '../../shared/ui';
import { HelpGuide } from './HelpGuide';

type Props = {
  /** Shown above the guide. */
  children?: ReactNode;
};

export function HelpSheet({ children }: Props): ReactElement {
  const { t } = useTranslation('guidance');
  return (
    <SheetLayout title={t('help.title')}>
      {children}
      <HelpGuide />
    </SheetLayout>
  );
}
