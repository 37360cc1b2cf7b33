import type {Command} from 'commander';
import {formatDistance} from '../routing/wording';
import {formatTable, print, printJson} from '../support/output';
import {dataFolderOf} from '../support/paths';

const KINDS = {slope: 'piste', lift: 'lift', poi: 'place'} as const;

export function addSearchCommand(program: Command): void {
  program
    .command('search')
    .description(
      'find villages, peaks, passes, pistes, lifts and places by name, as the app does',
    )
    .argument('<id>', 'the ski area, such as les-3-vallees')
    .argument('<text...>', 'a name or number, or a part of one')
    .option('--json', 'print JSON')
    .action(
      async (
        id: string,
        words: string[],
        options: {json?: boolean},
        command: Command,
      ) => {
        const {loadPackage} = await import('../support/packages');
        const {formatLatLng, sortOf, titleOf} =
          await import('../routing/where');
        const {itemOf, lengthOf, ResortSearch, spotOf} =
          await import('../../shared/search/ResortSearch');
        const pkg = loadPackage(dataFolderOf(command), id);
        const text = words.join(' ');
        const results = new ResortSearch(pkg, sortOf).find(text);

        if (options.json) {
          return printJson(
            results.map(found => {
              const {lat, lng} = spotOf(pkg, found);
              const lengthM = lengthOf(pkg, found);
              return {
                id: itemOf(found).id,
                kind:
                  found.kind === 'landmark'
                    ? found.landmark.kind
                    : KINDS[found.kind],
                name: titleOf(pkg, found),
                lat,
                lng,
                lengthM: lengthM && Math.round(lengthM),
              };
            }),
          );
        }
        if (results.length === 0) {
          return print(`Nothing in ${pkg.resort.name} matches "${text}".`);
        }
        const rows = results.map(found => {
          const lengthM = lengthOf(pkg, found);
          return [
            titleOf(pkg, found),
            sortOf(found),
            lengthM === null ? '' : formatDistance(lengthM),
            formatLatLng(spotOf(pkg, found)),
            itemOf(found).id,
          ];
        });
        print(formatTable(['Name', 'Kind', 'Length', 'Where', 'Id'], rows));
      },
    );
}
