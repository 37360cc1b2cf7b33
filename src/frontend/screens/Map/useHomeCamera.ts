import {useRef, useState} from 'react';
import {useStore} from 'zustand';
import {bboxContains} from '../../../shared/geo/bbox';
import type {Camera} from '../../../shared/scene/camera';
import {MINUTE_MS} from '../../../shared/time/durations';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useResort} from '../../hooks/useResort';
import type {CameraRig} from '../../sharedComponents/ResortMap/cameraRig';
import type {FollowMode} from '../../sharedComponents/ResortMap/types';
import {useCameraRig} from '../../sharedComponents/ResortMap/useCameraRig';

/** After this long, the skier would rather see themselves than what they last looked at. */
const STILL_LOOKING_MS = 30 * MINUTE_MS;
/** Following moves the camera every second, which is not worth a write each time. */
const SAVE_WHILE_FOLLOWING_MS = MINUTE_MS;

interface HomeCamera {
  rig: CameraRig;
  /** Null too while the skier is not in the resort; following resumes when they arrive. */
  follow: FollowMode | null;
  setFollow: (mode: FollowMode | null) => void;
  isSkierHere: boolean;
  remember: (camera: Camera) => void;
}

/** The Map tab's camera, which opens where it was left, or else on the skier or the area. */
export function useHomeCamera(): HomeCamera {
  const {map, position} = useRuntime();
  const {id: resortId, bbox} = useResort().resort;
  const [saved] = useState(() => {
    const {view} = map.lastView.getState();
    return view?.resortId === resortId ? view : null;
  });
  const rig = useCameraRig(saved?.camera);
  const [wanted, setFollow] = useState<FollowMode | null>(() =>
    saved && !saved.isFollowing && Date.now() - saved.at < STILL_LOOKING_MS
      ? null
      : 'position',
  );
  const isSkierHere = useStore(
    position.store,
    ({fix}) => fix !== null && bboxContains(bbox, fix),
  );
  const isFollowing = useRef(wanted !== null);

  return {
    rig,
    follow: isSkierHere ? wanted : null,
    setFollow(mode) {
      // A short drag can come to rest before the next render.
      isFollowing.current = mode !== null;
      setFollow(mode);
    },
    isSkierHere,
    remember(camera) {
      const {view} = map.lastView.getState();
      const at = Date.now();
      const isRecent =
        view?.resortId === resortId &&
        view.isFollowing &&
        at - view.at < SAVE_WHILE_FOLLOWING_MS;
      if (isFollowing.current && isSkierHere && isRecent) return;
      map.lastView.setState({
        view: {resortId, camera, isFollowing: isFollowing.current, at},
      });
    },
  };
}
