// Decides from tags what is a piste, a lift or a place, and merges the files into one model.

import {bboxCentre, lineBbox, paddedBbox} from '../../shared/geo/bbox';
import type {Bbox} from '../../shared/geo/types';
import type {ResortInfo} from '../../shared/resort/model';
import type {SkippedRow} from '../operator/cells';
import type {ResortFacts} from '../operator/resortJson';
import {rowsInside} from '../operator/rowsInside';
import {findPlaces} from '../places/findPlaces';
import type {SourceFeature} from '../read/mapData';
import type {Sources} from '../readSources';
import {SourceError} from '../read/sourceError';
import type {
  Drawn,
  LeftOut,
  RawVertex,
  SourceModel,
  SourcePlace,
} from '../sourceModel';
import {leavingOutInto, withUniqueIds, type LeaveOut} from '../select/draft';
import {OUTSIDE, insideTest, reachOf} from '../select/extent';
import {readLifts} from './lifts';
import {mergeMaps, type MergedMap} from './mergeMaps';
import {hasOsmId, withoutRetraced} from './repeats';
import {readRuns} from './runs';

const BOX_MARGIN_M = 500;

export interface Normalised {
  resort: ResortInfo;
  model: SourceModel<RawVertex>;
  places: SourcePlace[];
  /** All that lies in the area, routed or not: any of it may carry heights. */
  features: SourceFeature[];
  /** Everything on the map, since the view reaches beyond the area. */
  scenery: SourceFeature[];
  leftOut: LeftOut[];
  /** The operator's rows that were not used. */
  skippedRows: SkippedRow[];
}

/** Decides all that follows from tags, and reduces every source to one model. */
export function normalise(facts: ResortFacts, sources: Sources): Normalised {
  const leftOut = sources.maps.flatMap(map => map.unreadable);
  const leaveOut = leavingOutInto(leftOut);
  const map = mergeMaps(sources.maps);
  const reach = facts.bbox ?? reachOf(map.features);
  const {runs, lifts} = readLines(map, reach, leaveOut);
  if (runs.length === 0 || lifts.length === 0) {
    throw nothingToSki(runs.length === 0 ? 'run' : 'lift', leftOut, sources);
  }
  const resort = describe(facts, [...runs, ...lifts]);
  const {bbox} = resort;

  const links = rowsInside(bbox, sources.links, link => link.geometry);
  const typed = rowsInside(bbox, sources.places, ({lng, lat}) => [[lng, lat]]);
  const isInResort = insideTest(bbox);
  const {features} = map;
  return {
    resort,
    model: {
      resortId: resort.id,
      runs,
      lifts,
      links: withUniqueIds(links.values),
    },
    places: findPlaces({
      bbox,
      features,
      typed: typed.values,
      runs,
      lifts,
      leaveOut,
    }),
    features: features.filter(({parts}) => parts.every(isInResort)),
    scenery: features,
    leftOut,
    skippedRows: [sources.places, typed, sources.names, sources.links, links]
      .flat()
      .flatMap(table => table.skipped),
  };
}

/** The runs and lifts within reach, each once and with an id of its own. */
function readLines(
  map: MergedMap,
  reach: Bbox,
  leaveOut: LeaveOut,
): Pick<SourceModel<RawVertex>, 'runs' | 'lifts'> {
  const isInside = insideTest(reach);
  const keepAs =
    (what: LeftOut['what']) =>
    ({id, name, geometry}: Drawn) => {
      if (isInside(geometry)) return true;
      leaveOut(what, {id, tags: {name}}, OUTSIDE);
      return false;
    };
  const allLifts = readLifts(map.features, leaveOut).filter(keepAs('lift'));
  const allRuns = readRuns(map, leaveOut).filter(keepAs('run'));
  const lifts = withUniqueIds(withoutRetraced(allLifts, hasOsmId));
  const runs = withoutRetraced(
    withoutRetraced(allRuns, run => run.isFromOpenSkiMap),
    hasOsmId,
  );
  return {lifts, runs: withUniqueIds(runs, lifts)};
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
  lines: readonly Drawn[],
): ResortInfo {
  const bbox =
    facts.bbox ??
    paddedBbox(lineBbox(lines.flatMap(line => line.geometry)), BOX_MARGIN_M);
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
