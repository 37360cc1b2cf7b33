import {useEffect} from 'react';
import {bboxContains} from '../../../shared/geo/bbox';
import type {Bbox} from '../../../shared/geo/types';
import type {Camera} from '../../../shared/scene/camera';
import {ZOOM} from '../../../shared/scene/zooms';
import {headingOf} from '../../runtime/position/gpsState';
import {useRuntime} from '../../contexts/RuntimeContext';
import {OVERVIEW_BELOW_ZOOM, type CameraRig} from './cameraRig';
import type {FollowMode} from './types';

export const FOLLOW_ZOOM: Record<FollowMode, number> = {
  position: ZOOM.piste - 0.2,
  heading: ZOOM.piste + 0.5,
};

/** About 2 m: less is a standing skier's jitter, for which the map stays at rest. */
const STILL_DEG = 2e-5;

/** Keeps the camera on the skier while they are in the resort. */
export function useFollowing(
  rig: CameraRig,
  mode: FollowMode | null,
  bbox: Bbox,
): void {
  const {position, services} = useRuntime();
  const {lifecycle} = services;
  useEffect(() => {
    if (!mode) return;
    let last: {lat: number; lng: number; bearingDeg: number | null} | null =
      null;
    const follow = (): void => {
      const {fix} = position.store.getState();
      if (!fix || !bboxContains(bbox, fix) || !lifecycle.isForeground()) return;
      const {lat, lng} = fix;
      const bearingDeg =
        mode === 'heading'
          ? headingOf(fix, position.compass.getState().headingDeg)
          : null;
      if (
        last?.bearingDeg === bearingDeg &&
        Math.hypot(lat - last.lat, lng - last.lng) < STILL_DEG
      ) {
        return;
      }
      const changes: Partial<Camera> = {lat, lng};
      if (!last) {
        const from = rig.store.getState().zoom;
        const zoom = (changes.zoom = Math.max(from, FOLLOW_ZOOM[mode]));
        if (from < OVERVIEW_BELOW_ZOOM)
          changes.bearingDeg = rig.facingDeg({lat, lng, zoom});
      }
      if (bearingDeg !== null) changes.bearingDeg = bearingDeg;
      last = {lat, lng, bearingDeg};
      rig.moveTo(changes);
    };
    follow();
    const stops = [
      position.store.subscribe(follow),
      position.compass.subscribe(follow),
      lifecycle.onForegroundChange(follow),
    ];
    return () => stops.forEach(stop => stop());
  }, [rig, mode, bbox, position, lifecycle]);
}
