// The entry of debug builds on a phone: the release dependencies, with placeholder ads.
import { AppRegistry } from 'react-native';

import { App } from '../App';
import { name as appName } from '../app.json';
import { createNativeDependencies } from '../src/native/createNativeDependencies';
import { FakeAdGate, FakeAdOverlay } from './ads';

const adGate = new FakeAdGate();
const dependencies = createNativeDependencies(adGate);

function DebugApp() {
  return (
    <>
      <App dependencies={dependencies} />
      <FakeAdOverlay adGate={adGate} />
    </>
  );
}

AppRegistry.registerComponent(appName, () => DebugApp);
