// SCAFFOLD
import type { MailSettings } from './settings';

export type Mailer = object;

export function createMailer(settings: MailSettings): Mailer {
  return {};
}
