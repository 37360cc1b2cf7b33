import type {ReactElement} from 'react';
import {Marker, type MapMarkerProps} from 'react-native-maps';

export function PictureMarker({
  picture,
  ...props
}: MapMarkerProps & {picture: number}): ReactElement {
  return <Marker {...props} image={picture} tracksViewChanges={false} />;
}
