/** How the position stands, in the order in which the skier needs to hear of it. */
export type GpsState =
  | 'pretend'
  | 'not_allowed'
  | 'services_off'
  | 'approximate'
  | 'searching'
  | 'old'
  | 'far'
  | 'weak'
  | 'good';
