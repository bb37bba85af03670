import type { Config } from '../../apps/server/src/config';
import { createAdapters } from '../../apps/server/src/createAdapters';
import type { Adapters } from '../../apps/server/src/dependencies';
import { selectSpeechRecognizer } from './selectSpeechRecognizer';
import { createAcceptingIdentityVerifier } from './stand-ins/acceptingIdentityVerifier';
import { createAcceptingPasswordVerifier } from './stand-ins/acceptingPasswordVerifier';
import { createCannedAnalyzer } from './stand-ins/cannedAnalyzer';
import { createCannedSpeechRecognizer } from './stand-ins/cannedSpeechRecognizer';
import { createFailingMediaStore } from './stand-ins/failingMediaStore';
import { createPrintingMailer } from './stand-ins/printingMailer';

export interface DevOptions {
  standIns?: boolean;
  failOnPart?: number;
}

/** Identity and mail are always stand-ins. `standIns` replaces passwords, speech and analysis too. */
export function createDevAdapters(config: Config, { standIns, failOnPart }: DevOptions): Adapters {
  const productionAdapters = createAdapters(config);
  const mediaStore = createFailingMediaStore(productionAdapters.mediaStore);
  if (failOnPart) mediaStore.failOnPart(failOnPart);
  return {
    ...productionAdapters,
    mediaStore,
    speechRecognizer: selectSpeechRecognizer(config),
    identityVerifier: createAcceptingIdentityVerifier(),
    mailer: createPrintingMailer(console.log),
    ...(standIns && {
      passwordVerifier: createAcceptingPasswordVerifier(),
      speechRecognizer: createCannedSpeechRecognizer(),
      transcriptAnalyzer: createCannedAnalyzer(),
    }),
  };
}
