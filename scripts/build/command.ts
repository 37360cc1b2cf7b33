import {cp} from 'node:fs/promises';
import {join} from 'node:path';
import {build} from 'esbuild';

export async function buildCommand(outdir: string): Promise<void> {
  await build({
    entryPoints: {cli: 'src/cli/main.ts'},
    outdir,
    outExtension: {'.js': '.mjs'},
    bundle: true,
    // Each command loads only the libraries that it uses.
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    packages: 'external',
    logLevel: 'error',
  });
  await cp('src/backend/migrations', join(outdir, 'migrations'), {
    recursive: true,
  });
}
