import {createHash} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {Plugin} from 'esbuild';

const CACHE = 'node_modules/.cache/worklets';

async function transform(source: string, filename: string): Promise<string> {
  const {transformAsync} = await import('@babel/core');
  const result = await transformAsync(source, {
    filename,
    babelrc: false,
    configFile: false,
    parserOpts: {plugins: ['jsx']},
    plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
  });
  return result?.code ?? source;
}

/** The bottom sheet's animations track their inputs only once Reanimated's Babel plugin has seen them. */
export const workletsPlugin: Plugin = {
  name: 'worklets',
  setup(bundler) {
    const filter = /@gorhom[\\/]bottom-sheet[\\/].*\.js$/;
    bundler.onLoad({filter}, async ({path}) => {
      const source = await readFile(path, 'utf8');
      if (!/worklet|react-native-reanimated/.test(source)) return undefined;
      const cached = join(
        CACHE,
        createHash('sha256').update(source).digest('hex'),
      );
      if (!existsSync(cached)) {
        await mkdir(CACHE, {recursive: true});
        await writeFile(cached, await transform(source, path));
      }
      return {contents: await readFile(cached), loader: 'jsx'};
    });
  },
};
