import {bboxContains} from '../geo/bbox';
import {turnDeg} from '../geo/lines';
import {distanceM} from '../geo/measure';
import type {LatLng} from '../geo/types';
import {groundInView, projectionOf, type Camera, type Viewport} from './camera';
import {strokesInView, type StrokeInView} from './strokesInView';
import {symbolsInView, type SymbolsInView} from './symbolsInView';
import type {Scene} from './types';
import {detailZoom, metresPerPoint} from './zooms';

/** What a phone's map may hold, of 500 lines and 120 markers. The rest is for the skier's dot, ring, heading and tag, and the snow. */
const BUDGET = {
  lines: 498,
  markers: 117,
  pins: 50,
  pinsOutOfView: 12,
  pinLabels: 10,
};

type Labelled = LatLng & {label?: string};

interface SceneInView<Pin> extends SymbolsInView {
  strokes: StrokeInView[];
  pins: {pin: Pin; isLabelled: boolean}[];
}

function pinsInView<Pin extends Labelled>(
  pins: readonly Pin[],
  camera: Camera,
  viewport: Viewport,
): SceneInView<Pin>['pins'] {
  const ground = groundInView(projectionOf(camera, viewport), viewport, 0);
  const kept = pins
    .map((pin, order) => ({pin, order, awayM: distanceM(pin, camera)}))
    .sort((a, b) => a.awayM - b.awayM)
    .filter(
      ({pin}, rank) => rank < BUDGET.pinsOutOfView || bboxContains(ground, pin),
    )
    .slice(0, BUDGET.pins);
  const labelled = kept.filter(({pin}) => pin.label).slice(0, BUDGET.pinLabels);
  return kept
    .sort((a, b) => a.order - b.order)
    .map(entry => ({pin: entry.pin, isLabelled: labelled.includes(entry)}));
}

const byKey = (a: {key: string}, b: {key: string}): number =>
  a.key < b.key ? -1 : 1;

/**
 * The part of the scenes that a phone mounts for one camera. An earlier scene wins where room is short.
 * The order never depends on the camera, since a native map redraws whatever changes place.
 */
export function sceneInView<Pin extends Labelled>(
  scenes: readonly Scene[],
  allPins: readonly Pin[],
  camera: Camera,
  viewport: Viewport,
): SceneInView<Pin> {
  const all = <Item>(partOf: (scene: Scene) => Item[]): Item[] =>
    ([] as Item[]).concat(...scenes.map(partOf));
  const pins = pinsInView(allPins, camera, viewport);
  const strokes = strokesInView(
    all(scene => scene.strokes),
    camera,
    viewport,
    BUDGET.lines,
  );
  const {icons, labels} = symbolsInView(
    {marks: all(scene => scene.marks), trails: all(scene => scene.trails)},
    camera,
    viewport,
    BUDGET.markers - pins.length - pins.filter(pin => pin.isLabelled).length,
  );
  return {
    pins,
    strokes: strokes.sort((a, b) => byKey(a.stroke, b.stroke)),
    icons: icons.sort(byKey),
    labels: labels.sort(byKey),
  };
}

const SAME_VIEW = {points: 24, zoom: 0.05, degrees: 5};

/** Whether what was mounted for one camera will do for another, as it does between most fixes of a followed skier. */
export function isSameView(a: Camera, b: Camera): boolean {
  return (
    distanceM(a, b) < SAME_VIEW.points * metresPerPoint(a.zoom, a.lat) &&
    detailZoom(a.zoom) === detailZoom(b.zoom) &&
    Math.abs(a.zoom - b.zoom) < SAME_VIEW.zoom &&
    Math.abs(turnDeg(a.bearingDeg, b.bearingDeg)) < SAME_VIEW.degrees &&
    Math.abs(a.pitchDeg - b.pitchDeg) < SAME_VIEW.degrees
  );
}
