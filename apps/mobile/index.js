import './polyfills';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createServerBilling } from './src/billing/serverBilling';
import { createDevice } from './src/native/createDevice';

const device = createDevice();

/** MainActivity.kt and AppDelegate.swift pass `serverUrl` from the build configuration. */
function Root({ serverUrl }) {
  return <App device={device} serverUrl={serverUrl} createBilling={createServerBilling} />;
}

AppRegistry.registerComponent(appName, () => Root);
