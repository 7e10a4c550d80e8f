import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createNativeServices } from './src/platform';

// This also registers notifee's background handler, which must exist before any UI does.
const services = createNativeServices();

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
