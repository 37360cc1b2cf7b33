import type {ReactElement} from 'react';
import {Circle} from 'react-native-maps';
import {mapColours} from '../../../lib/mapTheme';
import {useSkier} from '../useSkier';
import {MARKER_ORDER, toCoordinate} from './google';
import {IconMarker, type MarkerTap} from './IconMarker';
import {TextMarker} from './TextMarker';

export function SkierMarkers({onTap}: {onTap: MarkerTap}): ReactElement | null {
  const skier = useSkier();
  if (!skier) return null;
  const {fix, symbol, headingDeg, name, tag} = skier;
  const place = {lat: fix.lat, lng: fix.lng, onTap};
  return (
    <>
      {fix.accuracyM !== null && (
        <Circle
          testID="accuracy"
          center={toCoordinate(fix)}
          radius={fix.accuracyM}
          fillColor={mapColours.accuracyFill}
          strokeColor={mapColours.accuracyEdge}
          strokeWidth={1}
          zIndex={1}
        />
      )}
      {headingDeg !== null && (
        <IconMarker
          {...place}
          id="heading"
          symbol="heading"
          courseDeg={headingDeg}
          zIndex={MARKER_ORDER.heading}
        />
      )}
      <IconMarker
        {...place}
        id="skier"
        symbol={symbol}
        name={name}
        zIndex={MARKER_ORDER.skier}
      />
      {tag && (
        <TextMarker
          {...place}
          key={tag}
          id="pretend"
          kind="caption"
          text={tag}
          ink="off_piste"
          turnDeg={0}
        />
      )}
    </>
  );
}
