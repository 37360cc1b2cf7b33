const mapChoice = require('./expo-config-plugins/mapChoice');

// The relief build leaves Google's map out of the native app.
module.exports = {
  dependencies:
    mapChoice() === 'relief'
      ? {'react-native-maps': {platforms: {ios: null, android: null}}}
      : {},
};
