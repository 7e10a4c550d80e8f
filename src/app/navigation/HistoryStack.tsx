import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ReportScreen } from '../../screens/episode/ReportScreen';
import { TimelineScreen } from '../../screens/episode/TimelineScreen';
import { HistoryScreen } from '../../screens/history/HistoryScreen';
import type { HistoryRoutes } from '../../shared/navigation';
import { STACK_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator<HistoryRoutes>();

export function HistoryStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Timeline" component={TimelineScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
    </Stack.Navigator>
  );
}
