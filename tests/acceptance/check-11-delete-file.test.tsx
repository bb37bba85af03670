import { waitFor } from '@testing-library/react-native';

import { renderSampleLibrary } from '../support/jest/renderSampleLibrary';

test('a deleted file leaves the Library and search, and is in the Trash', async () => {
  const { phone, ownerFile, contractorFile } = await renderSampleLibrary();
  await phone.pressText(ownerFile.title);
  await phone.pressLabel('More actions');
  await phone.pressLabel('Delete');

  await phone.findByText(contractorFile.title);
  await waitFor(() => expect(phone.queryByText(ownerFile.title)).not.toBeOnTheScreen());

  await phone.pressLabel('Trash');
  expect(await phone.findByText(ownerFile.title)).toBeOnTheScreen();

  await phone.pressLabel('Back');
  await phone.openTab('Search');
  await phone.enterText('Search transcripts and titles', 'deposit');
  expect(await phone.findByText('She paid a deposit of $8,000.')).toBeOnTheScreen();
  expect(phone.queryByText(ownerFile.title)).not.toBeOnTheScreen();
});
