import {useMemo, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {rideDownInstead} from '../../../shared/routing/alternatives';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useResort} from '../../hooks/useResort';
import {colours, space} from '../../lib/theme';
import {choosing, hasRoomForStop} from '../../runtime/planning/draft';
import {wayWithId} from '../../runtime/planning/wayNotes';
import {Icon, type IconName} from '../../sharedComponents/Icon';
import {Tappable} from '../../sharedComponents/Tappable';
import {Toggle} from '../../sharedComponents/Toggle';
import {Txt} from '../../sharedComponents/Txt';
import {formatMinutes} from '../../wording/format';
import {targetTitle} from '../../wording/routeWords';
import {planText} from './planText';
import {StopLine} from './StopLine';
import type {Planned} from './types';
import {useAvoiding} from './useAvoiding';

const m = defineMessages({
  addStop: {id: 'builder.addStop', defaultMessage: 'Add a stop'},
  departure: {id: 'builder.departure', defaultMessage: 'Departure'},
  share: {id: 'builder.share', defaultMessage: 'Share'},
  copied: {id: 'builder.copied', defaultMessage: 'The steps are copied.'},
  notShared: {
    id: 'builder.notShared',
    defaultMessage: 'The steps could not be shared.',
  },
  avoidDrags: {id: 'builder.avoidDrags', defaultMessage: 'Avoid drag lifts'},
  avoid: {id: 'builder.avoid', defaultMessage: 'Avoid {name}'},
  rideDown: {id: 'builder.rideDown', defaultMessage: 'Ride down'},
  rideDownSaves: {
    id: 'builder.rideDownSaves',
    defaultMessage: 'Taking a lift down saves {time}',
  },
});

interface Props {
  plan: Planned;
  onAddStop: () => void;
  onDeparture: () => void;
  onStop: (index: number) => void;
}

/** All that can be changed about a route besides its ends and colour. */
export function RouteChoices({
  plan,
  onAddStop,
  onDeparture,
  onStop,
}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const pkg = useResort();
  const {preferences, services, notices} = useRuntime();
  const {draft, conditions, trip, onChange} = plan;
  const route = trip?.route;
  const avoid = useAvoiding(plan);
  const ridden = useMemo(
    () => trip?.route && rideDownInstead(pkg, trip.request, trip.route),
    [pkg, trip],
  );

  async function share(text: string): Promise<void> {
    const result = await services.messaging.share(text);
    if (result === 'copied') notices.show(formatMessage(m.copied));
    if (result === 'failed') notices.show(formatMessage(m.notShared), 'danger');
  }

  const action = (icon: IconName, message: typeof m.share, act: () => void) => (
    <Tappable onPress={() => act()} style={styles.action}>
      <Icon name={icon} colour={colours.actionText} />
      <Txt
        variant="smallLabel"
        tone="actionText"
        centred
        maxFontSizeMultiplier={1.3}>
        {formatMessage(message)}
      </Txt>
    </Tappable>
  );

  return (
    <View style={styles.choices}>
      <View style={styles.actions}>
        {hasRoomForStop(draft) &&
          action('map-marker-plus', m.addStop, onAddStop)}
        {action('clock-outline', m.departure, onDeparture)}
        {route &&
          action('share-variant', m.share, () => {
            void share(planText(intl, pkg, plan, route));
          })}
      </View>
      {!route &&
        draft.stops.map((_, index) => (
          <StopLine key={index} {...{plan, index, onStop}} />
        ))}
      {(ridden || conditions.rideDown) && (
        <Toggle
          label={formatMessage(m.rideDown)}
          detail={
            ridden && route
              ? formatMessage(m.rideDownSaves, {
                  time: formatMinutes(intl, route.etaMin - ridden.etaMin),
                })
              : undefined
          }
          value={conditions.rideDown}
          onChange={rideDown => onChange(choosing(draft, {rideDown}))}
        />
      )}
      <Toggle
        label={formatMessage(m.avoidDrags)}
        value={conditions.avoidDragLifts}
        onChange={avoidDragLifts => {
          preferences.change({avoidDragLifts});
          onChange(choosing(draft, {avoidDragLifts}));
        }}
      />
      {conditions.avoidedIds.map(id => {
        const way = wayWithId(pkg, id);
        return (
          way && (
            <Toggle
              key={id}
              label={formatMessage(m.avoid, {name: targetTitle(intl, way)})}
              value
              onChange={() => avoid(id, false)}
            />
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: {
    marginBottom: space.m,
    paddingHorizontal: space.l,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colours.divider,
  },
  actions: {flexDirection: 'row', gap: space.s},
  action: {flex: 1, alignItems: 'center', paddingVertical: space.s, gap: 2},
});
