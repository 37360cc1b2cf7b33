// Finds the points of interest among the map's features and the operator's rows.

import {distanceToBboxM} from '../../shared/geo/bbox';
import {latLngOf} from '../../shared/geo/measure';
import {densified} from '../../shared/geo/rounding';
import {SpatialIndex} from '../../shared/geo/SpatialIndex';
import type {Bbox} from '../../shared/geo/types';
import type {PoiCategory} from '../../shared/resort/vocabulary';
import {isPrivate, whyOutOfUse} from '../select/availability';
import {byId, type LeaveOut} from '../select/draft';
import {OUTSIDE} from '../select/extent';
import type {SourceFeature, Tags} from '../read/mapData';
import {inOneLanguage, namesInTags} from '../read/nameTags';
import {positionOf, taggedHeightM} from '../read/position';
import type {
  RawVertex,
  SourceLift,
  SourcePlace,
  SourceRun,
} from '../sourceModel';
import {categoriesOf, whyUnsuitable} from './categories';
import {contactOf} from '../read/contact';
import {withoutRepeats} from './dedupe';

/** The longest walk that a route may end with. */
const NEAR_THE_SLOPES_M = 1000;
const NEAR_A_LIFT_M = 250;
const LINE_STEP_M = 200;

interface PlaceSources {
  bbox: Bbox;
  features: readonly SourceFeature[];
  /** From the operator's file. These are trusted, and win over the map's. */
  typed: readonly SourcePlace[];
  runs: readonly SourceRun<RawVertex>[];
  lifts: readonly SourceLift<RawVertex>[];
  leaveOut: LeaveOut;
}

/** The points of interest, each once, sorted by id. */
export function findPlaces(sources: PlaceSources): SourcePlace[] {
  const {features, typed, leaveOut} = sources;
  const whyTooFar = distanceTest(sources);
  const mapped = features.flatMap(feature => {
    const {id, tags} = feature;
    return categoriesOf(tags).flatMap((category, rank) => {
      const at = positionOf(feature);
      const reason =
        whyClosed(category, tags) ??
        whyUnsuitable(category, tags) ??
        whyTooFar(category, at);
      if (reason) return leaveOut('place', feature, reason);
      return toPlace(rank === 0 ? id : `${id}-${category}`, category, at, tags);
    });
  });
  return withoutRepeats([...typed, ...mapped.sort(byId)]).sort(byId);
}

function whyClosed(category: PoiCategory, tags: Tags): string | null {
  const own = category === 'toilet' ? tags['toilets:access'] : undefined;
  return isPrivate(own ?? tags.access) ? 'private' : whyOutOfUse(tags);
}

function distanceTest({
  bbox,
  runs,
  lifts,
}: PlaceSources): (category: PoiCategory, at: RawVertex) => string | null {
  const slopes = new SpatialIndex(
    [...runs, ...lifts].flatMap(line => densified(line.geometry, LINE_STEP_M)),
    at => [at],
  );
  const stations = new SpatialIndex(
    lifts.flatMap(({geometry, stations}) => [
      geometry[0]!,
      geometry.at(-1)!,
      ...stations.map(station => station.at),
    ]),
    at => [at],
  );
  return (category, at) => {
    if (distanceToBboxM(bbox, latLngOf(at)) > NEAR_THE_SLOPES_M) return OUTSIDE;
    // The valley's hospital is worth knowing of, however far the walk.
    if (category === 'first_aid') return null;
    if (category === 'lift_pass' && !stations.hasNear(at, NEAR_A_LIFT_M)) {
      return 'ticket office far from a lift';
    }
    return slopes.hasNear(at, NEAR_THE_SLOPES_M) ? null : 'far from the slopes';
  };
}

function toPlace(
  id: string,
  category: PoiCategory,
  [lng, lat, height]: RawVertex,
  tags: Tags,
): SourcePlace {
  return {
    id,
    category,
    ...inOneLanguage(namesInTags(tags)),
    lat,
    lng,
    altitudeM: height ?? taggedHeightM(tags) ?? null,
    isInsideVenue: category === 'toilet' && tags.amenity !== 'toilets',
    openingHours: tags.opening_hours ?? null,
    ...contactOf(tags),
  };
}
