import { locateLabel, locateText, pickFileOnPage } from '../../../tests/support/browser';
import { createSpeechFile } from '../../../tests/support/mediaFixtures';
import { seedReadyFile } from '../../../tests/support/seedReadyFile';
import { uploadSamples } from '../../samples/uploadSamples';
import type { SceneContext } from '../scene';

const LONG_TITLE =
  'Deposition of the regional facilities manager, second day, afternoon session, with both expert witnesses present';
const LARGE_LIBRARY_FILE_COUNT = 1000;

export async function captureImport({ page, signIn, saveScreenshot }: SceneContext): Promise<void> {
  await signIn();
  await locateText(page, 'No recordings yet').waitFor();
  await saveScreenshot('library-empty');
  await locateLabel(page, 'Import').click();
  await saveScreenshot('import');
  await pickFileOnPage(page, 'Choose a file', await createSpeechFile(20, 'm4a'));
  await locateLabel(page, 'Title').fill('Call with the insurer');
  await saveScreenshot('name-and-save');
  await page.context().setOffline(true);
  await locateLabel(page, 'Save').click();
  await locateText(page, 'Saved on this phone. It uploads').waitFor();
  await saveScreenshot('file-offline');
  await locateLabel(page, 'Back').click();
  await saveScreenshot('library-offline');
}

export async function captureLibrary({
  page,
  server,
  client,
  signIn,
  saveScreenshot,
}: SceneContext): Promise<void> {
  const { database } = server.dependencies;
  await uploadSamples(client);
  await seedReadyFile(database, client.profile.id, [], {
    title: 'Site meeting',
    status: 'transcribing',
    progress: 0.62,
    durationSec: 2710,
  });
  await signIn();
  await locateText(page, 'Site meeting').waitFor();
  await saveScreenshot('library');
  await locateLabel(page, 'Add a recording').click();
  await saveScreenshot('library-add');
  await locateLabel(page, 'Close').click();
  await client.uploadFile(Buffer.from('Meeting notes'), {
    title: LONG_TITLE,
    tag: 'Harbour authority procurement inquiry',
  });
  await locateText(page, 'Failed').waitFor();
  await saveScreenshot('library-long-title');
  await locateText(page, LONG_TITLE).click();
  await saveScreenshot('file-failed');
}

export async function captureLargeLibrary({
  page,
  server,
  client,
  signIn,
  saveScreenshot,
}: SceneContext): Promise<void> {
  for (let number = 1; number <= LARGE_LIBRARY_FILE_COUNT; number++) {
    await seedReadyFile(server.dependencies.database, client.profile.id, [], {
      title: `Interview ${number}`,
      tag: `Case ${number % 40}`,
      durationSec: number * 7,
    });
  }
  await signIn();
  await locateText(page, `Interview ${LARGE_LIBRARY_FILE_COUNT}`).hover();
  await page.mouse.wheel(0, 50_000);
  await saveScreenshot('library-large');
}
