import type { MediaFile, Subtitles } from '@quotepin/contracts';

/** A recorded or imported file that the server has not confirmed. It is the payload of its upload. */
export interface FileDraft {
  file: Pick<
    MediaFile,
    | 'id'
    | 'ownerId'
    | 'title'
    | 'tag'
    | 'language'
    | 'speakerCount'
    | 'mediaType'
    | 'source'
    | 'durationSec'
    | 'sizeBytes'
    | 'createdAt'
  >;
  /** Relative to the Profile's directory. */
  localUri: string;
  /** An attached transcript, which takes the place of machine transcription. */
  subtitles?: { format: Subtitles['format']; uri: string };
  /** The id that this recording had before the server purged its incomplete upload. */
  previousFileId?: string;
}

/** Where an attached transcript waits for its upload, relative to the Profile's directory. */
export function getSubtitleUri(fileId: string): string {
  return `${fileId}.subtitles`;
}
