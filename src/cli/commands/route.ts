import type {Command} from 'commander';
import {liftTitle, pisteTitle} from '../../shared/resort/titles';
import {wayAhead} from '../../shared/routing/describe/ways';
import type {Leg, Route} from '../../shared/routing/types';
import {
  conditionsFrom,
  type SkierOptions,
  withSkierOptions,
} from '../routing/options';
import {
  describeRefusal,
  describeStep,
  describeWarning,
  formatDistance,
} from '../routing/wording';
import {CommandError, EXIT_CODE} from '../support/errors';
import {formatTable, note, print, printJson} from '../support/output';
import {parseWhere, type Where} from '../support/parsers';
import {dataFolderOf} from '../support/paths';

export function addRouteCommand(program: Command): void {
  withSkierOptions(program.command('route'))
    .description('find the quickest route between two points, as the app does')
    .requiredOption(
      '--to <where>',
      'where to go: LAT,LNG or a name',
      parseWhere,
    )
    .action(
      async (
        id: string,
        options: SkierOptions & {to: Where},
        command: Command,
      ) => {
        const {loadPackage} = await import('../support/packages');
        const {planRoute} = await import('../../shared/routing/planRoute');
        const {whereReader} = await import('../routing/where');
        const pkg = loadPackage(dataFolderOf(command), id);
        const pointOf = whereReader(pkg);
        const [from, to] = [pointOf(options.from), pointOf(options.to)];
        const request = {from, to, ...conditionsFrom(pkg, options)};
        const {route, refusal} = planRoute(pkg, request);
        if (refusal) {
          const ends = {start: from, destination: to};
          throw new CommandError(
            describeRefusal(refusal, pkg.resort, ends),
            EXIT_CODE.noRoute,
          );
        }

        if (options.json) printJson(routeJson(route));
        else print(routeText(route));
        for (const warning of route.warnings) {
          note(`warning: ${describeWarning(warning, pkg.resort)}`);
        }
      },
    );
}

const toTenths = (value: number) => Math.round(value * 10) / 10;

function routeJson(route: Route) {
  const {distanceM, etaMin, legs, junctions} = route;
  return {
    distanceM: toTenths(distanceM),
    etaMin,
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
  if (leg.kind === 'walk') return '';
  return leg.kind === 'lift' ? liftTitle(leg.lift) : pisteTitle(leg.slope);
}

function legJson(leg: Leg) {
  return {
    kind: leg.kind,
    name: legTitle(leg),
    difficulty: leg.kind === 'slope' ? leg.slope.difficulty : null,
    lengthM: toTenths(leg.lengthM),
    seconds: toTenths(leg.seconds),
  };
}

function routeText(route: Route): string {
  const {etaMin, distanceM, descentM, liftCount, hardest, steps} = route;
  const summary = [
    `${etaMin} min`,
    formatDistance(distanceM),
    `${Math.round(descentM)} m of descent`,
    `${liftCount} ${liftCount === 1 ? 'lift' : 'lifts'}`,
    ...(hardest ? [`hardest piste ${hardest}`] : []),
  ];
  const rows = steps.map(step => [
    describeStep(step),
    formatDistance(step.lengthM),
    `${Math.max(1, Math.round(step.seconds / 60))} min`,
  ]);
  return `${summary.join(', ')}\n\n${formatTable(['Step', 'Length', 'Time'], rows)}`;
}
