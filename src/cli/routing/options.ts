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
  avoid?: string[];
  allow?: string[];
  rideDown?: boolean;
  home?: Where;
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
      '--avoid <name>',
      'keep off this lift or piste; may be repeated',
      collect,
    )
    .option(
      '--allow <name>',
      'take this piste though it is above --max; may be repeated',
      collect,
    )
    .option('--ride-down', 'ride a lift down wherever that is quickest')
    .option(
      '--home <where>',
      'say if the way back to here is at risk',
      parseWhere,
    )
    .option(
      '--at <HH:MM>',
      'set off at this time on the resort’s clocks (default: now)',
      parseClock,
    )
    .option('--planning-only', 'ignore lift hours')
    .option('--json', 'print JSON');
}

function collect(name: string, before: string[] = []): string[] {
  return [...before, name];
}

function parseClock(typed: string): string {
  const clock = typed.trim().padStart(5, '0');
  if (/^([01]\d|2[0-3]):[0-5]\d$/.test(clock)) return clock;
  throw new InvalidArgumentError('Give a time of day, such as 09:30.');
}

export async function conditionsFrom(
  pkg: ResortPackage,
  {
    level,
    max,
    avoidDragLifts,
    avoid = [],
    allow = [],
    rideDown,
    at,
    planningOnly,
  }: SkierOptions,
): Promise<Conditions> {
  const {wayIdOf} = await import('./where');
  const now = Date.now();
  return {
    level,
    maxDifficulty: max,
    avoidDragLifts,
    avoidedIds: avoid.map(name => wayIdOf(pkg, name, 'lift or piste')),
    allowedIds: allow.map(name => wayIdOf(pkg, name, 'piste')),
    rideDown,
    departAt: at ? momentOnLocalDay(pkg.resort.timezone, now, at) : now,
    isPlanningOnly: planningOnly,
  };
}
