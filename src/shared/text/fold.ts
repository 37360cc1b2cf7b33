const LIGATURES: Record<string, string> = {ß: 'ss', œ: 'oe', æ: 'ae', ø: 'o'};

/** Reduces a name to what searches compare: no case, accents or punctuation. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßœæø]/g, letter => LIGATURES[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
