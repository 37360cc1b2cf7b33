import {defineConfig} from 'vitest/config';

// Everything that runs on Node. Phone code runs under jest-expo: see jest.config.js.
export default defineConfig({
  test: {
    include: [
      'src/{shared,importer,backend,cli}/**/*.test.ts',
      'scripts/**/*.test.ts',
    ],
    globalSetup: ['testing/warmPackages.ts'],
    setupFiles: ['testing/seedProperties.ts'],
    globals: true,
    // Files share a worker's loaded and compiled code, so a test must undo what it changes.
    isolate: false,
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
