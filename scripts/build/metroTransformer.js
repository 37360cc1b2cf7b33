const {unstable_transformerPath} = require('expo/metro-config');
const expoTransformer = require(unstable_transformerPath);

/** The only words for which Expo's Babel preset writes different code on the two phones. */
const ASKS_FOR_PLATFORM = /Platform|EXPO_OS/;

const compiled = new Map();

/** Expo's transformer, except that an export for both phones compiles each module once if it is the same on both. */
module.exports = {
  ...expoTransformer,
  transform(config, projectRoot, filename, data, options) {
    const compile = () =>
      expoTransformer.transform(config, projectRoot, filename, data, options);
    if (options.dev || options.type === 'asset' || ASKS_FOR_PLATFORM.test(data))
      return compile();
    const key = JSON.stringify([filename, {...options, platform: null}]) + data;
    if (!compiled.has(key)) compiled.set(key, compile());
    // Each bundle's serialiser writes into what it is given.
    return compiled.get(key).then(result => structuredClone(result));
  },
};
