import { createRoot } from 'react-dom/client';

import { App } from '../../apps/mobile/src/App';
import { createFakeBilling } from '../mobile/fakeBilling';
import { createBrowserDevice } from './browserDevice';
import { cancelClicksAfterDrag } from './cancelClicksAfterDrag';

const container = document.getElementById('phone');
if (!container) throw new Error('index.html has no #phone element');
cancelClicksAfterDrag();

// The preview server proxies /api, so the API needs no CORS headers.
createRoot(container).render(
  <App
    device={createBrowserDevice()}
    serverUrl={`${location.origin}/api`}
    createBilling={createFakeBilling}
  />
);
