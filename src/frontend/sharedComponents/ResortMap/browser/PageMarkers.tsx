import {Marker, type Map as MapLibre, type MarkerOptions} from 'maplibre-gl';
import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
  type ReactNode,
} from 'react';
import {createPortal} from 'react-dom';
import type {LatLng} from '../../../../shared/geo/types';
import {shortened} from '../../../../shared/scene/labels';
import {metresPerPoint} from '../../../../shared/scene/zooms';
import {artUri, SYMBOL_ART} from '../../../images/symbolArt';
import type {SymbolName} from '../../../images/symbolName';
import {mapColours} from '../../../lib/mapTheme';
import {colours, HEADING_FONT, shadows, size} from '../../../lib/theme';
import type {MapPin, Skier} from '../types';

// Pins and the skier are elements of the page: screen readers find them, and they move without the map being drawn again.

/** The map, once it can take markers. */
export const MapContext = createContext<MapLibre | null>(null);

interface PlacedProps extends LatLng {
  map: MapLibre;
  options?: MarkerOptions;
  turnDeg?: number;
  layer: number;
  children: ReactNode;
}

function Placed({
  map,
  lat,
  lng,
  options,
  turnDeg = 0,
  layer,
  children,
}: PlacedProps): ReactElement {
  const [marker] = useState(() => {
    const element = document.createElement('div');
    Object.assign(element.style, {
      zIndex: layer,
      pointerEvents: 'none',
      lineHeight: 0,
    });
    element.role = 'none';
    return new Marker({element, opacityWhenCovered: 1, ...options}).setLngLat([
      lng,
      lat,
    ]);
  });
  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);
  useEffect(
    () => void marker.setLngLat([lng, lat]).setRotation(turnDeg),
    [marker, lng, lat, turnDeg],
  );
  return createPortal(children, marker.getElement());
}

function Picture({symbol}: {symbol: SymbolName}): ReactElement {
  return <img src={artUri(SYMBOL_ART[symbol])} alt="" draggable={false} />;
}

const ON_GROUND: MarkerOptions = {
  pitchAlignment: 'map',
  rotationAlignment: 'map',
};
const WIDEST_RING = 4000;

function AccuracyRing({
  map,
  lat,
  radiusM,
}: {
  map: MapLibre;
  lat: number;
  radiusM: number;
}): ReactElement {
  const ring = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const fit = (): void => {
      const across = Math.min(
        WIDEST_RING,
        (2 * radiusM) / metresPerPoint(map.getZoom(), lat),
      );
      Object.assign(ring.current?.style ?? {}, {
        width: `${across}px`,
        height: `${across}px`,
      });
    };
    fit();
    return map.on('move', fit).unsubscribe;
  }, [map, lat, radiusM]);
  return <div ref={ring} data-testid="accuracy" style={styles.ring} />;
}

export function SkierMarkers({
  skier,
}: {
  skier: Skier | null;
}): ReactElement | null {
  const map = useContext(MapContext);
  if (!map || !skier) return null;
  const {fix, symbol, headingDeg, name, tag} = skier;
  const place = {map, lat: fix.lat, lng: fix.lng};
  return (
    <>
      {fix.accuracyM !== null && (
        <Placed {...place} options={ON_GROUND} layer={0}>
          <AccuracyRing map={map} lat={fix.lat} radiusM={fix.accuracyM} />
        </Placed>
      )}
      {headingDeg !== null && (
        <Placed {...place} options={ON_GROUND} turnDeg={headingDeg} layer={1}>
          <Picture symbol="heading" />
        </Placed>
      )}
      <Placed {...place} layer={3}>
        <div role="img" aria-label={name}>
          <Picture symbol={symbol} />
          {tag && <span style={{...styles.label, ...styles.tag}}>{tag}</span>}
        </div>
      </Placed>
    </>
  );
}

interface PinProps {
  map: MapLibre;
  pin: MapPin;
  onPress: (pin: MapPin) => void;
}

export function PinMarker({map, pin, onPress}: PinProps): ReactElement {
  const {lat, lng, look, name, label} = pin;
  return (
    <Placed
      map={map}
      lat={lat}
      lng={lng}
      options={{anchor: 'bottom', offset: [0, 2]}}
      layer={look === 'sos' ? 4 : 2}>
      <button
        type="button"
        aria-label={name}
        onClick={() => onPress(pin)}
        style={styles.pin}>
        <Picture symbol={`pin_${look}`} />
        {label && <span style={styles.label}>{shortened(label)}</span>}
      </button>
    </Placed>
  );
}

const styles = {
  ring: {
    borderRadius: '50%',
    background: mapColours.accuracyFill,
    boxShadow: `inset 0 0 0 1px ${mapColours.accuracyEdge}`,
  },
  pin: {
    display: 'flex',
    alignItems: 'flex-end',
    justifyContent: 'center',
    width: size.target,
    height: size.target,
    padding: 0,
    border: 0,
    background: 'none',
    cursor: 'pointer',
    pointerEvents: 'auto',
  },
  label: {
    position: 'absolute',
    top: '100%',
    left: '50%',
    transform: 'translateX(-50%)',
    padding: '0 6px',
    borderRadius: 9,
    font: `12px/18px ${HEADING_FONT}`,
    whiteSpace: 'pre',
    textAlign: 'center',
    color: colours.text,
    background: colours.ground,
    boxShadow: shadows.floating,
  },
  tag: {color: colours.onFill, background: mapColours.pretend},
} satisfies Record<string, CSSProperties>;
