import * as v from 'valibot';
import {FeedbackText} from './inputs';
import {Key, Uuid} from './primitives';

export const NewFeedback = v.object({
  text: FeedbackText,
  appVersion: Key,
  /** Makes a retry harmless. */
  clientId: v.optional(Uuid),
});
