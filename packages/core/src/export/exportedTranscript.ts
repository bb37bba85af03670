import type { Segment } from '@quotepin/contracts';

export type ExportedSegment = Pick<Segment, 'speaker' | 'startMs' | 'endMs' | 'text' | 'words'>;

export interface ExportedTranscript {
  title: string;
  /** A line under the title, such as the date and the duration. */
  details?: string;
  segments: ExportedSegment[];
}
