// What `route` and `nearby` share: their options here, and their words in
// wording.ts.
import {type Command, InvalidArgumentError} from 'commander';
import {momentOnLocalDay} from '../../shared/time/localTime';
import type {ResortPackage} from '../../shared/resort/model';
import {
  DIFFICULTIES,
  type Difficulty,
  type Level,
  LEVELS,
} from '../../shared/resort/vocabulary';
import type {Conditions} from '../../shared/routing/types';
import {choiceOption, parseWhere, type Where} from '../support/parsers';

export interface SkierOptions {
  from: Where;
  level: Level;
  max?: Difficulty;
  avoidDragLifts?: boolean;
  at?: string;
  planningOnly?: boolean;
  json?: boolean;
}

/** The options that `route` and `nearby` share. */
export function withSkierOptions(command: Command): Command {
  return command
    .argument('<id>', 'the ski area, such as les-3-vallees')
    .requiredOption(
      '--from <where>',
      'where to start: LAT,LNG or a name',
      parseWhere,
    )
    .addOption(
      choiceOption(
        '--level <level>',
        'sets the speed and the default --max',
        LEVELS,
      ).default('intermediate'),
    )
    .addOption(
      choiceOption('--max <colour>', 'the hardest piste to take', DIFFICULTIES),
    )
    .option('--avoid-drag-lifts', 'take no drag lift')
    .option(
      '--at <HH:MM>',
      'set off at this time on the resort’s clocks (default: now)',
      parseClock,
    )
    .option('--planning-only', 'ignore lift hours')
    .option('--json', 'print JSON');
}

function parseClock(typed: string): string {
  const clock = typed.trim().padStart(5, '0');
  if (/^([01]\d|2[0-3]):[0-5]\d$/.test(clock)) return clock;
  throw new InvalidArgumentError('Give a time of day, such as 09:30.');
}

export function conditionsFrom(
  {resort}: ResortPackage,
  {level, max, avoidDragLifts, at, planningOnly}: SkierOptions,
): Conditions {
  const now = Date.now();
  return {
    level,
    maxDifficulty: max,
    avoidDragLifts,
    departAt: at ? momentOnLocalDay(resort.timezone, now, at) : now,
    isPlanningOnly: planningOnly,
  };
}
