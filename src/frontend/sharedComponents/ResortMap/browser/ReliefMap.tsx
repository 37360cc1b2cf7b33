// The relief renderer. It needs a page and nothing of the app, so that both the
// browser app and a phone's web view can host it.
import 'maplibre-gl/dist/maplibre-gl.css';
import {
  Map as MapLibre,
  type CameraOptions,
  type GeoJSONSource,
  type MapMouseEvent,
} from 'maplibre-gl';
import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {flushSync} from 'react-dom';
import type {LatLng} from '../../../../shared/geo/types';
import type {Camera} from '../../../../shared/scene/camera';
import {featureAt} from '../../../../shared/scene/featureAt';
import type {Scene} from '../../../../shared/scene/types';
import {ZOOM} from '../../../../shared/scene/zooms';
import {useStableCallback} from '../../../hooks/useStableCallback';
import {coverGeoJson} from './coverLayers';
import type {SourceName} from './expressions';
import {skipPartialFrames} from './firstFrames';
import {mapStyle} from './mapStyle';
import {MapContext, PinMarker} from './PageMarkers';
import {serveRelief} from './reliefProtocol';
import {namesOf, toGeoJson} from './sceneSources';
import {TAPPABLE_LAYERS} from './symbolLayers';
import {addSprites, drawSprites, type Sprites} from './symbolSprites';
import {listenToTouches} from './touches';
import type {SurfaceProps} from '../types';

/** Half of MapLibre's own, and still finer than a package's terrain. */
const MESH_SIZE = 64;

interface Props extends Omit<SurfaceProps, 'choices'> {
  scene: Scene;
  /** Markers that change too often to pass through the map's own render. */
  children: ReactNode;
}

function toOptions({
  lat,
  lng,
  zoom,
  bearingDeg,
  pitchDeg,
}: Camera): CameraOptions {
  return {center: [lng, lat], zoom, bearing: bearingDeg, pitch: pitchDeg};
}

function cameraOf(map: MapLibre): Camera {
  const {lat, lng} = map.getCenter();
  return {
    lat,
    lng,
    zoom: map.getZoom(),
    bearingDeg: (map.getBearing() + 360) % 360,
    pitchDeg: map.getPitch(),
  };
}

function useSource(map: MapLibre | null, name: SourceName, scene: Scene): void {
  useEffect(() => {
    if (!map) return;
    const data = name === 'names' ? namesOf(scene) : toGeoJson(scene);
    void map.getSource<GeoJSONSource>(name)?.setData(data);
  }, [map, name, scene]);
}

