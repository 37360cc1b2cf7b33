// The map that every screen shares. It builds the scene and drives the camera;
// MapSurface draws them, with react-native-maps on phones (phone/) and MapLibre
// in the browser (browser/).
import {useFocusEffect, useIsFocused} from '@react-navigation/native';
import {memo, useEffect, useMemo, useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {shallow} from 'zustand/shallow';
import {vertexSpot} from '../../../shared/geo/measure';
import type {LatLng, Spot} from '../../../shared/geo/types';
import {terrainHeightAt} from '../../../shared/package/terrain';
import type {Landmark} from '../../../shared/resort/model';
import type {PoiCategory} from '../../../shared/resort/vocabulary';
import type {Leg, Route} from '../../../shared/routing/types';
import type {Camera} from '../../../shared/scene/camera';
import {overlayScene} from '../../../shared/scene/overlayScene';
import type {MapFeature} from '../../../shared/scene/types';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useResort} from '../../hooks/useResort';
import {useStableCallback} from '../../hooks/useStableCallback';
import {mapColours} from '../../lib/mapTheme';
import {resortName} from '../../wording/resortWords';
import type {CameraRig} from './cameraRig';
import {MapFooter} from './MapFooter';
import {MapSurface} from './MapSurface';
import type {FollowMode, MapPin, SurfaceProps} from './types';
import {useCameraRig} from './useCameraRig';
import {useFollowing} from './useFollowing';
import {useMapChoices} from './useMapChoices';

const m = defineMessages({
  name: {id: 'map.name', defaultMessage: 'Map of {resort}'},
  finish: {id: 'map.route.finish', defaultMessage: 'End of the route'},
});

interface Props {
  route?: Pick<Route, 'legs'> | null;
  /** How far along the route the skier is. The legs behind them are dimmed. */
  doneM?: number;
  pins?: readonly MapPin[];
  selection?: MapFeature | null;
  /** Shows this category of places alone, whatever the layers say. */
  onlyCategory?: PoiCategory | null;
  /** The camera fits these whenever the array changes. By default it fits the route. */
  frame?: readonly LatLng[];
  follow?: FollowMode | null;
  /** Points that cards or a sheet cover. */
  padding?: {top?: number; bottom?: number};
  /** The user moved the map, which ends following. */
  onFollowEnd?: () => void;
  onTap?: (at: Spot, feature: MapFeature | null) => void;
  /** Without it, a tap on a landmark's name is one on the map there. */
  onLandmarkPress?: (landmark: Landmark) => void;
  onLongPress?: (at: Spot) => void;
  onPinPress?: (pin: MapPin) => void;
  onCameraRest?: (camera: Camera) => void;
}

/** Any steeper, and ridges hide parts of a route. */
const ROUTE_PITCH_DEG = 25;

const NO_LEGS: Leg[] = [];
const NO_PINS: MapPin[] = [];

/** A map under another screen keeps what it has until it is seen again, except a pin that has gone: its owner may have been erased. */
const Surface = memo(MapSurface, (before: SurfaceProps, now: SurfaceProps) =>
  before.isAwake || now.isAwake
    ? shallow(before, now)
    : before.pins.every(({id}) => now.pins.some(pin => pin.id === id)),
);

/** The open resort with the skier on it, filling its parent. */
export function ResortMap(props: Props): ReactElement {
  return <SteeredMap {...props} rig={useCameraRig()} />;
}

/** The same, for a screen that moves the camera itself. */
export function SteeredMap({
  rig,
  route,
  doneM = 0,
  pins = NO_PINS,
  selection = null,
  onlyCategory = null,
  frame,
  follow = null,
  padding: {top = 0, bottom = 0} = {},
  ...handlers
}: Props & {rig: CameraRig}): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const pkg = useResort();
  const isAwake = useIsFocused();
  useFocusEffect(useRuntime().position.holdWithCompass);

  const legs = route?.legs ?? NO_LEGS;
  const legsDone = legs.filter(
    leg => doneM > 0 && leg.startM + leg.lengthM <= doneM,
  ).length;
  const choices = useMapChoices(onlyCategory);
  const overlay = useMemo(
    () => overlayScene(pkg, {legs, legsDone, selection}),
    [pkg, legs, legsDone, selection],
  );
  const allPins = useMemo((): readonly MapPin[] => {
    const end = legs.at(-1)?.geometry.at(-1);
    if (!end || pins.some(({look}) => look === 'destination')) return pins;
    const name = formatMessage(m.finish);
    return [
      {...vertexSpot(end), id: 'finish', look: 'destination', name},
      ...pins,
    ];
  }, [legs, pins, formatMessage]);
  const framed = useMemo(
    () => frame ?? legs.flatMap(({geometry}) => geometry.map(vertexSpot)),
    [frame, legs],
  );

  const window = useWindowDimensions();
  const [{width, height}, setSize] = useState<{width: number; height: number}>(
    window,
  );
  const viewport = useMemo(
    // However tall a sheet is, the camera needs some map to look at.
    () => ({
      width,
      height,
      top,
      bottom: Math.max(0, Math.min(bottom, height - top - 40)),
    }),
    [width, height, top, bottom],
  );
  const [initialCamera] = useState(() => {
    rig.resize(viewport);
    if (!follow) rig.frame(framed, ROUTE_PITCH_DEG);
    return rig.store.getState();
  });
  useEffect(() => {
    if (isAwake) rig.resize(viewport);
  }, [rig, viewport, isAwake]);
  const frameUnlessFollowing = useStableCallback(
    () => follow || rig.frame(framed, ROUTE_PITCH_DEG),
  );
  useEffect(() => void frameUnlessFollowing(), [framed, frameUnlessFollowing]);
  useFollowing(rig, isAwake ? follow : null, pkg.resort.bbox);

  const spotAt = ({lat, lng}: LatLng): Spot => ({
    lat,
    lng,
    altitudeM: terrainHeightAt(pkg.terrain, {lat, lng}),
  });
  return (
    <View
      style={styles.map}
      // A hidden page is laid out with no size at all.
      onLayout={({nativeEvent: {layout}}) =>
        layout.height > 0 && setSize(layout)
      }>
      <Surface
        ref={rig.attach}
        name={formatMessage(m.name, {resort: resortName(intl, pkg.resort)})}
        pkg={pkg}
        choices={choices}
        overlay={overlay}
        pins={allPins}
        initialCamera={initialCamera}
        viewport={viewport}
        isAwake={isAwake}
        onCameraChange={useStableCallback((camera, isAtRest) => {
          rig.report(camera);
          if (isAtRest) handlers.onCameraRest?.(camera);
        })}
        onGesture={useStableCallback(() => {
          rig.release();
          handlers.onFollowEnd?.();
        })}
        onTap={useStableCallback((at, feature) => {
          // A tap on a mark comes at the mark's very place.
          const landmark = pkg.landmarks.find(
            ({lat, lng}) => lat === at.lat && lng === at.lng,
          );
          if (landmark && handlers.onLandmarkPress)
            handlers.onLandmarkPress(landmark);
          else handlers.onTap?.(spotAt(at), feature);
        })}
        onLongPress={useStableCallback(at =>
          handlers.onLongPress?.(spotAt(at)),
        )}
        onPinPress={useStableCallback(pin => handlers.onPinPress?.(pin))}
      />
      <MapFooter
        rig={rig}
        credits={pkg.credits}
        bottom={viewport.bottom}
        // A framed route comes with its length, and may start in the scale's corner.
        hasScale={legs.length === 0 || follow !== null}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1, overflow: 'hidden', backgroundColor: mapColours.snow},
});
