import {memo, type ReactElement} from 'react';
import type {LatLng} from '../../../../shared/geo/types';
import type {MapFeature} from '../../../../shared/scene/types';
import {SYMBOL_IMAGES} from '../../../images/symbolImages';
import type {SymbolName} from '../../../images/symbolName';
import {toCoordinate} from './google';
import {PictureMarker} from './PictureMarker';

const CENTRE = {x: 0.5, y: 0.5};
const TIP = {x: 0.5, y: 0.96};

/** A marker keeps every touch that lands on it, so each hands it on as a tap at its place. */
export type MarkerTap = (at: LatLng, feature?: MapFeature) => void;

interface Props extends LatLng {
  id: string;
  symbol: SymbolName;
  zIndex: number;
  /** Lays it on the ground, pointing this way. */
  courseDeg?: number;
  /** For screen readers. */
  name?: string;
  feature?: MapFeature;
  onTap: MarkerTap;
}

/** A bundled image, which costs the map nothing once it is drawn. */
export const IconMarker = memo(function IconMarker({
  id,
  lat,
  lng,
  symbol,
  zIndex,
  courseDeg,
  name,
  feature,
  onTap,
}: Props): ReactElement {
  return (
    <PictureMarker
      key={symbol}
      identifier={id}
      // A marker's only text that reaches a screen reader.
      title={name}
      coordinate={toCoordinate({lat, lng})}
      picture={SYMBOL_IMAGES[symbol]}
      anchor={symbol.startsWith('pin_') ? TIP : CENTRE}
      flat={courseDeg !== undefined}
      rotation={courseDeg ?? 0}
      zIndex={zIndex}
      stopPropagation
      onPress={() => onTap({lat, lng}, feature)}
    />
  );
});
