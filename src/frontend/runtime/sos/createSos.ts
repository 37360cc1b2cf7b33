// Calling for help, and hearing that a friend has. The call to 112 never waits
// for a fix, an account or the server.
import {createStore, type StoreApi} from 'zustand';
import type {NewSos} from '../../../shared/contracts/sos';
import type {Fix} from '../../../shared/geo/types';
import {ageOfWrite} from '../../../shared/rules/clocks';
import {sosText} from '../../../shared/sos/message';
import {EMERGENCY_NUMBER} from '../../../shared/sos/numbers';
import {isWorthSending} from '../../../shared/sos/updates';
import type {Messaging} from '../../services/messaging/types';
import type {Account} from '../account/createAccount';
import type {Core} from '../core/createCore';
import type {Social} from '../social/createSocial';
import {createFriendAlerts, type FriendAlerts} from './friendAlerts';
import {whereaboutsNow, type Whereabouts} from './whereabouts';

interface State {
  /** A number is how many friends the server took the alert for. */
  alerted: 'waiting' | 'refused' | number;
  /** The dialler did not open, or the user cancelled the call. */
  isCallInDoubt: boolean;
}

export interface Sos {
  store: StoreApi<State>;
  /** Opens the call, then queues the event. Until `close`, better positions follow it. */
  raise(): void;
  close(): void;
  whereabouts(): Whereabouts;
  text(): string;
  compose(number: string): Promise<boolean>;
  share(): ReturnType<Messaging['share']>;
  friendAlerts: FriendAlerts;
}

interface Emergency {
  id: string;
  channel: NewSos['channel'];
  fix: Fix | null;
  sentAt: number;
}

export function createSos(
  needs: Core & {account: Account; social: Social},
): Sos {
  const {services, position, account} = needs;
  const fresh: State = {alerted: 'waiting', isCallInDoubt: false};
  const store = createStore(() => fresh);
  const whereabouts = (): Whereabouts => whereaboutsNow(needs);
  let emergency: Emergency | null = null;

  function text(): string {
    const {fix, resort} = whereabouts();
    return sosText(fix, resort?.name ?? null, Date.now());
  }

  function report(channel: Emergency['channel']): void {
    const {fix, resort} = whereabouts();
    const id = emergency?.id ?? services.cryptography.uuid();
    const sentAt = Date.now();
    emergency = {id, channel, fix, sentAt};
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
  }

  function close(): void {
    emergency = null;
    store.setState(fresh);
  }

  position.store.subscribe(() => {
    const fix = emergency && whereabouts().fix;
    if (emergency && fix && isWorthSending(emergency, fix, Date.now())) {
      report(emergency.channel);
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
    text,
    close,
    friendAlerts: createFriendAlerts(needs),
    raise() {
      // First, so that nothing can delay or prevent it.
      const calling = services.links.open(`tel:${EMERGENCY_NUMBER}`);
      void calling.then(isOpen => store.setState({isCallInDoubt: !isOpen}));
      report('call');
    },
    compose(number) {
      const opening = services.messaging.compose(
        number.replace(/ /g, ''),
        text(),
      );
      report('sms');
      return opening;
    },
    share() {
      const opening = services.messaging.share(text());
      report('share');
      return opening;
    },
  };
}
