import { account, accountErrors } from './account';
import { analysis, analysisErrors } from './analysis';
import { auth, authErrors } from './auth';
import { billing, billingErrors } from './billing';
import { common, commonErrors } from './common';
import { exporting } from './export';
import { importErrors, importing } from './import';
import { library } from './library';
import { live } from './live';
import { playback, playbackErrors } from './playback';
import { recording, recordingErrors } from './recording';
import { review, reviewErrors } from './review';
import { search } from './search';
import { templates } from './templates';
import { transcript, transcriptErrors } from './transcript';
import { trash } from './trash';

export const en = {
  account,
  analysis,
  auth,
  billing,
  common,
  export: exporting,
  import: importing,
  library,
  live,
  playback,
  recording,
  review,
  search,
  templates,
  transcript,
  trash,
  /** By the code of an AppError. */
  errors: {
    ...accountErrors,
    ...analysisErrors,
    ...authErrors,
    ...billingErrors,
    ...commonErrors,
    ...importErrors,
    ...playbackErrors,
    ...recordingErrors,
    ...reviewErrors,
    ...transcriptErrors,
  },
};
