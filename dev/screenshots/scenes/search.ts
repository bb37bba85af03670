import { locateLabel, locateText, pickFileOnPage } from '../../../tests/support/browser';
import { CONTRACT_CLIP_PATH } from '../../../tests/support/mediaFixtures';
import { seedReadyFile } from '../../../tests/support/seedReadyFile';
import { uploadSamples } from '../../samples/uploadSamples';
import type { SceneContext } from '../scene';

const LONG_TITLE = 'Site visit about the roof drain with both insurers and the facilities manager';
const LONG_TURN: [string, string] = [
  'Regional facilities manager, northern district',
  `${'We walked the whole building first and took pictures. '.repeat(3)}The drain was blocked with leaves. ${'Nobody had been up there since the spring. '.repeat(4)}`,
];

export async function captureSearch({
  page,
  server,
  client,
  signIn,
  saveScreenshot,
}: SceneContext): Promise<void> {
  const enterQuery = (query: string): Promise<void> =>
    locateLabel(page, 'Search transcripts and titles').fill(query);
  await uploadSamples(client);
  await seedReadyFile(server.dependencies.database, client.profile.id, [LONG_TURN], {
    title: LONG_TITLE,
  });
  await signIn();
  await locateLabel(page, 'Search tab').click();
  await saveScreenshot('search-start');

  await enterQuery('drain');
  await locateText(page, 'blocked with leaves').waitFor();
  await saveScreenshot('search');

  await enterQuery('helicopter');
  await locateText(page, 'No matches').waitFor();
  await saveScreenshot('search-no-matches');

  await page.context().setOffline(true);
  await enterQuery('the');
  await locateLabel(page, 'Show more matches').waitFor();
  await saveScreenshot('search-offline');
  await page.getByLabel('Show more matches').first().click();
  await saveScreenshot('search-expanded');
}

export async function captureExport({
  page,
  client,
  signIn,
  saveScreenshot,
}: SceneContext): Promise<void> {
  async function openExportSheet(): Promise<void> {
    await locateLabel(page, 'More actions').click();
    await locateLabel(page, 'Export').click();
  }
  await signIn();
  await locateLabel(page, 'Import').click();
  await pickFileOnPage(page, 'Choose a file', CONTRACT_CLIP_PATH);
  await locateLabel(page, 'Title').waitFor();
  await page.context().setOffline(true);
  await locateLabel(page, 'Save').click();
  await openExportSheet();
  await saveScreenshot('export-without-transcript');
  await locateLabel(page, 'Close').click();
  await locateLabel(page, 'Back').click();

  await page.context().setOffline(false);
  await uploadSamples(client);
  await locateText(page, 'Interview with the bakery owner').click();
  await locateText(page, 'Please tell me about your business.').waitFor();
  await openExportSheet();
  await saveScreenshot('export');
}
