import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  selectProducts,
  settingsChanged,
  useAppDispatch,
  useAppSelector,
  useSettings,
} from '../../features/store';
import { formatTemperature } from '../../features/temperature';
import type { SettingsScreenProps } from '../../shared/navigation';
import {
  ListCard,
  ListRow,
  PageTitle,
  Screen,
  ScreenScroll,
  useSheets,
} from '../../shared/ui';
import {
  TemperatureUnitControl,
  WeightUnitControl,
} from '../../widgets/common/UnitControls';
import { Footnote } from '../../widgets/guidance/Footnote';
import { ReminderSwitchRow } from '../../widgets/reminders/ReminderSwitchRow';
import { AppearanceRow } from '../../widgets/settings/AppearanceRow';
import { DeleteAllDataRow } from '../../widgets/settings/DeleteAllDataRow';
import { FeverThresholdSheet } from '../../widgets/settings/FeverThresholdSheet';

type Props = SettingsScreenProps<'Settings'>;

export function SettingsScreen({ navigation }: Props): ReactElement {
  const { t } = useTranslation(['settings', 'guidance']);
  const dispatch = useAppDispatch();
  const { openSheet } = useSheets();
  const { tempUnit, weightUnit, feverThresholdC } = useSettings();
  const productCount = useAppSelector(state => selectProducts(state).length);

  function openThresholdSheet(): void {
    openSheet(close => <FeverThresholdSheet onDone={close} />);
  }

  return (
    <Screen header={<PageTitle title={t('title')} />}>
      <ScreenScroll>
        <ListCard>
          <ListRow
            icon="thermometer"
            title={t('temperature')}
            trailing={<TemperatureUnitControl label={t('temperatureUnit')} />}
          />
          <ListRow
            icon="scale"
            title={t('weight')}
            trailing={
              <WeightUnitControl
                label={t('weightUnit')}
                value={weightUnit}
                onChange={unit =>
                  dispatch(settingsChanged({ weightUnit: unit }))
                }
              />
            }
          />
          <ListRow
            icon="chart-line"
            title={t('threshold.title')}
            value={formatTemperature({ celsius: feverThresholdC }, tempUnit)}
            onPress={openThresholdSheet}
          />
        </ListCard>
        <ListCard>
          <ListRow
            icon="pill"
            title={t('strengths')}
            value={t('strengthCount', { count: productCount })}
            onPress={() => navigation.navigate('Strengths')}
          />
          <ReminderSwitchRow />
          <AppearanceRow />
        </ListCard>
        <ListCard>
          <ListRow
            icon="heart-pulse"
            title={t('guidance:help.title')}
            onPress={() => navigation.navigate('GetHelp')}
          />
          <ListRow
            icon="info"
            title={t('guidance:rules.title')}
            onPress={() => navigation.navigate('DoseRules')}
          />
        </ListCard>
        <ListCard>
          <ListRow
            icon="download"
            title={t('backup')}
            onPress={() => navigation.navigate('Backup')}
          />
          <DeleteAllDataRow />
        </ListCard>
        <Footnote>{t('footer')}</Footnote>
      </ScreenScroll>
    </Screen>
  );
}
