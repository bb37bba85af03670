import { locateLabel, locateText } from '../../../tests/support/browser';
import type { SceneContext } from '../scene';

const SCROLL_BACK_DISTANCE = 400;

export async function captureRecording({
  page,
  signIn,
  saveScreenshot,
}: SceneContext): Promise<void> {
  await signIn();
  await locateLabel(page, 'Record').click();
  await locateText(page, /^0:0[4-9]$/).waitFor();
  await locateLabel(page, 'Bookmark').click();
  await saveScreenshot('record');
  await locateLabel(page, 'Live').click();
  await locateText(page, /^0:[45]\d$/).waitFor();
  await saveScreenshot('record-live');
  await locateText(page, 'The contract').hover();
  await page.mouse.wheel(0, -SCROLL_BACK_DISTANCE);
  await locateLabel(page, 'Pause').click();
  await saveScreenshot('record-paused');
  await locateLabel(page, 'Back').click();
  await saveScreenshot('record-leave');
}

export async function captureOfflineRecording({
  page,
  signIn,
  saveScreenshot,
}: SceneContext): Promise<void> {
  await signIn();
  await locateLabel(page, 'Record').click();
  await page.context().setOffline(true);
  await locateLabel(page, 'Live').click();
  await locateText(page, 'Live text has stopped').waitFor();
  await saveScreenshot('record-offline');
}

export async function captureDeniedMicrophone({
  page,
  signIn,
  saveScreenshot,
}: SceneContext): Promise<void> {
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await signIn();
  await locateLabel(page, 'Record').click();
  await locateLabel(page, 'Open settings').waitFor();
  await saveScreenshot('record-denied');
}
