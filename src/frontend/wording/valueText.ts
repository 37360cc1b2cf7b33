import {
  defineMessages,
  type IntlShape,
  type MessageDescriptor,
} from 'react-intl';
import {ERRORS, type ErrorCode} from '../../shared/contracts/errors';
import type {MyData} from '../../shared/contracts/privacy';
import type {WriteName} from '../../shared/contracts/queuedWrites';
import {DEVICE_INVENTORY} from '../../shared/privacy/deviceInventory';
import type {PersonalField} from '../../shared/privacy/terms';
import {CATALOGUE} from '../../shared/resort/catalogue';
import type {ResortPackage} from '../../shared/resort/model';
import {refusalText} from './failureText';
import {LANGUAGE_NAMES, type LanguageCode} from './languages';
import {
  categoryNames,
  difficultyNames,
  levelNames,
  liftTitle,
  slopeTitle,
} from './skiWords';
import {conditionNames} from './reportWords';

// prettier-ignore
const m = defineMessages({
  yes: {id: 'dataValue.yes', defaultMessage: 'Yes'},
  no: {id: 'dataValue.no', defaultMessage: 'No'},
  empty: {id: 'dataValue.empty', defaultMessage: 'Not set'},
  you: {id: 'dataValue.you', defaultMessage: '{displayName} (you)'},
  secret: {id: 'dataValue.secret', defaultMessage: 'Secret, not shown'},
  others: {id: 'dataValue.others', defaultMessage: '{count, number} (not shown here)'},
});

// prettier-ignore
const codes = defineMessages({
  pending: {id: 'dataValue.pending', defaultMessage: 'Waiting for an answer'},
  accepted: {id: 'dataValue.accepted', defaultMessage: 'Accepted'},
  declined: {id: 'dataValue.declined', defaultMessage: 'Declined'},
  removed: {id: 'dataValue.removed', defaultMessage: 'Ended'},
  slope: {id: 'dataValue.slope', defaultMessage: 'Piste'},
  lift: {id: 'dataValue.lift', defaultMessage: 'Lift'},
  confirm: {id: 'dataValue.confirm', defaultMessage: 'Confirmation'},
  flag: {id: 'dataValue.flag', defaultMessage: 'Flag'},
  point: {id: 'dataValue.point', defaultMessage: 'Point'},
  home: {id: 'dataValue.home', defaultMessage: 'Ski room point'},
  poi: {id: 'dataValue.poi', defaultMessage: 'Place'},
  friend: {id: 'dataValue.friend', defaultMessage: 'A friend (position not shown here)'},
  itinerary: {id: 'dataValue.itinerary', defaultMessage: 'Itinerary'},
  call: {id: 'dataValue.call', defaultMessage: 'Call'},
  sms: {id: 'dataValue.sms', defaultMessage: 'Text message'},
  share: {id: 'dataValue.share', defaultMessage: 'Shared with contacts'},
  secrets: {id: 'dataValue.secrets', defaultMessage: 'Password or recovery code'},
  sessions: {id: 'dataValue.sessions', defaultMessage: 'A sign-out'},
  pause: {id: 'dataValue.pause', defaultMessage: 'Pausing or resuming sharing'},
  tie: {id: 'dataValue.tie', defaultMessage: 'A removal or a block'},
  audio: {id: 'dataValue.audio', defaultMessage: 'Spoken'},
  notification: {id: 'dataValue.notification', defaultMessage: 'Notifications'},
});

