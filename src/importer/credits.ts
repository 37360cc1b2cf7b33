import type {ResortPackage} from '../shared/resort/model';
import type {ResortFacts} from './operator/resortJson';
import type {Sources} from './readSources';

/** The sources of the public tiles in SRTM format, for Europe. */
const TERRAIN_CREDIT = 'Terrain: Copernicus EU-DEM, DGM Österreich, USGS';

/** Lists of place names that ask for credit, as a `source` tag names them. */
const GAZETTEERS = ['GeoNames', "Who's On First", 'IGN'];

const ODBL_NOTICE =
  'This database contains information from OpenStreetMap (openstreetmap.org/copyright), and is made available under the Open Database License 1.0 (opendatacommons.org/licenses/odbl/1-0). You may copy, share and adapt it if you keep the credits and share your version under the same licence.';

/** Whom the data is from, and how old it is: as old as its oldest dated file. */
export function creditsFor(
  facts: ResortFacts,
  {maps, tiles}: Sources,
  landmarkOrigins: readonly string[],
): Pick<ResortPackage, 'credits' | 'notice' | 'dataDate'> {
  const usesOpenSkiMap = maps.some(map => map.features.some(f => f.digest));
  const [oldest = null] = [facts.dataDate, ...maps.map(map => map.date)]
    .flatMap(date => date ?? [])
    .sort();
  return {
    credits: [
      '© OpenStreetMap contributors',
      ...(usesOpenSkiMap ? ['OpenSkiMap.org'] : []),
      ...GAZETTEERS.filter(name =>
        landmarkOrigins.some(origin => origin.includes(name)),
      ),
      ...(tiles.size > 0 ? [facts.terrainCredit ?? TERRAIN_CREDIT] : []),
    ],
    notice: ODBL_NOTICE,
    dataDate: oldest,
  };
}
