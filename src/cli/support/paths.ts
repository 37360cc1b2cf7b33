import {resolve} from 'node:path';
import {InvalidArgumentError, Option, type Command} from 'commander';

/** npm runs a script from the checkout's root, but people type paths from where they stand. */
function callersFolder(): string {
  const {npm_lifecycle_event: script, INIT_CWD} = process.env;
  return script === 'cli' && INIT_CWD ? INIT_CWD : process.cwd();
}

/** The parser for every path that is typed. Gives an absolute path. */
export function parsePath(typed: string): string {
  if (typed === '') throw new InvalidArgumentError('The path is empty.');
  return resolve(callersFolder(), typed);
}

export function dataOption(): Option {
  return new Option('--data <dir>', 'the data folder')
    .env('SKI_GUIDE_DATA')
    .argParser(parsePath)
    .default(resolve('.data'), '.data');
}

/** The absolute data folder, whether `--data` stood before or after the command. */
export function dataFolderOf(command: Command): string {
  return command.optsWithGlobals<{data: string}>().data;
}
