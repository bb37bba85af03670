import { expect, test } from 'vitest';

import { requireSecureConnections } from './connectionSecurity';

function checkSettings(settings) {
  return () =>
    requireSecureConnections({ DATABASE_URL: 'postgres://localhost/quotepin', ...settings });
}

test.for([
  ['DATABASE_URL', 'postgres://127.0.0.1/quotepin'],
  ['DATABASE_URL', 'postgres://[::1]/quotepin'],
  ['DATABASE_URL', 'postgres://user@/quotepin?host=/var/run/postgresql'],
  ['DATABASE_URL', 'postgres://%2Fvar%2Frun%2Fpostgresql/quotepin'],
  ['DATABASE_URL', 'postgres://db.example/quotepin?sslmode=verify-full'],
  ['SPEECH_SERVER_URL', 'http://localhost:8080'],
  ['LLM_SERVER_URL', 'http://[::1]:8080'],
  ['S3_ENDPOINT', 'https://s3.example'],
  ['SMTP_URL', 'smtps://mail.example'],
  ['SMTP_URL', 'smtp://mail.example?requireTLS=true'],
])('%s=%s is accepted', ([name, url]) => {
  expect(checkSettings({ [name]: url })).not.toThrow();
});

test.for([
  ['DATABASE_URL', 'postgres://db.example/quotepin'],
  ['DATABASE_URL', 'postgres://db.example/quotepin?sslmode=disable'],
  ['DATABASE_URL', 'postgres://localhost/quotepin?host=db.example'],
  ['SPEECH_SERVER_URL', 'http://speech.example'],
  ['LIVE_SPEECH_SERVER_URL', 'http://speech.example'],
  ['LLM_SERVER_URL', 'http://127.0.0.1.example'],
  ['S3_ENDPOINT', 'http://s3.example'],
  ['SMTP_URL', 'smtp://mail.example'],
])('%s=%s is refused', ([name, url]) => {
  expect(checkSettings({ [name]: url })).toThrow(new RegExp(`^${name}: .* is not encrypted`));
});

test('a host in TRUSTED_HOSTS needs no encryption', () => {
  const settings = {
    S3_ENDPOINT: 'http://s3.example:8333',
    TRUSTED_HOSTS: 'db.example, S3.example',
  };
  expect(checkSettings(settings)).not.toThrow();
});

test('TRUSTED_HOSTS does not cover subdomains', () => {
  const settings = { S3_ENDPOINT: 'http://other.s3.example', TRUSTED_HOSTS: 's3.example' };
  expect(checkSettings(settings)).toThrow('is not encrypted');
});

test('the refusal names the fix and omits the password', () => {
  expect(checkSettings({ DATABASE_URL: 'postgres://user:password@db.example/quotepin' })).toThrow(
    /^DATABASE_URL: the connection to db.example is not encrypted; use sslmode=verify-full, or add db.example to TRUSTED_HOSTS$/
  );
});
