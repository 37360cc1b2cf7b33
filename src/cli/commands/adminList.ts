import {fileAt, readSpreadsheet} from '../../importer/read/sourceFiles';
import type {TargetStatus} from '../../shared/contracts/admin';
import {readList, type List} from '../../shared/lists/readList';
import {NAMES_ADVICE} from '../../shared/lists/settleList';
import type {AdminClient} from './adminClient';

const FILE_PROBLEMS: Record<string, string> = {
  ENOENT: 'there is no such file.',
};

function listAt(path: string): List & {name: string} {
  const file = fileAt(path);
  try {
    return {name: file.name, ...readList(readSpreadsheet(file), 'status')};
  } catch (error) {
    const {code = '', message} = error as NodeJS.ErrnoException;
    throw new Error(`${file.name}: ${FILE_PROBLEMS[code] ?? message}`, {
      cause: error,
    });
  }
}

interface Loaded {
  changed: TargetStatus[];
  /** A sentence each, with its line. */
  remarks: string[];
  /** Says how much was not applied, if any was not. */
  failure: string | null;
}

/** Sends the server an operator's list, as they publish it. */
export async function loadStatusFile(
  call: AdminClient,
  id: string,
  path: string,
): Promise<Loaded> {
  const {name, rows, problems: unreadable} = listAt(path);
  if (rows.length + unreadable.length === 0) {
    throw new Error(`${name} has no rows under its header.`);
  }
  const {changed, problems, notes} = await call('loadList', {
    params: {id},
    body: {rows},
  });
  const faults = [...unreadable, ...problems];
  const count = new Set(faults.map(({line}) => line)).size;
  return {
    changed,
    remarks: [...notes, ...faults].map(
      ({line, text}) => `${name}, line ${line}: ${text}.`,
    ),
    failure:
      count === 0
        ? null
        : [
            `${count} ${count === 1 ? 'row was' : 'rows were'} not applied as written.`,
            changed.length > 0 ? 'The others were.' : 'Nothing was changed.',
            ...(problems.length > 0 ? [NAMES_ADVICE] : []),
          ].join(' '),
  };
}
