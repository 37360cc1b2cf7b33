// How commands write: results on stdout, all else on stderr. Beside it are
// their argument parsers, paths and errors.
/** Names come from public map data and from users, so none may steer the terminal. */
function printable(text: string): string {
  return text.replace(/[^\P{Cc}\n\t]/gu, ' ');
}

/** A line of a command's result, on stdout. */
export function print(text: string): void {
  process.stdout.write(`${printable(text)}\n`);
}

export function printJson(value: unknown): void {
  process.stdout.write(`${JSON.stringify(value)}\n`);
}

/** A line of progress, a warning or an error, on stderr, so that results can be piped. */
export function note(text: string): void {
  showPassing('');
  process.stderr.write(`${printable(text)}\n`);
}

/** Progress that the next line replaces. Only a terminal shows it. */
export function showPassing(text: string): void {
  if (!process.stderr.isTTY) return;
  process.stderr.cursorTo(0);
  process.stderr.clearLine(1);
  process.stderr.write(printable(text));
}

/** Aligns rows under their headings. Columns that hold only figures go to the right. */
export function formatTable(
  headings: readonly string[],
  rows: readonly (readonly (string | number)[])[],
): string {
  const body = rows.map(row =>
    row.map(cell => String(cell).replace(/\s+/g, ' ')),
  );
  const lines = [headings, ...body];
  const padders = headings.map((_, column) => {
    const width = lines.reduce(
      (widest, line) => Math.max(widest, line[column]?.length ?? 0),
      0,
    );
    const isFigures = body.every(row => /^([\d–-]|$)/.test(row[column] ?? ''));
    return (cell = '') =>
      isFigures ? cell.padStart(width) : cell.padEnd(width);
  });
  return lines
    .map(line =>
      padders
        .map((pad, column) => pad(line[column]))
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
}
