import {distanceM} from '../geo/measure';
import type {LatLng} from '../geo/types';
import type {Lift, Poi, ResortPackage, Slope} from '../resort/model';
import {gapM} from '../geo/lines';
import {
  liftOf,
  type Network,
  networkOf,
  pistesNear,
  slopeOf,
} from '../routing/network/network';

interface Station {
  relation: 'top_of' | 'foot_of' | 'mid_station_of';
  lift: Lift;
}

/** What to call a place that has no name, as in "Toilets, top of Sunnegga". */
export type Neighbour =
  | Station
  | {relation: 'beside'; slope: Slope}
  | {relation: 'near'; poi: Poi}
  | {relation: 'near'; lift: Lift};

/** Stations come first, as every piste map shows them. */
const FINDERS: [
  find: (network: Network, spot: LatLng, radiusM: number) => Neighbour | null,
  radiusM: number,
][] = [
  [stationNear, 120],
  [namedPlaceNear, 60],
  [pisteNear, 60],
  [liftNear, 250],
  [namedPlaceNear, 250],
  [pisteNear, 150],
];

const known = new WeakMap<LatLng, {pkg: ResortPackage; is: Neighbour | null}>();

/** Null when nothing with a name is close. */
export function neighbourOf(
  pkg: ResortPackage,
  spot: LatLng,
): Neighbour | null {
  const cached = known.get(spot);
  if (cached?.pkg === pkg) return cached.is;
  const network = networkOf(pkg);
  let neighbour: Neighbour | null = null;
  for (const [find, radiusM] of FINDERS) {
    neighbour ??= find(network, spot, radiusM);
  }
  known.set(spot, {pkg, is: neighbour});
  return neighbour;
}

function stationNear(
  network: Network,
  spot: LatLng,
  radiusM: number,
): Station | null {
  const stations = network.stations
    .within(spot, radiusM)
    .map(({edge, point}) => ({lift: liftOf(network, edge), point}))
    .filter(({lift}) => lift.name || lift.ref);
  const station =
    stations.find(({lift}) => lift.type !== 'carpet') ?? stations[0];
  if (!station) return null;

  const {lift, point} = station;
  const [relation] = (
    [
      ['foot_of', 0],
      ['top_of', lift.geometry.length - 1],
      ...lift.midStations.map(index => ['mid_station_of', index] as const),
    ] as const
  ).reduce((a, b) =>
    gapM(network.scale, lift.geometry[b[1]]!, point) <
    gapM(network.scale, lift.geometry[a[1]]!, point)
      ? b
      : a,
  );
  return {relation, lift};
}

/** Too far from a station to be called by its name, and perhaps off the pistes that serve it. */
function liftNear(
  network: Network,
  spot: LatLng,
  radiusM: number,
): Neighbour | null {
  const station = stationNear(network, spot, radiusM);
  return station && {relation: 'near', lift: station.lift};
}

function namedPlaceNear(
  {pkg, scale}: Network,
  spot: LatLng,
  radiusM: number,
): Neighbour | null {
  const [nearest] = pkg.pois
    .filter(poi => Math.abs(poi.lat - spot.lat) * scale.ky <= radiusM)
    .filter(poi => poi !== spot && poi.name && poi.category !== 'toilet')
    .map(poi => ({poi, awayM: distanceM(poi, spot)}))
    .sort((a, b) => a.awayM - b.awayM);
  return nearest && nearest.awayM <= radiusM
    ? {relation: 'near', poi: nearest.poi}
    : null;
}

function pisteNear(
  network: Network,
  spot: LatLng,
  radiusM: number,
): Neighbour | null {
  const slope = pistesNear(network, spot, radiusM)
    .map(({edge}) => slopeOf(network, edge))
    .find(({name, ref}) => name || ref);
  return slope ? {relation: 'beside', slope} : null;
}
