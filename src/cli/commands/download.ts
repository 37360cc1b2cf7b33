import {InvalidArgumentError, type Command} from 'commander';
import type {DownloadWatch} from '../../importer/download/downloadResorts';
import {HOUR_MS} from '../../shared/time/durations';
import {CommandError} from '../support/errors';
import {note, print, showPassing} from '../support/output';
import {integerParser, parseAddress} from '../support/parsers';
import {parsePath} from '../support/paths';

interface Options {
  osm: string;
  terrain: string;
  resort?: string;
  maxAge: number;
}

export function addDownloadCommand(program: Command): void {
  program
    .command('download')
    .description('fetch map data and terrain for "import"')
    .argument(
      '<sources>',
      'the folder to fill, with one folder for each resort',
      parsePath,
    )
    .requiredOption(
      '--osm <url>',
      'an Overpass-compatible server',
      parseAddress,
    )
    .requiredOption(
      '--terrain <template>',
      'the address of .hgt.gz tiles, with {tile} for N45E006, {lat} for N45 and {lng} for E006',
      parseTemplate,
    )
    .option('--resort <id>', 'only this resort')
    .option(
      '--max-age <hours>',
      'keep map data that was fetched this recently; 0 fetches it all again',
      integerParser(0, 100_000),
      24,
    )
    .action(download);
}

function parseTemplate(typed: string): string {
  const has = (name: string) => typed.includes(`{${name}}`);
  const hasUnknown = /[{}]/.test(typed.replace(/\{(tile|lat|lng)\}/g, ''));
  if (hasUnknown || !(has('tile') || (has('lat') && has('lng')))) {
    throw new InvalidArgumentError(
      'Mark the tile’s name with {tile}, as in https://HOST/{lat}/{tile}.hgt.gz. The only other mark is {lng}.',
    );
  }
  return parseAddress(typed);
}

async function download(sourcesDir: string, options: Options): Promise<void> {
  const {downloadResorts} =
    await import('../../importer/download/downloadResorts');
  const {complete, failed, untried} = await downloadResorts(
    {
      sourcesDir,
      osmUrl: options.osm,
      terrainTemplate: options.terrain,
      resortId: options.resort,
      maxAgeMs: options.maxAge * HOUR_MS,
    },
    watchOnTerminal(),
  );
  const count = complete.length + failed.length + untried.length;
  print(`${complete.length} of ${count} ready for "import" in ${sourcesDir}`);
  if (failed.length === 0) return;

  const lines = failed.map(({id, cause}) => `  ${id}: ${cause}`);
  if (untried.length > 0) {
    lines.push(
      `  ${untried.length} more were not tried, as the server keeps failing`,
    );
  }
  throw new CommandError(
    [
      'The download is not complete. Earlier data is untouched, and the same command resumes it.',
      ...lines,
    ].join('\n'),
  );
}

function watchOnTerminal(): DownloadWatch {
  const megabytes = (bytes: number) => (bytes / 2 ** 20).toFixed(1);
  let label = '';
  return {
    onResort(id, place, count) {
      label = '  ';
      note(`[${place}/${count}] ${id}`);
    },
    onPart(part) {
      label = `  ${part}: `;
      showPassing(`${label}…`);
    },
    onBytes(received, total) {
      const of = total ? ` of ${megabytes(total)}` : '';
      showPassing(`${label}${megabytes(received)}${of} MB`);
    },
    onRetry: (cause, waitS) =>
      note(`${label}${cause}; trying again in ${waitS} s`),
    onOutcome: outcome => note(label + outcome),
  };
}
