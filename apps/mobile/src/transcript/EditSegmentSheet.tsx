import { type Segment, segmentTextSchema, speakerNameSchema } from '@quotepin/contracts';
import { formatTimestamp } from '@quotepin/core';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../design/Button';
import { ButtonRow } from '../design/ButtonRow';
import { IconButton } from '../design/IconButton';
import { Panel } from '../design/Panel';
import { Sheet } from '../design/Sheet';
import { Text } from '../design/Text';
import { TextField } from '../design/TextField';
import { useEnqueue } from '../session/useEnqueue';
import { useSession } from '../session/useSession';
import { SpeakerField } from './SpeakerField';
import { createEditPayload } from './createEditPayload';
import { editSegmentOperation } from './operations';

interface EditSegmentSheetProps {
  /** The segment as it was when the sheet opened. A change that arrives later becomes a conflict. */
  segment: Segment;
  speakers: string[];
  onClose(): void;
}

/** Dismissing the sheet saves, so typed text is lost only through Cancel. */
export function EditSegmentSheet({ segment, speakers, onClose }: EditSegmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const { player } = useSession();
  const isPlaying = useStore(player.state, state => state.isPlaying);
  const editSegment = useEnqueue(editSegmentOperation, onClose);
  const [text, setText] = useState(segment.text);
  const [speaker, setSpeaker] = useState(segment.speaker);
  const { originalText } = segment;

  // An unchanged field is not sent, so that it cannot overwrite another device's change.
  const textChange = text === segment.text ? undefined : segmentTextSchema.safeParse(text);
  const speakerChange =
    speaker === segment.speaker ? undefined : speakerNameSchema.safeParse(speaker);

  function saveChanges(): void {
    if (textChange?.error || speakerChange?.error) return;
    if (!textChange && !speakerChange) return onClose();
    editSegment(
      createEditPayload(segment, { text: textChange?.data, speaker: speakerChange?.data })
    );
  }

  const playButton = isPlaying ? (
    <IconButton icon={Pause} color="accent" label={t('playback.pause')} onPress={player.pause} />
  ) : (
    <IconButton
      icon={Play}
      color="accent"
      label={t('transcript.playPassage')}
      onPress={() => player.play(segment.fileId, segment.startMs)}
    />
  );
  const footer = (
    <ButtonRow>
      <Button variant="outlined" label={t('common.cancel')} onPress={onClose} />
      <Button label={t('common.save')} onPress={saveChanges} />
    </ButtonRow>
  );

  return (
    <Sheet
      title={t('transcript.passageAt', { time: formatTimestamp(segment.startMs) })}
      headerAction={playButton}
      footer={footer}
      onClose={saveChanges}
    >
      <TextField
        multiline
        label={t('transcript.text')}
        error={textChange?.error && t('transcript.textInvalid')}
        value={text}
        onChangeText={setText}
      />
      <SpeakerField
        value={speaker}
        speakers={speakers}
        isInvalid={Boolean(speakerChange?.error)}
        onChange={setSpeaker}
      />
      {originalText !== null && (
        <Panel title={t('transcript.originalText')}>
          <Text color="secondary">{originalText}</Text>
          <Button
            variant="plain"
            label={t('transcript.restoreOriginal')}
            onPress={() => setText(originalText)}
          />
        </Panel>
      )}
    </Sheet>
  );
}
