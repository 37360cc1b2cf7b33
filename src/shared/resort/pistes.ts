import {lineLengthM, scaleAt} from '../geo/lines';
import type {Line} from '../geo/types';
import type {ResortPackage, Slope} from './model';
import {wayDown, type PistePart} from './wayDown';

/** What one sign names. Map data cuts it into slopes, which `joinPistes` has marked. */
export class Piste {
  readonly id: string;
  /** The piece that stands for it: it has the piste's id, name, number and main colour. */
  readonly slope: Slope;
  /** Every piece, that one first. */
  readonly slopes: [Slope, ...Slope[]];
  private measured?: PistePart[];

  constructor(slope: Slope) {
    this.id = slope.id;
    this.slope = slope;
    this.slopes = [slope];
  }

  /** Its longest way down. Empty for a piste that is mapped only as an outline. */
  get parts(): PistePart[] {
    return (this.measured ??= wayDown(this.slopes));
  }

  /** The points of that way, top first, or else of its outline. */
  get line(): Line {
    const points = this.parts.flatMap(({geometry}) => geometry);
    return points.length > 0 ? points : this.slope.geometry;
  }

  /** Of that way, without its gaps. */
  get lengthM(): number {
    const scale = scaleAt(this.slope.geometry[0]![1]);
    return this.parts.reduce(
      (sum, {geometry}) => sum + lineLengthM(scale, geometry),
      0,
    );
  }
}

const cache = new WeakMap<
  ResortPackage,
  {all: Piste[]; bySlopeId: Map<string, Piste>}
>();

function gathered(pkg: ResortPackage) {
  let pistes = cache.get(pkg);
  if (pistes) return pistes;
  const all = pkg.slopes
    .filter(({id, pisteId}) => id === pisteId)
    .map(slope => new Piste(slope));
  const bySlopeId = new Map(all.map(piste => [piste.id, piste]));
  for (const slope of pkg.slopes.filter(({id}) => !bySlopeId.has(id))) {
    const piste = bySlopeId.get(slope.pisteId)!;
    piste.slopes.push(slope);
    bySlopeId.set(slope.id, piste);
  }
  cache.set(pkg, (pistes = {all, bySlopeId}));
  return pistes;
}

export function pistesOf(pkg: ResortPackage): Piste[] {
  return gathered(pkg).all;
}

export function pisteOf(
  pkg: ResortPackage,
  slopeId: string,
): Piste | undefined {
  return gathered(pkg).bySlopeId.get(slopeId);
}
