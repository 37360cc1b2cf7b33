import {bboxCentre, lineBbox} from '../../shared/geo/bbox';
import {roundDegrees} from '../../shared/geo/rounding';
import type {RawVertex} from '../sourceModel';
import type {SourceFeature, Tags} from './mapData';

/** An outline stands at the middle of its box, as Overpass has it. */
export function positionOf({shape, parts}: SourceFeature): RawVertex {
  if (shape === 'point') return parts[0]![0]!;
  const {lng, lat} = bboxCentre(lineBbox(parts.flat()));
  return [roundDegrees(lng), roundDegrees(lat)];
}

/** The `ele` tag, where it is plainly in metres. */
export function taggedHeightM({ele = ''}: Tags): number | undefined {
  const metres = /^\d{1,4}([.,]\d{1,2}|\.\d+)?(?= ?m?$)/.exec(ele)?.[0];
  return metres ? Number(metres.replace(',', '.')) : undefined;
}
