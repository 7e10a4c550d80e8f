import type { ReactElement, ReactNode } from 'react';

import type { Profile } from '../../shared/schemas';
import { Button, PersonBadge, SheetLayout } from '../../shared/ui';
import { useAgeAndWeight } from '../common/useAgeAndWeight';

type Props = {
  title: string;
  profile: Profile;
  saveTitle: string;
  hasUnsavedChanges: boolean;
  isFullHeight?: boolean;
  onSave: () => void;
  children: ReactNode;
};

/** A sheet that names the person at the top and has Save at the bottom. */
export function EntrySheetLayout({
  profile,
  saveTitle,
  onSave,
  ...layoutProps
}: Props): ReactElement {
  return (
    <SheetLayout
      {...layoutProps}
      subtitle={useAgeAndWeight(profile)}
      leading={<PersonBadge profile={profile} />}
      footer={<Button title={saveTitle} onPress={onSave} />}
    />
  );
}
