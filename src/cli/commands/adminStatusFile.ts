import {readFile, stat} from 'node:fs/promises';
import {basename} from 'node:path';
import type {StatusChange} from '../../shared/contracts/admin';
import {LIFT_TYPES, type Status} from '../../shared/resort/vocabulary';
import type {TargetType} from '../../shared/rules/reports';
import {readCsvTable, type CsvRow} from '../../shared/text/csvTable';
import {foldText} from '../../shared/text/fold';

const MAX_FILE_BYTES = 1_000_000;
const MAX_PROBLEMS = 20;

const COLUMNS = {
  status: {aliases: ['state', 'statut', 'état', 'zustand', 'stato', 'estado']},
  id: {aliases: ['target id', 'lift id', 'slope id'], isOptional: true},
  name: {aliases: ['target', 'nom', 'nome', 'nombre'], isOptional: true},
  lift: {aliases: ['lift name'], isOptional: true},
  slope: {aliases: ['slope name', 'piste', 'run'], isOptional: true},
  type: {aliases: ['target type', 'kind', 'typ', 'tipo'], isOptional: true},
};
type Row = CsvRow<keyof typeof COLUMNS>;

// prettier-ignore
const STATUS_WORDS: Record<Status, string[]> = {
  open: ['open', 'ouvert', 'ouverte', 'offen', 'geöffnet', 'aperto', 'aperta', 'abierto', 'abierta'],
  closed: ['closed', 'fermé', 'fermée', 'geschlossen', 'gesperrt', 'chiuso', 'chiusa', 'cerrado', 'cerrada'],
  unknown: ['unknown', 'inconnu', 'unbekannt', 'sconosciuto', 'desconocido'],
};

const TYPE_WORDS: Record<TargetType, string[]> = {
  lift: ['lift', 'remontée', 'bahn', 'impianto', 'remonte', ...LIFT_TYPES],
  slope: ['slope', 'piste', 'run', 'abfahrt', 'pista'],
};

function meaningOf<Meaning extends string>(
  words: Record<Meaning, string[]>,
  typed: string,
): Meaning | undefined {
  return (Object.keys(words) as Meaning[]).find(meaning =>
    words[meaning].some(word => foldText(word) === foldText(typed)),
  );
}

/** A change, or what is wrong with the row. */
function readRow({line, cells, problem}: Row): StatusChange | string {
  if (problem) return problem;
  if (cells.lift && cells.slope) return 'it names both a lift and a slope';
  const target = cells.id || cells.name || cells.lift || cells.slope;
  if (!target) return 'it names nothing in an id, name, lift or slope column';
  const status = meaningOf(STATUS_WORDS, cells.status);
  if (!status) {
    return `the status must be open, closed or unknown, not "${cells.status}"`;
  }
  const type = cells.type || (cells.lift && 'lift') || (cells.slope && 'slope');
  const targetType = meaningOf(TYPE_WORDS, type);
  if (type && !targetType)
    return `the type must be lift or slope, not "${type}"`;
  return {target, targetType, status, line};
}

async function readRows(path: string): Promise<Row[]> {
  if ((await stat(path)).size > MAX_FILE_BYTES) {
    throw new Error('it is larger than 1 MB.');
  }
  const text = new TextDecoder('utf-8', {fatal: true}).decode(
    await readFile(path),
  );
  return readCsvTable(text, COLUMNS);
}

const FILE_PROBLEMS: Record<string, string> = {
  ENOENT: 'there is no such file.',
  EISDIR: 'it is a folder.',
  ERR_ENCODING_INVALID_ENCODED_DATA: 'it is not UTF-8. Save it as "CSV UTF-8".',
};

/** Reads an operator's table of statuses whole, or throws with the line of each fault. */
export async function readStatusFile(path: string): Promise<StatusChange[]> {
  const name = basename(path);
  const rows = await readRows(path).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `${name}: ${FILE_PROBLEMS[error.code ?? ''] ?? error.message}`,
    );
  });
  if (rows.length === 0)
    throw new Error(`${name} has no rows under its header.`);

  const changes: StatusChange[] = [];
  const problems: string[] = [];
  for (const row of rows) {
    const read = readRow(row);
    if (typeof read !== 'string') changes.push(read);
    else problems.push(`${name}, line ${row.line}: ${read}.`);
  }
  if (problems.length === 0) return changes;
  throw new Error(
    [...problems.slice(0, MAX_PROBLEMS), 'Nothing was changed.'].join('\n'),
  );
}
