import {type Command, InvalidArgumentError} from 'commander';
import type {ResortInfo} from '../../shared/resort/model';
import {liftTitle, pisteTitle} from '../../shared/resort/titles';
import {wayAhead} from '../../shared/routing/describe/ways';
import type {Leg, Route} from '../../shared/routing/types';
import {MAX_STOPS} from '../../shared/rules/skiRoom';
import {localClock} from '../../shared/time/localTime';
import {
  conditionsFrom,
  type SkierOptions,
  withSkierOptions,
} from '../routing/options';
import {
  describeLeaveBy,
  describeStep,
  formatDistance,
} from '../routing/wording';
import {CommandError, EXIT_CODE} from '../support/errors';
import {formatTable, note, print, printJson} from '../support/output';
import {parseWhere, type Where} from '../support/parsers';
import {dataFolderOf} from '../support/paths';

interface RouteOptions extends SkierOptions {
  to: Where;
  via?: Where[];
}

export function addRouteCommand(program: Command): void {
  withSkierOptions(program.command('route'))
    .description('find a route between two points, as the app does')
    .requiredOption(
      '--to <where>',
      'where to go: LAT,LNG or a name',
      parseWhere,
    )
    .option(
      '--via <where>',
      `stop here on the way; up to ${MAX_STOPS}, in order`,
      parseStop,
    )
    .action(async (id: string, options: RouteOptions, command: Command) => {
      const {loadPackage} = await import('../support/packages');
      const {planRoute} = await import('../../shared/routing/planRoute');
      const {withVillageEnds} =
        await import('../../shared/routing/villageEnds');
      const {whereReader} = await import('../routing/where');
      const {adviceOn, refusalText} = await import('../routing/advice');
      const pkg = loadPackage(dataFolderOf(command), id);
      const pointOf = whereReader(pkg);
      const home = options.home ? pointOf(options.home) : null;
      const request = withVillageEnds(pkg, {
        from: pointOf(options.from),
        to: pointOf(options.to),
        via: options.via?.map(pointOf),
        ...(await conditionsFrom(pkg, options)),
      });
      const {route, refusal} = planRoute(pkg, request);
      if (refusal) {
        throw new CommandError(
          refusalText(pkg, request, refusal),
          EXIT_CODE.noRoute,
        );
      }

      if (options.json) printJson(routeJson(route, pkg.resort));
      else print(routeText(route, pkg.resort));
      for (const line of adviceOn(pkg, request, route, home)) note(line);
    });
}

function parseStop(typed: string, before: Where[] = []): Where[] {
  if (before.length < MAX_STOPS) return [...before, parseWhere(typed)];
  throw new InvalidArgumentError(`A route has at most ${MAX_STOPS} stops.`);
}

const toTenths = (value: number) => Math.round(value * 10) / 10;

function routeJson(route: Route, {timezone}: ResortInfo) {
  const {distanceM, descentM, etaMin, leaveBy, legs, junctions} = route;
  return {
    distanceM: toTenths(distanceM),
    descentM: toTenths(descentM),
    etaMin,
    leaveBy: leaveBy && localClock(timezone, leaveBy.at),
    legs: legs.map(legJson),
    junctions: junctions.map(({atM, turn, action}) => ({
      atM: toTenths(atM),
      turn,
      action,
      name: legTitle(wayAhead(route, atM).leg),
    })),
  };
}

function legTitle(leg: Leg): string {
  if (leg.kind === 'walk')
    return leg.standsInFor ? pisteTitle(leg.standsInFor) : '';
  return leg.kind === 'lift' ? liftTitle(leg.lift) : pisteTitle(leg.slope);
}

function legJson(leg: Leg) {
  return {
    kind: leg.kind,
    name: legTitle(leg),
    difficulty: leg.kind === 'slope' ? leg.slope.difficulty : null,
    lengthM: toTenths(leg.lengthM),
    dropM: toTenths(leg.dropM),
    seconds: toTenths(leg.seconds),
  };
}

function routeText(route: Route, resort: ResortInfo): string {
  const {etaMin, distanceM, descentM, liftCount, hardest, leaveBy, steps} =
    route;
  const summary = [
    `${etaMin} min`,
    formatDistance(distanceM),
    `${Math.round(descentM)} m of descent`,
    `${liftCount} ${liftCount === 1 ? 'lift' : 'lifts'}`,
    ...(hardest ? [`hardest piste ${hardest}`] : []),
  ];
  const rows = steps.flatMap((step, i) => {
    const figures = route.stepFigures[i]!;
    const stop = route.stops.findIndex(({stepIndex}) => stepIndex === i);
    const row = [
      describeStep(step),
      formatDistance(figures.lengthM),
      figures.descentM > 0 ? `${figures.descentM} m` : '',
      `${figures.minutes || '<1'} min`,
    ];
    return stop < 0 ? [row] : [[`Stop ${stop + 1}`, '', '', ''], row];
  });
  return [
    summary.join(', '),
    ...(leaveBy ? [`Leave by ${describeLeaveBy(leaveBy, resort)}.`] : []),
    '',
    formatTable(['Step', 'Length', 'Descent', 'Time'], rows),
  ].join('\n');
}
