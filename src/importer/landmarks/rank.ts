import {distanceM, latLngOf} from '../../shared/geo/measure';
import type {LatLng} from '../../shared/geo/types';
import type {Landmark, Lift, ResortPackage} from '../../shared/resort/model';
import {
  LANDMARK_KINDS,
  type LandmarkKind,
  type LiftType,
} from '../../shared/resort/vocabulary';
import {foldText} from '../../shared/text/fold';
import type {Tags} from '../read/mapData';

export type Unranked = Omit<Landmark, 'rank'> & {tags: Tags};
export type SkiArea = Pick<ResortPackage, 'resort' | 'lifts' | 'slopes'>;

const LIFT_WEIGHT: Record<LiftType, number> = {
  cable: 3,
  gondola: 3,
  chair: 1.5,
  drag: 0.3,
  carpet: 0.1,
};
/** A lift or piste that bears a village's name counts as much as a lift of its own. */
const SIGN_WEIGHT = 2;
const PLACE_WEIGHT: Partial<Record<string, number>> = {
  city: 2,
  town: 2,
  suburb: 0.5,
  hamlet: 0.45,
};

/** A larger figure is often that of a whole valley's municipality. */
const MOST_PEOPLE = 1500;
const VILLAGE_REACH_M = 1500;
const SUMMIT_REACH_M = 500;
const PASS_REACH_M = 1000;
/** Nearer than this to one that ranks higher, a landmark tells a skier less. */
const ELBOW_ROOM_M = 3000;

/** Orders each kind by how much it helps skiers to find their way, spread over the whole area. */
export function ranked(
  found: readonly Unranked[],
  {resort, lifts, slopes}: SkiArea,
): Landmark[] {
  const names = [...lifts, ...slopes].map(({name}) => foldText(name));
  const area = {lifts, title: foldText(resort.name), signs: names.join(' | ')};
  return LANDMARK_KINDS.flatMap(kind => {
    const peers = found.filter(landmark => landmark.kind === kind);
    const waiting = peers.map(landmark => ({
      landmark,
      weight: WEIGHTS[kind](landmark, area, peers),
      room: 1,
    }));
    return peers.map((_, rank) => {
      waiting.sort((a, b) => b.weight * b.room - a.weight * a.room);
      const best = waiting.shift()!.landmark;
      for (const other of waiting) {
        const apart = distanceM(best, other.landmark) / ELBOW_ROOM_M;
        other.room = Math.min(other.room, 0.25 + 0.75 * apart);
      }
      const {id, name, otherNames, lat, lng, altitudeM, isHeightEstimated} =
        best;
      return {
        id,
        kind,
        name,
        otherNames,
        lat,
        lng,
        altitudeM,
        isHeightEstimated,
        rank,
      };
    });
  });
}

interface Surroundings {
  lifts: readonly Lift[];
  /** The area's name, folded. */
  title: string;
  /** The names of all its lifts and pistes, folded. */
  signs: string;
}

type Weight = (
  landmark: Unranked,
  area: Surroundings,
  peers: readonly Unranked[],
) => number;

const WEIGHTS: Record<LandmarkKind, Weight> = {
  // A resort's size shows in the lifts that leave it, more than in who lives there.
  village(village, {title, lifts, signs}) {
    const {place = '', population} = village.tags;
    const people = Math.max(
      1,
      Math.log10(Math.min(MOST_PEOPLE, Number(population) || 300)) - 1,
    );
    const served =
      0.5 +
      liftsNear(village, lifts, 0, VILLAGE_REACH_M) +
      (mentions(signs, village) ? SIGN_WEIGHT : 0);
    const fame = mentions(title, village) ? 3 : 1;
    return (PLACE_WEIGHT[place] ?? 1) * people * Math.sqrt(served) * fame;
  },
  // The highest are seen from everywhere, and those with a lift are where people go.
  peak(peak, area, peers) {
    const heights = peers.map(({altitudeM}) => altitudeM);
    const [lowest, highest] = [Math.min(...heights), Math.max(...heights)];
    const stature = (peak.altitudeM - lowest + 1) / (highest - lowest + 1);
    return 0.1 + stature ** 2 + (stature === 1 ? 1 : 0) + renown(peak, area);
  },
  // Skiers change lifts on the passes that join their valleys, while a notch has one lift's top at most.
  pass: (pass, area) =>
    0.1 +
    (pass.tags.mountain_pass ? 0.3 : 0) +
    Math.min(1, liftsNear(pass, area.lifts, 0, PASS_REACH_M) / 3) +
    renown(pass, area),
};

/** From 0 to about 1.5: lifts end there, lifts or pistes bear its name, or it is written about. */
function renown(landmark: Unranked, area: Surroundings): number {
  const served = liftsNear(landmark, area.lifts, -1, SUMMIT_REACH_M);
  return (
    Math.min(0.8, served / 3) +
    (mentions(area.signs, landmark) ? 0.3 : 0) +
    (landmark.tags.wikipedia ? 0.2 : 0) +
    (landmark.isHeightEstimated ? 0 : 0.1)
  );
}

/** `end` is 0 for the lifts' feet, and -1 for their tops. */
function liftsNear(
  spot: LatLng,
  lifts: readonly Lift[],
  end: 0 | -1,
  reachM: number,
): number {
  return lifts.reduce((sum, {type, geometry}) => {
    const away = distanceM(spot, latLngOf(geometry.at(end)!)) / reachM;
    return sum + LIFT_WEIGHT[type] * Math.max(0, 1 - away);
  }, 0);
}

function mentions(folded: string, {name}: Unranked): boolean {
  return ` ${folded} `.includes(` ${foldText(name)} `);
}
