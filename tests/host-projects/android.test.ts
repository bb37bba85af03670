import { existsSync, readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import { XMLParser } from 'fast-xml-parser';
import { expect, test } from 'vitest';

const androidDirectory = resolve(import.meta.dirname, '../../apps/mobile/android');
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});

const readText = path => readFileSync(resolve(androidDirectory, path), 'utf8');
const readXml = path => parser.parse(readText(`app/src/main/${path}`), true);

const { manifest } = readXml('AndroidManifest.xml');

test.each([
  'INTERNET',
  'ACCESS_NETWORK_STATE',
  'RECORD_AUDIO',
  'WAKE_LOCK',
  'POST_NOTIFICATIONS',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MICROPHONE',
  'FOREGROUND_SERVICE_DATA_SYNC',
])('declares the %s permission', name => {
  expect(manifest['uses-permission']).toContainEqual({ name: `android.permission.${name}` });
});

test.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
  'removes the %s permission that libraries add',
  name => {
    expect(manifest['uses-permission']).toContainEqual({
      name: `android.permission.${name}`,
      node: 'remove',
    });
  }
);

test('gives the service of background-actions the types for recording and upload', () => {
  const library = parser.parse(
    readText(
      '../../../node_modules/react-native-background-actions/android/src/main/AndroidManifest.xml'
    )
  ).manifest;

  expect(manifest.application.service).toEqual({
    name: library.package + library.application.service.name,
    exported: 'false',
    foregroundServiceType: 'microphone|dataSync',
  });
});

test('leaves cleartext traffic to the placeholder that is false in release builds', () => {
  expect(manifest.application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
});

test('disables backups', () => {
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', mode => {
  const rules = readXml('res/xml/data_extraction_rules.xml')['data-extraction-rules'];

  expect(rules[mode].exclude).toEqual(
    ['root', 'file', 'database', 'sharedpref'].map(domain => ({ domain, path: '.' }))
  );
});

test('has the notification icon that the adapter names', () => {
  const [, name, type] = readText('../src/native/backgroundExecutionAdapter.ts').match(
    /NOTIFICATION_ICON = { name: '(\w+)', type: '(\w+)' }/
  );

  expect(readXml(`res/${type}/${name}.xml`)).toHaveProperty('vector');
});

test('registers the redirect scheme that the adapter uses', () => {
  const [, scheme] = readText('app/build.gradle').match(/"appAuthRedirectScheme"\] = "(.+)"/);

  expect(readText('../src/native/identityProvidersAdapter.ts')).toContain(`'${scheme}://`);
});

test.each(['settings.gradle', 'app/build.gradle'])('every path in %s exists', script => {
  const paths = [...readText(script).matchAll(/"(\.\.\/[^"]+)"/g)].map(([, path]) =>
    resolve(androidDirectory, dirname(script), path)
  );

  expect(paths).not.toEqual([]);
  expect(paths.filter(path => !existsSync(path))).toEqual([]);
});

test('enables FTS5 in the package.json that op-sqlite reads on both platforms', () => {
  expect(JSON.parse(readText('../package.json'))['op-sqlite'].fts5).toBe(true);
});
