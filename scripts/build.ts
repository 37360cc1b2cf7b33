import {rmSync} from 'node:fs';
import {parseArgs} from 'node:util';
import {buildBrowserApp} from './build/browserApp';
import {buildCommand} from './build/command';

const {values} = parseArgs({
  options: {
    'browser-only': {type: 'string'},
    development: {type: 'boolean', default: false},
  },
});

const browserFolder = values['browser-only'];
if (!browserFolder) rmSync('dist', {recursive: true, force: true});
void Promise.all([
  buildBrowserApp(browserFolder ?? 'dist/web', values.development),
  !browserFolder && buildCommand('dist'),
]);
