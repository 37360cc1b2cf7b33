const {createHash} = require('node:crypto');
const {readFileSync} = require('node:fs');
const {transform, getVersion} = require('sucrase');

const VERSION = getVersion() + readFileSync(__filename, 'utf8');

/** It reads a constant before declaring it, which only Babel's `var` forgives. */
const NEEDS_BABEL = /@react-native-picker/;

function withBabel(...parameters) {
  const caller = {name: 'metro', bundler: 'jest'};
  return require('babel-jest')
    .default.createTransformer({caller})
    .process(...parameters);
}

/**
 * Compiles for Jest with Sucrase, which is many times as fast as Babel and
 * keeps line numbers. Babel takes the files of React Native whose Flow syntax
 * Sucrase cannot read.
 */
module.exports = {
  getCacheKey: (source, path) =>
    createHash('sha1')
      .update(VERSION + path)
      .update(source)
      .digest('hex'),

  process(source, path, options) {
    if (NEEDS_BABEL.test(path)) return withBabel(source, path, options);
    const isTypeScript = /\.tsx?$/.test(path);
    try {
      return transform(source, {
        filePath: path,
        transforms: [
          isTypeScript ? 'typescript' : 'flow',
          ...(path.endsWith('.ts') ? [] : ['jsx']),
          'imports',
          'jest',
        ],
        jsxRuntime: 'automatic',
        production: true,
      });
    } catch (error) {
      if (isTypeScript) throw error;
      return withBabel(source, path, options);
    }
  },
};
