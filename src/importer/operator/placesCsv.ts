import {CATEGORIES} from '../../shared/resort/categories';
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
  const category = POI_CATEGORIES.find(key =>
    CATEGORIES[key].spellings.test(word),
  );
  if (category) return category;
  throw new BadRow(
    `"${typed}" is not a category; choose from ${POI_CATEGORIES.join(', ')}`,
  );
}
