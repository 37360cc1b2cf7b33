import type {Command} from 'commander';
import type {ImportResult} from '../../importer/importResorts';
import {CommandError} from '../support/errors';
import {note, print} from '../support/output';
import {dataFolderOf, parsePath} from '../support/paths';

const MAX_WARNINGS = 10;

export function addImportCommand(program: Command): void {
  program
    .command('import')
    .description('build resort packages, and the practice area')
    .argument('<sources>', 'a folder with one folder per resort id', parsePath)
    .option('--resort <id>', 'import only this resort')
    .action(
      async (
        sourcesDir: string,
        options: {resort?: string},
        command: Command,
      ) => {
        const {importResorts} = await import('../../importer/importResorts');
        const failures = await importResorts({
          sourcesDir,
          dataDir: dataFolderOf(command),
          resortId: options.resort,
          onResult: showResult,
        });
        if (failures.length > 0) {
          const ids = failures.map(failure => failure.resortId).join(', ');
          throw new CommandError(
            `Not imported: ${ids}. Earlier packages stay as they were.`,
          );
        }
      },
    );
}

function showResult(result: ImportResult): void {
  const label = result.resortId.padEnd(19);
  if (result.error) {
    note(`${label} failed: ${result.error.message}`);
    return;
  }
  const {pkg, report, manifest, isChanged} = result;
  const facts = [
    counted(pkg.slopes, 'slope'),
    counted(pkg.lifts, 'lift'),
    counted(pkg.pois, 'place'),
    `${report.leftOut.length} left out`,
    `${Math.ceil(manifest.sizeBytes / 1000)} KB`,
  ];
  const state = isChanged ? 'new' : 'unchanged';
  print(
    `${label} version ${manifest.packageVersion} (${state}): ${facts.join(', ')}`,
  );

  const {warnings} = report;
  for (const warning of warnings.slice(0, MAX_WARNINGS)) {
    note(`  warning: ${warning}`);
  }
  if (warnings.length > MAX_WARNINGS) {
    note(
      `  and ${warnings.length - MAX_WARNINGS} more: see "check ${result.resortId}".`,
    );
  }
}

function counted({length}: readonly unknown[], noun: string): string {
  return `${length} ${noun}${length === 1 ? '' : 's'}`;
}
