import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type DateRange, formatPeriodOption } from '../../features/report';
import { useDeviceLocale, useLocalDate } from '../../features/store';
import { formatDate } from '../../shared/datetime';
import type { Episode, Profile } from '../../shared/schemas';
import { createStyles, spacing, useTheme } from '../../shared/theme';
import {
  Row,
  SegmentedControl,
  SelectField,
  useDateTimePicker,
} from '../../shared/ui';
import { usePersonPicker } from '../common/usePersonPicker';
import { useEpisodePicker } from './useEpisodePicker';
import type { ReportSelection } from './useReportSelection';

/** Narrower fields wrap their text, so they move to their own line. */
const MIN_FIELD_WIDTH = 170;
const PERSON_FIELD_WIDTH = 140;

type Props = { profile: Profile; selection: ReportSelection };

type EpisodeFieldProps = {
  episode: Episode;
  onChange: (episodeId: string) => void;
};

type DateFieldProps = { bound: keyof DateRange; selection: ReportSelection };

function EpisodeField({ episode, onChange }: EpisodeFieldProps): ReactElement {
  const { t } = useTranslation('report');
  const today = useLocalDate();
  const locale = useDeviceLocale();
  const pickEpisode = useEpisodePicker();

  async function changeEpisode(): Promise<void> {
    const episodeId = await pickEpisode(episode);
    if (episodeId) {
      onChange(episodeId);
    }
  }

  return (
    <SelectField
      isOnCanvas
      label={t('episode')}
      isLabelHidden
      value={formatPeriodOption({ kind: 'episode', episode }, today, locale)}
      onPress={changeEpisode}
    />
  );
}

function DateField({ bound, selection }: DateFieldProps): ReactElement {
  const { t } = useTranslation('report');
  const styles = useStyles();
  const today = useLocalDate();
  const locale = useDeviceLocale();
  const pickDateTime = useDateTimePicker();
  const { range, isRangeReversed, updateChoice } = selection;
  const hasError = bound === 'endDate' && isRangeReversed;

  async function changeDate(): Promise<void> {
    const picked = await pickDateTime(t(bound), {
      mode: 'date',
      value: { date: range[bound], time: '12:00' },
      maxDate: today,
      uses24HourClock: locale.uses24HourClock,
    });
    if (picked) {
      updateChoice({ range: { ...range, [bound]: picked.date } });
    }
  }

  return (
    <View style={styles.date}>
      <SelectField
        isOnCanvas
        label={t(bound)}
        value={formatDate(range[bound], 'medium', locale)}
        error={hasError ? t('endBeforeStart') : undefined}
        onPress={changeDate}
      />
    </View>
  );
}

/** The person, and either an episode or a date range. */
export function ReportControls({ profile, selection }: Props): ReactElement {
  const { t } = useTranslation('report');
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const pickPerson = usePersonPicker();
  const { mode, episode, updateChoice } = selection;

  async function changePerson(): Promise<void> {
    const profileId = await pickPerson({
      title: t('person'),
      selectedValue: profile.id,
    });
    if (profileId) {
      updateChoice({ profileId });
    }
  }

  return (
    <View style={styles.controls}>
      <Row stacking="stretch" wraps={!isLargeText}>
        <View style={styles.person}>
          <SelectField
            isOnCanvas
            label={t('person')}
            isLabelHidden
            value={profile.name}
            onPress={changePerson}
          />
        </View>
        <SegmentedControl
          label={t('mode.label')}
          segments={[
            { value: 'episode', title: t('mode.episode') },
            { value: 'dates', title: t('mode.dates') },
          ]}
          value={mode}
          style={styles.mode}
          onChange={value => updateChoice({ mode: value })}
        />
      </Row>
      {mode === 'episode' && episode && (
        <EpisodeField
          episode={episode}
          onChange={episodeId => updateChoice({ episodeId })}
        />
      )}
      {mode === 'dates' && (
        <Row wraps style={styles.dates}>
          <DateField bound="startDate" selection={selection} />
          <DateField bound="endDate" selection={selection} />
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  controls: { gap: spacing.sm },
  // Without a basis, Yoga gives a view with a growing child the whole line.
  person: isLargeText ? {} : { flexGrow: 1, flexBasis: PERSON_FIELD_WIDTH },
  mode: isLargeText ? {} : { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH },
  dates: { alignItems: 'flex-start' },
  date: { flexGrow: 1, flexBasis: isLargeText ? '100%' : MIN_FIELD_WIDTH },
}));
