import {distanceM} from '../geo/measure';
import type {LatLng} from '../geo/types';
import type {Camera, Viewport} from './camera';
import {strokesInView, type StrokeInView} from './strokesInView';
import {symbolsInView, type SymbolsInView} from './symbolsInView';
import type {Scene} from './types';

/** What a phone's map may hold, of 500 lines and 120 markers. The rest is for the skier's dot, ring, heading and tag. */
const BUDGET = {lines: 499, markers: 117, pins: 50, pinLabels: 10};

interface SceneInView<Pin> extends SymbolsInView {
  strokes: StrokeInView[];
  pins: {pin: Pin; isLabelled: boolean}[];
}

/** The part of the scenes that a phone mounts for one camera. An earlier scene wins where room is short. */
export function sceneInView<Pin extends LatLng & {label?: string}>(
  scenes: readonly Scene[],
  allPins: readonly Pin[],
  camera: Camera,
  viewport: Viewport,
): SceneInView<Pin> {
  let labels = 0;
  const pins = allPins
    .map(pin => ({pin, awayM: distanceM(pin, camera)}))
    .sort((a, b) => a.awayM - b.awayM)
    .slice(0, BUDGET.pins)
    .map(({pin}) => {
      const isLabelled = Boolean(pin.label) && labels < BUDGET.pinLabels;
      if (isLabelled) labels += 1;
      return {pin, isLabelled};
    });
  const all = <Part extends keyof Scene>(part: Part): Scene[Part] =>
    ([] as Scene[Part][number][]).concat(
      ...scenes.map(scene => scene[part]),
    ) as Scene[Part];

  return {
    pins,
    strokes: strokesInView(all('strokes'), camera, viewport, BUDGET.lines),
    ...symbolsInView(
      {marks: all('marks'), trails: all('trails')},
      camera,
      viewport,
      BUDGET.markers - pins.length - labels,
    ),
  };
}
