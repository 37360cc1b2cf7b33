import {
  useEffect,
  useState,
  type ReactElement,
  type RefAttributes,
} from 'react';
import {Marker, type MapMarker, type MapMarkerProps} from 'react-native-maps';

/** Long enough for the view to be laid out and copied into the map. */
const SETTLE_MS = 400;

/** A marker that shows its children. They are copied once, so a change in them needs a new key. */
export function ViewMarker(
  props: MapMarkerProps & RefAttributes<MapMarker>,
): ReactElement {
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Marker {...props} tracksViewChanges={!isSettled} />;
}
