import type {FeatureCollection, LineString} from 'geojson';
import type {GraphEdge, ResortPackage} from '../../shared/resort/model';

type EdgeProperties = Omit<GraphEdge, 'geometry'> & {name: string};

/** The routing graph as one line for each directed edge. The licence travels with it. */
export function toGeoJson({
  edges,
  slopes,
  lifts,
  credits,
  notice,
}: ResortPackage): FeatureCollection<LineString, EdgeProperties> &
  Pick<ResortPackage, 'credits' | 'notice'> {
  const names = new Map([...slopes, ...lifts].map(({id, name}) => [id, name]));
  return {
    type: 'FeatureCollection',
    credits,
    notice,
    features: edges.map(({geometry, ...fields}) => ({
      type: 'Feature',
      properties: {...fields, name: names.get(fields.refId) ?? ''},
      geometry: {type: 'LineString', coordinates: geometry},
    })),
  };
}
