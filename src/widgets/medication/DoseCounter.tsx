import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MedicationState } from './useMedicationState';
import {
  selectAreEarlierDosesUnknown,
  selectNowMs,
  useAppSelector,
  useDeviceLocale,
} from '../../features/store';
import { DAY_MS, formatTimeWithDay } from '../../shared/datetime';
import type { Drug } from '../../shared/schemas';
import { createStyles, radii, useTheme } from '../../shared/theme';
import { Fill, Row, Text } from '../../shared/ui';
import { useDayFormatter } from '../common/useDayFormatter';

/** An older dose shows its date alone. */
const MAX_AGE_WITH_TIME_MS = 2 * DAY_MS;

type Props = Pick<MedicationState, 'status' | 'availability'> & { drug: Drug };

/** "2/4 in 24 h" with one mark per permitted dose, and the time of the last dose. */
export function DoseCounter({
  drug,
  status,
  availability,
}: Props): ReactElement {
  const { t } = useTranslation('dashboard');
  const styles = useStyles();
  const { colors } = useTheme();
  const locale = useDeviceLocale();
  const formatDayOf = useDayFormatter();
  const { windowDoseCount: used, lastDoseAtMs } = status;
  const max = status.limits.dailyMaxCount;
  const areEarlierDosesUnknown = useAppSelector(selectAreEarlierDosesUnknown);
  const lastDose = useAppSelector(state => {
    if (lastDoseAtMs === null) {
      return t(areEarlierDosesUnknown ? 'tile.lastDoseUnknown' : 'tile.noDose');
    }
    const nowMs = selectNowMs(state);
    const time =
      nowMs - lastDoseAtMs > MAX_AGE_WITH_TIME_MS
        ? formatDayOf(lastDoseAtMs)
        : formatTimeWithDay(lastDoseAtMs, nowMs, locale);
    return t('tile.lastDose', { time });
  });
  const isAtLimit = availability === 'atLimit';
  const isCountKnown = !areEarlierDosesUnknown || isAtLimit;
  const minCount = !isCountKnown && used > 0 && t('tile.minCount', { used });
  const spokenCount = isCountKnown
    ? t('spoken.count', { used, max })
    : minCount;
  const usedMark = {
    backgroundColor: colors.tones[isAtLimit ? 'high' : drug].text,
  };

  return (
    <Fill
      accessible
      role="group"
      aria-label={[spokenCount, lastDose].filter(Boolean).join('. ')}
    >
      {/* A count out of a maximum would suggest that doses remain. */}
      {availability !== 'notSuitable' && isCountKnown && (
        <Row wraps gap={6} rowGap={0}>
          <Row gap={3}>
            {Array.from({ length: max }, (_, index) => (
              <View
                key={index}
                style={[styles.mark, index < used && usedMark]}
              />
            ))}
          </Row>
          <Text weight="semibold" isTabular>{`${used}/${max}`}</Text>
          {!isAtLimit && (
            <Text variant="caption" color="textSecondary">
              {t('tile.inWindow')}
            </Text>
          )}
        </Row>
      )}
      {minCount && <Text weight="semibold">{minCount}</Text>}
      {isAtLimit && (
        <Text variant="caption" weight="semibold" color="high">
          {t('tile.atLimit')}
        </Text>
      )}
      <Text variant="caption" color="textSecondary">
        {lastDose}
      </Text>
    </Fill>
  );
}

const useStyles = createStyles(({ colors }) => ({
  mark: {
    width: 14,
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.progressTrack,
  },
}));
