import type {Command} from 'commander';
import {printJson} from '../support/output';
import {dataFolderOf} from '../support/paths';

export function addExportCommand(program: Command): void {
  program
    .command('export')
    .description('print the routing graph as GeoJSON, a line for each edge')
    .argument('<id>', 'the resort')
    .action(async (id: string, _options: unknown, command: Command) => {
      const {loadPackage} = await import('../support/packages');
      const {toGeoJson} = await import('../../importer/quality/toGeoJson');
      printJson(toGeoJson(loadPackage(dataFolderOf(command), id)));
    });
}
