import {lineBbox} from '../geo/bbox';
import {joinLines} from '../geo/lines';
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
  if (selection?.kind === 'poi') scene.marks.push(poiMark(selection.poi, 0));
  else if (selection) {
    linesOf(pkg, selection).forEach((line, i) =>
      scene.strokes.push(stroke(`selection:${i}`, 'halo', 'selection', line)),
    );
  }

  const parts: {pen: Pen; ink: Ink; legs: Leg[]}[] = [];
  legs.forEach((leg, i) => {
    const pen = leg.kind === 'walk' ? 'walk' : 'route';
    const ink = i < legsDone ? 'route_done' : 'route';
    const last = parts.at(-1);
    if (last?.pen === pen && last.ink === ink) last.legs.push(leg);
    else parts.push({pen, ink, legs: [leg]});
  });
  parts.forEach(({pen, ink, legs: part}, i) => {
    const line = joinLines(part.map(({geometry}) => geometry));
    const drawn = stroke(`route:${i}:${pen}`, pen, ink, line);
    scene.strokes.push(drawn);
    if (pen !== 'route' || ink !== 'route') return;
    scene.trails.push({
      ...drawn,
      lengthM: part.reduce((sum, {lengthM}) => sum + lengthM, 0),
      isLift: false,
      name: '',
      nameZoom: 0,
      arrow: 'arrow_route',
      arrowZoom: 0,
    });
  });
  return scene;
}
