import {DIFFICULTIES, type Difficulty, type Level} from './vocabulary';

/** The hardest colour that each level skis by default, as piste signs mean it. */
export const LEVEL_MAXIMUM: Record<Level, Difficulty> = {
  beginner: 'blue',
  intermediate: 'red',
  advanced: 'black',
  expert: 'black',
};

export function difficultyRank(difficulty: Difficulty): number {
  return DIFFICULTIES.indexOf(difficulty);
}

export function isHarder(difficulty: Difficulty, than: Difficulty): boolean {
  return difficultyRank(difficulty) > difficultyRank(than);
}
