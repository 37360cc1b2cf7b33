import type {Command} from 'commander';
import type {NearbyOrder, NearbyRow} from '../../shared/nearby/types';
import {POI_CATEGORIES, type PoiCategory} from '../../shared/resort/vocabulary';
import {
  conditionsFrom,
  type SkierOptions,
  withSkierOptions,
} from '../routing/options';
import {
  briefRefusal,
  describeLandmark,
  formatDistance,
} from '../routing/wording';
import {formatTable, print, printJson} from '../support/output';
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
      const {landmarkOf} = await import('../../shared/nearby/landmark');
      const {listNearby, orderRows} =
        await import('../../shared/nearby/listNearby');
      const pkg = loadPackage(dataFolderOf(command), id);
      const {from, category, order} = options;
      const request = {from, category, ...conditionsFrom(pkg, options)};
      const rows = orderRows(listNearby(pkg, request), order);

      if (options.json) return printJson(rows.map(rowJson));
      if (rows.length === 0) {
        return print(`The map of ${pkg.resort.name} has none recorded.`);
      }
      const cells = rows.map(row => {
        const {poi, distanceM, riseM} = row;
        const landmark = poi.name ? null : landmarkOf(pkg, poi);
        return [
          poi.name || `(${landmark ? describeLandmark(landmark) : 'unnamed'})`,
          poi.category,
          formatDistance(distanceM),
          `${Math.round(riseM)} m`,
          describeTrip(row),
        ];
      });
      print(formatTable(HEADINGS, cells));
    });
}

function rowJson({poi, distanceM, trip, refusal}: NearbyRow) {
  const {id, name, category, lat, lng} = poi;
  return {
    id,
    name,
    category,
    distanceM: Math.round(distanceM),
    etaMin: trip?.etaMin ?? null,
    lat,
    lng,
    reason: refusal?.reason ?? null,
  };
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
