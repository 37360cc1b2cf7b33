import type {ExpoConfig} from 'expo/config';
import mapChoice from './expo-config-plugins/mapChoice';
import {version} from './package.json';

const VARIANTS = {
  development: {nameSuffix: ' Dev', idSuffix: '.dev'},
  preview: {nameSuffix: ' Preview', idSuffix: '.preview'},
  production: {nameSuffix: '', idSuffix: ''},
};

const BRAND_COLOUR = '#050F77';
const HEADING_FONT =
  './node_modules/@expo-google-fonts/rubik/500Medium/Rubik_500Medium.ttf';

function readVariant(): keyof typeof VARIANTS {
  const variant = process.env.SKI_GUIDE_VARIANT ?? 'production';
  if (variant in VARIANTS) return variant as keyof typeof VARIANTS;
  throw new Error(
    `Set SKI_GUIDE_VARIANT to one of: ${Object.keys(VARIANTS).join(', ')}.`,
  );
}

function readServerUrl(isDevelopment: boolean): string {
  const address = process.env.SKI_GUIDE_SERVER_URL ?? '';
  const protocol = URL.canParse(address) && new URL(address).protocol;
  if (protocol === 'https:' || (isDevelopment && protocol === 'http:')) {
    return new URL(address).origin;
  }
  throw new Error(
    'Set SKI_GUIDE_SERVER_URL to the https:// address of your server. Only SKI_GUIDE_VARIANT=development may use http://.',
  );
}

function mapPlugins(): [string, object][] {
  if (mapChoice() === 'relief') return [];
  const keys = {
    androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
    iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
  };
  return [
    ['./expo-config-plugins/requireMapKeys', keys],
    ['react-native-maps', keys],
  ];
}

export default function configure(): ExpoConfig {
  const variant = readVariant();
  const isDevelopment = variant === 'development';
  const {nameSuffix, idSuffix} = VARIANTS[variant];
  const id = (process.env.SKI_GUIDE_APP_ID ?? 'app.skiguide') + idSuffix;

  return {
    name: `Ski Guide${nameSuffix}`,
    slug: 'ski-guide',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    extra: {variant, serverUrl: readServerUrl(isDevelopment)},
    updates: {enabled: false},
    locales: Object.fromEntries(
      ['fr', 'de', 'it', 'es'].map(language => [
        language,
        `./messages/system/${language}.json`,
      ]),
    ),
    ios: {
      bundleIdentifier: id,
      // Instructions and SOS alerts must get through a Focus mode.
      // A free Apple ID cannot sign that entitlement, so development goes without.
      entitlements: isDevelopment
        ? {}
        : {
            'com.apple.developer.usernotifications.time-sensitive': true,
          },
      infoPlist: {
        UIBackgroundModes: ['audio'],
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: isDevelopment,
        },
      },
    },
    android: {
      package: id,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        backgroundColor: BRAND_COLOUR,
      },
      // Until its foreground service is up, the task manager delivers fixes as persisted jobs.
      permissions: ['RECEIVE_BOOT_COMPLETED', 'POST_NOTIFICATIONS'],
      blockedPermissions: [
        'SCHEDULE_EXACT_ALARM',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'RECORD_AUDIO',
        ...(isDevelopment ? [] : ['SYSTEM_ALERT_WINDOW']),
      ].map(name => `android.permission.${name}`),
    },
    plugins: [
      ...mapPlugins(),
      './expo-config-plugins/excludeFromBackup',
      ['expo-dev-client', {addGeneratedScheme: isDevelopment}],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Your location shows you on the piste map, starts your routes and is given in an SOS.',
          locationAlwaysAndWhenInUsePermission:
            'During guidance, your location is used with the screen locked to tell you where to turn.',
          locationAlwaysPermission: false,
          // The library holds code that reads motion, for which App Store Connect wants a reason.
          motionUsagePermission:
            'The app does not use your motion and fitness activity. Its location library includes that ability.',
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: './assets/notification-icon.png',
        },
      ],
      [
        'expo-audio',
        {
          microphonePermission: false,
          recordAudioAndroid: false,
          // This would add a media service on Android, which speech does not use and Google Play asks to justify.
          enableBackgroundPlayback: false,
        },
      ],
      ['expo-secure-store', {faceIDPermission: false}],
      ['expo-localization', {supportedLocales: ['en', 'fr', 'de', 'it', 'es']}],
      [
        'expo-font',
        {
          // iOS knows the font by the name inside the file; Android is given the same name.
          ios: {fonts: [HEADING_FONT]},
          android: {
            fonts: [
              {
                fontFamily: 'Rubik-Medium',
                fontDefinitions: [{path: HEADING_FONT, weight: 400}],
              },
            ],
          },
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash.png',
          imageWidth: 240,
          backgroundColor: BRAND_COLOUR,
        },
      ],
      [
        'expo-build-properties',
        {
          // Without the scene life cycle, an app built with Xcode 27 ends at launch.
          ios: {enableSceneSupport: true},
          android: {
            usesCleartextTraffic: isDevelopment,
            extraMavenRepos: [
              '../../node_modules/@notifee/react-native/android/libs',
            ],
          },
        },
      ],
    ],
  };
}
