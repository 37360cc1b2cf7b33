import {createHash} from 'node:crypto';
import {
  copyFile,
  mkdir,
  readFile,
  readdir,
  rm,
  writeFile,
} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {brotliCompress, constants, gzip} from 'node:zlib';
import {build, type BuildOptions} from 'esbuild';
import {workletsPlugin} from './workletsPlugin';

const STATIC_FILES = {
  'index.html': 'web/index.html',
  'favicon.png': 'assets/favicon.png',
};

const EXTENSIONS = ['.tsx', '.ts', '.jsx', '.js', '.mjs'];

function appOptions(outdir: string, isDevelopment: boolean): BuildOptions {
  return {
    entryPoints: {
      app: 'index.web.ts',
      'map-worker': 'maplibre-gl/dist/maplibre-gl-worker.mjs',
    },
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    target: 'es2022',
    publicPath: '/',
    minify: !isDevelopment,
    jsx: 'automatic',
    alias: {'react-native': 'react-native-web'},
    // The project's tsconfig resolves for phones, and libraries' sources need their unused imports dropped.
    tsconfigRaw: {},
    resolveExtensions: [
      ...EXTENSIONS.map(extension => `.web${extension}`),
      ...EXTENSIONS,
      '.json',
    ],
    loader: {'.js': 'jsx', '.png': 'file', '.ttf': 'file'},
    define: {
      global: 'globalThis',
      __DEV__: String(isDevelopment),
      'process.env.NODE_ENV': isDevelopment ? '"development"' : '"production"',
      'process.env.EXPO_OS': '"web"',
    },
    banner: {js: 'globalThis.process ??= {env: {}};'},
    plugins: [workletsPlugin],
    logLevel: 'error',
  };
}

/** The worker lists every file and changes with them, which is how browsers learn of a new release. */
async function buildOfflineWorker(outdir: string): Promise<void> {
  const files = (await readdir(outdir)).sort();
  const hash = createHash('sha256');
  for (const file of files) hash.update(await readFile(join(outdir, file)));
  await build({
    entryPoints: ['web/offlineWorker.ts'],
    outfile: join(outdir, 'offline-worker.js'),
    bundle: true,
    define: {
      APP_FILES: JSON.stringify(files),
      APP_HASH: JSON.stringify(hash.digest('hex')),
    },
  });
}

async function compress(path: string): Promise<void> {
  const bytes = await readFile(path);
  const params = {[constants.BROTLI_PARAM_QUALITY]: 7};
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes));
  await writeFile(
    `${path}.br`,
    await promisify(brotliCompress)(bytes, {params}),
  );
}

export async function buildBrowserApp(
  outdir: string,
  isDevelopment: boolean,
): Promise<void> {
  await rm(outdir, {recursive: true, force: true});
  await mkdir(outdir, {recursive: true});
  await build(appOptions(outdir, isDevelopment));
  for (const [name, source] of Object.entries(STATIC_FILES)) {
    await copyFile(source, join(outdir, name));
  }
  await buildOfflineWorker(outdir);
  if (isDevelopment) return;
  const files = (await readdir(outdir)).filter(file =>
    /\.(js|css|ttf)$/.test(file),
  );
  await Promise.all(files.map(file => compress(join(outdir, file))));
}
