import * as v from 'valibot';
import type {StoreApi} from 'zustand';
import {SosAlert} from '../../../shared/contracts/sos';
import {WHEREABOUTS_LIFE_MS} from '../../../shared/rules/friends';
import {
  alertLines,
  alertTitle,
  type AlertSetting,
} from '../../wording/sosWords';
import type {Account} from '../account/createAccount';
import type {Social} from '../social/createSocial';
import {onFriendGone} from '../social/onFriendGone';
import type {Core} from '../core/createCore';
import {knownResorts} from './whereabouts';

const KeptAlert = v.object({...SosAlert.entries, isSeen: v.boolean()});
export type KeptAlert = v.InferOutput<typeof KeptAlert>;

export interface FriendAlerts {
  /** Each friend's latest alert. */
  store: StoreApi<{alerts: KeptAlert[]}>;
  setting(): AlertSetting;
  markSeen(userId: string): void;
}

const slotOf = ({userId}: SosAlert): string => `sos:${userId}`;

export function createFriendAlerts(
  needs: Core & {account: Account; social: Social},
): FriendAlerts {
  const {services, resorts, language, account} = needs;
  const {notifier, api, lifecycle} = services;
  const store = needs.stores.open<{alerts: KeptAlert[]}>({
    key: 'sosAlerts',
    version: 1,
    schema: v.object({alerts: v.array(KeptAlert)}),
    initial: {alerts: []},
  });
  const setting = (): AlertSetting => ({
    pkg: resorts.store.getState().pkg,
    resorts: knownResorts(needs),
    now: api.serverNow(),
  });

  function drop(isGone: (alert: KeptAlert) => boolean): void {
    const {alerts} = store.getState();
    const gone = alerts.filter(isGone);
    if (gone.length === 0) return;
    store.setState({alerts: alerts.filter(alert => !gone.includes(alert))});
    for (const alert of gone) void notifier.dismiss(slotOf(alert));
  }

  const dropExpired = (): void =>
    drop(({at}) => api.serverNow() - Date.parse(at) >= WHEREABOUTS_LIFE_MS);

  // Each connection replays the last day's alerts, and a sender's better position comes under the same id.
  function receive(alert: SosAlert): void {
    const {alerts} = store.getState();
    const known = alerts.find(({userId}) => userId === alert.userId);
    const isSame = known?.id === alert.id;
    if (known && !isSame && known.at > alert.at) return;
    const isNews = !isSame || (known.lat === null && alert.lat !== null);
    const kept = {...alert, isSeen: !isNews && known.isSeen};
    store.setState({alerts: [kept, ...alerts.filter(each => each !== known)]});
    if (!isNews) return;
    const {intl} = language.store.getState();
    const body = alertLines(intl, alert, setting()).join('\n');
    void notifier.notify(alertTitle(intl, alert), body, slotOf(alert));
  }

  /** A friend who left while the phone was offline is simply missing from the list. */
  async function dropUnlisted(): Promise<void> {
    const ids = store.getState().alerts.map(({id}) => id);
    if (ids.length === 0) return;
    const listed = await account.call('listSosAlerts', {});
    drop(({id}) => ids.includes(id) && listed.every(each => each.id !== id));
  }

  account.realtime.on('sos:alert', receive);
  account.realtime.on('session:ready', () => {
    // The next connection tries again.
    dropUnlisted().catch(() => undefined);
  });
  onFriendGone(needs.social, id => drop(({userId}) => userId === id));
  account.onSignOut(() => drop(() => true));
  lifecycle.onForegroundChange(dropExpired);
  dropExpired();

  return {
    store,
    setting,
    markSeen: id =>
      store.setState(({alerts}) => ({
        alerts: alerts.map(alert =>
          alert.userId === id ? {...alert, isSeen: true} : alert,
        ),
      })),
  };
}
