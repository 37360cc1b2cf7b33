import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {useStore} from 'zustand';
import {useRuntime} from '../../contexts/RuntimeContext';
import {usePreferences} from '../../hooks/usePreferences';
import {useResort} from '../../hooks/useResort';
import {useStoreOnScreen} from '../../hooks/useStoreOnScreen';
import {common} from '../../wording/commonMessages';
import {onLiftText} from '../../wording/guidanceNews';
import {Banner} from '../../sharedComponents/Banner';
import {LocationRemedy} from '../../sharedComponents/gps/LocationRemedy';
import {PillButton} from '../../sharedComponents/PillButton';
import {useGps} from '../../hooks/useGps';

const m = defineMessages({
  offRoute: {id: 'guidance.offRoute', defaultMessage: 'You are off the route.'},
  noNotifications: {
    id: 'guidance.noNotifications',
    defaultMessage: 'Notifications are off, so you get no instructions.',
  },
  noSpeech: {
    id: 'guidance.noSpeech',
    defaultMessage:
      '{canNotify, select, true {Speech is not working, so instructions come as notifications.} other {Speech is not working.}}',
  },
  screenOnly: {
    id: 'guidance.screenOnly',
    defaultMessage: 'Keep the app on screen. Guidance stops when it is locked.',
  },
});

/** Any larger, and it hides the skier on a small phone's map. */
const LOOK = {tone: 'warning', maxGrowth: 1.25} as const;

/** The one thing that most stands in the way of guidance, or else which lift the friend is on. */
export function GuidanceNote(): ReactElement | null {
  const intl = useIntl();
  const {formatMessage} = intl;
  const pkg = useResort();
  const {guidance, services} = useRuntime();
  const {guidanceMode} = usePreferences();
  const gps = useGps();
  const {canNotify, isSpeechFailing, trip, plan} = useStoreOnScreen(
    guidance.store,
    state => state,
  );
  const hasFailed = useStore(guidance.tracking.store, state => state.hasFailed);
  const {openSettings} = services.links;

  if (!['good', 'pretend', 'far'].includes(gps.state)) {
    return (
      <Banner {...LOOK} icon="crosshairs-question" text={gps.headline}>
        <LocationRemedy />
      </Banner>
    );
  }
  if (guidanceMode === 'notification' && !canNotify) {
    return (
      <Banner {...LOOK} text={formatMessage(m.noNotifications)}>
        {openSettings && (
          <PillButton
            compact
            variant="outlined"
            label={formatMessage(common.openSettings)}
            onPress={openSettings}
          />
        )}
      </Banner>
    );
  }
  const needsScreen =
    hasFailed ||
    (!services.backgroundLocation.worksWhenLocked &&
      !services.messaging.isDesk);
  const isOffRoute =
    trip?.status === 'following' &&
    trip.deviation.kind === 'off_route' &&
    trip.deviation.forMs > 0;
  const message =
    (isOffRoute && m.offRoute) ||
    (guidanceMode === 'audio' && isSpeechFailing && m.noSpeech) ||
    (needsScreen && m.screenOnly);
  if (message) {
    return (
      <Banner
        {...LOOK}
        text={formatMessage(message, {canNotify: String(canNotify)})}
      />
    );
  }
  const onLift = plan && onLiftText(intl, pkg, plan.to);
  return onLift ? <Banner {...LOOK} tone="info" text={onLift} /> : null;
}
