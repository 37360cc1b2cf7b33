import {distanceM, vertexSpot} from '../geo/measure';
import type {LatLng} from '../geo/types';
import type {ResortPackage} from '../resort/model';
import {networkOf} from '../routing/network/network';
import {rulesFor} from '../routing/search/rules';
import {search} from '../routing/search/search';

const MOST_BASES = 8;
const BASES_APART_M = 2000;
const VILLAGE_TO_LIFT_M = 1500;
/** Shorter rides are nursery lifts and rope tows. */
const LEAST_RIDE_M = 400;

const cache = new WeakMap<ResortPackage, ReadonlySet<string>>();

/** The ids of the lifts that tie an area together: those on the quickest ways between its main bases. */
export function trunkLiftsOf(pkg: ResortPackage): ReadonlySet<string> {
  if (!cache.has(pkg)) cache.set(pkg, findTrunkLifts(pkg));
  return cache.get(pkg)!;
}

function findTrunkLifts(pkg: ResortPackage): Set<string> {
  const network = networkOf(pkg);
  const {edges, tail} = network;
  const rides = [...edges.keys()].filter(i => {
    const {kind, lengthM} = edges[i]!;
    return kind === 'lift' && lengthM >= LEAST_RIDE_M;
  });
  const feet = rides
    .filter(ride => edges[ride]!.dropM < 0)
    .map(ride => ({
      node: tail[ride]!,
      ...vertexSpot(edges[ride]!.geometry[0]!),
    }));
  const bases = basesOf(pkg, feet);

  // What is closed today changes nothing about how the area is laid out.
  const rules = {
    ...rulesFor(network, {level: 'expert', departAt: 0}),
    barred: 0,
  };
  const ridden = new Set<number>();
  for (const from of bases) {
    const {via} = search(rules, [{node: from.node, ms: 0}]);
    for (const to of bases) {
      for (let edge = via[to.node]!; edge >= 0; edge = via[tail[edge]!]!)
        ridden.add(edge);
    }
  }
  return new Set(
    rides.filter(ride => ridden.has(ride)).map(ride => edges[ride]!.refId),
  );
}

/** The lift foot of each main village. An area with few villages is made up with its lowest feet. */
function basesOf<Foot extends LatLng & {altitudeM: number}>(
  {landmarks}: ResortPackage,
  feet: Foot[],
): Foot[] {
  const inVillages = landmarks
    .filter(({kind}) => kind === 'village')
    .slice(0, 2 * MOST_BASES)
    .flatMap(village => {
      let [nearest, leastM]: [Foot[], number] = [[], VILLAGE_TO_LIFT_M];
      for (const foot of feet) {
        const awayM = distanceM(village, foot);
        if (awayM < leastM) [nearest, leastM] = [[foot], awayM];
      }
      return nearest;
    });
  const bases: Foot[] = [];
  const take = (candidates: Foot[], upTo: number): void => {
    for (const foot of candidates) {
      const isApart = bases.every(
        base => distanceM(base, foot) > BASES_APART_M,
      );
      if (bases.length < upTo && isApart) bases.push(foot);
    }
  };
  take(inVillages, MOST_BASES);
  take(
    [...feet].sort((a, b) => a.altitudeM - b.altitudeM),
    MOST_BASES / 2,
  );
  return bases;
}
