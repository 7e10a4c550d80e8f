import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findEntryErrors, hasErrors } from '../../features/entryForm';
import {
  deleteTemperature,
  editTemperature,
  logTemperature,
  selectLatestTemperature,
  selectNowMs,
  selectProfileById,
  selectSettings,
  useAppSelector,
  useDeviceLocale,
  useNowMs,
} from '../../features/store';
import { formatTemperature } from '../../features/temperature';
import {
  createTemperatureDraft,
  parseDraftReading,
} from '../../features/temperatureForm';
import { getAgeInMonths, getLocalDate } from '../../shared/datetime';
import type { TemperatureEntry } from '../../shared/schemas';
import { useTheme } from '../../shared/theme';
import { EditActions } from '../entry/EditActions';
import { EntrySheetLayout } from '../entry/EntrySheetLayout';
import { TimeAndNoteFields } from '../entry/TimeAndNoteFields';
import { useEntryForm } from '../entry/useEntryForm';
import { ReadingInput } from './ReadingInput';

export type TemperatureSheetRequest = {
  profileId: string;
  entry?: TemperatureEntry;
};

type Props = TemperatureSheetRequest & { onDone: () => void };

export function TemperatureSheet({
  profileId,
  entry,
  onDone,
}: Props): ReactElement | null {
  const { t } = useTranslation(['temperature', 'common']);
  const form = useEntryForm({
    createDraft: state =>
      createTemperatureDraft(profileId, selectSettings(state).tempUnit, entry),
    onDone,
  });
  const { draft, initialDraft, submitCount, updateDraft } = form;
  const { isLargeText } = useTheme();
  const nowMs = useNowMs();
  const locale = useDeviceLocale();
  const profile = useAppSelector(state =>
    selectProfileById(state, draft.profileId),
  );
  const lastReading = useAppSelector(
    state => entry ?? selectLatestTemperature(state, profileId),
  );
  if (!profile) {
    return null;
  }

  const { name } = profile;
  const result = parseDraftReading(draft, entry);
  const { reading } = result;
  const errors = findEntryErrors(draft, initialDraft, {
    profile,
    nowMs,
    locale,
  });
  const localDate = getLocalDate(draft.timeMs ?? nowMs, locale.timeZone);

  function saveReading(): void {
    const state = form.beginSubmit();
    if (!state || !reading || hasErrors(errors)) {
      return;
    }
    const input = {
      ...reading,
      profileId: draft.profileId,
      takenAtMs: draft.timeMs ?? selectNowMs(state),
      note: draft.note,
    };
    if (!entry) {
      const temperature = formatTemperature(reading, initialDraft.unit);
      const message = t('sheet.logged', { temperature, name });
      form.commitChange(logTemperature(input), message);
    } else {
      const message = t('sheet.updated', { name });
      form.commitChange(editTemperature(entry, input), message);
    }
  }

  return (
    <EntrySheetLayout
      title={t('sheet.title', { name })}
      profile={profile}
      saveTitle={t('common:save')}
      hasUnsavedChanges={form.hasUnsavedChanges}
      isFullHeight={isLargeText}
      onSave={saveReading}
    >
      <ReadingInput
        {...{ draft, result, submitCount }}
        lastReading={lastReading ?? null}
        ageInMonths={getAgeInMonths(profile.birthDate, localDate)}
        onChange={updateDraft}
      />
      <TimeAndNoteFields
        {...{ form, errors }}
        timeLabel={t('sheet.timeLabel')}
        isTimeLabelHidden
      />
      {entry && (
        <EditActions
          ownerId={profileId}
          profile={profile}
          deleteLabel={t('sheet.deleteLabel')}
          onMove={movedToId => updateDraft({ profileId: movedToId })}
          onDelete={ownerName =>
            form.commitChange(
              deleteTemperature(entry),
              t('sheet.deleted', { name: ownerName }),
            )
          }
        />
      )}
    </EntrySheetLayout>
  );
}
