import { writeFile } from 'node:fs/promises';

import NodeWebSocket from 'ws';
import { createStore } from 'zustand/vanilla';

import type { Device } from '../../apps/mobile/src/native/device';
import type { FileSystem } from '../../apps/mobile/src/native/fileSystem';

export type NetworkFault = 'loseRequest' | 'loseResponse' | 'stall';

export interface SimulatedNetwork extends Pick<
  Device,
  'fetch' | 'createWebSocket' | 'fileTransfer' | 'networkMonitor'
> {
  /** Every request that reached the server, as `METHOD /path`. */
  sentRequests: string[];
  /** False is airplane mode: it also cuts the active requests and sockets. */
  setConnected(isConnected: boolean): void;
  /** `chooseFault` is asked once for each HTTP request, with its `METHOD /path`. */
  injectFaults(chooseFault: (request: string) => NetworkFault | undefined): void;
}

/** Real HTTP and WebSocket connections that a test can cut. */
export function createSimulatedNetwork(fileSystem: FileSystem): SimulatedNetwork {
  const connection = createStore(() => ({ isConnected: true }));
  const sentRequests: string[] = [];
  let chooseFault: (request: string) => NetworkFault | undefined = () => undefined;

  async function sendRequest(url: string, init: RequestInit): Promise<Response> {
    const request = `${init.method} ${new URL(url).pathname}`;
    const fault = chooseFault(request);
    if (!connection.getState().isConnected || init.signal?.aborted || fault === 'loseRequest')
      throw new Error(`Request lost: ${request}`);

    const controller = new AbortController();
    init.signal?.addEventListener('abort', () => controller.abort());
    const unsubscribe = connection.subscribe(() => controller.abort());
    try {
      if (fault === 'stall')
        await new Promise((_resolve, reject) =>
          controller.signal.addEventListener('abort', reject)
        );
      sentRequests.push(request);
      const response = await fetch(url, { ...init, signal: controller.signal });
      const body = await response.arrayBuffer();
      if (fault === 'loseResponse') throw new Error(`Response lost: ${request}`);
      return new Response(body.byteLength > 0 ? body : null, { status: response.status });
    } finally {
      unsubscribe();
    }
  }

  return {
    sentRequests,
    fetch: sendRequest,
    setConnected(isConnected) {
      if (isConnected !== connection.getState().isConnected) connection.setState({ isConnected });
    },
    injectFaults(newChooseFault) {
      chooseFault = newChooseFault;
    },
    networkMonitor: {
      subscribe(listener) {
        listener(connection.getState().isConnected);
        return connection.subscribe(({ isConnected }) => listener(isConnected));
      },
    },
    createWebSocket(url) {
      const socket = new NodeWebSocket(url);
      socket.on(
        'close',
        connection.subscribe(() => socket.terminate())
      );
      // As on a phone, an error without a listener only leads to `close`.
      socket.on('error', () => undefined);
      if (!connection.getState().isConnected) socket.terminate();
      return socket as unknown as WebSocket;
    },
    fileTransfer: {
      async uploadRange({ url, headers, path, offsetBytes, sizeBytes, signal, onProgress }) {
        const body = new Uint8Array(await fileSystem.readRange(path, offsetBytes, sizeBytes));
        const response = await sendRequest(url, { method: 'PUT', headers, body, signal });
        onProgress(sizeBytes);
        return { status: response.status, text: await response.text() };
      },
      async downloadFile({ url, headers, path, signal, onProgress }) {
        const response = await sendRequest(url, { method: 'GET', headers, signal });
        if (!response.ok) return { status: response.status, text: await response.text() };
        const body = Buffer.from(await response.arrayBuffer());
        await writeFile(path, body);
        onProgress(body.length);
        return { status: response.status, text: '' };
      },
    },
  };
}
