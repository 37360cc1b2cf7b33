import {useCallback, useMemo, useRef, type ReactElement, type Ref} from 'react';
import {createIntl} from 'react-intl';
import type {LatLng} from '../../../../shared/geo/types';
import type {ResortPackage} from '../../../../shared/resort/model';
import type {Camera} from '../../../../shared/scene/camera';
import {SkierMarkers} from '../browser/PageMarkers';
import {ReliefMap} from '../browser/ReliefMap';
import type {SurfaceHandle} from '../types';
import {useScene} from '../useScene';
import type {FromPage, PageState} from './bridge';

/** While the map moves, the app's compass and scale hear of it this often. */
const REPORT_EVERY_MS = 100;

interface Props extends PageState {
  ref: Ref<SurfaceHandle>;
  pkg: ResortPackage;
  initialCamera: Camera;
  post: (message: FromPage) => void;
}

const plain = ({lat, lng}: LatLng): LatLng => ({lat, lng});

/** The web view's host of the relief renderer: props come from messages, and events leave as messages. */
export function ReliefPage({
  choices,
  language,
  skier,
  post,
  ...props
}: Props): ReactElement {
  const intl = useMemo(
    // English has no catalogue: it stands in the code.
    () => createIntl({...language, defaultLocale: language.locale}),
    [language],
  );
  const scene = useScene(props.pkg, intl, choices);
  const reportedAt = useRef(0);
  return (
    <ReliefMap
      {...props}
      scene={scene}
      onCameraChange={useCallback(
        (camera, isAtRest) => {
          const now = performance.now();
          if (!isAtRest && now - reportedAt.current < REPORT_EVERY_MS) return;
          reportedAt.current = now;
          post({type: 'camera', camera, isAtRest});
        },
        [post],
      )}
      onGesture={useCallback(() => post({type: 'gesture'}), [post])}
      onLongPress={useCallback(
        at => post({type: 'longPress', at: plain(at)}),
        [post],
      )}
      onTap={(at, feature) => post({type: 'tap', at: plain(at), feature})}
      onPinPress={pin => post({type: 'pinPress', pin})}>
      <SkierMarkers skier={skier} />
    </ReliefMap>
  );
}
