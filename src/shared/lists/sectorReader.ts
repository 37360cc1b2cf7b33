import {distanceM} from '../geo/measure';
import type {LatLng} from '../geo/types';

/** What it takes to trust that a list goes sector by sector, and that a namesake is in another sector. */
const SECTOR = {leastRows: 20, neighbours: 2, leastRatio: 2, leastGapM: 1000};

/**
 * Operators list their lifts sector by sector. Returns what picks, of namesakes
 * in different valleys, the one among a row's neighbours. A list in any other
 * order, such as the alphabet's, settles nothing.
 */
export function sectorReader(
  spots: readonly (LatLng | null)[],
): <Whole extends {spot: LatLng}>(
  row: number,
  namesakes: Whole[],
) => Whole | undefined {
  const known = (some: typeof spots): LatLng[] =>
    some.flatMap(spot => spot ?? []);
  const all = known(spots);
  const medianGapM = (step: number): number =>
    all
      .map((spot, i) => distanceM(spot, all[(i + step) % all.length]!))
      .sort((a, b) => a - b)[all.length >> 1]!;
  const isBySector =
    all.length >= SECTOR.leastRows &&
    medianGapM(1) * SECTOR.leastRatio < medianGapM(all.length >> 1);

  return (row, namesakes) => {
    if (!isBySector) return undefined;
    const around = [
      ...known(spots.slice(0, row)).slice(-SECTOR.neighbours),
      ...known(spots.slice(row + 1)).slice(0, SECTOR.neighbours),
    ];
    const [best, next] = namesakes
      .map(whole => ({
        whole,
        awayM:
          around.reduce((sum, spot) => sum + distanceM(spot, whole.spot), 0) /
          around.length,
      }))
      .sort((a, b) => a.awayM - b.awayM);
    const isClear =
      next!.awayM > best!.awayM * SECTOR.leastRatio &&
      next!.awayM > best!.awayM + SECTOR.leastGapM;
    return isClear ? best!.whole : undefined;
  };
}
