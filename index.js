import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { unavailableAdGate } from './src/native/adGate';
import { createNativeDependencies } from './src/native/createNativeDependencies';

const dependencies = createNativeDependencies(unavailableAdGate);

function ReleaseApp() {
  return createElement(App, { dependencies });
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
