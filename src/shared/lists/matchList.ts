// Finds the lift or piste that each row of an operator's list means, or says why that is unclear.
import {vertexSpot} from '../geo/measure';
import type {LatLng} from '../geo/types';
import {knownOfLift, knownOfPiste} from '../resort/knownNames';
import type {Lift, ResortPackage, Slope} from '../resort/model';
import {liftKind, liftTitle, pisteTitle} from '../resort/titles';
import {foldText} from '../text/fold';
import {NameIndex, type Known} from '../text/NameIndex';
import {parseName} from '../text/names';
import {LIFT_CODE, type TypeWord} from '../text/nameVocabulary';
import {REMARK} from './listWords';
import {sectorReader} from './sectorReader';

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

const typeSaid = ({target, type}: Named): TypeWord | undefined =>
  type && type !== 'lift' ? type : (parseName(target).type ?? type);

const bareName = (target: string): string =>
  target
    .replace(REMARK, '')
    .replace(/^\d{1,3}\s+/, '')
    .replace(LIFT_CODE, '');

/** In German, a "-lift" and a "-bahn" of one name are often two lifts. */
function hasOtherEnding({target}: Named, {title}: Whole): boolean {
  const [listed, mapped] = [target, title].map(
    name => /\w(bahn|lift)(?: [\di]+)?$/.exec(foldText(name))?.[1],
  );
  return !!listed && !!mapped && listed !== mapped;
}

/** Whether the row's type or ending says that it may be a namesake which the map lacks. */
function isLoose(row: Named, whole: Whole): boolean {
  const {title, known} = whole;
  if (foldText(row.target) === foldText(title)) return false;
  const said = typeSaid(row);
  return said && said !== 'lift'
    ? said !== known.type
    : hasOtherEnding(row, whole);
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
    const firmlyTaken = new Set(
      called.flatMap((found, i) =>
        found.length === 1 && !isLoose(rows[i]!, found[0]!) ? found : [],
      ),
    );
    // One name on its own has no list to vouch for it.
    const nearly = rows.map((row, i) =>
      rows.length > 1 && !answered[i] && called[i]!.length === 0
        ? this.nearlyCalled(row)
        : [],
    );
    const claimed = rows.map((row, i) =>
      answered[i] || called[i]!.length > 0
        ? []
        : [...nearly[i]!, ...this.namedByStations(row).flat()],
    );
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
        const whole = found[0]!;
        if (rows.length === 1 || !isLoose(row, whole)) {
          return {pieces: whole.pieces};
        }
        return firmlyTaken.has(whole) || hasOtherEnding(row, whole)
          ? {
              problem: `"${row.target}" is not taken as ${whole.title} (${idsOf(whole)}), as it may be another lift of that name`,
            }
          : taking(whole, 'though its type differs');
      }
      if (local) return taking(local, 'which lies among the rows around it');
      if (found.length > 1) {
        return {
          problem: `"${row.target}" could be ${found.map(describe).join(' or ')}. Give the type or the ids`,
        };
      }
      const [alike, other] = nearly[i]!;
      const isContested = (whole: Whole): boolean =>
        taken.has(whole.pieces[0]!) ||
        claimed.some(
          (some, j) =>
            some.includes(whole) &&
            bareName(rows[j]!.target) !== bareName(row.target),
        );
      return alike && !other && !isContested(alike)
        ? taking(alike, 'which no other row names')
        : {problem: this.whyNotFound(row)};
    });
  }

  private called(row: Named): Whole[] {
    const found = this.indexFor(row).called(row.target, row.type);
    if (found.length > 0 || row.type === 'piste') return found;
    // An area has so few that lists call one just that.
    if (parseName(row.target).key === 'funicular') return this.funiculars;
    // The map lacks many lifts' codes. One that it has must agree.
    const [prefix, code = ''] = LIFT_CODE.exec(row.target) ?? [];
    if (!prefix) return [];
    return this.indexes.lift
      .called(row.target.slice(prefix.length), row.type)
      .filter(({known}) =>
        known.names.every(name => {
          const mapped = LIFT_CODE.exec(name)?.[1] ?? code;
          return foldText(mapped) === foldText(code);
        }),
      );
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

  /** Lifts whose name differs by a number, a remark, a station, a slip of the pen, or a word that their type makes needless. */
  private nearlyCalled({target, type}: Named): Whole[] {
    if (!(type ?? parseName(target).type) || type === 'piste') return [];
    const {lift: lifts} = this.indexes;
    const said = typeSaid({target, type});
    const name = bareName(target);
    const whole = lifts.called(name, said);
    const [first = [], ...others] = this.namedByStations({target, type});
    if (whole.length > 0) return whole;
    // "Siviez - Tortin" may be named after either station, but a lift that ends at Tortin is seldom Tortin.
    return first.length > 0
      ? [...new Set([...first, ...others.flat()])]
      : lifts.nearlyCalled(name, type);
  }

  private namedByStations(row: Named): Whole[][] {
    return bareName(row.target)
      .split(/\s[-–]\s/)
      .map(station => this.indexes.lift.called(station, typeSaid(row)));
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
