import '../../apps/mobile/polyfills';

import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from '../../apps/mobile/app.json';
import { App } from '../../apps/mobile/src/App';
import { createDevice } from '../../apps/mobile/src/native/createDevice';
import { createFakeBilling } from './fakeBilling';
import { createStandInIdentityProviders } from './standInIdentityProviders';

// The iOS simulator shares the computer's loopback, and `npm run android` forwards this port.
const DEV_SERVER_URL = 'http://localhost:3000';

const device = { ...createDevice(), identityProviders: createStandInIdentityProviders() };

function Root(): ReactElement {
  return <App device={device} serverUrl={DEV_SERVER_URL} createBilling={createFakeBilling} />;
}

AppRegistry.registerComponent(appName, () => Root);