/** MapLibre over the package's own relief. It takes the whole scene and thins it itself. */
export function ReliefMap({
  ref,
  name,
  pkg,
  scene,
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
  children,
}: Props): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const created = useRef<MapLibre>(null);
  const lastCamera = useRef(initialCamera);
  const [map, setMap] = useState<MapLibre | null>(null);
  const [isDrawn, setIsDrawn] = useState(false);

  // A browser decodes pictures between frames, so the symbols come before the map has any to draw.
  const [sprites, setSprites] = useState<Sprites | null>(null);
  useEffect(() => void drawSprites().then(setSprites), []);

  const moveTo = useStableCallback((camera: Camera, duration: number) => {
    if (!created.current) lastCamera.current = camera;
    const options = {
      ...toOptions(camera),
      padding: {top: viewport.top, bottom: viewport.bottom},
    };
    if (duration > 0 && isDrawn)
      created.current?.easeTo({...options, duration});
    else created.current?.jumpTo(options);
  });
  useImperativeHandle(ref, () => ({moveTo}), [moveTo]);

  const tap = useStableCallback(
    ({target, point, lngLat, originalEvent}: MapMouseEvent) => {
      if (!map || originalEvent.target !== target.getCanvas()) return;
      const key = target.queryRenderedFeatures(point, {
        layers: TAPPABLE_LAYERS,
      })[0]?.properties.key;
      const mark = scene.marks.find(candidate => candidate.key === key);
      const toScreen = ({lng, lat}: LatLng) => target.project([lng, lat]);
      const tapped = {at: lngLat, zoom: target.getZoom(), toScreen};
      onTap(mark ?? lngLat, mark?.feature ?? featureAt(scene, tapped));
    },
  );

  useLayoutEffect(() => {
    if (!sprites) return;
    const relief = serveRelief(pkg);
    const fresh = new MapLibre({
      container: container.current!,
      style: mapStyle(relief),
      ...toOptions(lastCamera.current),
      minZoom: ZOOM.least,
      maxZoom: ZOOM.most,
      maxPitch: 78,
      attributionControl: false,
      renderWorldCopies: false,
      // A hidden page has no size, and a map that followed it there would be drawn afresh on its return.
      trackResize: false,
      fadeDuration: 0,
      validateStyle: false,
    });
    created.current = fresh;
    const drawEveryFrame = skipPartialFrames(fresh);
    const report = (isAtRest: boolean): void => {
      lastCamera.current = cameraOf(fresh);
      onCameraChange(lastCamera.current, isAtRest);
    };
    moveTo(lastCamera.current, 0);
    fresh.on('movestart', ({originalEvent}) => originalEvent && onGesture());
    fresh.on('wheel', onGesture);
    fresh.on('move', () => report(false));
    fresh.on('moveend', () => report(true));
    fresh.once('style.load', () => {
      fresh.terrain.meshSize = MESH_SIZE;
      addSprites(fresh, sprites);
      // So that the workers have the scene before the first frame holds this thread.
      flushSync(() => setMap(fresh));
      fresh.on('sourcedata', function awaitScene({sourceId, tile}) {
        if (sourceId !== 'scene' || !tile) return;
        fresh.off('sourcedata', awaitScene);
        fresh.once('idle', () => {
          drawEveryFrame();
          setIsDrawn(true);
        });
      });
    });
    listenToTouches(fresh, {
      onTap: tap,
      onLongPress: point => onLongPress(fresh.unproject(point)),
    });
    return () => {
      created.current = null;
      setMap(null);
      fresh.remove();
      relief.close();
    };
  }, [pkg, sprites, moveTo, tap, onCameraChange, onGesture, onLongPress]);

  const {width, height} = viewport;
  useLayoutEffect(() => {
    if (!isAwake) return;
    function fit(): void {
      const {clientWidth = 0, clientHeight = 0} = container.current ?? {};
      const canvas = created.current?.getCanvas();
      const hasChanged =
        canvas?.clientWidth !== clientWidth ||
        canvas.clientHeight !== clientHeight;
      if (clientHeight > 0 && hasChanged) created.current?.resize();
    }
    fit();
    // A web view may take its new size after the news of it.
    addEventListener('resize', fit);
    return () => removeEventListener('resize', fit);
  }, [width, height, isAwake]);
  useEffect(() => {
    created.current?.getCanvas().setAttribute('aria-label', name);
  }, [name, map]);
  useSource(map, 'scene', scene);
  useSource(map, 'names', scene);
  useSource(map, 'overlay', overlay);
  // The pistes come first: a large area's cover takes a while to decode and cut into tiles.
  useEffect(() => {
    if (!isDrawn || pkg.cover.shapes.length === 0) return;
    void map
      ?.getSource<GeoJSONSource>('cover')
      ?.setData(coverGeoJson(pkg.cover));
  }, [map, isDrawn, pkg]);

  return (
    <div ref={container} data-testid="map" aria-busy={!isDrawn} style={FILL}>
      {map &&
        pins.map(pin => (
          <PinMarker key={pin.id} map={map} pin={pin} onPress={onPinPress} />
        ))}
      <MapContext value={map}>{children}</MapContext>
    </div>
  );
}

/** Isolated, so that the markers' stacking stays under the screen's controls. */
const FILL = {position: 'absolute', inset: 0, isolation: 'isolate'} as const;
