import {HEADINGS} from '../../shared/lists/listWords';
import {CATEGORIES} from '../../shared/resort/categories';
import {POI_CATEGORIES, type PoiCategory} from '../../shared/resort/vocabulary';
import {foldText} from '../../shared/text/fold';
import {readPhone, readWebsite} from '../read/contact';
import {shortHash, tidyText} from '../read/mapData';
import type {SourceFile} from '../read/sourceFiles';
import type {SourcePlace} from '../sourceModel';
import {
  BadRow,
  LATITUDE,
  LONGITUDE,
  readDegrees,
  readOperatorTable,
  type OperatorTable,
} from './cells';

// prettier-ignore
const COLUMNS = {
  name: {aliases: ['place', 'place name', 'lieu', 'Ort', 'luogo', 'lugar', ...HEADINGS.name]},
  category: {aliases: ['type', 'kind', 'catégorie', 'Kategorie', 'Typ', 'Art', 'categoria', 'tipo']},
  lat: {aliases: LATITUDE},
  lng: {aliases: LONGITUDE},
  openingHours: {aliases: ['hours', ...HEADINGS.hours], isOptional: true},
  phone: {aliases: ['telephone', 'tel', 'phone number', 'Telefon', 'Telefonnummer', 'telefono'], isOptional: true},
  website: {aliases: ['url', 'web', 'site', 'site web', 'site internet', 'Webseite', 'Homepage', 'sito', 'sito web', 'sitio web', 'página web'], isOptional: true},
};

export function readPlacesCsv(file: SourceFile): OperatorTable<SourcePlace> {
  return readOperatorTable(file, COLUMNS, (cells, drop) => {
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
      phone: cells.phone
        ? (readPhone(cells.phone) ?? drop(whyNoPhone(cells.phone)))
        : null,
      website: cells.website
        ? (readWebsite(cells.website) ??
          drop(
            `the website "${cells.website}" was dropped, as it is no web address`,
          ))
        : null,
    };
  });
}

function whyNoPhone(typed: string): string {
  const cause = /^[\d.,]+E\+\d+$/i.test(typed)
    ? 'the spreadsheet has rounded it; format the column as text and type it again'
    : 'it is no phone number';
  return `the phone "${typed}" was dropped, as ${cause}`;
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
