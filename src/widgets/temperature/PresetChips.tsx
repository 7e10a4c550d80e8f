import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getPresetTemperatures,
  type TemperatureReading,
} from '../../features/temperature';
import type { TemperatureUnit } from '../../shared/schemas';
import { createStyles, spacing } from '../../shared/theme';
import { Chip, Row } from '../../shared/ui';

type Props = {
  lastReading: TemperatureReading | null;
  unit: TemperatureUnit;
  text: string;
  onSelect: (text: string) => void;
};

export function PresetChips({
  lastReading,
  unit,
  text,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation('temperature');
  const styles = useStyles();
  return (
    <Row wraps gap={6} role="radiogroup" aria-label={t('sheet.presets')}>
      {getPresetTemperatures(lastReading, unit).map(preset => {
        const value = preset.toFixed(1);
        return (
          <Chip
            key={value}
            title={value}
            label={t(`value.${unit}`, { value })}
            isSelected={Number(text) === preset}
            style={styles.chip}
            onPress={() => onSelect(value)}
          />
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  chip: {
    flexGrow: 1,
    flexBasis: isLargeText ? 'auto' : 0,
    paddingHorizontal: isLargeText ? spacing.xs : 0,
  },
}));
