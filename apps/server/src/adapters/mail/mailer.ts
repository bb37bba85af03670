import { createTransport } from 'nodemailer';

import { LoggableError } from '../../logger';
import type { MailSettings } from './settings';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** `sendMail` rejects when this is false. */
  isConfigured: boolean;
  sendMail(message: MailMessage): Promise<void>;
}

export function createMailer({ SMTP_URL, MAIL_FROM }: MailSettings): Mailer {
  const transport = SMTP_URL && MAIL_FROM ? createTransport(SMTP_URL, { from: MAIL_FROM }) : null;
  return {
    isConfigured: transport !== null,
    async sendMail(message) {
      if (!transport) throw new LoggableError('SMTP_URL or MAIL_FROM is not set');
      await transport.sendMail(message);
    },
  };
}
