import * as v from 'valibot';
import type {StoreApi} from 'zustand';
import type {SosAlert} from '../../../shared/contracts/sos';
import {WHEREABOUTS_LIFE_MS} from '../../../shared/rules/friends';
import {isElsewhere} from '../../../shared/sos/updates';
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
import {knownResorts} from '../resorts/knownResorts';
import {createShownAlerts} from './shownAlerts';

export type KeptAlert = v.InferOutput<typeof StoredSosAlert>;

export interface FriendAlerts {
  /** Each friend's latest alert. */
  store: StoreApi<{alerts: KeptAlert[]}>;
  setting(): AlertSetting;
  markSeen(alert: SosAlert): void;
}

const NONE: {alerts: KeptAlert[]} = {alerts: []};

const slotOf = ({userId}: SosAlert): string => `sos:${userId}`;

const ofSender = (alerts: KeptAlert[], {userId}: SosAlert) =>
  alerts.find(each => each.userId === userId);

/** A sender's better position comes under the same id, and is news only if it is their first. That they are safe is news to whoever knew of the alert. */
function isNews(alert: SosAlert, known: SosAlert | undefined): boolean {
  if (alert.safeAt !== null) return known?.safeAt === null;
  return known?.id !== alert.id || (known.lat === null && alert.lat !== null);
}

/** Events may overtake each other. */
function isOutdated(alert: SosAlert, known: SosAlert): boolean {
  if (known.id !== alert.id) return known.at > alert.at;
  if (alert.safeAt !== null) return false;
  return known.safeAt !== null || (known.fixAt ?? '') > (alert.fixAt ?? '');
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
    resorts: knownResorts(resorts),
    now: clock.now(),
  });
  const shown = createShownAlerts(needs);

  function withAlert(alerts: KeptAlert[], alert: SosAlert): KeptAlert[] {
    const known = ofSender(alerts, alert);
    if (known && isOutdated(alert, known)) return alerts;
    const isSeen = isNews(alert, known)
      ? shown.has(alert)
      : (known?.isSeen ?? true);
    return [{...alert, isSeen}, ...alerts.filter(each => each !== known)];
  }

  async function notify(about: SosAlert): Promise<void> {
    // At launch the alert may come before the map that names its piste.
    await resorts.restored;
    const alert = ofSender(store.getState().alerts, about);
    if (!alert) return;
    const {intl} = language.store.getState();
    const body = alertLines(intl, alert, setting()).join('\n');
    await notifier.notify(alertTitle(intl, alert), body, slotOf(alert));
  }

  store.subscribe(({alerts}, before) => {
    for (const alert of before.alerts) {
      if (!ofSender(alerts, alert)) void notifier.dismiss(slotOf(alert));
    }
    for (const alert of alerts) {
      const known = ofSender(before.alerts, alert);
      const hasMoved = known?.id === alert.id && isElsewhere(alert, known);
      if (hasMoved || (!alert.isSeen && isNews(alert, known)))
        void notify(alert);
    }
  });

  const {edit, refresh} = account.mirror<typeof NONE>({
    store,
    subject: 'sos',
    isPolled: true,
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
  account.realtime.on('sos:alert', alert => {
    edit(({alerts}) => ({alerts: withAlert(alerts, alert)}));
    // It may have raced their removal, or the list may be behind. An alert does not wait to know which.
    const {friends} = needs.social.friends.store.getState();
    if (!friends.some(({userId}) => userId === alert.userId)) void refresh();
  });
  onFriendGone(needs.social, id =>
    edit(({alerts}) => ({
      alerts: keepOnly(alerts, ({userId}) => userId !== id),
    })),
  );

  return {
    store,
    setting,
    markSeen(seen) {
      shown.add(seen);
      edit(({alerts}) => ({
        alerts: alerts.map(alert =>
          alert.id === seen.id && alert.safeAt === seen.safeAt
            ? {...alert, isSeen: true}
            : alert,
        ),
      }));
    },
  };
}
