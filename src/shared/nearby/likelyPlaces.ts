// Open data lacks most toilets and patrol posts, so their lists also have the places where one is likely.

import {vertexSpot} from '../geo/measure';
import {SpatialIndex} from '../geo/SpatialIndex';
import type {LngLat, Vertex} from '../geo/types';
import type {Lift, LikelyStation, Poi, ResortPackage} from '../resort/model';
import type {PoiCategory} from '../resort/vocabulary';

/** Stations this close share a building, or at least their staff. */
const SAME_STATION_M = 60;
const SAME_LEVEL_M = 20;
/** A mapped place this close is the one that was likely. */
const SAME_PLACE_M = 40;

interface Station {
  lift: Lift;
  at: Vertex;
  relation: LikelyStation['relation'];
}

const LIKELY: Partial<Record<PoiCategory, (pkg: ResortPackage) => Poi[]>> = {
  toilet: pkg => [
    ...mappedPlaces(pkg, 'restaurant').map(toiletsIn),
    ...atStations(pkg, 'toilet', ({lift}) => hasCabins(lift)),
  ],
  first_aid: pkg =>
    atStations(
      pkg,
      'first_aid',
      ({lift, relation}) => hasCabins(lift) || relation === 'foot_of',
    ),
};

const known = new WeakMap<ResortPackage, Map<PoiCategory, Poi[]>>();

/** The places of a category's list, the same objects on every call. The list of everything has only mapped ones. */
export function placesOf(pkg: ResortPackage, category?: PoiCategory): Poi[] {
  if (!category) return pkg.pois;
  let lists = known.get(pkg);
  if (!lists) known.set(pkg, (lists = new Map()));
  let places = lists.get(category);
  if (!places) {
    const mapped = mappedPlaces(pkg, category);
    const index = new SpatialIndex(mapped, poi => [pointOf(poi)]);
    const likely = (LIKELY[category]?.(pkg) ?? []).filter(
      poi => !index.hasNear(pointOf(poi), SAME_PLACE_M),
    );
    lists.set(category, (places = [...mapped, ...likely]));
  }
  return places;
}

export function mappedPlaces(pkg: ResortPackage, category: PoiCategory): Poi[] {
  return pkg.pois.filter(poi => poi.category === category);
}

function pointOf({lng, lat}: Poi): LngLat {
  return [lng, lat];
}

function hasCabins({type}: Lift): boolean {
  return type === 'gondola' || type === 'cable';
}

function toiletsIn(venue: Poi): Poi {
  const id = `likely-toilet-${venue.id}`;
  return {
    ...venue,
    id,
    category: 'toilet',
    isInsideVenue: true,
    likely: {venue},
  };
}

function stationsOf(lift: Lift): Station[] {
  const {geometry, midStations} = lift;
  return [
    {lift, at: geometry[0]!, relation: 'foot_of'},
    {lift, at: geometry.at(-1)!, relation: 'top_of'},
    ...midStations.map((index): Station => ({
      lift,
      at: geometry[index]!,
      relation: 'mid_station_of',
    })),
  ];
}

/** One place for each group of stations, called after the lift that skiers are likeliest to know. */
function atStations(
  {resort, lifts}: ResortPackage,
  category: PoiCategory,
  willDo: (station: Station) => boolean,
): Poi[] {
  const fame = ({lift}: Station) =>
    (lift.name ? 4 : 0) + (hasCabins(lift) ? 2 : Number(lift.type === 'chair'));
  const stations = lifts
    .flatMap(stationsOf)
    .filter(willDo)
    .sort((a, b) => fame(b) - fame(a));
  const index = new SpatialIndex(stations, ({at}) => [at]);
  const taken = new Set<Station>();
  return stations.flatMap(station => {
    if (taken.has(station)) return [];
    const {lift, at, relation} = station;
    const group = index
      .nearest(at, SAME_STATION_M)
      .map(({item}) => item)
      .filter(
        other =>
          !taken.has(other) && Math.abs(other.at[2] - at[2]) <= SAME_LEVEL_M,
      );
    for (const other of group) taken.add(other);
    return {
      ...vertexSpot(at),
      id: `likely-${category}-${lift.id}-${stationsOf(lift).findIndex(own => own.at === at)}`,
      resortId: resort.id,
      category,
      name: '',
      otherNames: [],
      isInsideVenue: false,
      openingHours: null,
      phone: null,
      website: null,
      likely: {
        relation,
        lifts: [...new Set([lift, ...group.map(other => other.lift)])],
      },
    };
  });
}
