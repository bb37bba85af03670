import { uploadSamples } from '../../../../dev/samples/uploadSamples';
import { createUser, renderSignedInApp } from '../../../../tests/support/jest/renderApp';
import { waitUntil } from '../../../../tests/support/waitUntil';

const FIELD_LABEL = 'Search transcripts and titles';
const DEPOSIT_SENTENCE = 'I paid a deposit of $12,000 by bank transfer.';

/** The Library holds only the interview with the bakery owner. */
async function openSearch() {
  const client = await createUser();
  const [file, ...otherFiles] = await uploadSamples(client);
  for (const { id } of otherFiles) await client.fetchJson('DELETE', `/files/${id}`);
  const phone = await renderSignedInApp(client);
  await phone.findByText(file.title);
  await phone.openTab('Search');
  return { client, file, phone };
}

test('pressing a hit opens its file and plays', async () => {
  const { phone } = await openSearch();
  await phone.enterText(FIELD_LABEL, '"bank transfer"');
  await phone.pressText(DEPOSIT_SENTENCE);

  expect(await phone.findByText('Please tell me about your business.')).toBeOnTheScreen();
  expect(await waitUntil(() => phone.device.audioPlayer.playback)).toMatchObject({
    isPlaying: true,
  });
});

test('Show more matches lists the later hits', async () => {
  const { phone } = await openSearch();
  await phone.enterText(FIELD_LABEL, 'the');
  await phone.findByLabelText('Show more matches');
  expect(phone.queryByText('Did anyone warn you about the old drain?')).toBeNull();

  await phone.pressLabel('Show more matches');

  expect(await phone.findByText('Did anyone warn you about the old drain?')).toBeOnTheScreen();
});

test('an offline search says that it covers only this phone', async () => {
  const { phone } = await openSearch();
  phone.device.network.setConnected(false);
  await phone.enterText(FIELD_LABEL, 'transfer');

  expect(await phone.findByText(DEPOSIT_SENTENCE)).toBeOnTheScreen();
  expect(phone.getByText(/Searching what is saved on this phone/)).toBeOnTheScreen();
});

test('a result leaves the list when its file is deleted on another device', async () => {
  const { client, file, phone } = await openSearch();
  await phone.enterText(FIELD_LABEL, 'transfer');
  await phone.findByText(DEPOSIT_SENTENCE);

  await client.fetchJson('DELETE', `/files/${file.id}`);

  expect(await phone.findByText('No matches')).toBeOnTheScreen();
});
