import { expect, test } from 'vitest';

import { createLogger, LoggableError } from './logger';

function logError(error) {
  const lines = [];
  createLogger('info', { write: line => lines.push(line) }).error({ error }, 'Job failed');
  return lines.join('');
}

test('the message of a library error and of its cause is not logged', () => {
  const cause = new Error('invalid input: confidential');
  const error = new Error('params: confidential\n    at the confidential meeting', { cause });
  expect(logError(error)).not.toContain('confidential');
});

test('the message of a LoggableError is logged', () => {
  expect(logError(new LoggableError('HTTP status 503'))).toContain('HTTP status 503');
});
