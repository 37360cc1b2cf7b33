import {gapM, lineLengthM, scaleAt, type Scale} from '../geo/lines';
import {placeKey} from '../geo/rounding';
import type {Line, Vertex} from '../geo/types';
import type {Slope} from './model';

/** Heights are too rough to tell up from down by less than this. */
const LEVEL_M = 5;

/** So much of one slope as a way down a piste uses. */
export interface PistePart {
  slope: Slope;
  geometry: Line;
}

interface Joint {
  at: Vertex;
  /** A move without a part crosses a gap in the map data. */
  onward: {to: Joint; part?: PistePart}[];
  isReached: boolean;
}

/**
 * The longest way down a piste's lines, from the top. Variants beside it are
 * left out. It may cross gaps, where the map gives the ground to another piste.
 */
export function wayDown(slopes: readonly Slope[]): PistePart[] {
  const lines = slopes.filter(({shape}) => shape === 'line');
  if (lines.length < 2) {
    return lines.map(slope => ({slope, geometry: slope.geometry}));
  }
  const scale = scaleAt(lines[0]!.geometry[0]![1]);
  const joints = jointsOf(lines);
  bridgeGaps(scale, joints);

  const parts: PistePart[] = [];
  for (const {slope, geometry} of longestWay(scale, joints)) {
    const last = parts.at(-1);
    if (last?.slope === slope && last.geometry.at(-1) === geometry[0]) {
      last.geometry.push(geometry[1]!);
    } else parts.push({slope, geometry});
  }
  return parts;
}

function jointsOf(lines: Slope[]): Joint[] {
  const joints = new Map<string, Joint>();
  function jointAt(at: Vertex): Joint {
    const key = placeKey(at);
    if (!joints.has(key)) joints.set(key, {at, onward: [], isReached: false});
    return joints.get(key)!;
  }
  for (const slope of lines) {
    const along = slope.geometry.map(jointAt);
    along.slice(1).forEach((to, i) => {
      const geometry = slope.geometry.slice(i, i + 2);
      along[i]!.onward.push({to, part: {slope, geometry}});
      to.isReached = true;
    });
  }
  return [...joints.values()];
}

/** Each loose end leads on to the nearest ground below it, and each loose start is reached from the nearest above. */
function bridgeGaps(scale: Scale, joints: Joint[]): void {
  const leadsTo = (from: Joint, to: Joint): boolean => {
    const seen = new Set([from]);
    for (const joint of seen) {
      for (const move of joint.onward) seen.add(move.to);
    }
    return seen.has(to);
  };
  const bridge = (gaps: [from: Joint, to: Joint][]): void => {
    const [from, to] =
      gaps
        .filter(([from, to]) => to.at[2] <= from.at[2] + LEVEL_M)
        .map(gap => ({gap, awayM: gapM(scale, gap[0].at, gap[1].at)}))
        .sort((a, b) => a.awayM - b.awayM)
        .find(({gap: [from, to]}) => !leadsTo(to, from))?.gap ?? [];
    if (from && to) from.onward.push({to});
  };
  const leaving = joints.filter(({onward}) => onward.length > 0);
  const reached = joints.filter(({isReached}) => isReached);
  for (const end of reached.filter(({onward}) => onward.length === 0)) {
    bridge(leaving.map(to => [end, to]));
  }
  for (const start of leaving.filter(({isReached}) => !isReached)) {
    bridge(reached.map(from => [from, start]));
  }
}

interface Way {
  lengthM: number;
  part?: PistePart;
  rest?: Way;
}

function longestWay(scale: Scale, joints: Joint[]): PistePart[] {
  const ways = new Map<Joint, Way>();
  const longest = (all: Way[]): Way =>
    all.reduce((a, b) => (b.lengthM > a.lengthM ? b : a), {lengthM: 0});
  function wayFrom(joint: Joint): Way {
    if (!ways.has(joint)) {
      // Level slopes can form a ring, which ends here.
      ways.set(joint, {lengthM: 0});
      const choices: Way[] = [];
      for (const {to, part} of joint.onward) {
        const rest = wayFrom(to);
        const ownM = part ? lineLengthM(scale, part.geometry) : 0;
        choices.push({lengthM: ownM + rest.lengthM, part, rest});
      }
      ways.set(joint, longest(choices));
    }
    return ways.get(joint)!;
  }

  const parts: PistePart[] = [];
  const fromTheTop = [...joints].sort((a, b) => b.at[2] - a.at[2]);
  let way: Way | undefined = longest(fromTheTop.map(wayFrom));
  for (; way; way = way.rest) if (way.part) parts.push(way.part);
  return parts;
}
