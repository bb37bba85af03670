import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { basename, join } from 'node:path';

import { program } from 'commander';
import { forEachAsync } from 'es-toolkit';

import {
  launchBrowser,
  openPreview,
  PHONE_VIEWPORT,
  signInOnPage,
} from '../../tests/support/browser';
import { createSpeechFile } from '../../tests/support/mediaFixtures';
import { startTestServer } from '../../tests/support/testServer';
import { startBundledPreview } from '../server/startPreview';
import type { Scene } from './scene';

const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
const ANIMATION_DELAY_MS = 400;
const MICROPHONE_LOOP_SEC = 30;

program
  .name('npm run screenshots --')
  .argument('[modules...]', 'modules of dev/screenshots/scenes; the default is all')
  .option('--small', 'use 320×568 in place of 390×844')
  .option('--light', 'use the light theme')
  .option('--output <directory>', 'the output directory', 'screenshots')
  .parse();
const options = program.opts<{ small?: boolean; light?: boolean; output: string }>();
const moduleNames =
  program.args.length > 0
    ? program.args
    : readdirSync(join(import.meta.dirname, 'scenes')).map(name => basename(name, '.ts'));

const server = await startTestServer();
const preview = await startBundledPreview(server.url);
const browser = await launchBrowser(await createSpeechFile(MICROPHONE_LOOP_SEC, 'wav'));

async function runScene(scene: Scene): Promise<void> {
  const page = await openPreview(browser, preview.url, {
    viewport: options.small ? SMALL_PHONE_VIEWPORT : PHONE_VIEWPORT,
    colorScheme: options.light ? 'light' : 'dark',
  });
  const client = await server.signIn();

  async function saveScreenshot(name: string): Promise<void> {
    const path = join(options.output, `${name}.png`);
    await page.waitForTimeout(ANIMATION_DELAY_MS);
    await page.screenshot({ path });
    console.log(path);
  }

  try {
    await scene({
      page,
      server,
      client,
      saveScreenshot,
      signIn: () => signInOnPage(page, client.profile.email),
    });
  } catch (error) {
    console.error(error);
    await saveScreenshot(`failed-${scene.name}`);
    process.exitCode = 1;
  }
  await page.close();
}

try {
  const sceneModules: Record<string, Scene>[] = await Promise.all(
    moduleNames.map(name => import(`./scenes/${name}.ts`))
  );
  await forEachAsync(sceneModules.flatMap(Object.values), runScene, {
    concurrency: availableParallelism(),
  });
} finally {
  await browser.close();
  await preview.stop();
  await server.stop();
}
