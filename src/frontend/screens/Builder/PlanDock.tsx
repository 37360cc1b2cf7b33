import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {useRuntime} from '../../contexts/RuntimeContext';
import {isPerson, type End, type RouteEnd} from '../../lib/routeEnd';
import type {Spot} from '../../../shared/geo/types';
import {HOUR_MS} from '../../../shared/time/durations';
import {leavingAt, optionsOf} from '../../runtime/planning/draft';
import {hasChoicesOf, type Plan} from '../../runtime/planning/itineraries';
import {endWords, type Choice} from '../../sharedComponents/routes/ends';
import {BuilderDock} from './BuilderDock';
import {remedyFor, type Offer} from './remedy';
import type {Planned} from './types';

const m = defineMessages({
  guide: {id: 'builder.guide', defaultMessage: 'Start guidance'},
  saveForLater: {id: 'builder.saveForLater', defaultMessage: 'Save for later'},
  leaveNow: {id: 'departure.now', defaultMessage: 'Leave now'},
});

/** Whoever opens a plan this long before its time has most likely come early. */
const EARLY_MS = HOUR_MS;

interface Props {
  plan: Planned;
  hasStart: boolean;
  onChoose: (choice: Choice) => void;
  onSave: (plan: Plan) => void;
}

const spotOnly = ({lat, lng, altitudeM}: Spot): Spot => ({lat, lng, altitudeM});

function fixed(end: End, spot: Spot): RouteEnd {
  return end === 'here' ? {kind: 'point', ...spotOnly(spot)} : end;
}

/** The one thing to do next: set off, save a plan, or mend a refusal. */
export function PlanDock({
  plan,
  hasStart,
  onChoose,
  onSave,
}: Props): ReactElement | null {
  const intl = useIntl();
  const {formatMessage} = intl;
  const navigation = useNavigation();
  const {guidance} = useRuntime();
  const {draft, ends, conditions, trip, saved, isForLater} = plan;

  if (!trip?.route) {
    const {chooseStart, chooseDestination} = endWords;
    const offer: Offer = trip
      ? remedyFor(intl, plan, trip.refusal)
      : {
          label: formatMessage(hasStart ? chooseDestination : chooseStart),
          choose: {end: hasStart ? 'destination' : 'start'},
        };
    const onPress = (): void =>
      'draft' in offer ? plan.onChange(offer.draft) : onChoose(offer.choose);
    return <BuilderDock main={{label: offer.label, onPress}} />;
  }

  const {route, request} = trip;
  const toSave: Plan = {
    from: fixed(ends.from, request.from),
    to: fixed(ends.to, request.to),
    stops: draft.stops,
    conditions,
    isForLater,
    route,
  };
  const isSaved = saved !== undefined && hasChoicesOf(saved, toSave);
  // Where someone was is theirs, and is not to be kept in another's account.
  const save = [ends.from, ends.to].some(isPerson)
    ? undefined
    : {isSaved, onPress: () => onSave(toSave)};

  if (isForLater && conditions.departAt - Date.now() <= EARLY_MS) {
    const onPress = (): void => plan.onChange(leavingAt(draft, undefined));
    return (
      <BuilderDock
        main={{label: formatMessage(m.leaveNow), onPress}}
        save={save}
      />
    );
  }
  if (isForLater || route.warnings.some(({type}) => type === 'outside_hours')) {
    return save ? (
      <BuilderDock
        main={{
          label: formatMessage(m.saveForLater),
          icon: isSaved ? 'bookmark-check' : 'bookmark-outline',
          onPress: save.onPress,
        }}
      />
    ) : null;
  }

  function guide(): void {
    guidance.start({
      route,
      // A village's end lies where this route meets it.
      to: {...toSave.to, ...spotOnly(request.to)},
      via: draft.stops,
      options: {...optionsOf(draft), isPlanningOnly: false},
    });
    navigation.navigate('Guidance');
  }
  return (
    <BuilderDock
      main={{
        label: formatMessage(m.guide),
        icon: 'navigation-variant',
        onPress: guide,
      }}
      save={save}
    />
  );
}
