import {createStore, type StoreApi} from 'zustand';
import {shallow} from 'zustand/shallow';
import type {LatLng} from '../../../shared/geo/types';
import {terrainHeightAt} from '../../../shared/package/terrain';
import type {ResortPackage} from '../../../shared/resort/model';
import {
  frameCamera,
  type Camera,
  type Framing,
  type Margin,
  type Point,
  type Viewport,
} from '../../../shared/scene/camera';
import {facingDeg, outlookDeg} from '../../../shared/scene/outlook';
import {overviewCamera} from '../../../shared/scene/overview';
import {ZOOM} from '../../../shared/scene/zooms';
import type {SurfaceHandle, SurfaceTraits} from './types';

const FLIGHT_MS = 700;
const MARGIN: Margin = {x: 36, y: 44};
/** The whole area fills the width, between the Map tab's pill and its buttons. */
const AREA_MARGIN = {x: 15, y: 100, lift: 40, shareOfHeight: 0.15};
/** Clears that tab's pill, filter chip, tools and buttons. */
const CONTROLS_MARGIN = {x: 80, y: 136, lift: 0, shareOfHeight: 0.27};
/** What its tools and buttons cover down the right side, with room for half a name. */
const CONTROLS = {width: 90, toolsHeight: 168, buttonsHeight: 172};
export const OVERVIEW_BELOW_ZOOM = ZOOM.valley + 1;
const CLOSEST_FRAME = ZOOM.piste + 0.7;

/** Where the camera should be, worked out afresh if the room for it changes. */
type Aim = (from: Camera) => Partial<Camera>;

/** Steers one map's camera, outside React so that a move renders nothing. */
export interface CameraRig {
  /** Where the camera is now, which is also how the compass and the scale follow it. */
  store: StoreApi<Camera>;
  /** The bearing that faces the mountain: the slope at that place when close, else the area. */
  facingDeg(view: LatLng & {zoom: number}): number;
  moveTo(changes: Partial<Camera>): void;
  /** Shows all of these places. */
  frame(places: readonly LatLng[], mostPitchDeg?: number): void;
  /** Shows these places where the Map tab's controls hide none of them. */
  frameClear(places: readonly LatLng[]): void;
  /** Shows the whole area, facing the mountain. */
  frameArea(): void;
  tilt(isTilted: boolean): void;
  attach(surface: SurfaceHandle | null): void;
  resize(viewport: Viewport): void;
  /** The user has taken over. */
  release(): void;
  report(camera: Camera): void;
}

interface Setup extends SurfaceTraits {
  pkg: ResortPackage;
  viewport: Viewport;
  isTilted: boolean;
}

export function createCameraRig({
  pkg,
  tiltDeg,
  hasRelief,
  ...setup
}: Setup): CameraRig {
  const bearingDeg = outlookDeg(pkg);
  let {viewport} = setup;
  let surface: SurfaceHandle | null = null;
  let aim: Aim | null = null;
  /** Moves add up from here, so that a second one does not stop the first halfway. */
  let goal: Camera = {
    ...pkg.resort.centre,
    zoom: ZOOM.valley,
    bearingDeg,
    pitchDeg: setup.isTilted ? tiltDeg : 0,
  };
  const store = createStore(() => goal);
  /** The pitch that the overview chose for itself, which a closer view does not keep. */
  let overviewPitchDeg = NaN;
  const closerPitchDeg = ({pitchDeg}: Camera): number =>
    pitchDeg > 0 && Math.abs(pitchDeg - overviewPitchDeg) < 1
      ? tiltDeg
      : pitchDeg;

  function steer(next: Aim, durationMs = FLIGHT_MS): void {
    aim = next;
    goal = {...goal, ...next(goal)};
    if (surface) surface.moveTo(goal, durationMs);
    else store.setState(goal);
  }

  const framingOf = (
    {bearingDeg, pitchDeg}: Camera,
    margin: Margin,
  ): Framing => ({
    bearingDeg,
    pitchDeg,
    viewport,
    margin,
    maxZoom: CLOSEST_FRAME,
    heightAt: hasRelief
      ? place => terrainHeightAt(pkg.terrain, place)
      : undefined,
  });
  const framing =
    (places: readonly LatLng[], margin = MARGIN): Aim =>
    from =>
      frameCamera(places, framingOf(from, margin));

  const isUnderControls = ({x, y}: Point): boolean =>
    x > viewport.width - CONTROLS.width &&
    (y < viewport.top + CONTROLS.toolsHeight ||
      y > viewport.height - viewport.bottom - CONTROLS.buttonsHeight);

  /** A low map keeps most of its height for what is shown. */
  function fitted({x, y, lift, shareOfHeight}: typeof AREA_MARGIN): Margin {
    const {height, top, bottom} = viewport;
    const kept = Math.min(1, ((height - top - bottom) * shareOfHeight) / y);
    return {x, y: y * kept, lift: lift * kept};
  }

  return {
    store,
    facingDeg: view =>
      view.zoom < OVERVIEW_BELOW_ZOOM ? bearingDeg : facingDeg(pkg, view),
    moveTo: changes =>
      steer(from =>
        changes.zoom === undefined
          ? changes
          : {pitchDeg: closerPitchDeg(from), ...changes},
      ),
    frame(places, mostPitchDeg = 90) {
      if (places.length === 0) return;
      steer(from =>
        framing(places)({
          ...from,
          pitchDeg: Math.min(closerPitchDeg(from), mostPitchDeg),
        }),
      );
    },
    frameClear: places =>
      steer(from => framing(places, fitted(CONTROLS_MARGIN))(from)),
    frameArea: () =>
      steer(from => {
        const pitchDeg = from.pitchDeg > 0 ? tiltDeg : 0;
        const camera = overviewCamera(
          pkg,
          framingOf({...from, bearingDeg, pitchDeg}, fitted(AREA_MARGIN)),
          isUnderControls,
        );
        overviewPitchDeg = camera.pitchDeg;
        return camera;
      }),
    tilt: isTilted => steer(() => ({pitchDeg: isTilted ? tiltDeg : 0})),
    attach(next) {
      surface = next;
    },
    resize(next) {
      if (shallow(viewport, next)) return;
      const isSameSize =
        next.width === viewport.width && next.height === viewport.height;
      viewport = next;
      steer(aim ?? (() => ({})), isSameSize ? FLIGHT_MS / 2 : 0);
    },
    release() {
      aim = null;
    },
    report(camera) {
      if (!aim) goal = camera;
      store.setState(camera);
    },
  };
}
