import { waitFor } from '@testing-library/react-native';

import { renderSampleLibrary } from '../support/jest/renderSampleLibrary';

test('conflicting dates are listed with chips that open both sources at the right time', async () => {
  const { phone, ownerFile, contractorFile, fetchSegment } = await renderSampleLibrary();
  await phone.pressText(ownerFile.title);
  await phone.pressLabel('Ask');
  await phone.pressLabel('Contradictions');
  await phone.pressLabel('Select files');
  await phone.pressLabel(contractorFile.title);
  await phone.pressLabel('Done');
  await phone.pressLabel('Run');
  expect(await phone.findByText('Possible conflict · Date')).toBeOnTheScreen();

  for (const [file, date, time] of [
    [ownerFile, 'March 3rd', '0:11'],
    [contractorFile, 'March 17th', '0:09'],
  ]) {
    const segment = await fetchSegment(file, date);
    await phone.pressLabel(new RegExp(`${file.title}, ${time}`));

    expect(await phone.findByRole('button', { name: segment.text })).toBeSelected();
    expect(phone.getByRole('slider')).toHaveAccessibilityValue({ now: segment.startMs });
    await waitFor(() => expect(phone.device.audioPlayer.playback.path).toContain(file.id));
    await phone.pressLabel('Back');
  }
});
