import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MedicationState } from './useMedicationState';
import {
  selectNowMs,
  useAppSelector,
  useDeviceLocale,
} from '../../features/store';
import { formatTimeWithDay } from '../../shared/datetime';
import type { Drug } from '../../shared/schemas';
import { createStyles, radii, useTheme } from '../../shared/theme';
import { Fill, Row, Text } from '../../shared/ui';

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
  const { windowDoseCount: used, lastDoseAtMs } = status;
  const max = status.limits.dailyMaxCount;
  const lastDose = useAppSelector(state =>
    lastDoseAtMs === null
      ? t('tile.noDose')
      : t('tile.lastDose', {
          time: formatTimeWithDay(lastDoseAtMs, selectNowMs(state), locale),
        }),
  );
  const isAtLimit = availability === 'atLimit';
  const usedMark = {
    backgroundColor: colors.tones[isAtLimit ? 'high' : drug].text,
  };

  return (
    <Fill
      accessible
      role="group"
      aria-label={`${t('spoken.count', { used, max })}. ${lastDose}`}
    >
      {/* A count out of a maximum would suggest that doses remain. */}
      {availability !== 'notSuitable' && (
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
