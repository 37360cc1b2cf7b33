/** Finds a ski area's villages, peaks, passes, pistes, lifts and places by name, for the app and the commands. */
import {distanceM, vertexSpot} from '../geo/measure';
import type {LatLng, Spot} from '../geo/types';
import {knownOfLift, knownOfPiste} from '../resort/knownNames';
import type {Landmark, Lift, Poi, ResortPackage, Slope} from '../resort/model';
import {pisteOf, pistesOf} from '../resort/pistes';
import {signText} from '../resort/titles';
import {factsOf} from '../scene/profile';
import type {MapFeature} from '../scene/types';
import {FIT, NameIndex, type Known} from '../text/NameIndex';

/** A piste is given by the slope that stands for it. */
export type Found = MapFeature | {kind: 'landmark'; landmark: Landmark};

/** A piste this short is a scrap of the map, which a namesake of real length goes before. */
const SCRAP_M = 150;

/** Its top, its foot or its point: where a route to it ends, but for a landmark. */
export function spotOf(pkg: ResortPackage, found: Found): Spot {
  if (found.kind === 'lift') return vertexSpot(found.lift.geometry[0]!);
  if (found.kind === 'slope') {
    return vertexSpot(pisteOf(pkg, found.slope.id)!.line[0]!);
  }
  const {lat, lng, altitudeM} = 'poi' in found ? found.poi : found.landmark;
  return {lat, lng, altitudeM};
}

export function itemOf(found: Found): Slope | Lift | Poi | Landmark {
  if (found.kind === 'landmark') return found.landmark;
  if (found.kind === 'poi') return found.poi;
  return found.kind === 'lift' ? found.lift : found.slope;
}

/** As its sheet gives it. Null for a point, and for a piste that is mapped only as an outline. */
export function lengthOf(pkg: ResortPackage, found: Found): number | null {
  if (found.kind === 'lift') return factsOf([found.lift.geometry]).lengthM;
  if (found.kind !== 'slope') return null;
  const lines = pisteOf(pkg, found.slope.id)!.parts.map(part => part.geometry);
  return lines.length > 0 ? factsOf(lines).lengthM : null;
}

export class ResortSearch {
  private readonly index: NameIndex<Found>;

  /** `describe` gives a thing's kind in the user's language, so that "toilets" finds unnamed ones. */
  constructor(
    private readonly pkg: ResortPackage,
    describe: (found: Found) => string,
  ) {
    const all: Found[] = [
      ...pkg.landmarks.map(landmark => ({kind: 'landmark' as const, landmark})),
      ...pistesOf(pkg)
        .filter(({slope}) => signText(slope))
        .map(({slope}) => ({kind: 'slope' as const, slope})),
      ...pkg.lifts.map(lift => ({kind: 'lift' as const, lift})),
      ...pkg.pois.map(poi => ({kind: 'poi' as const, poi})),
    ];
    this.index = new NameIndex(all, found => ({
      ...knownOf(found),
      description: describe(found),
    }));
  }

  /** The best fit first. Of equals, villages lead, and the rest come nearest first or, with no position, largest first. */
  find(query: string, from?: LatLng | null): Found[] {
    return this.index
      .search(query)
      .map(({item, fit, isOtherType}) => ({
        item,
        order: [
          Number(isOtherType),
          // "Courchevel" is Courchevel 1850 before it is a shop of that name.
          isVillage(item) && fit <= FIT.wordStart ? Math.min(fit, 1) / 2 : fit,
          this.precedenceOf(item),
          from && !isVillage(item)
            ? distanceM(from, spotOf(this.pkg, item))
            : 0,
          -this.sizeOf(item),
        ],
      }))
      .sort((a, b) => a.order.reduce((by, n, i) => by || n - b.order[i]!, 0))
      .map(({item}) => item);
  }

  /**
   * The things that a name can mean as a route's end; more than one is ambiguous.
   * A village keeps its name from the lifts and pistes that are called after it.
   */
  meantBy(name: string): Found[] {
    const called = this.index.called(name);
    const all =
      called.length > 0
        ? called
        : this.index
            .search(name)
            .filter(
              ({fit, isOtherType}) => fit <= FIT.wordStart && !isOtherType,
            )
            .map(({item}) => item);
    const villages = all.filter(isVillage);
    return villages.length > 0 ? villages : all;
  }

  private precedenceOf(found: Found): number {
    if (found.kind === 'landmark') return isVillage(found) ? 0 : 3;
    if (found.kind !== 'slope') return found.kind === 'lift' ? 2 : 4;
    return this.sizeOf(found) < SCRAP_M ? 5 : 1;
  }

  private sizeOf(found: Found): number {
    if (found.kind === 'landmark') return -found.landmark.rank;
    // Of lifts and places, the name with the least left to type.
    return found.kind === 'slope'
      ? pisteOf(this.pkg, found.slope.id)!.lengthM
      : -itemOf(found).name.length;
  }
}

function isVillage(found: Found): boolean {
  return found.kind === 'landmark' && found.landmark.kind === 'village';
}

function knownOf(found: Found): Known {
  if (found.kind === 'lift') return knownOfLift(found.lift);
  if (found.kind === 'slope') return knownOfPiste(found.slope);
  const {name, otherNames} = 'poi' in found ? found.poi : found.landmark;
  // Toilets bear the name of the restaurant that they are in.
  return 'poi' in found && found.poi.isInsideVenue
    ? {names: [], otherNames: [name, ...otherNames]}
    : {names: [name], otherNames};
}
