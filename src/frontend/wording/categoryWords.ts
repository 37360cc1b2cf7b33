import {defineMessages} from 'react-intl';
import type {PoiCategory} from '../../shared/resort/vocabulary';

// prettier-ignore
export const categoryCounts = defineMessages<PoiCategory>({
  toilet: {id: 'categoryChip.toilet', defaultMessage: 'Toilets {count, number}'},
  restaurant: {id: 'categoryChip.restaurant', defaultMessage: 'Restaurants {count, number}'},
  first_aid: {id: 'categoryChip.firstAid', defaultMessage: 'First aid {count, number}'},
  viewpoint: {id: 'categoryChip.viewpoint', defaultMessage: 'Viewpoints {count, number}'},
  lift_pass: {id: 'categoryChip.liftPass', defaultMessage: 'Lift passes {count, number}'},
  hotel: {id: 'categoryChip.hotel', defaultMessage: 'Hotels {count, number}'},
  parking: {id: 'categoryChip.parking', defaultMessage: 'Parking {count, number}'},
});

// prettier-ignore
export const categoryAbsences = defineMessages<PoiCategory>({
  toilet: {id: 'categoryNone.toilet', defaultMessage: 'No toilets recorded'},
  restaurant: {id: 'categoryNone.restaurant', defaultMessage: 'No restaurants recorded'},
  first_aid: {id: 'categoryNone.firstAid', defaultMessage: 'No first aid recorded'},
  viewpoint: {id: 'categoryNone.viewpoint', defaultMessage: 'No viewpoints recorded'},
  lift_pass: {id: 'categoryNone.liftPass', defaultMessage: 'No ticket offices recorded'},
  hotel: {id: 'categoryNone.hotel', defaultMessage: 'No hotels recorded'},
  parking: {id: 'categoryNone.parking', defaultMessage: 'No car parks recorded'},
});
