import {bboxContains} from '../../shared/geo/bbox';
import type {LatLng} from '../../shared/geo/types';
import type {WayHome} from '../../shared/nearby/types';
import type {
  Lift,
  ResortInfo,
  Slope,
  SlopeOrLift,
} from '../../shared/resort/model';
import type {
  LeaveBy,
  Leg,
  LiftLeg,
  Remedy,
  RouteRefusal,
  RouteWarning,
  WhichEnd,
} from '../../shared/routing/types';
import {sessionsText, type DayHours} from '../../shared/resort/liftHours';
import {localClock} from '../../shared/time/localTime';
import {
  ENGLISH_TITLE_WORDS,
  liftKind,
  liftTitle,
  pisteTitle,
  signText,
} from '../../shared/resort/titles';

const EXIT_WORDS: Record<LiftLeg['getOffAt'], string> = {
  top: '',
  bottom: ' down',
  mid_station: ' to the mid-station',
};

export function formatDistance(metres: number): string {
  return metres < 995
    ? `${Math.round(metres)} m`
    : `${(metres / 1000).toFixed(1)} km`;
}

export function slopeName(slope: Slope): string {
  const title = signText(slope) ? pisteTitle(slope) : 'an unnamed piste';
  return `${title} (${slope.difficulty})`;
}

function liftName(lift: Lift): string {
  const kind = ENGLISH_TITLE_WORDS.liftKind(liftKind(lift)).toLowerCase();
  if (lift.name) {
    const title = liftTitle(lift);
    return title.toLowerCase().includes(kind)
      ? `the ${title}`
      : `the ${title} ${kind}`;
  }
  return lift.ref ? liftTitle(lift) : `the unnamed ${kind}`;
}

export function targetName(target: SlopeOrLift): string {
  return target.kind === 'lift'
    ? liftName(target.lift)
    : slopeName(target.slope);
}

function runsOnly(hours: DayHours): string {
  return hours?.length
    ? `runs only ${sessionsText(hours)}`
    : 'does not run today';
}

export function describeStep(step: Leg): string {
  switch (step.kind) {
    case 'slope':
      return `Ski ${slopeName(step.slope)}`;
    case 'lift':
      return `${step.isUnderWay ? 'Stay on' : 'Take'} ${liftName(step.lift)}${step.getOffAt === 'mid_station' && step.dropM > 0 ? ' down' : ''}${EXIT_WORDS[step.getOffAt]}`;
    case 'walk':
      if (step.standsInFor) return `Walk past ${slopeName(step.standsInFor)}`;
      return step.isOffNetwork ? 'Walk (there may be no path)' : 'Walk';
  }
}

function closingText(
  {lift, closesAt, isAssumed}: LeaveBy,
  timezone: string,
): string {
  return `${liftName(lift)}, closing at ${localClock(timezone, closesAt)}${isAssumed ? ' (assumed)' : ''}`;
}

/** "15:20 for the Plateau Rosa cable car, closing at 16:00 (assumed)". */
export function describeLeaveBy(
  leaveBy: LeaveBy,
  {timezone}: ResortInfo,
): string {
  return `${localClock(timezone, leaveBy.at)} for ${closingText(leaveBy, timezone)}`;
}

/** Null where there is no risk of being stranded. */
export function describeStranding(
  way: WayHome,
  {timezone}: ResortInfo,
): string | null {
  const back = way.to === 'home' ? 'home' : 'back';
  if (way.state === 'open') return null;
  return way.state === 'none'
    ? `no way ${back} at this level`
    : `too late to get ${back} by ${closingText(way.leaveBy, timezone)}`;
}

/** The options that make a remedy. */
function remedyText({
  maxDifficulty,
  avoidDragLifts,
  avoidedIds,
  isPlanningOnly,
}: Remedy): string {
  const text = [
    maxDifficulty && `with --max ${maxDifficulty}`,
    avoidDragLifts === false && 'with drag lifts',
    avoidedIds && 'without that --avoid',
    isPlanningOnly && 'with --planning-only',
  ]
    .filter(Boolean)
    .join(' and ');
  return `W${text.slice(1)}`;
}