// prettier-ignore
const writeNames = defineMessages<WriteName>({
  postSos: {id: 'dataValue.postSos', defaultMessage: 'An SOS alert'},
  markSafe: {id: 'dataValue.markSafe', defaultMessage: 'Saying that you are safe'},
  withdrawReport: {id: 'dataValue.withdrawReport', defaultMessage: 'Taking back a report'},
  postReport: {id: 'dataValue.postReport', defaultMessage: 'A report'},
  confirmReport: {id: 'dataValue.confirmReport', defaultMessage: 'Confirming a report'},
  flagReport: {id: 'dataValue.flagReport', defaultMessage: 'Flagging a report'},
  block: {id: 'dataValue.block', defaultMessage: 'Blocking someone'},
  unblock: {id: 'dataValue.unblock', defaultMessage: 'Unblocking someone'},
  removeFriend: {id: 'dataValue.removeFriend', defaultMessage: 'Removing a friend'},
  saveDeparturePoint: {id: 'dataValue.saveDeparturePoint', defaultMessage: 'Saving a ski room point'},
  deleteDeparturePoint: {id: 'dataValue.deleteDeparturePoint', defaultMessage: 'Deleting a ski room point'},
  saveItinerary: {id: 'dataValue.saveItinerary', defaultMessage: 'Saving an itinerary'},
  deleteItinerary: {id: 'dataValue.deleteItinerary', defaultMessage: 'Deleting an itinerary'},
  updateMe: {id: 'dataValue.updateMe', defaultMessage: 'A change to your profile'},
  postFeedback: {id: 'dataValue.postFeedback', defaultMessage: 'Feedback'},
});

/** By field name, so that what a person typed is never mistaken for a code. */
const WORDS: Record<string, Record<string, MessageDescriptor>> = {
  level: levelNames,
  categories: categoryNames,
  maxDifficulty: difficultyNames,
  condition: conditionNames,
  state: codes,
  targetType: codes,
  kind: codes,
  channel: codes,
  guidanceMode: codes,
};

const MAX_LISTED = 8;

export interface Wording {
  intl: IntlShape;
  /** Gives the names of its slopes and lifts. */
  pkg: ResortPackage | null;
  people: MyData['people'];
}

function nameOf(
  {intl, pkg, people}: Wording,
  name: string,
  code: string,
): string {
  const person = people.find(({id}) => id === code);
  if (person && !person.isYou) return person.displayName;
  const word = WORDS[name]?.[code];
  if (word) return intl.formatMessage(word);
  if (name === 'chosen') return LANGUAGE_NAMES[code as LanguageCode];
  if (name === 'refusal' && code in ERRORS)
    return refusalText(intl, code as ErrorCode);
  if (name === 'resortId')
    return [pkg?.resort, ...CATALOGUE].find(r => r?.id === code)?.name ?? code;
  if (name === 'targetId') {
    const slope = pkg?.slopes.find(({id}) => id === code);
    const lift = pkg?.lifts.find(({id}) => id === code);
    if (slope) return slopeTitle(intl, slope);
    if (lift) return liftTitle(intl, lift);
  }
  return code;
}

function plainText(wording: Wording, name: string, value: unknown): string {
  const {intl} = wording;
  if (value == null || value === '') return intl.formatMessage(m.empty);
  if (typeof value === 'boolean')
    return intl.formatMessage(value ? m.yes : m.no);
  if (typeof value === 'string') return nameOf(wording, name, value);
  if (typeof value !== 'object')
    return intl.formatNumber(Number(value), {maximumFractionDigits: 6});
  if (Array.isArray(value)) {
    // A route has hundreds of steps. The export holds them all.
    const first = value.slice(0, MAX_LISTED);
    const texts = first.map(item => plainText(wording, name, item));
    const rest = value.length > MAX_LISTED ? [`… (${value.length})`] : [];
    return [...texts, ...rest].join(' · ');
  }
  return Object.entries(value)
    .filter(([, member]) => member != null && member !== '')
    .map(([key, member]) => plainText(wording, key, member))
    .join(' · ');
}

/** A stored value in the reader's language. */
export function valueText(
  wording: Wording,
  [name, field]: [string, PersonalField],
  value: unknown,
): string {
  const {intl} = wording;
  if (value == null) return intl.formatMessage(m.empty);
  const {kind} = field;
  if (field === DEVICE_INVENTORY.outbox?.fields.name)
    return intl.formatMessage(writeNames[value as WriteName]);
  const you = wording.people.find(({id, isYou}) => isYou && id === value);
  if (kind === 'person' && you) return intl.formatMessage(m.you, you);
  if (kind === 'secret') return intl.formatMessage(m.secret);
  if (kind === 'others' && value !== 0)
    return intl.formatMessage(m.others, {count: Number(value)});
  if (kind !== 'time') return plainText(wording, name, value);
  return formatMoment(intl, String(value));
}

export function formatMoment(intl: IntlShape, instant: string): string {
  return intl.formatDate(Date.parse(instant), {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
}
