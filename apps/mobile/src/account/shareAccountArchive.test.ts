import { truncate } from 'node:fs/promises';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { CONTRACT_CLIP_PATH } from '../../../../tests/support/mediaFixtures';
import { startTestServer } from '../../../../tests/support/testServer';
import { startTestPhone } from '../../../../tests/support/testSession';
import { shareAccountArchive } from './shareAccountArchive';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);

async function startPhoneWithUpload() {
  const phone = await startTestPhone(server.url);
  onTestFinished(phone.stop);
  await phone.importFile(CONTRACT_CLIP_PATH);
  await phone.waitForSync();
  return phone;
}

const shareArchive = phone => shareAccountArchive(phone.session, new AbortController().signal);

test('an export that cannot fit is refused', async () => {
  const phone = await startPhoneWithUpload();
  phone.device.fileSystem.freeBytes = 1000;
  await expect(shareArchive(phone)).rejects.toMatchObject({ code: 'device_storage_full' });
});

test('an archive that was cut off on the disk is not shared', async () => {
  const phone = await startPhoneWithUpload();
  const { downloadFile } = phone.device.fileTransfer;
  phone.device.fileTransfer.downloadFile = request =>
    downloadFile(request).finally(() => truncate(request.path, 1000));
  await expect(shareArchive(phone)).rejects.toMatchObject({ code: 'export_incomplete' });
});
