import {Option, type Command} from 'commander';
import {print} from '../support/output';
import {integerParser} from '../support/parsers';
import {dataFolderOf, parsePath} from '../support/paths';

const DEFAULT_PORT = 8080;

interface ServeOptions {
  port: number;
  host: string;
  web?: string;
}

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('serve the API, the socket and the browser app on one port')
    .addOption(
      new Option('--port <number>', 'the port, or 0 for any free one')
        .env('PORT')
        .argParser(integerParser(0, 65_535))
        .default(DEFAULT_PORT),
    )
    .addOption(
      new Option('--host <address>', 'the address to listen on')
        .env('SKI_GUIDE_HOST')
        .default('127.0.0.1'),
    )
    .option('--web <dir>', 'another build of the browser app', parsePath)
    .action((options: ServeOptions, command: Command) =>
      serveUntilStopped(dataFolderOf(command), options),
    );
}

async function serveUntilStopped(
  dataFolder: string,
  {host, port, web}: ServeOptions,
): Promise<void> {
  const {readSettings} = await import('../../backend/settings');
  const settings = readSettings(process.env, dataFolder);
  const {importPractice} = await import('../../importer/importResorts');
  await importPractice(dataFolder);

  const {serve} = await import('../../backend/serve');
  const server = await serve(
    settings,
    {host, port, webFolder: web},
    print,
  ).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use. Choose another with --port.`);
  });
  const stopped = new Promise(resolve => {
    // Not `once`: under npm, Ctrl-C arrives twice, and the second must not cut the closing short.
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  print(`Ski Guide is running at ${server.url}`);
  await stopped;
  await server.close();
}
