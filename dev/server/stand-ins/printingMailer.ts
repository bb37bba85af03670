// SCAFFOLD
import type { Mailer } from '../../../apps/server/src/adapters/mail/mailer';

export function createPrintingMailer(printLine: (line: string) => void): Mailer {
  return {};
}
