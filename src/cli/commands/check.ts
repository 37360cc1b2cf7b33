import type {Command} from 'commander';
import {describeAll, describeResort} from '../quality/wording';
import {CommandError} from '../support/errors';
import {print, printJson} from '../support/output';
import {dataFolderOf} from '../support/paths';

export function addCheckCommand(program: Command): void {
  program
    .command('check')
    .description('report on the quality of the imported data')
    .argument('[id]', 'one resort in detail; without it, a line for each')
    .option('--json', 'print everything as JSON, with nothing abridged')
    .action(
      async (
        id: string | undefined,
        {json}: {json?: boolean},
        command: Command,
      ) => {
        const {importedResortIds, loadPackage} =
          await import('../support/packages');
        const {readImportReport} = await import('../../importer/packageStore');
        const {assessPackage} =
          await import('../../importer/quality/assessPackage');
        const folder = dataFolderOf(command);
        const assess = (resortId: string) =>
          assessPackage(
            loadPackage(folder, resortId),
            readImportReport(folder, resortId),
          );

        if (id !== undefined) {
          const resort = assess(id);
          return json ? printJson(resort) : print(describeResort(resort));
        }
        const resorts = importedResortIds(folder).map(assess);
        if (resorts.length === 0) {
          throw new CommandError(
            `${folder} holds no packages to check. Run "import" first.`,
          );
        }
        return json ? printJson(resorts) : print(describeAll(resorts));
      },
    );
}
