import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { BackupScreen } from '../../screens/settings/BackupScreen';
import { DoseRulesScreen } from '../../screens/settings/DoseRulesScreen';
import { GetHelpScreen } from '../../screens/settings/GetHelpScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { StrengthsScreen } from '../../screens/settings/StrengthsScreen';
import type { SettingsRoutes } from '../../shared/navigation';
import { STACK_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator<SettingsRoutes>();

export function SettingsStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Strengths" component={StrengthsScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="GetHelp" component={GetHelpScreen} />
      <Stack.Screen name="DoseRules" component={DoseRulesScreen} />
    </Stack.Navigator>
  );
}
