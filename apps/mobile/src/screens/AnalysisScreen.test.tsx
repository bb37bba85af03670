import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';

import { renderSampleLibrary } from '../../../../tests/support/jest/renderSampleLibrary';

const QUESTION = 'When was the contract signed?';

async function enterQuestion(question) {
  const library = await renderSampleLibrary();
  await library.phone.pressText(library.ownerFile.title);
  await library.phone.pressLabel('Ask');
  await library.phone.enterText('Your question', question);
  return library;
}

test('an unanswerable question says that no passage supports an answer', async () => {
  const { phone } = await enterQuestion('Which airline flew the pilot to Lisbon?');
  await phone.pressLabel('Run');
  expect(await phone.findByText('No supporting passage found')).toBeOnTheScreen();
});

test('a question asked offline is queued, and answered after reconnecting', async () => {
  const { phone } = await enterQuestion(QUESTION);
  phone.device.network.setConnected(false);
  await phone.pressLabel('Run');
  expect(await phone.findByText('Queued')).toBeOnTheScreen();
  phone.device.network.setConnected(true);
  expect(await phone.findByText(/^Owner: .*March 3rd/)).toBeOnTheScreen();
});

test('a chip says so when its passage has changed', async () => {
  const { client, phone, ownerFile, fetchSegment } = await enterQuestion(QUESTION);
  await phone.pressLabel('Run');
  await phone.findByText('Sources');
  const { id } = await fetchSegment(ownerFile, 'March 3rd');
  await client.fetchJson('PATCH', `/segments/${id}`, {
    mutationId: randomUUID(),
    baseVersion: 1,
    text: 'We signed it in May.',
  });
  expect(await phone.findAllByLabelText('Citation 1: Passage has changed, 0:11')).not.toHaveLength(
    0
  );
});

test('an exported result holds each quote with its speaker, file and time', async () => {
  const { phone, ownerFile } = await enterQuestion(QUESTION);
  await phone.pressLabel('Run');
  await phone.pressLabel('Export this result');
  await waitFor(() =>
    expect(String(phone.device.sharedFiles[0].content)).toContain(
      `before the shop opened.”\n— Owner, ${ownerFile.title}, 0:11`
    )
  );
});

test('a refused analysis shows a toast', async () => {
  const { client, phone, ownerFile } = await enterQuestion(QUESTION);
  phone.device.network.setConnected(false);
  await phone.pressLabel('Run');
  for (let count = 0; count < 5; count++)
    await client.runAnalysis({ mode: 'quotes', fileIds: [ownerFile.id] });
  phone.device.network.setConnected(true);
  expect(await phone.findByText('The analysis was not run.')).toBeOnTheScreen();
});

test("a user's new template runs with its own sections", async () => {
  const { phone, ownerFile } = await renderSampleLibrary();
  await phone.openTab('Templates');
  await phone.pressLabel('New template');
  await phone.enterText('Name', 'Payments');
  await phone.enterText('Heading', 'Deposit');
  await phone.enterText('Question', 'How much was the deposit?');
  await phone.pressLabel('Save');
  await phone.pressText('Payments');
  await phone.pressLabel('Select files');
  await phone.pressLabel(ownerFile.title);
  await phone.pressLabel('Done');
  await phone.pressLabel('Run');
  expect(await phone.findByRole('heading', { name: 'Deposit' })).toBeOnTheScreen();
  expect(phone.getByText(/^Owner: .*\$12,000/)).toBeOnTheScreen();
});
