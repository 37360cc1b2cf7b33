import {gapM, lineLengthM, scaleAt, type Scale} from '../geo/lines';
import type {Line} from '../geo/types';
import {nameKey} from '../text/names';
import {chainsOf} from './chains';
import type {Slope} from './model';
import {isSignNumber} from './titles';

// The one rule for what a piste is. Slopes that share a name or a number are
// joined, the nearest first, unless that would give a piste two names or two
// numbers. Slopes with neither are joined where one runs into the next.

/** Namesakes further apart than this are different pistes, in different valleys or sectors. */
const SAME_PISTE_M = 1500;

type Sign = Pick<Slope, 'name' | 'ref'>;

interface Group extends Sign {
  slopes: Slope[];
}

/** The same slopes in the same order, each with its piste's id, names and number. */
export function joinPistes(slopes: readonly Slope[]): Slope[] {
  const scale = scaleAt(slopes[0]?.geometry[0]?.[1] ?? 0);
  const unsigned = chainsOf(
    scale,
    slopes.filter(slope => !hasSign(slope)),
    ({kind, difficulty}) => `${kind} ${difficulty}`,
  ).map(chain => ({name: '', ref: chain[0].ref, slopes: chain}));

  const joined = new Map<Slope, Slope>();
  for (const {name, ref, slopes: pieces} of [
    ...signedGroups(scale, slopes.filter(hasSign)),
    ...unsigned,
  ]) {
    const pisteId = leadOf(scale, pieces).id;
    const otherNames = [...new Set(pieces.flatMap(each => each.otherNames))];
    for (const slope of pieces) {
      joined.set(slope, {...slope, pisteId, name, ref, otherNames});
    }
  }
  return slopes.map(slope => joined.get(slope)!);
}

export function hasSign({name, ref}: Sign): boolean {
  return Boolean(name || ref);
}

function signedGroups(scale: Scale, slopes: Slope[]): Set<Group> {
  const groupOf = new Map<Slope, Group>(
    slopes.map(slope => [
      slope,
      {name: slope.name, ref: slope.ref, slopes: [slope]},
    ]),
  );
  for (const pair of namesakePairs(scale, slopes)) {
    const [a, b] = [groupOf.get(pair.a)!, groupOf.get(pair.b)!];
    const sign = a !== b && commonSign(a, b);
    if (!sign) continue;
    const group = {...sign, slopes: [...a.slopes, ...b.slopes]};
    for (const slope of group.slopes) groupOf.set(slope, group);
  }
  return new Set(groupOf.values());
}

/** The nearest first. */
function namesakePairs(scale: Scale, slopes: Slope[]): {a: Slope; b: Slope}[] {
  const byLabel = new Map<string, Slope[]>();
  const pairs: {a: Slope; b: Slope; awayM: number}[] = [];
  for (const b of slopes) {
    const namesakes = new Set<Slope>();
    for (const label of labelsOf(b)) {
      const earlier = byLabel.get(label) ?? [];
      for (const a of earlier) namesakes.add(a);
      byLabel.set(label, [...earlier, b]);
    }
    for (const a of namesakes) {
      const awayM = Math.min(
        endGapM(scale, a.geometry, b.geometry),
        endGapM(scale, b.geometry, a.geometry),
      );
      if (awayM <= SAME_PISTE_M) pairs.push({a, b, awayM});
    }
  }
  return pairs.sort((one, other) => one.awayM - other.awayM);
}

/** A piece may have the number as its name, or in front of its name. */
function labelsOf({name, ref, kind}: Slope): Set<string> {
  const texts = ref ? [name, ref, `${ref} ${name}`] : [name];
  return new Set(texts.filter(Boolean).map(text => `${kind} ${nameKey(text)}`));
}

function endGapM(scale: Scale, line: Line, other: Line): number {
  const [top, foot] = [line[0]!, line.at(-1)!];
  let leastM = Infinity;
  for (const vertex of other) {
    leastM = Math.min(
      leastM,
      gapM(scale, top, vertex),
      gapM(scale, foot, vertex),
    );
  }
  return leastM;
}

/** What one sign would say for both, or null if they contradict each other. */
function commonSign(a: Sign, b: Sign): Sign | null {
  const differ = (one: string | null, other: string | null) =>
    one && other && one !== other && nameKey(one) !== nameKey(other);
  const [numberA, numberB] = [numberOf(a), numberOf(b)];
  const ref = numberA || numberB || a.ref || b.ref;
  const [nameA, nameB] = [nameBeside(a.name, ref), nameBeside(b.name, ref)];
  if (differ(numberA, numberB) || differ(nameA, nameB)) return null;
  return {name: nameA || !nameB ? a.name || b.name : b.name, ref};
}

/** A code that no sign shows does not tell two pistes apart. */
function numberOf({ref}: Sign): string | null {
  return ref && isSignNumber(ref) ? ref : null;
}

/** What a name says beyond the number. */
function nameBeside(name: string, ref: string | null): string {
  if (!name || !ref) return name;
  const number = nameKey(ref);
  if (nameKey(name) === number) return '';
  return name
    .split(' ')
    .filter(word => nameKey(word) !== number)
    .join(' ');
}

/** The longest line in the colour that covers most of the piste. */
function leadOf(scale: Scale, pieces: Slope[]): Slope {
  const lines = pieces.filter(({shape}) => shape === 'line');
  const measured = (lines.length > 0 ? lines : pieces).map(slope => ({
    slope,
    lengthM: lineLengthM(scale, slope.geometry),
  }));
  const colourM = ({difficulty}: Slope): number =>
    measured
      .filter(({slope}) => slope.difficulty === difficulty)
      .reduce((sum, {lengthM}) => sum + lengthM, 0);
  return measured.sort(
    (a, b) => colourM(b.slope) - colourM(a.slope) || b.lengthM - a.lengthM,
  )[0]!.slope;
}
