import { createIdentityVerifier } from './adapters/identity/identityVerifier';
import { createArgon2PasswordVerifier } from './adapters/identity/passwordVerifier';
import { createMailer } from './adapters/mail/mailer';
import { createMediaStore } from './adapters/media-store/createMediaStore';
import { createSpeechRecognizer } from './adapters/speech/createSpeechRecognizer';
import { createTranscriptAnalyzer } from './analysis/createTranscriptAnalyzer';
import type { Config } from './config';
import type { Adapters } from './dependencies';

/** Builds the production adapters. None opens a connection or starts a process before its first use. */
export function createAdapters(config: Config): Adapters {
  return {
    identityVerifier: createIdentityVerifier(config),
    mailer: createMailer(config),
    mediaStore: createMediaStore(config),
    passwordVerifier: createArgon2PasswordVerifier(),
    speechRecognizer: createSpeechRecognizer(config),
    transcriptAnalyzer: createTranscriptAnalyzer(config),
  };
}
