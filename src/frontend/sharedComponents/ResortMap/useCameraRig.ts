import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {bboxContains} from '../../../shared/geo/bbox';
import type {Camera} from '../../../shared/scene/camera';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useResort} from '../../hooks/useResort';
import {createCameraRig, type CameraRig} from './cameraRig';
import {SURFACE_TRAITS} from './MapSurface';
import {FOLLOW_ZOOM} from './useFollowing';

/** A camera that starts as given, else on the skier, else on the whole area. */
export function useCameraRig(start?: Partial<Camera>): CameraRig {
  const pkg = useResort();
  const {map, position} = useRuntime();
  const {width, height} = useWindowDimensions();
  const [rig] = useState(() => {
    const created = createCameraRig({
      ...SURFACE_TRAITS,
      pkg,
      viewport: {width, height, top: 0, bottom: 0},
      isTilted: map.layers.getState().isTilted,
    });
    const {fix} = position.store.getState();
    if (start) created.moveTo(start);
    else if (fix && bboxContains(pkg.resort.bbox, fix)) {
      const view = {lat: fix.lat, lng: fix.lng, zoom: FOLLOW_ZOOM.position};
      created.moveTo({...view, bearingDeg: created.facingDeg(view)});
    } else created.frameArea();
    return created;
  });
  return rig;
}
