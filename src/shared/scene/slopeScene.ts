import {anchorsAlong, scaleAt, type Scale} from '../geo/lines';
import {isHarder} from '../resort/levels';
import type {ResortPackage, Slope, StatusById} from '../resort/model';
import type {Difficulty} from '../resort/vocabulary';
import {statusOf} from '../resort/status';
import {isSignNumber} from '../resort/titles';
import {runAlong, runsOf, type Run} from './runs';
import type {Ink, Mark, Pen, Scene} from './types';
import {LEAST_SPAN, ZOOM, zoomToSpan} from './zooms';

export interface SlopeChoices {
  statusById: StatusById;
  /** Harder slopes are faded. Null fades none. */
  fadeAbove: Difficulty | null;
  showsOffPiste: boolean;
}

const GRADE_EVERY_M = 1100;
const CROSS_EVERY_M = 300;
const CROSSES_PER_SIGN = 3;
/** Longer numbers are lists or codes, which go with the name instead. */
export const SIGN_CHARACTERS = 5;

function inkOf({kind, difficulty}: Slope, fadeAbove: Difficulty | null): Ink {
  if (kind === 'off_piste') return 'off_piste';
  return fadeAbove && isHarder(difficulty, fadeAbove)
    ? `faded_${difficulty}`
    : difficulty;
}

function penOf({shape, kind}: Slope, ink: Ink): Pen {
  if (shape === 'area') return 'area';
  if (kind !== 'piste') return 'dashed';
  if (ink === 'closed') return 'barred';
  return ink.startsWith('faded') ? 'faint' : 'piste';
}

/** What its sign shows. A code from the operator's plans is on no sign, so it stands in only for a missing name. */
function numberOf({name, ref}: Slope): string | undefined {
  const fits = ref && ref.length <= SIGN_CHARACTERS;
  return fits && (!name || isSignNumber(ref)) ? ref : undefined;
}

/** The run, cut wherever it turns from open to closed or back. */
function stretchesOf(
  run: Run,
  scale: Scale,
  isClosed: (slope: Slope) => boolean,
): Run[] {
  const groups: Run['slopes'][] = [];
  for (const slope of run.slopes) {
    const last = groups.at(-1);
    if (last && isClosed(last[0]) === isClosed(slope)) last.push(slope);
    else groups.push([slope]);
  }
  if (groups.length === 1) return [run];
  return groups.map(slopes => runAlong(scale, slopes));
}

/** Slopes with their grades, numbers, names, arrows and closures, the longest first. */
export function slopeScene(
  pkg: ResortPackage,
  {statusById, fadeAbove, showsOffPiste}: SlopeChoices,
): Scene {
  const scene: Scene = {strokes: [], marks: [], trails: []};
  const {lat} = pkg.resort.centre;
  const scale = scaleAt(lat);
  const isClosed = (slope: Slope): boolean =>
    statusOf(slope, statusById) === 'closed';

  const drawnM = new Map<string, number>();
  for (const {slopes, lengthM} of runsOf(pkg)) {
    const {pisteId} = slopes[0];
    drawnM.set(pisteId, (drawnM.get(pisteId) ?? 0) + lengthM);
  }

  function addStretch({slopes, line, bbox, lengthM}: Run): void {
    const [slope] = slopes;
    const {id: key, difficulty, kind, name, ref} = slope;
    const ink = isClosed(slope) ? 'closed' : inkOf(slope, fadeAbove);
    const pen = penOf(slope, ink);
    const zoomFor = (points: number, least: number): number =>
      Math.max(least, zoomToSpan(lengthM, points, lat));
    // All of a piste appears at once, however its strokes are cut.
    const wholeZoom = zoomToSpan(drawnM.get(slope.pisteId)!, LEAST_SPAN, lat);
    const minZoom =
      pen === 'area'
        ? ZOOM.hillside
        : Math.min(
            ZOOM.hillside,
            Math.max(wholeZoom, pen === 'dashed' ? ZOOM.valley : 0),
          );
    const features = slopes.map(slope => ({kind: 'slope' as const, slope}));
    scene.strokes.push({key, pen, ink, line, bbox, minZoom, features});
    if (pen === 'area') return;

    const feature = {kind: 'slope', slope} as const;
    const spaced = (everyM: number) =>
      anchorsAlong(scale, line, lengthM, Math.ceil(lengthM / everyM));
    const number = numberOf(slope);
    // A faded piste has none, so its number stands in for a missing name.
    const hasSigns = number && (ink === difficulty || ink === 'closed');
    if (ink === 'closed') {
      spaced(CROSS_EVERY_M).forEach(({lat, lng}, i, {length}) => {
        const fromMiddle = i - (length >> 1);
        const cross: Mark = {
          key: `cross:${key}:${i}`,
          kind: 'cross',
          symbol: 'cross',
          minZoom: Math.max(
            minZoom,
            fromMiddle === 0 ? zoomFor(20, 0) : ZOOM.sector - 1,
          ),
          lat,
          lng,
          ink,
          feature,
        };
        // Close up, some crosses give way to the piste's number on a crossed sign.
        if (number && fromMiddle % CROSSES_PER_SIGN === 0) {
          scene.marks.push({
            ...cross,
            key: `sign:${key}:${i}`,
            number,
            minZoom: Math.max(cross.minZoom, ZOOM.hillside),
          });
        }
        scene.marks.push(cross);
      });
    } else if (ink === difficulty) {
      scene.marks.push(
        ...spaced(GRADE_EVERY_M).map(({lat, lng}, i, {length}) => ({
          key: `grade:${key}:${i}`,
          kind: 'grade' as const,
          symbol: `grade_${difficulty}` as const,
          minZoom: zoomFor(70, i === length >> 1 ? ZOOM.hillside : ZOOM.sector),
          lat,
          lng,
          ink,
          number,
          feature,
        })),
      );
    }
    scene.trails.push({
      key,
      line,
      bbox,
      lengthM,
      ink,
      isLift: false,
      name: hasSigns ? (name === number ? '' : name) : name || (ref ?? ''),
      nameZoom: zoomFor(80, ZOOM.sector - 0.8),
      arrow:
        ink === difficulty && kind === 'piste' && !slope.isTwoWay
          ? `arrow_${difficulty}`
          : null,
      arrowZoom: zoomFor(50, ZOOM.sector),
    });
  }

  for (const run of runsOf(pkg)) {
    if (showsOffPiste || run.slopes[0].kind !== 'off_piste') {
      stretchesOf(run, scale, isClosed).forEach(addStretch);
    }
  }
  return scene;
}
