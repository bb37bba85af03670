import type { ContradictionKind, Segment, TemplateSection } from '@quotepin/contracts';

export type AnalysisSegment = Pick<
  Segment,
  'id' | 'index' | 'speaker' | 'startMs' | 'text' | 'words' | 'lowConfidenceWordIdx'
>;

export interface AnalysisDocument {
  fileId: string;
  title: string;
  /** A BCP-47 tag. */
  language: string;
  /** ISO 8601. The reference date of expressions such as "last Tuesday". */
  recordedAt: string;
  /** In time order. `index` has gaps where the scope was narrowed by topic. */
  segments: AnalysisSegment[];
}

export type AnalysisTask =
  | { mode: 'question'; prompt: string }
  | { mode: 'summary' }
  | { mode: 'quotes' }
  | { mode: 'contradictions' }
  | { mode: 'template'; prompt: string; sections: TemplateSection[] };

export interface ClaimReference {
  segmentId: string;
  /** A substring of the segment's text. The citation validator discards any other reference. */
  quote: string;
}

export interface Claim {
  /** One line that names its speaker and holds no `[n]` marker. */
  text: string;
  /** A contradiction has one reference for each of its two statements. */
  references: ClaimReference[];
  contradiction?: {
    kind: ContradictionKind;
    /** A word in which the statements differ has low recognition confidence. */
    hasLowConfidence: boolean;
  };
}

export interface ClaimSection {
  heading: string | null;
  /** Empty when nothing was found. For a question, the best answer comes first. */
  claims: Claim[];
}

export interface TranscriptAnalyzer {
  /** Recorded on the analysis: `extractive` or `language-model`. */
  name: string;
  /** The kinds of contradiction that the analyzer checks for. */
  contradictionKinds: ContradictionKind[];
  supportsLanguage(languageTag: string): boolean;
  analyzeDocuments(
    task: AnalysisTask,
    documents: AnalysisDocument[],
    signal: AbortSignal
  ): Promise<ClaimSection[]>;
}
