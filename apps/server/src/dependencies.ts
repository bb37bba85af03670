import type { TranscriptAnalyzer } from './adapters/analyzer/transcriptAnalyzer';
import type { IdentityVerifier } from './adapters/identity/identityVerifier';
import type { PasswordVerifier } from './adapters/identity/passwordVerifier';
import type { Mailer } from './adapters/mail/mailer';
import type { MediaStore } from './adapters/media-store/mediaStore';
import type { SpeechRecognizer } from './adapters/speech/speechRecognizer';
import type { Config } from './config';
import type { DatabasePool } from './db/database';
import type { NotificationListener } from './db/notifications';
import type { JobQueue } from './jobs/jobQueue';
import type { Logger } from './logger';

/** The interfaces that an entry point implements, with production adapters or with stand-ins. */
export interface Adapters {
  identityVerifier: IdentityVerifier;
  mailer: Mailer;
  mediaStore: MediaStore;
  passwordVerifier: PasswordVerifier;
  speechRecognizer: SpeechRecognizer;
  transcriptAnalyzer: TranscriptAnalyzer;
}

export interface Dependencies extends Adapters {
  config: Config;
  database: DatabasePool;
  jobQueue: JobQueue;
  logger: Logger;
  notifications: NotificationListener;
}
