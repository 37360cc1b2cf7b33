// SOS: records the event and alerts the sender's friends, even while sharing is paused.
// The call to the emergency services is the phone's, and never passes through here.
import type {Handlers} from '../http/handlers';
import {spendOnMessage} from '../limits';
import {alertsFor, markSafe, recordSos, standingSosOf} from './alerts';

export const sosRoutes = {
  postSos: async (context, {caller, body, address}) => {
    const userId = caller?.userId ?? null;
    await spendOnMessage(context.limits, 'sos', userId, address);
    return recordSos(context, userId, body);
  },
  listMySos: (context, {caller}) => standingSosOf(context, caller.userId),
  markSafe: (context, {caller, params}) =>
    markSafe(context, caller.userId, params.id),
  listSosAlerts: (context, {caller}) => alertsFor(context, caller.userId),
} satisfies Partial<Handlers>;
