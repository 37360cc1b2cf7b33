import {spawnSync} from 'node:child_process';
import {cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import configure from '../app.config';

const PROJECT_FILES = [
  'package.json',
  'app.config.ts',
  'react-native.config.js',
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
/** Expo keeps the icons that it has scaled here, which spares a second prebuild that work. */
const cache = mkdtempSync(join(tmpdir(), 'ski-guide-icons-'));
const folders = [cache];

/** Writes the native projects as text, in a copy, so that a developer's own stay untouched. */
function prebuild(settings, ...options) {
  const folder = mkdtempSync(join(tmpdir(), 'ski-guide-prebuild-'));
  folders.push(folder);
  for (const file of PROJECT_FILES)
    cpSync(file, join(folder, file), {recursive: true});
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
  symlinkSync(cache, join(folder, '.expo'));
  const expo = (...parameters) =>
    spawnSync(process.execPath, parameters, {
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
    });
  const {status, stdout, stderr} = expo(
    'node_modules/expo/bin/cli',
    'prebuild',
    '--no-install',
    ...options,
  );
  const read = file => readFileSync(join(folder, file), 'utf8');
  return {
    status,
    output: stdout + stderr,
    read,
    readPlist: file => read(file).replace(/>\s+</g, '><'),
    /** The React Native libraries that Gradle or CocoaPods would link. */
    linked: platform =>
      Object.keys(
        JSON.parse(
          expo(
            'node_modules/expo/bin/autolinking',
            'react-native-config',
            '--json',
            '--platform',
            platform,
          ).stdout,
        ).dependencies,
      ),
  };
}

afterAll(() => folders.forEach(folder => rmSync(folder, {recursive: true})));

describe('a release prebuild', () => {
  let manifest, plist, read, linked;
  beforeAll(() => {
    const result = prebuild({});
    expect(result.status, result.output).toBe(0);
    ({read, linked} = result);
    manifest = read('android/app/src/main/AndroidManifest.xml');
    plist = result.readPlist('ios/SkiGuide/Info.plist');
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

  test('builds Android’s speech from the source that outlives an activity', () => {
    const {buildFromSource} = JSON.parse(read('package.json')).expo.autolinking
      .android;
    expect(buildFromSource).toContain('expo-speech');
    expect(
      read(
        'node_modules/expo-speech/android/src/main/java/expo/modules/speech/SpeechModule.kt',
      ),
    ).not.toContain('OnActivityDestroys');
  });

  test('starts React Native from a scene, as Xcode 27 demands', () => {
    expect(plist).toMatch(
      /UIApplicationSceneManifest.*<string>EXExpoAppSceneDelegate</,
    );
    const delegate = read('ios/SkiGuide/AppDelegate.swift');
    expect(delegate).toContain('ExpoReactNativeFactoryProvider');
    expect(delegate).not.toContain('startReactNative');
  });

  test('gives every purpose in every language, motion included', () => {
    const purposes = plist.match(/NS(Location|Motion)\w*UsageDescription/g);
    expect(purposes).toContain('NSMotionUsageDescription');
    for (const language of ['fr', 'de', 'it', 'es']) {
      const strings = read(
        `ios/SkiGuide/Supporting/${language}.lproj/InfoPlist.strings`,
      );
      expect(strings.match(/NS\w+UsageDescription/g).sort()).toEqual(
        purposes.sort(),
      );
    }
  });

  test('leaves package.json as it was', () => {
    expect(read('package.json')).toBe(readFileSync('package.json', 'utf8'));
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
    expect(linked('android')).toContain('react-native-maps');
    expect(read('android/gradle.properties')).toContain(
      '@notifee/react-native/android/libs',
    );
  });
});

describe('a development prebuild with the relief map and no keys', () => {
  let result;
  beforeAll(() => {
    result = prebuild({
      SKI_GUIDE_VARIANT: 'development',
      SKI_GUIDE_MAP: 'relief',
      GOOGLE_MAPS_ANDROID_KEY: '',
      GOOGLE_MAPS_IOS_KEY: '',
    });
    expect(result.status, result.output).toBe(0);
  });

  test('holds nothing of Google’s map', () => {
    for (const file of [
      'android/app/src/main/AndroidManifest.xml',
      'ios/SkiGuideDev/Info.plist',
      'ios/SkiGuideDev/AppDelegate.swift',
      'ios/Podfile',
    ])
      expect(result.read(file)).not.toMatch(
        /geo\.API_KEY|GMS|GoogleMaps|react-native-maps/,
      );
    for (const platform of ['ios', 'android']) {
      const linked = result.linked(platform);
      expect(linked).toContain('react-native-screens');
      expect(linked).not.toContain('react-native-maps');
    }
    expect(result.read('ios/SkiGuideDev/Info.plist')).toContain(
      'EXExpoAppSceneDelegate',
    );
  });

  test('asks for no entitlement, so that a free Apple ID can sign it', () => {
    expect(
      result.readPlist('ios/SkiGuideDev/SkiGuideDev.entitlements'),
    ).not.toContain('<key>');
  });
});

test('a prebuild with no map key stops, and names both ways on', () => {
  const {status, output} = prebuild(
    {GOOGLE_MAPS_ANDROID_KEY: ''},
    '--platform',
    'android',
  );
  expect(status).not.toBe(0);
  expect(output).toMatch(/Set GOOGLE_MAPS_ANDROID_KEY.*SKI_GUIDE_MAP=relief/);
});

test.each([
  ['SKI_GUIDE_SERVER_URL', 'http://ski.example'],
  ['SKI_GUIDE_MAP', 'osm'],
])('the configuration refuses %s=%s and says what to set', (name, value) => {
  onTestFinished(() => void vi.unstubAllEnvs());
  for (const setting of Object.entries({...SETTINGS, [name]: value}))
    vi.stubEnv(...setting);
  expect(configure).toThrow(`Set ${name}`);
});