export function describeWarning(
  warning: RouteWarning,
  {timezone}: ResortInfo,
): string {
  switch (warning.type) {
    case 'starts_too_hard':
      return `You start on ${slopeName(warning.slope)}, above your maximum${warning.then.map(slope => `, then ${slopeName(slope)}`).join('')}, for ${formatDistance(warning.lengthM)}.`;
    case 'starts_closed':
      return `You start on ${slopeName(warning.slope)}, which is closed.`;
    case 'reported_closed':
      return `Skiers report ${targetName(warning.target)} as closed.`;
    case 'outside_hours':
      return `Mind that ${liftName(warning.lift)} ${runsOnly(warning.hours)}.`;
    case 'late_lift':
      return `You reach ${liftName(warning.lift)} at ${localClock(timezone, warning.reachedAt)}. Its hours are unknown, and it may not be running.`;
    case 'tight_lift':
      return `You may miss ${closingText(warning.leaveBy, timezone)}.`;
    case 'exposed_walk':
      return `You walk ${formatDistance(warning.lengthM)} off the pistes at ${Math.round(warning.altitudeM)} m. There may be no path, and the ground may be dangerous.`;
    case 'stand_in_walk':
      return `You walk ${formatDistance(warning.lengthM)} to get past ${slopeName(warning.slope)}.`;
    case 'allowed_piste':
      return `You ski ${formatDistance(warning.lengthM)} on ${slopeName(warning.slope)}, above your maximum.`;
    case 'ski_route':
      return `The route takes ${slopeName(warning.slope)}, a ski route that may not be groomed or patrolled.`;
    case 'estimated_grade':
      return `The colour of ${slopeName(warning.slope)} is an estimate.`;
  }
}

export function describeRefusal(
  refusal: RouteRefusal,
  resort: ResortInfo,
  ends: Record<WhichEnd, LatLng>,
): string {
  switch (refusal.reason) {
    case 'too_hard':
      return `No route at your level: ${slopeName(refusal.slope)} is in the way${refusal.closure ? `, as ${targetName(refusal.closure)} is closed` : ''}. ${remedyText(refusal.remedy)} it takes ${refusal.etaMin} min.`;
    case 'closed':
      return `No route: ${targetName(refusal.target)} is closed.`;
    case 'lift_hours':
      return `No route at that time: ${liftName(refusal.lift)} ${runsOnly(refusal.hours)}. Add --planning-only to see the route anyway.`;
    case 'drag_lift':
      return `No route without ${liftName(refusal.lift)}. ${remedyText(refusal.remedy)} it takes ${refusal.etaMin} min.`;
    case 'avoided':
      return `No route without ${targetName(refusal.target)}. ${remedyText(refusal.remedy)} it takes ${refusal.etaMin} min.`;
    case 'not_connected':
      return 'No route: these places are not connected by mapped pistes and lifts.';
    case 'outside_area':
      return `No route: ${describeOutside(refusal.end, ends[refusal.end], resort)}`;
    case 'too_far':
      return `No route: the ${refusal.end} is ${briefRefusal(refusal)}.`;
  }
}

export function describeOutside(
  end: WhichEnd,
  {lat, lng}: LatLng,
  {name, bbox, centre}: ResortInfo,
): string {
  const hint = bboxContains(bbox, {lat: lng, lng: lat})
    ? `Latitude comes first: try ${lng},${lat}`
    : `${name} lies around ${centre.lat.toFixed(3)},${centre.lng.toFixed(3)}`;
  return `the ${end} is outside this ski area. ${hint}.`;
}

/** For a row of a table. */
export function briefRefusal(refusal: RouteRefusal): string {
  switch (refusal.reason) {
    case 'too_hard':
      return `${refusal.etaMin} min, but needs a ${refusal.needed}`;
    case 'closed':
      return `${refusal.target.kind} closed`;
    case 'lift_hours':
      return 'outside lift hours';
    case 'drag_lift':
      return `${refusal.etaMin} min, but needs a drag lift`;
    case 'avoided':
      return `${refusal.etaMin} min, but needs ${targetName(refusal.target)}`;
    case 'not_connected':
      return 'not connected';
    case 'outside_area':
      return 'outside the ski area';
    case 'too_far':
      return `${formatDistance(refusal.distanceM)} from the pistes${refusal.isTooSteep ? ', over steep ground' : ''}`;
  }
}
