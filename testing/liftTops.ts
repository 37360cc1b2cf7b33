import {vertexSpot} from '../src/shared/geo/measure';
import {listNearby} from '../src/shared/nearby/listNearby';
import type {ResortPackage} from '../src/shared/resort/model';
import {winterDayAt} from './sketchResort';

const WITHIN_MIN = 15;

/** For the top of each lift, what an intermediate finds within a quarter of an hour. */
export function answersAtLiftTops(pkg: ResortPackage) {
  return pkg.lifts.map(({geometry}) => {
    const [toilets, help] = (['toilet', 'first_aid'] as const).map(category =>
      listNearby(pkg, {
        from: vertexSpot(geometry.at(-1)!),
        level: 'intermediate',
        departAt: winterDayAt('11:00'),
        category,
      }).filter(({trip}) => trip && trip.etaMin <= WITHIN_MIN),
    );
    return {
      mappedToilet: toilets!.some(({poi}) => !poi.likely),
      toilet: toilets!.length > 0,
      help: help!.length > 0,
      both: toilets!.length > 0 && help!.length > 0,
    };
  });
}
