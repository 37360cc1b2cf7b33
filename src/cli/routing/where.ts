// WHERE in `route` and `nearby`, and how `search` shows what it finds.
import type {LatLng} from '../../shared/geo/types';
import {ENGLISH_PLACE_WORDS, placeTitle} from '../../shared/nearby/placeTitle';
import type {ResortPackage} from '../../shared/resort/model';
import {liftKind, liftTitle, pisteTitle} from '../../shared/resort/titles';
import {arrivalAt} from '../../shared/routing/ends/arrival';
import type {NamedSpot} from '../../shared/routing/villageEnds';
import {
  itemOf,
  ResortSearch,
  spotOf,
  type Found,
} from '../../shared/search/ResortSearch';
import {nameKey} from '../../shared/text/names';
import {CommandError, EXIT_CODE} from '../support/errors';
import {formatTable, note} from '../support/output';
import type {Where} from '../support/parsers';

const MAX_LISTED = 8;

export function titleOf(pkg: ResortPackage, found: Found): string {
  switch (found.kind) {
    case 'landmark':
      return found.landmark.name;
    case 'slope':
      return pisteTitle(found.slope);
    case 'lift':
      return liftTitle(found.lift);
    case 'poi':
      return placeTitle(pkg, found.poi);
  }
}

/** "red piste", "chairlift", "toilets" or "village". */
export function sortOf(found: Found): string {
  const words = ENGLISH_PLACE_WORDS;
  switch (found.kind) {
    case 'landmark':
      return found.landmark.kind;
    case 'slope': {
      const {kind, difficulty} = found.slope;
      return kind === 'piste' ? `${difficulty} piste` : kind.replace('_', ' ');
    }
    case 'lift':
      return words.liftKind(liftKind(found.lift)).toLowerCase();
    case 'poi':
      return words.category(found.poi.category).toLowerCase();
  }
}

export function formatLatLng({lat, lng}: LatLng): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

/** Returns what gives the point for a WHERE. A name that is unknown or ambiguous is refused. */
export function whereReader(pkg: ResortPackage): (where: Where) => NamedSpot {
  let search: ResortSearch | undefined;
  const endOf = (found: Found): NamedSpot =>
    found.kind === 'landmark'
      ? {
          ...arrivalAt(pkg, found.landmark),
          kind: found.kind,
          id: found.landmark.id,
        }
      : spotOf(pkg, found);
  const list = (all: Found[]): string =>
    formatTable(
      ['Name', 'Kind', 'Where'],
      all
        .slice(0, MAX_LISTED)
        .map(each => [
          titleOf(pkg, each),
          sortOf(each),
          formatLatLng(endOf(each)),
        ]),
    );

  return where => {
    if (typeof where !== 'string') return where;
    search ??= new ResortSearch(pkg, sortOf);
    const meant = search.meantBy(where);
    const [only] = meant;
    if (only && meant.length === 1) {
      const title = titleOf(pkg, only);
      if (nameKey(title) !== nameKey(where)) {
        note(`"${where}" is taken as ${title} (${sortOf(only)}).`);
      }
      return endOf(only);
    }
    const similar = only ? meant : search.find(where);
    const problem = only
      ? `"${where}" could be any of ${meant.length} things. Give a fuller name, its type, or LAT,LNG.`
      : `Nothing in ${pkg.resort.name} is called "${where}".${similar.length > 0 ? ' These are close.' : ''}`;
    throw new CommandError(
      similar.length > 0 ? `${problem}\n${list(similar)}` : problem,
      EXIT_CODE.usage,
    );
  };
}

/** The id of the one lift or piste that a name, or an id from `search --json`, means. */
export function wayIdOf(
  pkg: ResortPackage,
  name: string,
  wanted: 'piste' | 'lift or piste',
): string {
  const lifts = wanted === 'piste' ? [] : pkg.lifts;
  if ([...lifts, ...pkg.slopes].some(({id}) => id === name)) return name;
  const ways = {...pkg, lifts, pois: [], landmarks: []};
  const meant = new ResortSearch(ways, sortOf).meantBy(name);
  if (meant.length === 1) return itemOf(meant[0]!).id;
  const rows = meant
    .slice(0, MAX_LISTED)
    .map(each => [titleOf(pkg, each), sortOf(each), itemOf(each).id]);
  throw new CommandError(
    meant.length === 0
      ? `No ${wanted} in ${pkg.resort.name} is called "${name}".`
      : `"${name}" could be any of ${meant.length} things. Give a fuller name, its type, or its id.\n${formatTable(['Name', 'Kind', 'Id'], rows)}`,
    EXIT_CODE.usage,
  );
}
