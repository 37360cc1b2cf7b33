const {withDangerousMod} = require('expo/config-plugins');

const SETTINGS = [
  ['android', 'androidGoogleMapsApiKey', 'GOOGLE_MAPS_ANDROID_KEY'],
  ['ios', 'iosGoogleMapsApiKey', 'GOOGLE_MAPS_IOS_KEY'],
];

/** Without a key Android crashes and iOS has no map, so a prebuild stops. Bundling needs none. */
module.exports = (config, keys) =>
  SETTINGS.reduce(
    (configured, [platform, key, setting]) =>
      withDangerousMod(configured, [
        platform,
        mod => {
          if (keys[key]) return mod;
          throw new Error(
            `Set ${setting} to a Google Maps key for ${platform}, or SKI_GUIDE_MAP=relief for the map that needs none. See docs/phones.md.`,
          );
        },
      ]),
    config,
  );
