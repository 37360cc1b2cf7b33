// The `ski-guide` command. Each file in commands/ adds one subcommand, which is
// a thin call into the importer, the server or shared.
import {Command, CommanderError} from 'commander';
import {description, version} from '../../package.json';
import {addAdminCommand} from './commands/admin';
import {addCheckCommand} from './commands/check';
import {addExportCommand} from './commands/export';
import {addDownloadCommand} from './commands/download';
import {addImportCommand} from './commands/import';
import {addNearbyCommand} from './commands/nearby';
import {addRouteCommand} from './commands/route';
import {addSearchCommand} from './commands/search';
import {addServeCommand} from './commands/serve';
import {CommandError, EXIT_CODE} from './support/errors';
import {note} from './support/output';
import {dataOption} from './support/paths';

function createProgram(): Command {
  const program = new Command('ski-guide')
    .description(description)
    .version(version)
    .addOption(dataOption())
    .configureHelp({showGlobalOptions: true})
    .showHelpAfterError('Add --help to see how the command is used.')
    .exitOverride();
  addServeCommand(program);
  addDownloadCommand(program);
  addImportCommand(program);
  addCheckCommand(program);
  addExportCommand(program);
  addSearchCommand(program);
  addRouteCommand(program);
  addNearbyCommand(program);
  addAdminCommand(program);
  return program;
}

/** Runs one command line and gives its exit code. */
export async function runCommand(args: readonly string[]): Promise<number> {
  try {
    await createProgram().parseAsync(args, {from: 'user'});
    return 0;
  } catch (error) {
    // Commander has already printed its help, version or complaint.
    if (error instanceof CommanderError) {
      return error.exitCode === 0 ? 0 : EXIT_CODE.usage;
    }
    note(describeFailure(error));
    return error instanceof CommandError ? error.exitCode : EXIT_CODE.failure;
  }
}

function describeFailure(error: unknown): string {
  if (!(error instanceof Error)) return `error: ${String(error)}`;
  if (process.env.SKI_GUIDE_DEBUG && error.stack) return error.stack;
  return `error: ${error.message}`;
}
