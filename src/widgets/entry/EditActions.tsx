import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { selectProfiles, useAppSelector } from '../../features/store';
import type { Profile } from '../../shared/schemas';
import { Button, Notice, Row } from '../../shared/ui';
import { usePersonPicker } from '../common/usePersonPicker';

type Props = {
  /** The profile that the stored entry belongs to. */
  ownerId: string;
  /** The profile that the entry will be saved for. */
  profile: Profile;
  deleteLabel: string;
  onMove: (profileId: string) => void;
  onDelete: (ownerName: string) => void;
};

/** Moves an existing entry to another person, or deletes it. */
export function EditActions({
  ownerId,
  profile,
  deleteLabel,
  onMove,
  onDelete,
}: Props): ReactElement {
  const { t } = useTranslation(['entry', 'common']);
  const profiles = useAppSelector(selectProfiles);
  const pickPerson = usePersonPicker();
  const owner = profiles.find(({ id }) => id === ownerId) ?? profile;

  async function pickProfile(): Promise<void> {
    const profileId = await pickPerson({
      title: t('personPickerTitle'),
      selectedValue: profile.id,
    });
    if (profileId !== undefined) {
      onMove(profileId);
    }
  }

  return (
    <>
      {owner.id !== profile.id && (
        <Notice
          isAnnounced
          icon="arrow-right-left"
          message={t('moveNotice', {
            fromName: owner.name,
            toName: profile.name,
          })}
        />
      )}
      <Row stacking="stretch">
        {profiles.length > 1 && (
          <Button
            variant="secondary"
            icon="arrow-right-left"
            title={t('changePerson')}
            style={styles.button}
            onPress={pickProfile}
          />
        )}
        <Button
          variant="danger"
          icon="trash-2"
          title={t('common:delete')}
          label={deleteLabel}
          style={styles.button}
          onPress={() => onDelete(owner.name)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
