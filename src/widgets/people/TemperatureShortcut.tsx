import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSettings } from '../../features/store';
import {
  formatTemperature,
  getTemperatureBand,
} from '../../features/temperature';
import type { Profile, TemperatureEntry } from '../../shared/schemas';
import { useTheme } from '../../shared/theme';
import { Tag, Touchable } from '../../shared/ui';
import { TONE_BY_BAND } from '../common/temperatureBands';
import { useEntrySheets } from '../entry/useEntrySheets';

type Props = { profile: Profile; latest: TemperatureEntry | undefined };

/** Shows the latest reading on a person's card, and opens Log Temperature. */
export function TemperatureShortcut({ profile, latest }: Props): ReactElement {
  const { t } = useTranslation(['people', 'temperature']);
  const { tempUnit, feverThresholdC } = useSettings();
  const { isNarrow } = useTheme();
  const { openTemperatureSheet } = useEntrySheets();
  const action = t('card.logTemperatureLabel', { name: profile.name });
  const band = latest && getTemperatureBand(latest.celsius, feverThresholdC);
  const reading =
    band &&
    `${formatTemperature(latest, tempUnit)} · ${t(`temperature:band.${band}`)}`;

  return (
    <Touchable
      label={
        reading ? t('card.latestReadingLabel', { action, reading }) : action
      }
      onPress={() => openTemperatureSheet({ profileId: profile.id })}
      style={styles.shortcut}
    >
      <Tag
        icon={reading && isNarrow ? undefined : 'thermometer'}
        tone={band ? TONE_BY_BAND[band] : 'accent'}
        title={reading ?? t('card.logTemperature')}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcut: { justifyContent: 'center', maxWidth: '100%' },
});
