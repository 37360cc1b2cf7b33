// What `route` says beside its answer. It plans again, so it is loaded only when needed.
import type {Spot} from '../../shared/geo/types';
import {wayHomeAfter} from '../../shared/nearby/wayHome';
import type {ResortPackage} from '../../shared/resort/model';
import {allowanceFor, rideDownInstead} from '../../shared/routing/alternatives';
import type {
  Route,
  RouteRefusal,
  RouteRequest,
} from '../../shared/routing/types';
import {
  describeLeaveBy,
  describeRefusal,
  describeStranding,
  describeWarning,
  slopeName,
} from './wording';

export function adviceOn(
  pkg: ResortPackage,
  request: RouteRequest,
  route: Route,
  home: Spot | null,
): string[] {
  const {resort} = pkg;
  const lines = route.warnings.map(
    warning => `warning: ${describeWarning(warning, resort)}`,
  );
  const way = home && wayHomeAfter(pkg, request, route, home);
  if (home && way?.to !== 'home') {
    lines.push('warning: No route leads from the start to --home.');
  } else if (way && way.state !== 'open') {
    lines.push(
      `warning: You may be stranded there: ${describeStranding(way, resort)}.`,
    );
  } else if (way?.leaveBy) {
    lines.push(
      `To get home, leave there by ${describeLeaveBy(way.leaveBy, resort)}.`,
    );
  }
  const quicker = rideDownInstead(pkg, request, route);
  if (quicker) lines.push(`With --ride-down it takes ${quicker.etaMin} min.`);
  return lines;
}

export function refusalText(
  pkg: ResortPackage,
  request: RouteRequest,
  refusal: RouteRefusal,
): string {
  const {stopIndex} = refusal;
  const destination = request.via?.[stopIndex ?? -1] ?? request.to;
  const allowance = refusal.reason === 'too_hard' && allowanceFor(pkg, request);
  return [
    stopIndex !== undefined && `Stop ${stopIndex + 1} cannot be reached.`,
    describeRefusal(refusal, pkg.resort, {start: request.from, destination}),
    allowance &&
      `With --allow for ${allowance.slopes.map(slopeName).join(' and ')} alone, it takes ${allowance.etaMin} min.`,
  ]
    .filter(Boolean)
    .join(' ');
}
