import {memo, type ReactElement} from 'react';
import {Polygon} from 'react-native-maps';
import {paddedBbox} from '../../../../shared/geo/bbox';
import type {Bbox} from '../../../../shared/geo/types';

/** White with enough blue to cancel the green of forests and meadows. */
const VEIL = 'rgba(238, 241, 255, 0.7)';
/** Further than the tilted camera sees from its widest zoom. */
const REACH_M = 400_000;

/** A veil of snow over Google's summer terrain, which takes no style. Its hill shading shows through. */
export const SnowCover = memo(function SnowCover({
  bbox,
}: {
  bbox: Bbox;
}): ReactElement {
  const [west, south, east, north] = paddedBbox(bbox, REACH_M);
  return (
    <Polygon
      testID="snow"
      coordinates={[
        {latitude: south, longitude: west},
        {latitude: south, longitude: east},
        {latitude: north, longitude: east},
        {latitude: north, longitude: west},
      ]}
      fillColor={VEIL}
      strokeColor="transparent"
      strokeWidth={0}
      tappable={false}
      zIndex={-1}
    />
  );
});
