import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { createMailer } from './mailer';

const MAIL_FROM = 'Quotepin <no-reply@example.com>';

test('a message reaches the server of SMTP_URL', async () => {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    async onData(stream, _session, acceptMessage) {
      messages.push(await text(stream));
      acceptMessage();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtpServer.close());

  const SMTP_URL = `smtp://127.0.0.1:${smtpServer.server.address().port}`;
  await createMailer({ SMTP_URL, MAIL_FROM }).sendMail({
    to: 'user@example.com',
    subject: 'Code',
    text: '12345678',
  });

  expect(messages[0].split('\r\n')).toEqual(
    expect.arrayContaining([
      `From: ${MAIL_FROM}`,
      'To: user@example.com',
      'Subject: Code',
      '12345678',
    ])
  );
});

test.each([{ MAIL_FROM }, { SMTP_URL: 'smtp://127.0.0.1' }])(
  '%j alone configures no mail',
  settings => {
    expect(createMailer(settings).isConfigured).toBe(false);
  }
);
