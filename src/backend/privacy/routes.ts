// Privacy: export, deletion and retention, all driven by the inventory in shared/privacy.
// `holdings` says where each category lives, and the ledger keeps a restore from undoing a deletion
// or one of the `safeguards`.
import type {Handlers} from '../http/handlers';
import {spend} from '../limits';
import {checkErasure, eraseAccount, eraseByKey, watchErasure} from './erasure';
import {about, countData, exportData} from './myData';

export const privacyRoutes = {
  about: async context => about(context),
  getMyData: (context, {caller}) => exportData(context, caller.userId),
  countMyData: ({db}, {caller}) => countData(db, caller.userId),
  deleteMe: (context, {caller}) => eraseAccount(context, caller.userId),
  erase: (context, {body}) => eraseByKey(context, body.erasureKey),
  wasErased: async (context, {body, address}) => {
    await spend(context.limits.erasureChecksByAddress, address);
    return checkErasure(context, body.erasureKey);
  },
  watchErasure: async (context, {body, address}) => {
    await spend(context.limits.erasureChecksByAddress, address);
    return watchErasure(context, body.key);
  },
} satisfies Partial<Handlers>;
