import { waitFor } from '@testing-library/react-native';

import { renderSampleLibrary } from '../support/jest/renderSampleLibrary';

test("tapping a segment moves playback to the segment's startMs", async () => {
  const { phone, ownerFile, fetchSegment } = await renderSampleLibrary();
  const segment = await fetchSegment(ownerFile, 'March 3rd');
  await phone.pressText(ownerFile.title);
  await phone.pressLabel('Download the audio');
  await waitFor(() => expect(phone.queryByLabelText(/^Download/)).not.toBeOnTheScreen());

  await phone.pressText(segment.text);

  await waitFor(() =>
    expect(phone.device.audioPlayer.playback).toMatchObject({
      positionMs: segment.startMs,
      isPlaying: true,
    })
  );
  expect(phone.getByRole('slider')).toHaveAccessibilityValue({ now: segment.startMs });
});
