import {POI_CATEGORIES, type PoiCategory} from '../../shared/resort/vocabulary';
import {foldText} from '../../shared/text/fold';
import {readPhone, readWebsite} from '../read/contact';
import {shortHash, tidyText} from '../read/mapData';
import type {SourceFile} from '../read/sourceFiles';
import type {SourcePlace} from '../sourceModel';
import {
  BadRow,
  readDegrees,
  readOperatorTable,
  type OperatorTable,
} from './cells';

const COLUMNS = {
  name: {aliases: ['place', 'place name']},
  category: {aliases: ['type', 'kind']},
  lat: {aliases: ['latitude']},
  lng: {aliases: ['longitude', 'lon', 'long']},
  openingHours: {aliases: ['hours'], isOptional: true},
  phone: {aliases: ['telephone', 'tel'], isOptional: true},
  website: {aliases: ['url', 'web'], isOptional: true},
};

const CATEGORY_WORDS: Record<PoiCategory, RegExp> = {
  toilet: /^(toilets?|wc)$/,
  restaurant: /^(restaurant|cafe|bar)s?$/,
  first_aid: /^first ?aid$/,
  viewpoint: /^view ?points?$/,
  lift_pass: /^((lift|ski) ?pass(es)?|ticket offices?)$/,
  hotel: /^hotels?$/,
  parking: /^(parking|car parks?)$/,
};

export function readPlacesCsv(file: SourceFile): OperatorTable<SourcePlace> {
  return readOperatorTable(file, COLUMNS, cells => {
    const category = readCategory(cells.category);
    const lat = readDegrees(cells.lat, 'latitude');
    const lng = readDegrees(cells.lng, 'longitude');
    return {
      id: `o${shortHash([category, lat, lng, foldText(cells.name)])}`,
      category,
      name: tidyText(cells.name),
      otherNames: [],
      lat,
      lng,
      altitudeM: null,
      isInsideVenue: false,
      openingHours: tidyText(cells.openingHours) || null,
      phone: readPhone(cells.phone),
      website: readWebsite(cells.website),
    };
  });
}

function readCategory(typed: string): PoiCategory {
  const word = foldText(typed);
  const category = POI_CATEGORIES.find(key => CATEGORY_WORDS[key].test(word));
  if (category) return category;
  throw new BadRow(
    `"${typed}" is not a category; choose from ${POI_CATEGORIES.join(', ')}`,
  );
}
