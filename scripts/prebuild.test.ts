import {spawnSync} from 'node:child_process';
import {cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';

const PROJECT_FILES = [
  'package.json',
  'app.config.ts',
  'assets',
  'expo-config-plugins',
  'messages',
];
const SETTINGS = {
  SKI_GUIDE_VARIANT: 'production',
  SKI_GUIDE_SERVER_URL: 'https://ski.example',
  GOOGLE_MAPS_ANDROID_KEY: 'android-placeholder',
  GOOGLE_MAPS_IOS_KEY: 'ios-placeholder',
};
const folders = [];

/** Writes the native projects as text, in a copy, so that a developer's own stay untouched. */
function prebuild(settings, ...options) {
  const folder = mkdtempSync(join(tmpdir(), 'ski-guide-prebuild-'));
  folders.push(folder);
  for (const file of PROJECT_FILES)
    cpSync(file, join(folder, file), {recursive: true});
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
  const {status, stdout, stderr} = spawnSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'prebuild', '--no-install', ...options],
    {
      cwd: folder,
      encoding: 'utf8',
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...SETTINGS,
        ...settings,
      },
    },
  );
  return {
    status,
    output: stdout + stderr,
    read: file => readFileSync(join(folder, file), 'utf8'),
  };
}

afterAll(() => folders.forEach(folder => rmSync(folder, {recursive: true})));

describe('a release prebuild', () => {
  let manifest, plist, read;
  beforeAll(() => {
    const result = prebuild({});
    expect(result.status, result.output).toBe(0);
    read = result.read;
    manifest = read('android/app/src/main/AndroidManifest.xml');
    plist = read('ios/SkiGuide/Info.plist').replace(/>\s+</g, '><');
  });

  test('gives Android the permissions that guidance needs, and blocks the rest', () => {
    const permissions = [
      ...manifest.matchAll(
        /<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g,
      ),
    ];
    const names = isRemoved =>
      permissions
        .filter(([, , rest]) => rest.includes('"remove"') === isRemoved)
        .map(([, name]) => name);
    expect(names(false)).toEqual(
      expect.arrayContaining([
        'ACCESS_FINE_LOCATION',
        'ACCESS_BACKGROUND_LOCATION',
        'FOREGROUND_SERVICE_LOCATION',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
      ]),
    );
    expect(names(false)).not.toContain('FOREGROUND_SERVICE_MEDIA_PLAYBACK');
    expect(names(true)).toEqual(
      expect.arrayContaining([
        'SCHEDULE_EXACT_ALARM',
        'RECORD_AUDIO',
        'SYSTEM_ALERT_WINDOW',
      ]),
    );
  });

  test('gives iOS background location and speech, and no microphone', () => {
    const modes = /<key>UIBackgroundModes<\/key><array>(.*?)<\/array>/.exec(
      plist,
    )[1];
    expect(modes).toContain('<string>location</string>');
    expect(modes).toContain('<string>audio</string>');
    expect(plist).toContain('NSLocationWhenInUseUsageDescription');
    expect(plist).toContain('NSLocationAlwaysAndWhenInUseUsageDescription');
    expect(plist).not.toContain('NSMicrophoneUsageDescription');
  });

  test('gives notifications their icon and their way through a Focus mode', () => {
    expect(
      read(
        'android/app/src/main/res/drawable-mdpi/location_foreground_service_icon.png',
      ),
    ).toContain('PNG');
    expect(read('ios/SkiGuide/SkiGuide.entitlements')).toContain(
      'usernotifications.time-sensitive',
    );
  });

  test('allows HTTPS only', () => {
    expect(manifest).toContain('android:usesCleartextTraffic="false"');
    expect(plist).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
    expect(plist).toContain('<key>NSAllowsLocalNetworking</key><false/>');
  });

  test('keeps stored data out of backups', () => {
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:dataExtractionRules');
    expect(read('ios/SkiGuide/AppDelegate.swift')).toContain(
      'isExcludedFromBackup = true',
    );
  });

  test('carries the map keys and finds Notifee', () => {
    expect(manifest).toContain('android:value="android-placeholder"');
    expect(read('ios/SkiGuide/AppDelegate.swift')).toContain(
      'GMSServices.provideAPIKey("ios-placeholder")',
    );
    expect(read('android/gradle.properties')).toContain(
      '@notifee/react-native/android/libs',
    );
  });
});

test.each([
  ['no map key', {GOOGLE_MAPS_ANDROID_KEY: ''}, 'Set GOOGLE_MAPS_ANDROID_KEY'],
  [
    'a plain HTTP server',
    {SKI_GUIDE_SERVER_URL: 'http://ski.example'},
    'Set SKI_GUIDE_SERVER_URL',
  ],
])('a prebuild with %s stops and says what to set', (_, settings, message) => {
  const {status, output} = prebuild(settings, '--platform', 'android');
  expect(status).not.toBe(0);
  expect(output).toContain(message);
});
