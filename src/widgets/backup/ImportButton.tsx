import type { ReactElement } from 'react';

import { Button, type ButtonVariant } from '../../shared/ui';
import { ImportProgress } from './ImportProgress';
import { useBackupImport } from './useBackupImport';

type Props = { title: string; variant: ButtonVariant };

/** Starts an import, and shows its progress in its own place. */
export function ImportButton(props: Props): ReactElement {
  const { stage, startImport } = useBackupImport();
  return stage ? (
    <ImportProgress stage={stage} />
  ) : (
    <Button {...props} icon="download" onPress={startImport} />
  );
}
