import fc from 'fast-check';
import {vertexSpot} from '../src/shared/geo/measure';
import type {ResortPackage} from '../src/shared/resort/model';
import {POI_CATEGORIES} from '../src/shared/resort/vocabulary';
import type {SceneChoices} from '../src/shared/scene/buildScene';
import type {Camera} from '../src/shared/scene/camera';
import {ZOOM} from '../src/shared/scene/zooms';

/** A 390×844 phone, less its tab bar. */
export const PHONE = {width: 390, height: 780, top: 68, bottom: 0};

export const EVERYTHING: SceneChoices = {
  statusById: {},
  fadeAbove: null,
  showsOffPiste: true,
  categories: POI_CATEGORIES,
  onlyCategory: null,
  formatHeight: metres => `${Math.round(metres)} m`,
};

/** Cameras over the slopes, tilted no further than Google's map allows at these zooms. */
export function camerasOver(
  pkg: ResortPackage,
  leastZoom: number = ZOOM.least,
  mostZoom: number = ZOOM.most,
): fc.Arbitrary<Camera> {
  return fc
    .noBias(
      fc.tuple(
        fc.nat(pkg.slopes.length - 1),
        fc.nat(100),
        fc.nat(359),
        fc.nat(45),
      ),
    )
    .map(([slope, percent, bearingDeg, pitchDeg]) => {
      const {lat, lng} = vertexSpot(pkg.slopes[slope]!.geometry[0]!);
      const zoom = leastZoom + ((mostZoom - leastZoom) * percent) / 100;
      return {lat, lng, zoom, bearingDeg, pitchDeg};
    });
}
