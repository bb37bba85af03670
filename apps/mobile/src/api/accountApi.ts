import {
  type Account,
  accountSchema,
  deviceListSchema,
  type SignedInDevice,
  type UpdateAccountRequest,
} from '@quotepin/contracts';
import { z } from 'zod';

import type { HttpClient } from './httpClient';

export function patchAccount(api: HttpClient, body: UpdateAccountRequest): Promise<Account> {
  return api.sendJson({ method: 'PATCH', path: '/account', body, responseSchema: accountSchema });
}

export function deleteAccount(api: HttpClient, confirmationEmail: string): Promise<void> {
  return api.sendJson({
    method: 'DELETE',
    path: '/account',
    body: { confirmationEmail },
    responseSchema: z.void(),
  });
}

export function downloadAccountArchive(
  api: HttpClient,
  localPath: string,
  signal: AbortSignal
): Promise<void> {
  return api.downloadFile({ path: '/account/export', localPath, signal });
}

export async function fetchDevices(api: HttpClient): Promise<SignedInDevice[]> {
  const { devices } = await api.sendJson({
    method: 'GET',
    path: '/account/devices',
    responseSchema: deviceListSchema,
  });
  return devices;
}

export function deleteDevice(api: HttpClient, deviceId: string): Promise<void> {
  return api.sendJson({
    method: 'DELETE',
    path: `/account/devices/${deviceId}`,
    responseSchema: z.void(),
  });
}
