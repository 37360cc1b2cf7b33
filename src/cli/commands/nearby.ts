import type {Command} from 'commander';
import type {NearbyOrder, NearbyRow} from '../../shared/nearby/types';
import {localClock, localMinutes} from '../../shared/time/localTime';
import type {ResortInfo} from '../../shared/resort/model';
import {POI_CATEGORIES, type PoiCategory} from '../../shared/resort/vocabulary';
import {isMissed} from '../../shared/routing/search/lastLifts';
import {isLate} from '../../shared/routing/network/liftHours';
import {MINUTE_MS, SECOND_MS} from '../../shared/time/durations';
import {
  conditionsFrom,
  type SkierOptions,
  withSkierOptions,
} from '../routing/options';
import {
  briefRefusal,
  describeOutside,
  describeStranding,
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
      const {listNotes} = await import('../../shared/nearby/listNotes');
      const {openOnArrival} = await import('../../shared/nearby/arrivalHours');
      const {loadOpeningHours} =
        await import('../../shared/nearby/openingHours');
      const pkg = loadPackage(dataFolderOf(command), id);
      const {category, order} = options;
      const pointOf = whereReader(pkg);
      const from = pointOf(options.from);
      const home = options.home ? pointOf(options.home) : null;
      const request = {
        from,
        home,
        category,
        ...(await conditionsFrom(pkg, options)),
      };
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
      // The library is large, and most lists have no hours to read.
      const readHours = rows.some(({poi}) => poi.openingHours)
        ? await loadOpeningHours()
        : () => null;
      const isOpen = ({poi, trip}: NearbyRow) =>
        openOnArrival(
          readHours,
          pkg,
          poi,
          request.departAt,
          trip?.arriveAt ?? null,
        )?.isOpen ?? null;
      if (options.json) {
        return printJson(
          rows.map(row => rowJson(row, placeTitle(pkg, row.poi), isOpen(row))),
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
          describeTrip(row, pkg.resort, isOpen(row)),
        ];
      });
      print(formatTable(HEADINGS, cells));
      const {isThin, mappedCount, isStartOneWay} = listNotes(
        pkg,
        rows,
        category,
      );
      if (isThin)
        note(
          `The map is thin here: it records ${mappedCount} such ${mappedCount === 1 ? 'place' : 'places'}, so there may be nearer ones.`,
        );
      if (isStartOneWay)
        note(
          'warning: No lift or piste leads back to the start at this level.',
        );
    });
}

function rowJson(
  {poi: {id, category, likely, phone}, distanceM, trip}: NearbyRow,
  name: string,
  isOpen: boolean | null,
) {
  const etaMin = trip?.etaMin ?? null;
  return {
    id,
    name,
    category,
    distanceM: Math.round(distanceM),
    etaMin,
    isLikely: !!likely,
    isOpen,
    phone,
  };
}

function startsOutside({refusal}: NearbyRow): boolean {
  return refusal?.reason === 'outside_area' && refusal.end === 'start';
}

function describeTrip(
  {trip, refusal}: NearbyRow,
  resort: ResortInfo,
  isOpen: boolean | null,
): string {
  if (refusal) return `no: ${briefRefusal(refusal)}`;
  const {etaMin, liftCount, hardest, leaveBy, wayHome} = trip;
  return [
    trip.isHere ? 'here' : `in ${etaMin} min`,
    liftCount > 0 && `${liftCount} ${liftCount === 1 ? 'lift' : 'lifts'}`,
    !trip.isHere && hardest,
    isOpen === false && 'closed by then',
    trip.hasExposedWalk && 'long walk off the pistes',
    leaveBy &&
      (isMissed(leaveBy, trip.arriveAt - trip.seconds * SECOND_MS)
        ? 'may miss a lift'
        : `leave by ${localClock(resort.timezone, leaveBy.at)}`),
    wayHome && describeStranding(wayHome, resort),
  ]
    .filter(Boolean)
    .join(', ');
}
