import type {IntlShape} from 'react-intl';
import {CATEGORIES} from '../../../shared/resort/categories';
import {distanceM, vertexSpot} from '../../../shared/geo/measure';
import type {LatLng} from '../../../shared/geo/types';
import type {ResortPackage} from '../../../shared/resort/model';
import {foldText} from '../../../shared/text/fold';
import {LIFT_ICONS} from '../../lib/mapIcons';
import {landmarkTitle, poiEnd} from '../../wording/placeWords';
import type {RouteEnd} from '../../lib/routeEnd';
import {categoryNames, liftKind, liftTypeNames} from '../../wording/skiWords';
import type {IconName} from '../Icon';

export interface NamedEnd {
  end: RouteEnd;
  icon: IconName;
  /** What it is: "Restaurant", "Chairlift". */
  kind: string;
  /** What a search compares. */
  folded: string;
}

/** Every place and both stations of every named lift, the nearest first. */
export function namedEnds(
  intl: IntlShape,
  pkg: ResortPackage,
  near: LatLng,
): NamedEnd[] {
  const places = pkg.pois.map(poi => ({
    end: poiEnd(intl, pkg, poi),
    icon: CATEGORIES[poi.category].icon,
    kind: intl.formatMessage(categoryNames[poi.category]),
  }));
  const stations = pkg.lifts
    .filter(({name, ref}) => name || ref)
    .flatMap(lift =>
      (['foot_of', 'top_of'] as const).map(relation => ({
        end: {
          kind: 'point' as const,
          name: landmarkTitle(intl, {relation, lift}),
          ...vertexSpot(lift.geometry.at(relation === 'foot_of' ? 0 : -1)!),
        },
        icon: LIFT_ICONS[liftKind(lift)],
        kind: intl.formatMessage(liftTypeNames[liftKind(lift)]),
      })),
    );
  return [...places, ...stations]
    .map(each => ({
      ...each,
      folded: foldText(`${each.end.name} ${each.kind}`),
      awayM: distanceM(near, each.end),
    }))
    .sort((a, b) => a.awayM - b.awayM);
}
