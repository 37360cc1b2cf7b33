import {existsSync, readdirSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {
  announce,
  build,
  fingerprint,
  install,
  succeeds,
  unlessDone,
} from './launch/steps.mjs';

const COMMAND = resolve('dist/cli.mjs');

const HOW_TO_DOWNLOAD = `Only the invented practice area is on offer. To get the 25 real areas, run this and start again:

  npm run -s cli -- download .data/sources \\
    --osm https://overpass-api.de/api/interpreter \\
    --terrain 'https://s3.amazonaws.com/elevation-tiles-prod/skadi/{lat}/{tile}.hgt.gz'

Those are public servers, given as examples: see docs/downloading.md.`;

const options = process.argv.slice(2);
const {values} = parseArgs({options: {data: {type: 'string'}}, strict: false});
const data = resolve(values.data ?? process.env.SKI_GUIDE_DATA ?? '.data');
const hasFiles = folder => existsSync(folder) && readdirSync(folder).length > 0;
const sources =
  process.env.SKI_GUIDE_SOURCES ??
  [join(data, 'sources'), '../shared/resort-data'].find(hasFiles);

install();
build();
if (sources) {
  // An area that fails to import is reported, and the others are still served.
  unlessDone(
    join(data, 'packages/.imported'),
    fingerprint([sources, COMMAND]),
    () => {
      announce(`Importing the ski areas in ${sources}`);
      return succeeds(
        process.execPath,
        COMMAND,
        'import',
        resolve(sources),
        '--data',
        data,
      );
    },
  );
} else {
  announce(HOW_TO_DOWNLOAD);
}

announce('Starting the server');
process.argv = [process.execPath, COMMAND, 'serve', ...options, '--data', data];
await import('../dist/cli.mjs');
