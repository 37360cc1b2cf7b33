import type {LatLng, Vertex} from '../../shared/geo/types';

/** Something in the sources that the network does not carry because of its geometry. */
export interface NetworkNote {
  /** A short phrase that is the same for all of a kind. */
  reason: string;
  id: string;
  name: string;
  at: LatLng;
}

export function noteOn(
  {id, name}: {id: string; name: string},
  [lng, lat]: Vertex,
  reason: string,
): NetworkNote {
  return {reason, id, name, at: {lat, lng}};
}
