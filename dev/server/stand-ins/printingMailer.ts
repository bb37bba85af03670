import type { Mailer } from '../../../apps/server/src/adapters/mail/mailer';

/** Prints each message as one line and sends nothing. */
export function createPrintingMailer(printLine: (line: string) => void): Mailer {
  return {
    isConfigured: true,
    sendMail: async ({ to, subject, text }) =>
      printLine(`Mail to ${to}: ${subject}. ${text.replace(/\n+/g, ' ')}`),
  };
}
