import { once } from 'node:events';

import { startTestServer } from '../testServer';

const server = await startTestServer();
process.send?.(server.url);
await once(process, 'disconnect');
await server.stop();
