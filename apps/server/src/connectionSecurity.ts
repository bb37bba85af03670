import { isIPv4 } from 'node:net';

import pg from 'pg';

import type { DatabaseSettings } from './config';
import { ConfigError } from './parseSettings';

const HTTP_SETTING_NAMES = [
  'SPEECH_SERVER_URL',
  'LIVE_SPEECH_SERVER_URL',
  'LLM_SERVER_URL',
  'S3_ENDPOINT',
] as const;

type ConnectionSettings = DatabaseSettings &
  Partial<Record<(typeof HTTP_SETTING_NAMES)[number] | 'SMTP_URL', string>>;

interface Connection {
  settingName: string;
  host: string;
  isEncrypted: boolean;
  /** What the setting needs for an encrypted connection. */
  encryptionHint: string;
}

/** The driver resolves the address, so that `?host=`, PGHOST and PGSSLMODE count too. */
function describeDatabaseConnection(databaseUrl: string): Connection {
  const { host, ssl } = new pg.Client(databaseUrl);
  return {
    settingName: 'DATABASE_URL',
    host,
    isEncrypted: Boolean(ssl),
    encryptionHint: 'sslmode=verify-full',
  };
}

function describeHttpConnection(settingName: string, url: string): Connection {
  const { hostname, protocol } = new URL(url);
  return {
    settingName,
    host: hostname,
    isEncrypted: protocol === 'https:',
    encryptionHint: 'https://',
  };
}

function describeSmtpConnection(smtpUrl: string): Connection {
  const { hostname, protocol, searchParams } = new URL(smtpUrl);
  return {
    settingName: 'SMTP_URL',
    host: hostname,
    isEncrypted: protocol === 'smtps:' || searchParams.get('requireTLS') === 'true',
    encryptionHint: 'smtps:// or requireTLS=true',
  };
}

function listConnections(settings: ConnectionSettings): Connection[] {
  const connections = [describeDatabaseConnection(settings.DATABASE_URL)];
  for (const settingName of HTTP_SETTING_NAMES) {
    const url = settings[settingName];
    if (url) connections.push(describeHttpConnection(settingName, url));
  }
  if (settings.SMTP_URL) connections.push(describeSmtpConnection(settings.SMTP_URL));
  return connections;
}

/** A URL encloses an IPv6 address in brackets. */
function normalizeHost(host: string): string {
  return host
    .trim()
    .toLowerCase()
    .replace(/^\[|\]$/g, '');
}

function isLocalHost(host: string): boolean {
  const isUnixSocket = host.startsWith('/');
  const isIpv4Loopback = isIPv4(host) && host.startsWith('127.');
  return isUnixSocket || isIpv4Loopback || host === '::1' || host === 'localhost';
}

/** Throws a ConfigError for an unencrypted connection to a host that is not local or trusted. */
export function requireSecureConnections(settings: ConnectionSettings): void {
  const trustedHosts = settings.TRUSTED_HOSTS?.split(',').map(normalizeHost) ?? [];
  for (const connection of listConnections(settings)) {
    const host = normalizeHost(connection.host);
    if (connection.isEncrypted || isLocalHost(host) || trustedHosts.includes(host)) continue;
    throw new ConfigError(
      `${connection.settingName}: the connection to ${host} is not encrypted; use ${connection.encryptionHint}, or add ${host} to TRUSTED_HOSTS`
    );
  }
}
