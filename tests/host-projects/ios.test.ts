import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { basename, resolve } from 'node:path';

import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { parse as parsePlist } from 'plist';
import { expect, test } from 'vitest';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const iosDirectory = resolve(import.meta.dirname, '../../apps/mobile/ios');
const resolvePath = path => resolve(iosDirectory, path);
const readText = path => readFileSync(resolvePath(path), 'utf8');

const { objects } = parseXcodeProject(readText('Quotepin.xcodeproj/project.pbxproj'));
const target = Object.values(objects).find(object => object.isa === 'PBXNativeTarget');
const buildPhases = target.buildPhases.map(id => objects[id]);
const resourcePaths = buildPhases
  .find(phase => phase.isa === 'PBXResourcesBuildPhase')
  .files.map(id => objects[objects[id].fileRef].path);
const info = parsePlist(readText(getBuildSettings('Release').INFOPLIST_FILE));

function getBuildSettings(name) {
  return objects[target.buildConfigurationList].buildConfigurations
    .map(id => objects[id])
    .find(configuration => configuration.name === name).buildSettings;
}

function runReleaseTransportPhase(serverUrl) {
  const { shellScript } = buildPhases.find(phase => phase.name === 'Configure transport security');
  return spawnSync('sh', ['-c', shellScript], {
    encoding: 'utf8',
    env: {
      PATH: process.env.PATH,
      SRCROOT: iosDirectory,
      CONFIGURATION: 'Release',
      QUOTEPIN_SERVER_URL: serverUrl,
    },
  });
}

test('every referenced file exists, apart from those that CocoaPods generates', () => {
  const paths = Object.values(objects)
    .filter(object => object.isa === 'PBXFileReference' && object.sourceTree === '<group>')
    .map(reference => reference.path)
    .filter(path => !path.startsWith('Target Support Files/'));

  expect(paths).toContain('Quotepin/AppDelegate.swift');
  expect(paths.filter(path => !existsSync(resolvePath(path)))).toEqual([]);
});

test('bundles exactly the fonts that Info.plist registers', () => {
  const fontPaths = resourcePaths.filter(path => path.endsWith('.ttf'));

  expect(fontPaths.map(path => basename(path))).toEqual(info.UIAppFonts);
});

test('compiles the microphone permission and states its purpose', () => {
  expect(readText('Podfile')).toContain("setup_permissions(['Microphone'])");
  expect(info.NSMicrophoneUsageDescription).toContain('record');
});

test('declares background audio', () => {
  expect(info.UIBackgroundModes).toEqual(['audio']);
});

test('has no exception to App Transport Security', () => {
  expect(info.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
});

test('registers the redirect scheme that the adapter uses', () => {
  const [, scheme] = readText('../src/native/identityProvidersAdapter.ts').match(
    /REDIRECT_URL = '([^:]+):/
  );

  expect(info.CFBundleURLTypes.flatMap(type => type.CFBundleURLSchemes)).toContain(scheme);
});

test('fills the keys that AppDelegate reads from build settings', () => {
  const calls = [...readText('Quotepin/AppDelegate.swift').matchAll(/readInfoString\("(\w+)"\)/g)];

  expect(calls.map(([, key]) => info[key])).toEqual([
    '$(QUOTEPIN_SERVER_URL)',
    '$(QUOTEPIN_GOOGLE_CLIENT_PREFIX)',
  ]);
});

test.each(['Debug', 'Release'])('%s has the Sign in with Apple entitlement', name => {
  const entitlements = parsePlist(readText(getBuildSettings(name).CODE_SIGN_ENTITLEMENTS));

  expect(entitlements['com.apple.developer.applesignin']).toEqual(['Default']);
});

test('only Debug bundles the dev entry point', () => {
  expect(getBuildSettings('Debug').ENTRY_FILE).toBe('index.dev.js');
  expect(getBuildSettings('Release').ENTRY_FILE).toBeUndefined();
});

test('bundles a privacy manifest that declares the free-space check', () => {
  const manifest = parsePlist(readText(resourcePaths.find(path => path.endsWith('.xcprivacy'))));

  expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
    NSPrivacyAccessedAPITypeReasons: ['E174.1'],
  });
});

test('the app icon has no alpha channel', () => {
  const icon = readFileSync(resolvePath('Quotepin/Images.xcassets/AppIcon.appiconset/AppIcon.png'));

  expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});

test('a release build accepts an HTTPS server URL', () => {
  expect(runReleaseTransportPhase('https://quotepin.example').status).toBe(0);
});

test.each([undefined, 'http://quotepin.example', 'https://', 'https://quotepin.example/'])(
  'a release build fails for the server URL %s',
  serverUrl => {
    expect(runReleaseTransportPhase(serverUrl)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('QUOTEPIN_SERVER_URL must be'),
    });
  }
);
