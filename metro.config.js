const {execFileSync} = require('node:child_process');
const {getDefaultConfig} = require('expo/metro-config');
const mapChoice = require('./expo-config-plugins/mapChoice');

const config = getDefaultConfig(__dirname);
config.transformerPath = require.resolve('./scripts/build/metroTransformer');

if (mapChoice() === 'relief') {
  execFileSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/writeReliefPage.ts'],
    {cwd: __dirname, stdio: 'inherit'},
  );
  // A `.relief.tsx` twin takes its namesake's place.
  config.resolver.sourceExts.unshift('relief.tsx');
}

module.exports = config;
