import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  settingsChanged,
  useAppDispatch,
  useSettings,
} from '../../features/store';
import type { WeightUnit } from '../../shared/schemas';
import { SegmentedControl } from '../../shared/ui';

/** Changes the app's temperature unit. */
export function TemperatureUnitControl({
  label,
}: {
  label: string;
}): ReactElement {
  const { t } = useTranslation('format');
  const dispatch = useAppDispatch();
  return (
    <SegmentedControl
      isCompact
      label={label}
      segments={(['C', 'F'] as const).map(value => ({
        value,
        title: t(`temperatureUnit.${value}`),
      }))}
      value={useSettings().tempUnit}
      onChange={tempUnit => dispatch(settingsChanged({ tempUnit }))}
    />
  );
}

type WeightUnitControlProps = {
  label: string;
  value: WeightUnit;
  onChange: (unit: WeightUnit) => void;
};

export function WeightUnitControl(props: WeightUnitControlProps): ReactElement {
  const { t } = useTranslation('format');
  return (
    <SegmentedControl
      {...props}
      isCompact
      segments={(['kg', 'lb'] as const).map(value => ({
        value,
        title: t(`weightUnit.${value}`),
      }))}
    />
  );
}
