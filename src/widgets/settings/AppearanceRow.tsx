import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  settingsChanged,
  useAppDispatch,
  useSettings,
} from '../../features/store';
import { settingsSchema } from '../../shared/schemas';
import { ListRow, useOptionPicker } from '../../shared/ui';

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const pickOption = useOptionPicker();
  const { theme } = useSettings();

  async function pickTheme(): Promise<void> {
    const pickedTheme = await pickOption({
      title: t('appearance'),
      options: settingsSchema.shape.theme.options.map(value => ({
        value,
        title: t(`theme.${value}`),
      })),
      selectedValue: theme,
    });
    if (pickedTheme) {
      dispatch(settingsChanged({ theme: pickedTheme }));
    }
  }

  return (
    <ListRow
      icon="moon"
      title={t('appearance')}
      value={t(`theme.${theme}`)}
      onPress={pickTheme}
    />
  );
}
