import {type Stretch} from '../ends/stretch';
import {etaMinutes} from '../network/pace';
import {hardestIn, RIDES_DOWN} from '../network/traits';
import {earlier, wholeMinute} from '../search/lastLifts';
import type {Rules} from '../search/rules';
import type {Leg, Route, RouteRequest} from '../types';
import {junctionsOf} from './junctions';
import {legsOf, stepsOf} from './legs';
import {withStandIns} from './standIns';
import {descentOf, stepFiguresOf} from './stepFigures';
import {tallyOf} from './tally';
import {warningsFor} from './warnings';
import {piecesOf} from './ways';

/** The way through one section of a route, under the rules at the time when it begins. */
export interface SectionWay {
  rules: Rules;
  stretches: Stretch[];
  ms: number;
}

export function routeOf(
  {from, to, departAt}: RouteRequest,
  ways: SectionWay[],
): Route {
  const {network, maxDifficulty, slowness} = ways[0]!.rules;
  const sections = ways.map(way => {
    const moving = way.stretches.filter(({edge, ms}) => edge >= 0 || ms > 0);
    const stretches = withStandIns(
      way.rules,
      moving.length > 0 ? moving : way.stretches.slice(0, 1),
    );
    return {...way, stretches, legs: legsOf(network, stretches)};
  });

  const legs: Leg[] = [];
  const steps: Leg[] = [];
  const junctions: Route['junctions'] = [];
  const stops: Route['stops'] = [];
  let leaveBy: Route['leaveBy'] = null;
  let [distanceM, ms, liftCount, traits] = [0, 0, 0, 0];
  for (const {rules, stretches, legs: own, ms: ownMs} of sections) {
    const shifted = own.map(leg => ({...leg, startM: distanceM + leg.startM}));
    legs.push(...shifted);
    steps.push(...stepsOf(shifted));
    for (const junction of junctionsOf(network, stretches, own)) {
      junctions.push({...junction, atM: distanceM + junction.atM});
    }

    const tally = tallyOf(rules, stretches);
    // The skiing so far may take longer than its estimate. The stays will not.
    const beforeMs = rules.departAt - departAt + (slowness - 1) * ms;
    leaveBy = earlier(
      leaveBy,
      tally.leaveBy && {
        ...tally.leaveBy,
        at: wholeMinute(tally.leaveBy.at - beforeMs),
        lastChanceAt: tally.leaveBy.lastChanceAt - (rules.departAt - departAt),
      },
    );
    liftCount += tally.liftCount;
    traits |= tally.traits;
    ms += ownMs;
    distanceM += own.reduce((sum, leg) => sum + leg.lengthM, 0);
    stops.push({
      atM: distanceM,
      stepIndex: steps.length,
      arriveAt: rules.departAt + ownMs,
    });
  }

  const stretches = sections.flatMap(section => section.stretches);
  const measures = {
    distanceM,
    descentM: descentOf(legs),
    etaMin: etaMinutes(ms),
    legs,
    steps,
    pieces: piecesOf(network, stretches),
  };
  return {
    ...measures,
    start: {lat: from.lat, lng: from.lng},
    end: {lat: to.lat, lng: to.lng},
    maxDifficulty,
    edgeIds: stretches
      .filter(({edge}) => edge >= 0)
      .map(({edge}) => network.edges[edge]!.id),
    seconds: ms / 1000,
    arriveAt: stops.at(-1)!.arriveAt,
    leaveBy,
    liftCount,
    ridesDown: (traits & RIDES_DOWN) !== 0,
    hardest: hardestIn(traits),
    stops: stops.slice(0, -1),
    stepFigures: stepFiguresOf(network, measures),
    junctions,
    warnings: warningsFor(sections, leaveBy),
  };
}
