import {useRef, type ReactElement} from 'react';
import {Image} from 'react-native';
import type {MapMarker, MapMarkerProps} from 'react-native-maps';
import {ViewMarker} from './ViewMarker';

/**
 * This is iOS; Android has a twin. Here `icon` and `image` draw nothing: react-native-maps
 * loads both through `RCTBridge.currentBridge`, which React Native no longer has.
 * Another picture needs a new key.
 */
export function PictureMarker({
  picture,
  ...props
}: MapMarkerProps & {picture: number}): ReactElement {
  const marker = useRef<MapMarker>(null);
  return (
    <ViewMarker ref={marker} {...props}>
      <Image
        aria-hidden
        source={picture}
        onLoad={() => marker.current?.redraw()}
      />
    </ViewMarker>
  );
}
