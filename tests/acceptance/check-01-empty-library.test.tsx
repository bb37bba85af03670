import { createUser, renderSignedInApp } from '../support/jest/renderApp';

test('a new account shows the empty Library with Record and Import', async () => {
  const phone = await renderSignedInApp(await createUser());

  expect(await phone.findByText('No recordings yet')).toBeOnTheScreen();
  expect(phone.getByRole('button', { name: 'Record' })).toBeEnabled();
  expect(phone.getByRole('button', { name: 'Import' })).toBeEnabled();
});
