import { createUser, renderSignedInApp } from '../support/jest/renderApp';
import { TEST_PASSWORD } from '../support/testClient';

test('deleting the account signs out, and signing in again shows an empty Library', async () => {
  const client = await createUser();
  const { email } = client.profile;
  await client.uploadFile(Buffer.from('bytes'), { title: 'Witness interview' });
  const phone = await renderSignedInApp(client);
  await phone.findByText('Witness interview');

  await phone.openTab('Account');
  await phone.pressLabel('Delete account');
  expect(await phone.findByLabelText('Delete my account')).toBeDisabled();
  await phone.enterText('Type your email to confirm', email);
  await phone.pressLabel('Delete my account');

  await phone.enterText('Email', email);
  await phone.enterText('Password', TEST_PASSWORD);
  await phone.pressLabel('Sign in');
  await phone.pressLabel('Create account');
  expect(await phone.findByText('No recordings yet')).toBeOnTheScreen();
});
