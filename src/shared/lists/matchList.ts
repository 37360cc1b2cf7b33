// Finds the lift or piste that each row of an operator's list means, or says why that is unclear.
import {distanceM, vertexSpot} from '../geo/measure';
import type {LatLng} from '../geo/types';
import {knownOfLift, knownOfPiste} from '../resort/knownNames';
import type {Lift, ResortPackage, Slope} from '../resort/model';
import {liftKind, liftTitle, pisteTitle} from '../resort/titles';
import {NameIndex, type Known} from '../text/NameIndex';
import {parseName} from '../text/names';
import type {TypeWord} from '../text/nameVocabulary';

export type ListedMap = Pick<ResortPackage, 'lifts' | 'slopes' | 'listedNames'>;

export interface Named {
  /** A name, a number, or ids joined by `+`. */
  target: string;
  type?: TypeWord;
}

export type Match =
  /** No pieces where the operator has said that it is not on the map. `note` says how a doubt was settled. */
  {pieces: (Lift | Slope)[]; note?: string} | {problem: string};

/** A lift, or a piste with all its pieces. */
interface Whole {
  pieces: (Lift | Slope)[];
  title: string;
  sort: string;
  spot: LatLng;
  known: Known;
}

const MAX_SUGGESTIONS = 3;

function wholesOf({lifts, slopes}: ListedMap): Whole[] {
  const piecesById = new Map<string, Slope[]>();
  for (const slope of slopes) {
    piecesById.set(slope.pisteId, [
      ...(piecesById.get(slope.pisteId) ?? []),
      slope,
    ]);
  }
  return [
    ...lifts.map(lift => ({
      pieces: [lift],
      title: liftTitle(lift),
      sort: `${liftKind(lift)} lift`,
      spot: vertexSpot(lift.geometry[0]!),
      known: knownOfLift(lift),
    })),
    ...slopes
      .filter(({id, pisteId}) => id === pisteId)
      .map(slope => ({
        pieces: piecesById.get(slope.id)!,
        title: pisteTitle(slope),
        sort: `${slope.difficulty} slope`,
        spot: vertexSpot(slope.geometry[0]!),
        known: knownOfPiste(slope),
      })),
  ];
}

const idsOf = ({pieces}: Whole): string => pieces.map(({id}) => id).join(' + ');

function describe(whole: Whole): string {
  const {lat, lng} = whole.spot;
  return `the ${whole.sort} near ${lat.toFixed(3)},${lng.toFixed(3)} (${idsOf(whole)})`;
}

export class ListMatcher {
  private readonly byId: Map<string, Lift | Slope>;
  private readonly indexes: Record<
    'lift' | 'slope' | 'lift or slope',
    NameIndex<Whole>
  >;
  private readonly funiculars: Whole[];

  constructor(private readonly map: ListedMap) {
    const wholes = wholesOf(map);
    const all = new NameIndex(wholes, ({known}) => known);
    const isPiste = ({known}: Whole): boolean => known.type === 'piste';
    this.byId = new Map(
      [...map.lifts, ...map.slopes].map(piece => [
        piece.id.toLowerCase(),
        piece,
      ]),
    );
    this.funiculars = wholes.filter(({known}) => known.type === 'funicular');
    this.indexes = {
      lift: all.only(whole => !isPiste(whole)),
      slope: all.only(isPiste),
      'lift or slope': all,
    };
  }

