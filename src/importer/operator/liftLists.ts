// `hours.csv`, and `names.csv`, in which the operator says once what the unclear names of their lists mean.
import {ListMatcher} from '../../shared/lists/matchList';
import {HEADINGS} from '../../shared/lists/listWords';
import {listedForm, readList, type List} from '../../shared/lists/readList';
import {
  NAMES_ADVICE,
  settleList,
  type Remark,
} from '../../shared/lists/settleList';
import {timesOfSpans} from '../../shared/resort/liftHours';
import type {Lift, ListedName, Slope} from '../../shared/resort/model';
import {foldText} from '../../shared/text/fold';
import {SourceError} from '../read/sourceError';
import {readSpreadsheet, type SourceFile} from '../read/sourceFiles';
import {BadRow, readOperatorTable, type OperatorTable} from './cells';

export interface HoursFile extends List {
  name: string;
}

export function readHoursCsv(file: SourceFile): HoursFile {
  const list = readList(readSpreadsheet(file), 'hours');
  const [first] = list.problems;
  if (first && list.rows.length === 0) {
    throw new SourceError(
      `no row can be used. Line ${first.line}: ${first.text}.`,
    );
  }
  return {...list, name: file.name};
}

export interface Answer {
  listed: string;
  /** An id or a name on the map, or null for none. */
  means: string | null;
}

// prettier-ignore
const ANSWER_COLUMNS = {
  listed: {aliases: ['name', 'listed as', ...HEADINGS.name]},
  means: {aliases: ['id', 'lift', 'map', 'signifie', 'bedeutet', 'significa', ...HEADINGS.lift]},
};
const NOTHING = /^(|none|aucune?|keine?r?|nessun[oa]?|ningun[oa]?)$/;

export function readNamesCsv(file: SourceFile): OperatorTable<Answer> {
  return readOperatorTable(file, ANSWER_COLUMNS, ({listed, means}) => {
    if (!listed || !means) {
      throw new BadRow('give the name as listed, and an id or "none"');
    }
    return {
      listed: listedForm(listed),
      means: NOTHING.test(foldText(means)) ? null : means,
    };
  });
}

interface Applied {
  lifts: Lift[];
  listedNames: ListedName[];
  warnings: string[];
}

/** The operator's hours replace those from tags. */
export function applyLists(
  {lifts, slopes}: {lifts: Lift[]; slopes: Slope[]},
  files: {hours: readonly HoursFile[]; names: readonly OperatorTable<Answer>[]},
): Applied {
  if (files.hours.length + files.names.length === 0) {
    return {lifts, listedNames: [], warnings: []};
  }
  const warnings: string[] = [];
  const plain = new ListMatcher({lifts, slopes, listedNames: []});
  const listedNames = files.names
    .flatMap(({rows}) => rows)
    .flatMap(({origin, value: {listed: name, means}}) => {
      const [match = {pieces: []}] = plain.match(
        means ? [{target: means}] : [],
      );
      if ('pieces' in match) return {name, ids: match.pieces.map(({id}) => id)};
      warnings.push(`${origin} was skipped: ${match.problem}.`);
      return [];
    });

  const matcher = new ListMatcher({lifts, slopes, listedNames});
  let timed = lifts;
  for (const file of files.hours) {
    const {changes, problems, notes} = settleList(matcher, file.rows);
    const sentence =
      (verb: string) =>
      ({line = 0, text}: Remark) => ({
        line,
        text: `${file.name} line ${line}${verb}: ${text}.`,
      });
    warnings.push(
      ...[...file.problems, ...problems]
        .map(sentence(' was skipped'))
        .concat(notes.map(sentence('')))
        .sort((a, b) => a.line - b.line)
        .map(({text}) => text),
      ...(problems.length > 0 ? [NAMES_ADVICE] : []),
    );
    timed = timed.map((lift, i) => {
      const hours = changes.get(lifts[i]!)?.hours;
      return hours ? {...lift, ...timesOfSpans(hours)} : lift;
    });
  }
  return {lifts: timed, listedNames, warnings};
}
