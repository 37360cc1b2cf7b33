import {useMemo, useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {nextCue} from '../../../shared/guidance/instructions';
import {routePointAt} from '../../../shared/guidance/routePoint';
import type {TripState} from '../../../shared/guidance/types';
import {useRuntime} from '../../contexts/RuntimeContext';
import {space} from '../../lib/theme';
import {GlyphButton} from '../../sharedComponents/GlyphButton';
import {PillButton} from '../../sharedComponents/PillButton';
import {ResortMap} from '../../sharedComponents/ResortMap/ResortMap';
import type {MapPin} from '../../sharedComponents/ResortMap/types';
import {mayPretend} from '../../sharedComponents/gps/GpsAdvice';
import {useGps} from '../../hooks/useGps';
import type {TripPlan} from '../../runtime/guidance/savedTrip';
import {GuidanceNote} from './GuidanceNote';
import {ReportAhead} from './ReportAhead';

const m = defineMessages({
  junction: {id: 'guidance.junction', defaultMessage: 'Next junction'},
  recentre: {id: 'guidance.recentre', defaultMessage: 'Follow my position'},
  repeat: {id: 'guidance.repeat', defaultMessage: 'Repeat the instruction'},
  skipStop: {id: 'guidance.skipStop', defaultMessage: 'Skip this stop'},
  rehearse: {id: 'guidance.rehearse', defaultMessage: 'Pretend to ski it'},
  pause: {id: 'guidance.pauseRehearsal', defaultMessage: 'Pause'},
});

export function GuidanceMap({
  trip,
  plan,
}: {
  trip: TripState;
  plan: TripPlan;
}): ReactElement {
  const {formatMessage} = useIntl();
  const {guidance, position, services} = useRuntime();
  const gps = useGps();
  const [wantsToFollow, setWantsToFollow] = useState(true);
  const isRehearsing = useStore(guidance.rehearsal.store, state => state.isOn);
  const {course, alongM = 0} = trip.progress ?? {};
  const hasArrived = trip.status === 'arrived';
  const cue = course && nextCue(course, alongM);
  const pins = useMemo((): MapPin[] => {
    if (!course || !cue || !('turn' in cue)) return [];
    const {lat, lng} = routePointAt(course, cue.atM);
    return [
      {id: 'turn', look: 'turn', name: formatMessage(m.junction), lat, lng},
    ];
  }, [course, cue, formatMessage]);
  const canFollow = gps.fix !== null && gps.state !== 'far';
  const canRehearse =
    services.config.allowsPretendPosition &&
    (services.messaging.isDesk || mayPretend(gps.state));

  return (
    <View style={styles.fill}>
      <ResortMap
        route={course?.route}
        doneM={alongM}
        pins={pins}
        follow={wantsToFollow && canFollow ? 'heading' : null}
        onFollowEnd={() => setWantsToFollow(false)}
        onLongPress={gps.isPretend ? position.pretend : undefined}
      />
      {!hasArrived && (
        <View style={styles.notes}>
          {trip.status === 'following' ? (
            <ReportAhead trip={trip} plan={plan} otherwise={<GuidanceNote />} />
          ) : (
            <GuidanceNote />
          )}
        </View>
      )}
      <View style={styles.tools}>
        {canFollow && !wantsToFollow && (
          <GlyphButton
            floating
            icon="crosshairs-gps"
            label={formatMessage(m.recentre)}
            onPress={() => setWantsToFollow(true)}
          />
        )}
        {(trip.status === 'following' || trip.status === 'stuck') && (
          <GlyphButton
            floating
            icon="account-voice"
            label={formatMessage(m.repeat)}
            onPress={guidance.repeat}
          />
        )}
        {plan.via.length > 0 && (
          <PillButton
            compact
            variant="outlined"
            icon="skip-next"
            label={formatMessage(m.skipStop)}
            onPress={guidance.skipStop}
          />
        )}
        {canRehearse && course && !hasArrived && (
          <PillButton
            compact
            variant="outlined"
            icon={isRehearsing ? 'pause' : 'play'}
            label={formatMessage(isRehearsing ? m.pause : m.rehearse)}
            onPress={() => guidance.rehearsal.turn(!isRehearsing)}
          />
        )}
      </View>
    </View>
  );
}

const over = {
  position: 'absolute',
  left: space.s,
  right: space.s,
  pointerEvents: 'box-none',
} as const;

const styles = StyleSheet.create({
  fill: {flex: 1, overflow: 'hidden'},
  notes: {...over, top: space.s},
  // Above the map's credits.
  tools: {...over, bottom: space.xl, alignItems: 'flex-end', gap: space.s},
});
