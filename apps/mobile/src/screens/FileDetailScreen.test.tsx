import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';

import { createUser, renderSignedInApp } from '../../../../tests/support/jest/renderApp';
import { renderSampleLibrary } from '../../../../tests/support/jest/renderSampleLibrary';
import * as textRuns from '../design/splitTextRuns';

async function openOwnerInterview() {
  const library = await renderSampleLibrary();
  await library.phone.pressText(library.ownerFile.title);
  await library.phone.findByText(/March 3rd/);
  return { ...library, fetchOwnerSegment: text => library.fetchSegment(library.ownerFile, text) };
}

test('playback progress renders only the rows that become or stop being active', async () => {
  const { phone } = await openOwnerInterview();
  await phone.pressText('When was the contract signed?');
  await waitFor(() => expect(phone.device.audioPlayer.playback).not.toBeNull());
  const splitTextRuns = jest.spyOn(textRuns, 'splitTextRuns');

  await waitFor(() => {
    phone.device.audioPlayer.advanceTime(200);
    expect(phone.getByRole('button', { name: /March 3rd/ })).toBeSelected();
  });

  expect(splitTextRuns.mock.calls.map(([text]) => text)).toEqual([
    'When was the contract signed?',
    expect.stringContaining('March 3rd'),
  ]);
});

test('renaming a speaker changes every segment of that speaker', async () => {
  const { phone, fetchOwnerSegment } = await openOwnerInterview();
  await phone.pressLabel('Edit');
  await phone.pressLabel('Owner');
  await phone.enterText('Speaker', 'Claimant');
  await phone.pressLabel('Rename everywhere');

  await phone.findByLabelText('Claimant');
  expect(phone.queryByText('Owner')).not.toBeOnTheScreen();
  await waitFor(async () =>
    expect((await fetchOwnerSegment('by Friday')).speaker).toBe('Claimant')
  );
});

test('choosing the other version resolves a conflict', async () => {
  const { client, phone, fetchOwnerSegment } = await openOwnerInterview();
  const { id } = await fetchOwnerSegment('March 3rd');
  for (const text of ['From the laptop.', 'From the tablet.']) {
    await client.fetchJson('PATCH', `/segments/${id}`, {
      mutationId: randomUUID(),
      baseVersion: 1,
      text,
    });
  }

  await phone.pressLabel('Use this version');

  await waitFor(async () =>
    expect(await fetchOwnerSegment('From the')).toMatchObject({
      text: 'From the laptop.',
      conflicts: [],
    })
  );
});

test('Find counts the matching segments', async () => {
  const { phone } = await openOwnerInterview();
  await phone.pressLabel('Find in transcript');
  await phone.enterText('Word or phrase', 'drain');
  await phone.pressLabel('Next match');
  expect(await phone.findByText('2/2')).toBeOnTheScreen();
});

test('a new title reaches the server', async () => {
  const { client, phone, ownerFile } = await openOwnerInterview();
  await phone.pressLabel('More actions');
  await phone.pressLabel('Edit title and tag');
  await phone.enterText('Title', 'Claimant, day one');
  await phone.pressLabel('Save');
  await waitFor(async () =>
    expect((await client.fetchJson('GET', `/files/${ownerFile.id}`)).file).toMatchObject({
      title: 'Claimant, day one',
      tag: ownerFile.tag,
    })
  );
});

test('Undo brings a deleted file back to the Library', async () => {
  const { phone, ownerFile } = await openOwnerInterview();
  await phone.pressLabel('More actions');
  await phone.pressLabel('Delete');
  await waitFor(() => expect(phone.queryAllByText(ownerFile.title)).toHaveLength(0));
  await phone.pressLabel('Undo');
  expect(await phone.findByText(ownerFile.title)).toBeOnTheScreen();
});

test('a text file named .mp3 fails with a message that names the cause', async () => {
  const phone = await renderSignedInApp(await createUser());
  await phone.device.filePicker.selectFile('package.json', { name: 'notes.mp3' });
  await phone.pressLabel('Import');
  await phone.pressLabel('Choose a file');
  await phone.pressLabel('Save');
  expect(await phone.findByText(/not audio or video that Quotepin can read/)).toBeOnTheScreen();
});
