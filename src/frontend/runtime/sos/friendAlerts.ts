import * as v from 'valibot';
import type {StoreApi} from 'zustand';
import type {SosAlert} from '../../../shared/contracts/sos';
import {WHEREABOUTS_LIFE_MS} from '../../../shared/rules/friends';
import {
  alertLines,
  alertTitle,
  type AlertSetting,
} from '../../wording/sosWords';
import type {Account} from '../account/createAccount';
import {keepOnly} from '../account/mirror';
import type {Social} from '../social/createSocial';
import {onFriendGone} from '../social/onFriendGone';
import {unsentRemovals} from '../social/unsentRemovals';
import type {Core} from '../core/createCore';
import {StoredSosAlert} from '../core/storedRecords';
import {knownResorts} from './whereabouts';

export type KeptAlert = v.InferOutput<typeof StoredSosAlert>;

export interface FriendAlerts {
  /** Each friend's latest alert. */
  store: StoreApi<{alerts: KeptAlert[]}>;
  setting(): AlertSetting;
  markSeen(userId: string): void;
}

const NONE: {alerts: KeptAlert[]} = {alerts: []};

const slotOf = ({userId}: SosAlert): string => `sos:${userId}`;

/** A sender's better position comes under the same id, and is news only if it is their first. */
const isNews = (alert: SosAlert, known: SosAlert | undefined): boolean =>
  known?.id !== alert.id || (known.lat === null && alert.lat !== null);

const ofSender = (alerts: KeptAlert[], {userId}: SosAlert) =>
  alerts.find(each => each.userId === userId);

function withAlert(alerts: KeptAlert[], alert: SosAlert): KeptAlert[] {
  const known = ofSender(alerts, alert);
  if (known && known.id !== alert.id && known.at > alert.at) return alerts;
  const isSeen = !isNews(alert, known) && !!known?.isSeen;
  return [{...alert, isSeen}, ...alerts.filter(each => each !== known)];
}

export function createFriendAlerts(
  needs: Core & {account: Account; social: Social},
): FriendAlerts {
  const {services, resorts, language, account, clock} = needs;
  const {notifier} = services;
  const store = needs.stores.open<typeof NONE>({
    key: 'sosAlerts',
    version: 1,
    schema: v.object({alerts: v.array(StoredSosAlert)}),
    initial: NONE,
  });
  const setting = (): AlertSetting => ({
    pkg: resorts.store.getState().pkg,
    resorts: knownResorts(needs),
    now: clock.now(),
  });

  store.subscribe(({alerts}, before) => {
    const {intl} = language.store.getState();
    for (const alert of before.alerts) {
      if (!ofSender(alerts, alert)) void notifier.dismiss(slotOf(alert));
    }
    for (const alert of alerts) {
      if (!isNews(alert, ofSender(before.alerts, alert))) continue;
      const body = alertLines(intl, alert, setting()).join('\n');
      void notifier.notify(alertTitle(intl, alert), body, slotOf(alert));
    }
  });

  const {edit} = account.mirror<typeof NONE>({
    store,
    empty: NONE,
    fetch: () =>
      account.call('listSosAlerts', {}).then(listed => ({alerts}) => ({
        alerts: listed.reduceRight(
          withAlert,
          alerts.filter(({id}) => listed.some(each => each.id === id)),
        ),
      })),
    tidy({alerts}) {
      const removed = unsentRemovals(account.outbox, 'removeFriend', 'block');
      return {
        alerts: keepOnly(
          alerts,
          ({at, userId}) =>
            clock.now() - Date.parse(at) < WHEREABOUTS_LIFE_MS &&
            !removed.includes(userId),
        ),
      };
    },
  });
  account.realtime.on('sos:alert', alert =>
    edit(({alerts}) => ({alerts: withAlert(alerts, alert)})),
  );
  onFriendGone(needs.social, id =>
    edit(({alerts}) => ({
      alerts: keepOnly(alerts, ({userId}) => userId !== id),
    })),
  );

  return {
    store,
    setting,
    markSeen: id =>
      edit(({alerts}) => ({
        alerts: alerts.map(alert =>
          alert.userId === id ? {...alert, isSeen: true} : alert,
        ),
      })),
  };
}
