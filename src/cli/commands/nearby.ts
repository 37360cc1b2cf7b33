import type {Command} from 'commander';
import type {NearbyOrder, NearbyRow} from '../../shared/nearby/types';
import {localClock, localMinutes} from '../../shared/time/localTime';
import {POI_CATEGORIES, type PoiCategory} from '../../shared/resort/vocabulary';
import {isLate} from '../../shared/routing/network/liftHours';
import {MINUTE_MS} from '../../shared/time/durations';
import {
  conditionsFrom,
  type SkierOptions,
  withSkierOptions,
} from '../routing/options';
import {
  briefRefusal,
  describeOutside,
  formatDistance,
} from '../routing/wording';
import {CommandError, EXIT_CODE} from '../support/errors';
import {formatTable, note, print, printJson} from '../support/output';
import {choiceOption} from '../support/parsers';
import {dataFolderOf} from '../support/paths';

interface NearbyOptions extends SkierOptions {
  category?: PoiCategory;
  order: NearbyOrder;
}

const ORDERS: NearbyOrder[] = ['nearest', 'quickest'];
const HEADINGS = ['Place', 'Category', 'Distance', 'Height', 'Getting there'];

export function addNearbyCommand(program: Command): void {
  withSkierOptions(program.command('nearby'))
    .description('list places with the time to ski to each, as the app does')
    .addOption(
      choiceOption('--category <category>', 'list only these', POI_CATEGORIES),
    )
    .addOption(
      choiceOption('--order <order>', 'by distance or by time', ORDERS).default(
        'nearest',
      ),
    )
    .action(async (id: string, options: NearbyOptions, command: Command) => {
      const {loadPackage} = await import('../support/packages');
      const {placeTitle} = await import('../../shared/nearby/placeTitle');
      const {whereReader} = await import('../routing/where');
      const {listNearby, orderRows} =
        await import('../../shared/nearby/listNearby');
      const pkg = loadPackage(dataFolderOf(command), id);
      const {category, order} = options;
      const from = whereReader(pkg)(options.from);
      const request = {from, category, ...conditionsFrom(pkg, options)};
      const rows = orderRows(listNearby(pkg, request), order);
      if (rows.length > 0 && rows.every(startsOutside)) {
        const problem = describeOutside('start', from, pkg.resort);
        throw new CommandError(problem, EXIT_CODE.noRoute);
      }

      const {timezone} = pkg.resort;
      const clockMs = localMinutes(timezone, request.departAt) * MINUTE_MS;
      if (isLate(clockMs) && rows.some(({trip}) => trip?.liftCount)) {
        note(
          `warning: It is ${localClock(timezone, request.departAt)} at the resort. Lifts whose hours are unknown count as open, but may not be running.`,
        );
      }
      if (options.json) {
        return printJson(
          rows.map(row => rowJson(row, placeTitle(pkg, row.poi))),
        );
      }
      if (rows.length === 0) {
        const kind = category ? ` of the category ${category}` : '';
        return print(`The map of ${pkg.resort.name} records no place${kind}.`);
      }
      const cells = rows.map(row => {
        const {poi, distanceM, riseM} = row;
        return [
          placeTitle(pkg, poi),
          poi.category,
          formatDistance(distanceM),
          `${Math.round(riseM)} m`,
          describeTrip(row),
        ];
      });
      print(formatTable(HEADINGS, cells));
    });
}

function rowJson(
  {poi: {id, category}, distanceM, trip}: NearbyRow,
  name: string,
) {
  const etaMin = trip?.etaMin ?? null;
  return {id, name, category, distanceM: Math.round(distanceM), etaMin};
}

function startsOutside({refusal}: NearbyRow): boolean {
  return refusal?.reason === 'outside_area' && refusal.end === 'start';
}

function describeTrip({trip, refusal}: NearbyRow): string {
  if (refusal) return `no: ${briefRefusal(refusal)}`;
  const {etaMin, liftCount, hardest, hasWayBack} = trip;
  return [
    `in ${etaMin} min`,
    liftCount > 0 && `${liftCount} ${liftCount === 1 ? 'lift' : 'lifts'}`,
    hardest,
    !hasWayBack && 'no way back at this level',
  ]
    .filter(Boolean)
    .join(', ');
}
