import {useMemo, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {SlopeOrLift} from '../../../shared/resort/model';
import {statusOf} from '../../../shared/resort/status';
import {closuresInTheWay} from '../../../shared/routing/alternatives';
import type {Route} from '../../../shared/routing/types';
import {useResort} from '../../hooks/useResort';
import {useStatuses} from '../../hooks/useStatuses';
import type {Trip} from '../../hooks/useTrip';
import {colours, radius, space} from '../../lib/theme';
import {hasChoicesOf} from '../../runtime/planning/itineraries';
import {Remark} from '../../sharedComponents/Remark';
import {formatDistance} from '../../wording/format';
import {wayBackNote} from '../../wording/lastLiftWords';
import {targetTitle} from '../../wording/routeWords';
import {warningText} from '../../wording/warningWords';
import type {Planned} from './types';

const m = defineMessages({
  replanned: {
    id: 'builder.replanned',
    defaultMessage:
      'Planned again for today. The way that you saved was {distance} long.',
  },
  detour: {
    id: 'builder.detour',
    defaultMessage: 'This goes round what is closed: {names}.',
  },
  closedNow: {
    id: 'builder.closedNow',
    defaultMessage: 'Closed now, so check before you set off: {names}.',
  },
});

/** A saved start is a bare point, so it may meet the piste a little apart from the position that it came from. */
const SAME_WAY_M = 60;
const MOST_NAMES = 3;

interface Props {
  plan: Planned;
  trip: Trip & {route: Route};
}

/** What to know before setting off, the gravest first. */
export function Cautions({plan, trip}: Props): ReactElement | null {
  const intl = useIntl();
  const pkg = useResort();
  const {timezone} = pkg.resort;
  const {statusById} = useStatuses();
  const {route, request, wayBack} = trip;
  const {saved, ends, isForLater} = plan;
  const closures = useMemo(
    () => closuresInTheWay(pkg, request),
    [pkg, request],
  );
  const closedNow = route.steps.flatMap((step): SlopeOrLift[] => {
    if (step.kind === 'walk' || !isForLater) return [];
    const way = step.kind === 'lift' ? step.lift : step.slope;
    return statusOf(way, statusById) === 'closed' ? [step] : [];
  });
  function naming(message: typeof m.detour, ways: SlopeOrLift[]): string[] {
    const all = [...new Set(ways.map(way => targetTitle(intl, way)))];
    const rest = all.length > MOST_NAMES ? '…' : '';
    const names = all.slice(0, MOST_NAMES).join(', ') + rest;
    return names ? [intl.formatMessage(message, {names})] : [];
  }

  const back = wayBack && wayBackNote(intl, wayBack, timezone, route.arriveAt);
  const texts = [
    ...route.warnings.map(each => warningText(intl, each, timezone)),
    ...(back?.isWarning ? [back.text] : []),
    ...naming(m.detour, closures),
    ...naming(m.closedNow, closedNow),
  ];
  if (
    saved &&
    ends.from !== 'here' &&
    ends.to !== 'here' &&
    hasChoicesOf(saved, {...plan, stops: plan.draft.stops}) &&
    Math.abs(saved.distanceM - route.distanceM) > SAME_WAY_M
  ) {
    const distance = formatDistance(intl, saved.distanceM);
    texts.push(intl.formatMessage(m.replanned, {distance}));
  }
  if (texts.length === 0) return null;
  return (
    <View aria-live="polite" style={styles.box}>
      {[...new Set(texts)].map(text => (
        <Remark key={text} tone="warning" icon="alert" text={text} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: space.xs,
    padding: space.s,
    borderRadius: radius.card,
    backgroundColor: colours.warningTint,
  },
});
