import {MINUTE_MS} from '../shared/time/durations';
import {forgetOldGuesses} from './accounts/guessing';
import type {Context} from './context';
import {tidyFeeds} from './feeds/Feeds';
import {faultOf} from './log';
import {replayLedger} from './privacy/erasure';
import {enforceRetention} from './privacy/retention';
import {closeRevokedSockets} from './realtime/connections';
import {measureCrowd} from './realtime/crowd';

/** Each is safe to run on several servers at once. */
const JOBS = {
  'erasure ledger': replayLedger,
  retention: enforceRetention,
  guesses: forgetOldGuesses,
  feeds: tidyFeeds,
  crowd: measureCrowd,
  'revoked sockets': closeRevokedSockets,
};

export async function runUpkeep(context: Context): Promise<void> {
  for (const [source, job] of Object.entries(JOBS)) {
    await job(context).catch(error =>
      context.log({source, fault: faultOf(error)}),
    );
  }
}

/** Runs the jobs now and every minute. Returns a function that stops them. */
export function scheduleUpkeep(context: Context): () => Promise<void> {
  let running = runUpkeep(context);
  const timer = setInterval(() => {
    running = running.then(() => runUpkeep(context));
  }, MINUTE_MS);
  return () => {
    clearInterval(timer);
    return running;
  };
}
