import {foldText} from '../../shared/text/fold';
import {shortHash, tidyText} from '../read/mapData';
import type {SourceFile} from '../read/sourceFiles';
import {isSameSpot} from '../read/vertices';
import type {RawVertex, SourceLink} from '../sourceModel';
import {
  BadRow,
  readDegrees,
  readOperatorTable,
  type OperatorTable,
} from './cells';

const COLUMNS = {
  name: {isOptional: true},
  fromLat: {aliases: ['from latitude', 'start lat', 'lat1']},
  fromLng: {aliases: ['from longitude', 'from lon', 'start lng', 'lng1']},
  toLat: {aliases: ['to latitude', 'end lat', 'lat2']},
  toLng: {aliases: ['to longitude', 'to lon', 'end lng', 'lng2']},
  oneway: {isOptional: true},
};

const YES = /^(yes|y|true|1|x|oui|vrai|ja|wahr|si|vero|verdadero)$/;
const NO = /^(|no|n|false|0|non|faux|nein|falsch|falso)$/;

export function readLinksCsv(
  file: SourceFile,
): OperatorTable<SourceLink<RawVertex>> {
  return readOperatorTable(file, COLUMNS, cells => {
    const from = readSpot(cells.fromLat, cells.fromLng);
    const to = readSpot(cells.toLat, cells.toLng);
    if (isSameSpot(from, to)) throw new BadRow('the walk ends where it starts');
    const oneway = foldText(cells.oneway);
    if (!YES.test(oneway) && !NO.test(oneway)) {
      throw new BadRow(`oneway is "${cells.oneway}"; write yes or no`);
    }
    return {
      id: `o${shortHash([from, to])}`,
      name: tidyText(cells.name),
      geometry: [from, to],
      isTwoWay: NO.test(oneway),
    };
  });
}

function readSpot(lat: string, lng: string): RawVertex {
  return [readDegrees(lng, 'longitude'), readDegrees(lat, 'latitude')];
}
