import { setTimeout as delay } from 'node:timers/promises';

import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { seedReadyFile } from '../../../../tests/support/seedReadyFile';
import { startTestServer } from '../../../../tests/support/testServer';
import { startTestPhone } from '../../../../tests/support/testSession';
import { renameFileOperation } from '../library/operations';
import { files, segments } from '../storage/schema';
import { createEditPayload } from '../transcript/createEditPayload';
import { assignSpeakerOperation, editSegmentOperation } from '../transcript/operations';
import { restoreFileOperation, trashFileOperation } from '../trash/operations';

const PHONE_COUNT = 3;
const SEGMENT_COUNT = 2;
const STEP_COUNT = 50;

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);

const readTable = (phone, table) =>
  phone.session.database.read(queries => queries.select().from(table).orderBy(table.id));

/** `unseenTexts` holds each typed text until a user replaces it while looking at it. */
const ACTIONS = {
  editText({ phone, segment, uniqueText, unseenTexts }) {
    unseenTexts.delete(segment.text);
    unseenTexts.add(uniqueText);
    return phone.session.queue.enqueue(
      editSegmentOperation,
      createEditPayload(segment, { text: uniqueText })
    );
  },
  editSpeaker: ({ phone, segment, uniqueText }) =>
    phone.session.queue.enqueue(
      editSegmentOperation,
      createEditPayload(segment, { speaker: uniqueText })
    ),
  renameSpeaker: ({ phone, segment: { fileId, transcriptId }, uniqueText }) =>
    phone.session.queue.enqueue(assignSpeakerOperation, {
      fileId,
      transcriptId,
      segmentIndexes: [0, 1],
      speaker: uniqueText,
    }),
  renameFile: ({ phone, segment: { fileId }, uniqueText }) =>
    phone.session.queue.enqueue(renameFileOperation, { fileId, title: uniqueText }),
  trashFile: ({ phone, segment: { fileId } }) =>
    phone.session.queue.enqueue(trashFileOperation, {
      fileId,
      deletedAt: new Date().toISOString(),
    }),
  restoreFile: ({ phone, segment: { fileId } }) =>
    phone.session.queue.enqueue(restoreFileOperation, { fileId }),
  disconnectNetwork: ({ phone }) => phone.device.network.setConnected(false),
  loseResponses: ({ phone }) =>
    phone.device.network.injectFaults(request =>
      request === 'GET /sync' ? undefined : 'loseResponse'
    ),
  restoreNetwork({ phone }) {
    phone.device.network.injectFaults(() => undefined);
    phone.device.network.setConnected(true);
  },
  restartApp: ({ phone }) => phone.restartApp(),
};

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Array(5).fill('editText'), ...Object.keys(ACTIONS)),
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  segmentIndex: fc.nat(SEGMENT_COUNT - 1),
  delayMs: fc.nat(15),
});

async function runSteps(steps) {
  const client = await server.signIn();
  await seedReadyFile(
    server.dependencies.database,
    client.profile.id,
    Array(SEGMENT_COUNT).fill('machine text')
  );
  const phones = await Promise.all(
    Array.from({ length: PHONE_COUNT }, () => startTestPhone(server.url, client.profile.email))
  );
  for (const phone of phones) await phone.waitForSync();

  const unseenTexts = new Set();
  for (const [stepIndex, { actionName, phoneIndex, segmentIndex, delayMs }] of steps.entries()) {
    const phone = phones[phoneIndex];
    const segment = (await readTable(phone, segments))[segmentIndex];
    await ACTIONS[actionName]({ phone, segment, unseenTexts, uniqueText: `text ${stepIndex}` });
    await delay(delayMs);
  }

  for (const phone of phones) {
    ACTIONS.restoreNetwork({ phone });
    await phone.restartApp();
    await phone.waitForSync();
  }
  const phoneStates = [];
  for (const phone of phones) {
    await phone.waitForSync();
    phoneStates.push({
      files: await readTable(phone, files),
      segments: await readTable(phone, segments),
    });
    await phone.stop();
  }
  const { changes } = await client.fetchJson('GET', '/sync');
  return {
    unseenTexts,
    phoneStates,
    serverState: { files: changes.files, segments: sortBy(changes.segments, ['id']) },
  };
}

function checkRandomRuns(seed, checkOutcome) {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT });
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => checkOutcome(await runSteps(steps))),
    { seed, numRuns: 5, endOnFailure: true, unbiased: true }
  );
}

test("three devices converge on the server's state", () =>
  checkRandomRuns(1, ({ phoneStates, serverState }) => {
    expect(phoneStates).toEqual(Array(PHONE_COUNT).fill(serverState));
  }));

test('a text that no user has seen and replaced survives as text or as a conflict', () =>
  checkRandomRuns(2, ({ unseenTexts, serverState }) => {
    const keptTexts = serverState.segments
      .flatMap(segment => [segment, ...segment.conflicts])
      .map(({ text }) => text);
    expect(keptTexts).toEqual(expect.arrayContaining([...unseenTexts]));
  }));
