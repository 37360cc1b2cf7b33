import {createHash} from 'node:crypto';
import {build, type BuildOptions} from 'esbuild';

const OPTIONS = {
  bundle: true,
  minify: true,
  write: false as const,
  format: 'iife',
  // The oldest system that the app installs on.
  target: ['safari16.4', 'chrome100'],
  outdir: 'unwritten',
  logLevel: 'error',
} satisfies BuildOptions;

/** The page of the relief build's web view: one file, whose policy lets it load nothing from outside itself. */
export async function buildReliefPage(): Promise<string> {
  const worker = await build({
    ...OPTIONS,
    entryPoints: ['maplibre-gl/dist/maplibre-gl-worker.mjs'],
  });
  const {outputFiles} = await build({
    ...OPTIONS,
    entryPoints: ['src/frontend/sharedComponents/ResortMap/relief/page.tsx'],
    jsx: 'automatic',
    tsconfigRaw: {},
    loader: {'.ttf': 'dataurl'},
    define: {
      'process.env.NODE_ENV': '"production"',
      MAP_WORKER_SOURCE: JSON.stringify(worker.outputFiles[0]!.text),
    },
  });
  const [script, style] = ['.js', '.css'].map(
    ending => outputFiles.find(({path}) => path.endsWith(ending))!.text,
  ) as [string, string];
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
    "style-src 'unsafe-inline'",
    'worker-src blob:',
    'img-src data: blob:',
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  return `<!doctype html>
<html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no, viewport-fit=cover">
<style>${style}</style></head>
<body><div id="root"></div><script>${script}</script></body></html>
`;
}
