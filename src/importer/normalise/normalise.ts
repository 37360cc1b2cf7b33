import {bboxCentre} from '../../shared/geo/measure';
import type {ResortInfo} from '../../shared/resort/model';
import type {OperatorTable} from '../operator/cells';
import {applyHours} from '../operator/hoursCsv';
import type {ResortFacts} from '../operator/resortJson';
import {findPlaces} from '../places/findPlaces';
import {boundsOf, padded} from '../rawGeometry';
import type {MapFeature} from '../read/mapData';
import type {Sources} from '../read/readSources';
import {SourceError} from '../read/sourceError';
import type {
  LeftOut,
  RawVertex,
  SourceModel,
  SourcePlace,
} from '../sourceModel';
import {leavingOutInto, withUniqueIds} from './draft';
import {insideTest, reachOf} from './extent';
import {readLifts} from './lifts';
import {mergeMaps} from './mergeMaps';
import {hasOsmId, withoutRetraced} from './repeats';
import {readRuns} from './runs';

const BOX_MARGIN_M = 500;

const OUTSIDE = 'outside the ski area';

export interface Normalised {
  resort: ResortInfo;
  model: SourceModel<RawVertex>;
  places: SourcePlace[];
  /** All that lies in the area, routed or not: any of it may carry heights. */
  features: MapFeature[];
  leftOut: LeftOut[];
  /** The operator's rows that were not used. */
  skippedRows: OperatorTable<never>['skipped'];
}

/** Decides all that follows from tags, and reduces every source to one model. */
export function normalise(facts: ResortFacts, sources: Sources): Normalised {
  const leftOut = sources.maps.flatMap(map => map.unreadable);
  const leaveOut = leavingOutInto(leftOut);
  const map = mergeMaps(sources.maps);
  const isInside = insideTest(facts.bbox ?? reachOf(map.features));

  const keepInside = <
    T extends {id: string; name: string; geometry: RawVertex[]},
  >(
    what: LeftOut['what'],
    items: T[],
  ) =>
    items.flatMap(item =>
      isInside(item.geometry)
        ? [item]
        : leaveOut(what, {id: item.id, tags: {name: item.name}}, OUTSIDE),
    );
  const lifts = withUniqueIds(
    withoutRetraced(
      keepInside('lift', readLifts(map.features, leaveOut)),
      hasOsmId,
    ),
  );
  const drafts = keepInside('run', readRuns(map, leaveOut));
  const runs = withUniqueIds(
    withoutRetraced(
      withoutRetraced(drafts, run => run.isFromOpenSkiMap),
      hasOsmId,
    ),
    lifts,
  );
  if (runs.length === 0 || lifts.length === 0) {
    throw nothingToSki(runs.length === 0 ? 'run' : 'lift', leftOut, sources);
  }

  const resort = describe(facts, [...runs, ...lifts]);
  const isInResort = insideTest(resort.bbox);
  const skippedRows = [sources.places, sources.hours, sources.links]
    .flat()
    .flatMap(table => table.skipped);
  const typedInside = <T>(
    tables: OperatorTable<T>[],
    lineOf: (row: T) => RawVertex[],
  ) =>
    tables
      .flatMap(table => table.rows)
      .filter(row => {
        if (isInResort(lineOf(row))) return true;
        const cause = `it lies ${OUTSIDE}; check that latitude and longitude are not swapped`;
        skippedRows.push({origin: row.origin, cause});
        return false;
      });

  const timed = applyHours(
    lifts,
    sources.hours.flatMap(table => table.rows),
  );
  const links = withUniqueIds(typedInside(sources.links, row => row.geometry));
  const features = map.features.filter(({parts}) => parts.every(isInResort));
  const places = findPlaces({
    features,
    typed: typedInside(sources.places, ({lng, lat}) => [[lng, lat]]),
    runs,
    lifts,
    leaveOut,
  });
  return {
    resort,
    model: {resortId: resort.id, runs, lifts: timed.lifts, links},
    places,
    features,
    leftOut,
    skippedRows: [...skippedRows, ...timed.skipped],
  };
}

function describe(
  {
    id,
    name,
    country,
    secondCountry,
    timezone,
    isPractice,
    ...facts
  }: ResortFacts,
  lines: readonly {geometry: RawVertex[]}[],
): ResortInfo {
  const bbox =
    facts.bbox ??
    padded(boundsOf(lines.flatMap(line => line.geometry)), BOX_MARGIN_M);
  const centre = bboxCentre(bbox);
  return {id, name, country, secondCountry, bbox, centre, timezone, isPractice};
}

function nothingToSki(
  what: 'run' | 'lift',
  leftOut: readonly LeftOut[],
  {maps}: Sources,
): SourceError {
  const things = what === 'run' ? 'pistes' : 'lifts';
  if (maps.length === 0) {
    return new SourceError(
      'the folder holds no map file. Add GeoJSON or Overpass JSON, or run "download".',
    );
  }
  return new SourceError(
    leftOut.some(entry => entry.what === what && entry.reason === OUTSIDE)
      ? `the ${things} in the map files all lie ${OUTSIDE}. Are they another resort's?`
      : `the map files hold no ${things} in use.`,
  );
}
