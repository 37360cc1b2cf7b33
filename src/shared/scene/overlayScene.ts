import {lineBbox} from '../geo/bbox';
import {joinLines} from '../geo/lines';
import {latLngOf} from '../geo/measure';
import type {Line} from '../geo/types';
import type {ResortPackage} from '../resort/model';
import {pisteOf} from '../resort/pistes';
import type {Leg} from '../routing/types';
import {poiMark} from './buildScene';
import {runsOf} from './runs';
import type {Ink, MapFeature, Pen, Scene, Stroke} from './types';

interface Overlay {
  legs: readonly Leg[];
  /** How many of the legs lie behind the skier. */
  legsDone: number;
  selection: MapFeature | null;
}

function stroke(key: string, pen: Pen, ink: Ink, line: Line): Stroke {
  return {key, pen, ink, line, bbox: lineBbox(line), minZoom: 0, features: []};
}

/** The points of a whole piste or lift, or a place's one point. */
export function featureLine(pkg: ResortPackage, feature: MapFeature): Line {
  if (feature.kind === 'lift') return feature.lift.geometry;
  if (feature.kind === 'slope') {
    return pisteOf(pkg, feature.slope.id)?.line ?? feature.slope.geometry;
  }
  const {lng, lat, altitudeM} = feature.poi;
  return [[lng, lat, altitudeM]];
}

function linesOf(pkg: ResortPackage, feature: MapFeature): Line[] {
  if (feature.kind !== 'slope') return [featureLine(pkg, feature)];
  const runs = runsOf(pkg).filter(
    ({slopes: [{pisteId}]}) => pisteId === feature.slope.pisteId,
  );
  const lines = runs.filter(({slopes: [{shape}]}) => shape === 'line');
  return (lines.length > 0 ? lines : runs).map(({line}) => line);
}

/** The route and the selection, which change more often than the resort under them. */
export function overlayScene(
  pkg: ResortPackage,
  {legs, legsDone, selection}: Overlay,
): Scene {
  const scene: Scene = {strokes: [], marks: [], trails: []};
  if (selection?.kind === 'poi')
    scene.marks.push({...poiMark(selection.poi, 0), isUrgent: true});
  else if (selection) {
    linesOf(pkg, selection).forEach((line, i) =>
      scene.strokes.push(stroke(`selection:${i}`, 'halo', 'selection', line)),
    );
  }

  addRoute(scene, legs, legsDone);
  return scene;
}

const LEG_PENS: Record<Leg['kind'], Pen> = {
  slope: 'route',
  lift: 'ride',
  walk: 'walk',
};

/** Legs that follow one another and have the same look, as one line each. */
function joined<Look>(
  legs: readonly Leg[],
  lookOf: (leg: Leg) => Look,
): {look: Look; line: Line; lengthM: number}[] {
  const parts: {look: Look; legs: Leg[]}[] = [];
  for (const leg of legs) {
    const [look, last] = [lookOf(leg), parts.at(-1)];
    if (last?.look === look) last.legs.push(leg);
    else parts.push({look, legs: [leg]});
  }
  return parts.map(({look, legs: part}) => ({
    look,
    line: joinLines(part.map(({geometry}) => geometry)),
    lengthM: part.reduce((sum, {lengthM}) => sum + lengthM, 0),
  }));
}

/** A ride is a cable, a walk is dotted, and a piste is a band with its own colour down the middle. */
function addRoute(scene: Scene, legs: readonly Leg[], legsDone: number): void {
  const penOf = ({kind}: Leg): Pen => LEG_PENS[kind];
  const ahead = legs.slice(legsDone);
  joined(legs.slice(0, legsDone), penOf).forEach(({look, line}, i) =>
    scene.strokes.push(stroke(`done:${i}:${look}`, look, 'route_done', line)),
  );
  joined(ahead, penOf).forEach(({look, line, lengthM}, i) => {
    const drawn = stroke(`route:${i}:${look}`, look, 'route', line);
    scene.strokes.push(drawn);
    if (look === 'walk') return;
    scene.trails.push({
      ...drawn,
      lengthM,
      isLift: false,
      name: '',
      nameZoom: 0,
      arrow: 'arrow_route',
      arrowZoom: 0,
    });
  });
  joined(ahead, leg => leg.kind === 'slope' && leg.slope.difficulty).forEach(
    ({look, line}, i) => {
      if (look)
        scene.strokes.push(stroke(`colour:${i}`, 'route_piste', look, line));
    },
  );

  const start = legs[0]?.geometry[0];
  if (start) {
    scene.marks.push({
      ...latLngOf(start),
      key: 'start',
      kind: 'start',
      symbol: 'route_start',
      ink: 'route',
      minZoom: 0,
      isUrgent: true,
    });
  }
}
