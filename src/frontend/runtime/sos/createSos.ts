// Calling for help, and hearing that a friend has. The call to 112 never waits
// for a fix, an account or the server.
import {defineMessages} from 'react-intl';
import {createStore, type StoreApi} from 'zustand';
import type {NewSos} from '../../../shared/contracts/sos';
import type {Fix} from '../../../shared/geo/types';
import {ageOfWrite} from '../../../shared/rules/clocks';
import {sosText} from '../../../shared/sos/message';
import {EMERGENCY_NUMBER} from '../../../shared/sos/numbers';
import {isWorthSending} from '../../../shared/sos/updates';
import {HOUR_MS} from '../../../shared/time/durations';
import type {Messaging} from '../../services/messaging/types';
import type {Unsubscribe} from '../../services/types';
import {whereText} from '../../wording/whereWords';
import type {Account} from '../account/createAccount';
import type {Core} from '../core/createCore';
import type {Social} from '../social/createSocial';
import {createFriendAlerts, type FriendAlerts} from './friendAlerts';
import {createOwnAlerts, type OwnAlerts} from './ownAlerts';
import {whereaboutsNow, type Whereabouts} from './whereabouts';

const m = defineMessages({
  title: {id: 'sos.trackingTitle', defaultMessage: 'SOS'},
  body: {
    id: 'sos.trackingBody',
    defaultMessage:
      'Ski Guide keeps your position up to date until you close the SOS screen.',
  },
});

/** A forgotten SOS screen must not drain the battery that the rescue may need. */
const FOLLOWS_FOR_MS = HOUR_MS;

interface State {
  /** A number is how many friends the server took the alert for. */
  alerted: 'waiting' | 'refused' | number;
  /** The dialler did not open, or the user cancelled the call. */
  isCallInDoubt: boolean;
}

export interface Sos {
  store: StoreApi<State>;
  /** Runs the GPS while a call may be about to come. Once the dialler is in front, it is too late to start it. */
  prepare(): Unsubscribe;
  /** Opens the call, then queues the event. Until `close`, better positions follow it. */
  raise(): void;
  close(): void;
  whereabouts(): Whereabouts;
  /** Where the skier is, in words that a patrol can use, if the open map covers it. */
  place(): string | null;
  /** The spec's text, then the place. */
  text(): string;
  compose(number: string): Promise<boolean>;
  share(): ReturnType<Messaging['share']>;
  ownAlerts: OwnAlerts['store'];
  saySafe(): void;
  friendAlerts: FriendAlerts;
}

interface Emergency {
  id: string;
  channel: NewSos['channel'];
  fix: Fix | null;
  raisedAt: number;
  sentAt: number;
}

export function createSos(
  needs: Core & {account: Account; social: Social},
): Sos {
  const {services, position, background, resorts, language, account} = needs;
  const fresh: State = {alerted: 'waiting', isCallInDoubt: false};
  const store = createStore(() => fresh);
  const whereabouts = (): Whereabouts => whereaboutsNow(needs);
  let emergency: Emergency | null = null;
  let followsUntil = 0;
  const ownAlerts = createOwnAlerts(needs);
  const notice = () => {
    const {formatMessage} = language.store.getState().intl;
    return {title: formatMessage(m.title), body: formatMessage(m.body)};
  };
  const prepare = background.switchFor(notice);
  const follow = background.switchFor(notice);

  function place(): string | null {
    const {fix, resort} = whereabouts();
    const {pkg} = resorts.store.getState();
    if (!fix || !pkg || pkg.resort.id !== resort?.id) return null;
    return whereText(language.store.getState().intl, pkg, fix, 'patrol');
  }

  function text(): string {
    const {fix, resort} = whereabouts();
    const lines = [sosText(fix, resort?.name ?? null, Date.now()), place()];
    return lines.filter(Boolean).join('\n');
  }

  function report(channel: Emergency['channel']): void {
    const {fix, resort} = whereabouts();
    const id = emergency?.id ?? services.cryptography.uuid();
    const sentAt = Date.now();
    const isFirst = emergency === null;
    emergency = {
      id,
      channel,
      fix,
      raisedAt: emergency?.raisedAt ?? sentAt,
      sentAt,
    };
    const body = {
      clientId: id,
      channel,
      lat: fix?.lat,
      lng: fix?.lng,
      altitudeM: fix?.altitudeM,
      accuracyM: fix?.accuracyM,
      resortId: resort?.id,
      fixAgeMs: fix ? ageOfWrite(fix.at, sentAt) : 0,
    };
    account.outbox.enqueue('postSos', {body}, `sos:${id}`);
    if (isFirst) ownAlerts.add(id);
  }

  function begin(channel: Emergency['channel']): void {
    // After "I am safe" on another phone, this is a new emergency.
    const {standing} = ownAlerts.store.getState();
    if (
      account.session.getState().user &&
      !standing.some(({id}) => id === emergency?.id)
    )
      emergency = null;
    followsUntil = Date.now() + FOLLOWS_FOR_MS;
    void follow(true);
    report(channel);
  }

  function close(): void {
    emergency = null;
    store.setState(fresh);
    void follow(false);
  }

  position.store.subscribe(() => {
    if (!emergency) return;
    const {fix} = whereabouts();
    if (fix && isWorthSending(emergency, fix, Date.now()))
      report(emergency.channel);
    if (followsUntil > 0 && Date.now() > followsUntil) {
      followsUntil = 0;
      void follow(false);
    }
  });
  account.outbox.onOutcome('postSos', ({answer, refusal}, entry) => {
    if (refusal) account.outbox.dismiss(entry.id);
    if (entry.input.body.clientId !== emergency?.id) return;
    store.setState(({alerted}) => ({
      alerted:
        answer?.friendsAlerted ?? (alerted === 'waiting' ? 'refused' : alerted),
    }));
  });
  account.onSignOut(reason => reason !== 'lapsed' && close());

  return {
    store,
    whereabouts,
    place,
    text,
    ownAlerts: ownAlerts.store,
    saySafe() {
      close();
      ownAlerts.end();
    },
    prepare() {
      void prepare(true);
      return () => void prepare(false);
    },
    close,
    friendAlerts: createFriendAlerts(needs),
    raise() {
      // First, so that nothing can delay or prevent it.
      const calling = services.links.open(`tel:${EMERGENCY_NUMBER}`);
      void calling.then(isOpen => store.setState({isCallInDoubt: !isOpen}));
      begin('call');
    },
    compose(number) {
      const opening = services.messaging.compose(
        number.replace(/ /g, ''),
        text(),
      );
      begin('sms');
      return opening;
    },
    share() {
      const opening = services.messaging.share(text());
      begin('share');
      return opening;
    },
  };
}
