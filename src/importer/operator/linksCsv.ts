import {HEADINGS} from '../../shared/lists/listWords';
import {foldText} from '../../shared/text/fold';
import {shortHash, tidyText} from '../read/mapData';
import type {SourceFile} from '../read/sourceFiles';
import {isSameSpot} from '../read/vertices';
import type {RawVertex, SourceLink} from '../sourceModel';
import {
  BadRow,
  LATITUDE,
  LONGITUDE,
  readDegrees,
  readOperatorTable,
  type OperatorTable,
} from './cells';

// prettier-ignore
const START = ['from', 'start', '1', 'départ', 'de', 'von', 'partenza', 'da', 'inicio', 'origen', 'desde'];
// prettier-ignore
const END = ['to', 'end', '2', 'arrivée', 'à', 'nach', 'bis', 'Ziel', 'Ende', 'arrivo', 'fin', 'destino', 'hasta'];

/** "from lat", "Breite Start", "latitude de départ". */
function headings(ends: string[], axes: string[]): {aliases: string[]} {
  return {
    aliases: ends.flatMap(end =>
      axes.flatMap(axis => [
        `${end} ${axis}`,
        ...['', 'de', 'd', 'di'].map(of => `${axis} ${of} ${end}`),
      ]),
    ),
  };
}

// prettier-ignore
const COLUMNS = {
  name: {aliases: HEADINGS.name, isOptional: true},
  fromLat: headings(START, LATITUDE),
  fromLng: headings(START, LONGITUDE),
  toLat: headings(END, LATITUDE),
  toLng: headings(END, LONGITUDE),
  oneway: {aliases: ['sens unique', 'Einbahn', 'Einweg', 'senso unico', 'sentido único'], isOptional: true},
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
