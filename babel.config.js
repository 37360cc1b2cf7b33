module.exports = {
  presets: ['babel-preset-expo'],
  // Jest cannot run import(), which loads the opening-hours library.
  env: {test: {plugins: ['dynamic-import-node']}},
};
