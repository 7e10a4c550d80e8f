import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  createProfileFormValues,
  createProfileResolver,
  type ProfileFormFields,
} from '../../features/profileForm';
import {
  deleteProfile,
  selectNextBadgeIndex,
  selectProfiles,
  useAppSelector,
  useAppStore,
  useLocalDate,
  useSettings,
} from '../../features/store';
import type { PeopleScreenProps } from '../../shared/navigation';
import {
  BackHeader,
  Button,
  Screen,
  ScreenScroll,
  useConfirm,
  useDiscardConfirmation,
  useToasts,
} from '../../shared/ui';
import { useScreenProfile } from '../../widgets/common/useScreenProfile';
import { ExcludedDrugsCard } from '../../widgets/profile/ExcludedDrugsCard';
import { IdentityCard } from '../../widgets/profile/IdentityCard';
import { LimitsCard } from '../../widgets/profile/LimitsCard';
import { useSaveProfile } from '../../widgets/profile/useSaveProfile';

export function ProfileFormScreen({
  navigation,
  route,
}: PeopleScreenProps<'ProfileForm'>): ReactElement {
  const { profileId } = route.params;
  const { t } = useTranslation(['profile', 'common']);
  const store = useAppStore();
  const profile = useScreenProfile(profileId);
  const otherProfiles = useAppSelector(selectProfiles).filter(
    ({ id }) => id !== profileId,
  );
  const [badgeIndex] = useState(
    () => profile?.badgeIndex ?? selectNextBadgeIndex(store.getState()),
  );
  const saveProfile = useSaveProfile(profile);
  const confirm = useConfirm();
  const confirmDiscard = useDiscardConfirmation();
  const { showToast } = useToasts();
  /** True from the press of Save or Delete, unless that is abandoned. It stops a second save and the discard question. */
  const isFinishingRef = useRef(false);

  const form = useForm({
    defaultValues: createProfileFormValues(profile, useSettings().weightUnit),
    resolver: createProfileResolver(useLocalDate(), otherProfiles),
  });

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    if (isFinishingRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  async function handleSave(fields: ProfileFormFields): Promise<void> {
    if (isFinishingRef.current) {
      return;
    }
    isFinishingRef.current = true;
    if (await saveProfile(fields, form.getValues('weight').unit)) {
      navigation.popToTop();
    } else {
      isFinishingRef.current = false;
    }
  }

  async function handleDelete(id: string, name: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('delete.title', { name }),
      message: t('delete.message', { name }),
      confirmTitle: t('common:delete'),
    });
    if (isConfirmed) {
      isFinishingRef.current = true;
      navigation.popToTop();
      store.dispatch(deleteProfile(id));
      showToast({ message: t('delete.done', { name }) });
    }
  }

  return (
    <Screen
      header={<BackHeader title={t(profileId ? 'editTitle' : 'addTitle')} />}
    >
      <ScreenScroll
        footer={
          <Button
            title={t('common:save')}
            onPress={form.handleSubmit(handleSave, Keyboard.dismiss)}
          />
        }
      >
        <FormProvider {...form}>
          <IdentityCard badgeIndex={badgeIndex} />
          <LimitsCard />
          <ExcludedDrugsCard />
        </FormProvider>
        {profile && (
          <Button
            variant="danger"
            icon="trash-2"
            title={t('delete.button')}
            onPress={() => handleDelete(profile.id, profile.name)}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
