import { locateLabel, locateText } from '../../../tests/support/browser';
import { SAMPLE_INTERVIEWS } from '../../samples/interviews';
import { uploadSamples } from '../../samples/uploadSamples';
import type { SceneContext } from '../scene';

export async function captureAnalyses({
  page,
  client,
  signIn,
  saveScreenshot,
}: SceneContext): Promise<void> {
  async function captureResult(name: string): Promise<void> {
    await locateLabel(page, 'Run').click();
    await locateText(page, 'Made by').waitFor();
    await saveScreenshot(name);
  }

  await uploadSamples(client);
  await signIn();
  await locateLabel(page, 'History tab').click();
  await saveScreenshot('history-empty');
  await locateLabel(page, 'New analysis').click();
  await locateLabel(page, 'Select files').click();
  for (const { title } of SAMPLE_INTERVIEWS) await locateLabel(page, title).click();
  await saveScreenshot('ask-files');
  await locateLabel(page, 'Done').click();
  await locateLabel(page, 'Your question').fill('When was the contract signed?');
  await saveScreenshot('ask');
  await captureResult('answer');
  await locateLabel(page, /^Citation 1/).click();
  await locateLabel(page, 'Pause').waitFor();
  await saveScreenshot('citation');
  await locateLabel(page, 'Back').click();
  await locateLabel(page, 'Back').click();
  await locateLabel(page, 'Your question').fill('How big is the workforce?');
  await captureResult('closest-passages');
  for (const mode of ['Contradictions', 'Summary']) {
    await locateLabel(page, 'Back').click();
    await locateLabel(page, mode).click();
    await captureResult(mode.toLowerCase());
  }
  await locateLabel(page, 'Back').click();
  await locateLabel(page, 'Template').click();
  await locateLabel(page, 'Template to run').click();
  await locateLabel(page, 'Chronology').click();
  await saveScreenshot('ask-template');
  await captureResult('chronology');
  await locateLabel(page, 'Back').click();
  await locateLabel(page, 'Back').click();
  await saveScreenshot('history');
}

export async function captureTemplates({
  page,
  signIn,
  saveScreenshot,
}: SceneContext): Promise<void> {
  await signIn();
  await locateLabel(page, 'Templates tab').click();
  await saveScreenshot('templates');
  await locateLabel(page, 'New template').click();
  await locateLabel(page, 'Name').fill('Witness preparation');
  await locateLabel(page, 'Save').click();
  await saveScreenshot('template-editor');
}