  /** In order: the operator's own answer, an id, a name. The rest of the list may then settle a doubt. */
  match(rows: readonly Named[]): Match[] {
    const answered = this.answersFor(rows);
    const called = rows.map((row, i) => (answered[i] ? [] : this.called(row)));
    const taken = new Set([
      ...called.flatMap(found => (found.length === 1 ? found[0]!.pieces : [])),
      ...answered.flatMap(pieces => pieces ?? []),
    ]);
    const nearestToNeighbours = sectorReader(
      called.map(found => (found.length === 1 ? found[0]!.spot : null)),
    );

    return rows.map((row, i): Match => {
      const [pieces, found] = [answered[i], called[i]!];
      if (pieces) return {pieces};
      const taking = (whole: Whole, why: string): Match => ({
        pieces: whole.pieces,
        note: `"${row.target}" is taken as ${whole.title} (${idsOf(whole)}), ${why}`,
      });
      // An exact spelling in another valley is a coincidence.
      const rivals = new Set([
        ...found,
        ...this.indexFor(row).namesakes(row.target, row.type),
      ]);
      const local = rivals.size > 1 && nearestToNeighbours(i, [...rivals]);
      if (found.length === 1 && (!local || local === found[0])) {
        return {pieces: found[0]!.pieces};
      }
      if (local) return taking(local, 'which lies among the rows around it');
      if (found.length > 1) {
        return {
          problem: `"${row.target}" could be ${found.map(describe).join(' or ')}. Give the type or the ids`,
        };
      }
      // One name on its own has no list to vouch for it.
      const [alike, other] = rows.length > 1 ? this.nearlyCalled(row) : [];
      return alike && !other && !taken.has(alike.pieces[0]!)
        ? taking(alike, 'which no other row names')
        : {problem: this.whyNotFound(row)};
    });
  }

  private called(row: Named): Whole[] {
    const found = this.indexFor(row).called(row.target, row.type);
    // An area has so few that lists call one just that.
    return found.length === 0 && parseName(row.target).key === 'funicular'
      ? this.funiculars
      : found;
  }

  /** A name that is listed twice takes its answers in turn. */
  private answersFor(rows: readonly Named[]): ((Lift | Slope)[] | null)[] {
    const times = new Map<string, number>();
    return rows.map(({target}) => {
      const answers = this.map.listedNames.filter(({name}) => name === target);
      const turn = times.get(target) ?? 0;
      times.set(target, turn + 1);
      const ids = (answers[turn] ?? answers.at(-1))?.ids ?? target.split('+');
      const pieces = ids.map(id => this.byId.get(id.trim().toLowerCase()));
      return pieces.every(piece => piece !== undefined) ? pieces : null;
    });
  }

  /** Lifts whose name differs by a remark, a slip of the pen, or a word that their type makes needless. */
  private nearlyCalled({target, type}: Named): Whole[] {
    if (!(type ?? parseName(target).type) || type === 'piste') return [];
    const {lift: lifts} = this.indexes;
    const bare = lifts.called(target.replace(/\s+(\(.*\)|[-–] .*)$/, ''), type);
    return bare.length > 0 ? bare : lifts.nearlyCalled(target, type);
  }

  private indexFor({type}: Named): NameIndex<Whole> {
    return this.indexes[whatOf(type)];
  }

  private whyNotFound(row: Named): string {
    const hints = this.indexFor(row)
      .nearest(row.target)
      .slice(0, MAX_SUGGESTIONS)
      .map(({title, sort, pieces}) => `"${title}" (${sort}, ${pieces[0]!.id})`);
    const problem = `no ${whatOf(row.type)} is called "${row.target}"`;
    return hints.length > 0
      ? `${problem}. The nearest: ${hints.join(', ')}`
      : problem;
  }
}

function whatOf(type?: TypeWord): 'lift' | 'slope' | 'lift or slope' {
  if (!type) return 'lift or slope';
  return type === 'piste' ? 'slope' : 'lift';
}

/** What it takes to trust that a list goes sector by sector, and that a namesake is in another sector. */
const SECTOR = {leastRows: 20, neighbours: 2, leastRatio: 2, leastGapM: 1000};

/**
 * Operators list their lifts sector by sector. Returns what picks, of namesakes
 * in different valleys, the one among a row's neighbours. A list in any other
 * order, such as the alphabet's, settles nothing.
 */
function sectorReader(
  spots: readonly (LatLng | null)[],
): (row: number, namesakes: Whole[]) => Whole | undefined {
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
