import type {Handlers} from '../http/handlers';
import {eraseAccount, eraseByKey} from './erasure';
import {about, countData, exportData} from './myData';

export const privacyRoutes = {
  about: async context => about(context),
  getMyData: (context, {caller}) => exportData(context, caller.userId),
  countMyData: ({db}, {caller}) => countData(db, caller.userId),
  deleteMe: (context, {caller}) => eraseAccount(context, caller.userId),
  erase: (context, {body}) => eraseByKey(context, body.erasureKey),
} satisfies Partial<Handlers>;
