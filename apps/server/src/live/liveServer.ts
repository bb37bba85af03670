// SCAFFOLD
import type { Server } from 'node:http';

import type { Dependencies } from '../dependencies';

export interface LiveServer {
  stop(): Promise<void>;
}

export function attachLiveServer(server: Server, dependencies: Dependencies): LiveServer {
  return { stop: async () => {} };
}
