import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ReportScreen } from '../../screens/episode/ReportScreen';
import { TimelineScreen } from '../../screens/episode/TimelineScreen';
import { DashboardScreen } from '../../screens/people/DashboardScreen';
import { PeopleScreen } from '../../screens/people/PeopleScreen';
import { ProfileFormScreen } from '../../screens/people/ProfileFormScreen';
import type { PeopleRoutes } from '../../shared/navigation';
import { STACK_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator<PeopleRoutes>();

export function PeopleStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="People" component={PeopleScreen} />
      <Stack.Screen name="ProfileForm" component={ProfileFormScreen} />
      <Stack.Screen name="Dashboard" component={DashboardScreen} />
      <Stack.Screen name="Timeline" component={TimelineScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
    </Stack.Navigator>
  );
}
