import type { Segment } from '@quotepin/contracts';
import UserPen from 'lucide-react-native/icons/user-pen';
import { type ReactNode, useState } from 'react';

import { Chip, ChipRow } from '../design/Chip';
import { useEnqueue } from '../session/useEnqueue';
import { RenameSpeakerSheet } from './RenameSpeakerSheet';
import { listSpeakers } from './listSpeakers';
import { assignSpeakerOperation } from './operations';

interface SpeakerBarProps {
  fileId: string;
  transcriptId: string;
  segments: Segment[];
}

/** One chip for each speaker, which renames that speaker everywhere or merges them into another. */
export function SpeakerBar({ fileId, transcriptId, segments }: SpeakerBarProps): ReactNode {
  const [selectedSpeaker, setSelectedSpeaker] = useState<string | null>(null);
  const closeSheet = (): void => setSelectedSpeaker(null);
  const assignSpeaker = useEnqueue(assignSpeakerOperation, closeSheet);
  const speakers = listSpeakers(segments);

  function renameSpeaker(newName: string): void {
    const segmentIndexes = segments
      .filter(segment => segment.speaker === selectedSpeaker)
      .map(segment => segment.index);
    if (newName === selectedSpeaker || segmentIndexes.length === 0) closeSheet();
    else assignSpeaker({ fileId, transcriptId, segmentIndexes, speaker: newName });
  }

  return (
    <>
      <ChipRow>
        {speakers.map(speaker => (
          <Chip
            key={speaker}
            icon={UserPen}
            label={speaker}
            onPress={() => setSelectedSpeaker(speaker)}
          />
        ))}
      </ChipRow>
      {selectedSpeaker !== null && (
        <RenameSpeakerSheet
          speaker={selectedSpeaker}
          speakers={speakers}
          onRename={renameSpeaker}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
