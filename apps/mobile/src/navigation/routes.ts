import type { AnalysisMode } from '@quotepin/contracts';
import type { TextRange } from '@quotepin/core';
import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { FileDraft } from '../sync/fileDraft';

/** A passage that File Detail scrolls to and plays when it opens. */
export interface PassageTarget {
  startMs: number;
  /** `ranges` are offsets into the text of the segment. */
  highlight?: { segmentId: string; ranges: TextRange[] };
}

export type TabParams = Record<
  'Library' | 'Search' | 'Templates' | 'History' | 'Account',
  undefined
>;

export type RouteParams = {
  SignIn: undefined;
  ResetPassword: { email: string };
  AccountDeleted: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Record: undefined;
  Import: undefined;
  /** An import waits at `stagedPath` until it is saved. A recording is in the Library already. */
  NameAndSave: { draft: FileDraft; stagedPath?: string };
  /** `isNew` opens the Paywall if the file turns out to need more minutes. */
  FileDetail: { fileId: string; target?: PassageTarget; isNew?: boolean };
  TranscriptVersion: { fileId: string; transcriptId: string };
  Trash: undefined;
  Ask: { fileIds?: string[]; mode?: AnalysisMode; templateId?: string };
  Analysis: { analysisId: string };
  TemplatePicker: { fileIds: string[] };
  TemplateEditor: { templateId?: string };
  OrderReview: { fileId: string };
  Paywall: { exhaustedLimit?: 'minutes' | 'analysisRuns' };
  Devices: undefined;
  Vocabulary: undefined;
  Security: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

/** Call this in the component that renders a Sheet, not in one inside it. */
export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
