/**
 * Reads `way/123`, `w123`, or a bare number whose type is known, as `w123`.
 * Osmium numbers an area twice its way's id, or twice its relation's plus one.
 */
export function readOsmId(id: unknown, type?: unknown): string | undefined {
  if (typeof id !== 'string' && typeof id !== 'number') return undefined;
  const spelled = /^\d+$/.test(String(id)) ? `${String(type)}/${id}` : id;
  const match = /^(n|w|r|a|node|way|relation)\/?(\d{1,15})$/.exec(`${spelled}`);
  if (!match) return undefined;
  const [letter, number] = [match[1]?.[0], Number(match[2])];
  if (letter !== 'a') return `${letter}${number}`;
  return `${number % 2 === 0 ? 'w' : 'r'}${Math.floor(number / 2)}`;
}
