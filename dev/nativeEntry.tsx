// The entry of debug builds on a phone: the release dependencies, with placeholder ads.
import { attempt } from 'es-toolkit';
import { AppRegistry } from 'react-native';
import { NitroSQLite } from 'react-native-nitro-sqlite';

import { App } from '../App';
import { name as appName } from '../app.json';
import { createNativeDependencies } from '../src/native/createNativeDependencies';
import { DATABASE_NAME } from '../src/native/sqlDriver';
import { FakeAdGate, FakeAdOverlay } from './ads';

// A Metro reload leaves the native connection open, and the library refuses a second one. On the
// first load there is none, and `close` throws.
attempt(() => NitroSQLite.native.close(DATABASE_NAME));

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
