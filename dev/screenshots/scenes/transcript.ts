import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { TranscriptResponse } from '@quotepin/contracts';

import { locateLabel, locateText } from '../../../tests/support/browser';
import { createSpeechFile } from '../../../tests/support/mediaFixtures';
import { uploadSamples } from '../../samples/uploadSamples';
import type { SceneContext } from '../scene';

export async function captureTranscript({
  page,
  client,
  signIn,
  saveScreenshot,
}: SceneContext): Promise<void> {
  await uploadSamples(client);
  await signIn();
  await locateText(page, 'bakery owner').click();
  await locateText(page, 'We signed the contract').click();
  await locateLabel(page, 'Pause').click();
  await locateLabel(page, 'Passage actions').click();
  await saveScreenshot('passage-actions');
  await locateLabel(page, 'Add bookmark').click();
  await saveScreenshot('file-detail');
  await locateLabel(page, 'Find in transcript').click();
  await locateLabel(page, 'Word or phrase').fill('drain');
  await locateText(page, '1/2').waitFor();
  await saveScreenshot('file-find');
  await locateLabel(page, 'Done').click();
  await locateLabel(page, 'Edit').click();
  await saveScreenshot('file-edit');
  await locateText(page, 'Nobody warned me').click();
  await saveScreenshot('edit-passage');
  await locateLabel(page, 'Cancel').click();
  await locateLabel(page, 'Owner').click();
  await saveScreenshot('rename-speaker');
}

export async function captureVersions({
  page,
  client,
  signIn,
  saveScreenshot,
}: SceneContext): Promise<void> {
  const { id } = await client.uploadFile(await readFile(await createSpeechFile(70, 'm4a')), {
    title: 'Call with the insurer',
  });
  await client.waitForTranscription(id);
  const { segments } = await client.fetchJson<TranscriptResponse>('GET', `/files/${id}/transcript`);
  await client.fetchJson('PATCH', `/segments/${segments[0]?.id}`, {
    mutationId: randomUUID(),
    baseVersion: 1,
    text: 'The contract was signed on the first of March.',
  });
  await signIn();
  await locateText(page, 'Call with the insurer').click();
  await locateLabel(page, 'More actions').click();
  await locateLabel(page, 'Transcribe again').click();
  await saveScreenshot('transcribe-again');
  await locateLabel(page, 'Start').click();
  await locateLabel(page, 'Use this version').waitFor();
  await saveScreenshot('file-conflict');
  await locateLabel(page, 'More actions').click();
  await saveScreenshot('file-menu');
  await locateLabel(page, /Machine transcript/).click();
  await saveScreenshot('transcript-version');
}

export async function captureTrash({
  page,
  client,
  signIn,
  saveScreenshot,
}: SceneContext): Promise<void> {
  await uploadSamples(client);
  await signIn();
  const { y = 0 } = (await locateText(page, 'bakery owner').boundingBox()) ?? {};
  await page.mouse.move(280, y);
  await page.mouse.down();
  await page.mouse.move(110, y, { steps: 10 });
  await saveScreenshot('library-swipe');
  await page.mouse.up();
  await locateLabel(page, 'Undo').waitFor();
  await saveScreenshot('library-undo');
  await locateLabel(page, 'Trash').click();
  await locateLabel(page, 'Undo').waitFor({ state: 'detached' });
  await saveScreenshot('trash');
  await locateLabel(page, 'Delete now').click();
  await saveScreenshot('trash-confirm');
}
