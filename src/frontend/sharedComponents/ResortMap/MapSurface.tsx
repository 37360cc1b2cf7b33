import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import MapView, {PROVIDER_GOOGLE} from 'react-native-maps';
import type {LatLng} from '../../../shared/geo/types';
import {projectionOf, type Camera} from '../../../shared/scene/camera';
import {featureAt} from '../../../shared/scene/featureAt';
import {isSameView} from '../../../shared/scene/sceneInView';
import type {MapFeature} from '../../../shared/scene/types';
import {ZOOM} from '../../../shared/scene/zooms';
import {useStableCallback} from '../../hooks/useStableCallback';
import {IS_LOST_WHEN_COVERED} from './phone/dialect';
import {
  fromCoordinate,
  fromGoogleCamera,
  GOOGLE_ZOOM_OFFSET,
  PLAIN_STYLE,
  toGoogleCamera,
} from './phone/google';
import {SceneLayers} from './phone/SceneLayers';
import {SkierMarkers} from './phone/SkierMarkers';
import {SnowCover} from './phone/SnowCover';
import type {SurfaceProps, SurfaceTraits} from './types';
import {useScene} from './useScene';

/** Google shades its terrain without raising it, and allows 45° only from about sector zoom. */
export const SURFACE_TRAITS: SurfaceTraits = {tiltDeg: 40, hasRelief: false};

/** While the map moves, its camera is read this often, and the scene is cut again less often. */
const READ_EVERY_MS = 100;
const RECUT_EVERY_MS = 600;
/** On Android new padding stops any flight, so a move waits until the padding that came with it is in place. */
const MOVE_AFTER_MS = 35;

/** The phones' renderer: Google's terrain, with as much of the scene as is in view. */
export function MapSurface({
  ref,
  name,
  pkg,
  choices,
  overlay,
  pins,
  initialCamera,
  viewport,
  isAwake,
  onCameraChange,
  onGesture,
  onTap,
  onLongPress,
  onPinPress,
}: SurfaceProps): ReactElement {
  const scene = useScene(pkg, useIntl(), choices);
  const map = useRef<MapView>(null);
  const [camera, setCamera] = useState(initialCamera);
  const [isReady, setIsReady] = useState(false);
  const [move, setMove] = useState<{to: Camera; duration: number} | null>(null);
  const track = useRef({camera, goal: camera, readAt: 0, cutAt: 0}).current;

  const [start, setStart] = useState({key: 0, camera});
  const [wasAwake, setWasAwake] = useState(isAwake);
  if (isAwake !== wasAwake) {
    setWasAwake(isAwake);
    if (isAwake && IS_LOST_WHEN_COVERED) {
      setStart({key: start.key + 1, camera: track.goal});
      setIsReady(false);
      // A new map takes its padding after its first camera, which that shifts.
      setMove({to: track.goal, duration: 0});
    }
  }

  useImperativeHandle(
    ref,
    () => ({
      moveTo(to, duration) {
        track.goal = to;
        setMove({to, duration});
      },
    }),
    [track],
  );
  useEffect(() => {
    if (!move || !isReady) return;
    const {to, duration} = move;
    const timer = setTimeout(() => {
      if (duration === 0) map.current?.setCamera(toGoogleCamera(to));
      else map.current?.animateCamera(toGoogleCamera(to), {duration});
    }, MOVE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [move, isReady]);

  async function readCamera(isAtRest: boolean): Promise<void> {
    const now = Date.now();
    if (!isAtRest && now - track.readAt < READ_EVERY_MS) return;
    track.readAt = now;
    // The map may have gone before it answers.
    const answer = await map.current?.getCamera().catch(() => null);
    if (!answer) return;
    track.camera = fromGoogleCamera(answer);
    if (isAtRest) track.goal = track.camera;
    onCameraChange(track.camera, isAtRest);
    if (!isAtRest && now - track.cutAt < RECUT_EVERY_MS) return;
    track.cutAt = now;
    const latest = track.camera;
    setCamera(before => (isSameView(before, latest) ? before : latest));
  }

  const tap = useStableCallback((at: LatLng, feature?: MapFeature) => {
    const {toScreen} = projectionOf(track.camera, viewport);
    const {zoom} = track.camera;
    onTap(at, feature ?? featureAt(scene, {at, zoom, toScreen}));
  });
  const {top, bottom} = viewport;
  const mapPadding = useMemo(
    () => ({top, bottom, left: 0, right: 0}),
    [top, bottom],
  );

  return (
    <MapView
      key={start.key}
      ref={map}
      accessibilityLabel={name}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      mapType="terrain"
      userInterfaceStyle="light"
      customMapStyle={PLAIN_STYLE}
      initialCamera={toGoogleCamera(start.camera)}
      minZoomLevel={ZOOM.least + GOOGLE_ZOOM_OFFSET}
      maxZoomLevel={ZOOM.most + GOOGLE_ZOOM_OFFSET}
      mapPadding={mapPadding}
      paddingAdjustmentBehavior="never"
      showsCompass={false}
      showsMyLocationButton={false}
      showsBuildings={false}
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeStart={(_, {isGesture}) => isGesture && onGesture()}
      onRegionChange={() => void readCamera(false)}
      onRegionChangeComplete={() => void readCamera(true)}
      onPress={({nativeEvent: {action, coordinate}}) => {
        if (action !== 'marker-press') tap(fromCoordinate(coordinate));
      }}
      onPoiClick={({nativeEvent}) =>
        tap(fromCoordinate(nativeEvent.coordinate))
      }
      onLongPress={({nativeEvent}) =>
        onLongPress(fromCoordinate(nativeEvent.coordinate))
      }>
      <SnowCover bbox={pkg.resort.bbox} />
      <SceneLayers
        scene={scene}
        overlay={overlay}
        pins={pins}
        camera={camera}
        viewport={viewport}
        onTap={tap}
        onPinPress={onPinPress}
      />
      <SkierMarkers onTap={tap} />
    </MapView>
  );
}
