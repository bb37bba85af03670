import { renderSampleLibrary } from '../support/jest/renderSampleLibrary';

test('Contradictions with one file is blocked', async () => {
  const { phone, ownerFile } = await renderSampleLibrary();
  await phone.pressText(ownerFile.title);
  await phone.pressLabel('Ask');
  await phone.findByText(/^1 file/);

  await phone.pressLabel('Contradictions');

  expect(await phone.findByText('Select at least 2 files')).toBeOnTheScreen();
  expect(phone.getByLabelText('Run')).toBeDisabled();
});
