const {fork} = require('node:child_process');
const {join} = require('node:path');
const {MORNING_OFFSET_MS} = require('../morningClock.cjs');
const {apiClient} = require('./apiClient.cjs');

/**
 * The stand-in for screen and browser tests: the real handlers on an in-memory
 * database with the practice area, in a child process on loopback. Its clock
 * starts in the morning.
 *
 * `webRoot` is a browser build to serve, and `packagesFrom` a data folder whose
 * packages to offer too. The app uses `url`. The helpers (`call`, `must`,
 * `register`, `befriend`) bypass `stopAnswering`, so that a friend can act
 * while the phone under test is offline.
 */
async function startStandIn({webRoot, packagesFrom} = {}) {
  const child = fork(
    join(__dirname, 'standInProcess.ts'),
    [JSON.stringify({webRoot, packagesFrom, offsetMs: MORNING_OFFSET_MS})],
    {
      cwd: join(__dirname, '../..'),
      execArgv: ['--import', 'tsx'],
      env: {...process.env, NODE_OPTIONS: ''},
    },
  );
  const exited = new Promise(resolve => child.once('exit', resolve));
  // It ends with its parent, which it keeps alive only while an answer is due.
  child.unref();

  const waiting = new Map();
  let lastId = 0;
  child.on('message', ({id, result, error}) => {
    const {resolve, reject} = waiting.get(id);
    waiting.delete(id);
    if (waiting.size === 0) child.channel.unref();
    if (error) reject(new Error(error));
    else resolve(result);
  });
  child.on('exit', code => {
    for (const {reject} of waiting.values()) {
      reject(new Error(`The stand-in server ended with code ${code}.`));
    }
  });
  const ask = (command, argument) =>
    new Promise((resolve, reject) => {
      waiting.set(++lastId, {resolve, reject});
      child.channel.ref();
      child.send({id: lastId, command, argument});
    });

  const facts = await ask('describe');
  return {
    ...apiClient(facts.directUrl),
    ...facts,
    /** Both also run the retention jobs. The clock keeps ticking. */
    advanceClock: ms => ask('advanceClock', ms),
    setClock: time => ask('setClock', time),
    /** `how` is `refuse`, `hang` or `lose_replies`. */
    stopAnswering: (how = 'refuse') => ask('setFault', how),
    resumeAnswering: () => ask('setFault', null),
    /** `{tables, ledger, logs}` */
    dump: () => ask('dump'),
    /** Offers the practice area and the packages of this data folder, if any, from the next `reset`. */
    offer: folder => ask('offer', folder),
    /** Empties the database and restores the clock, the limits and the line. */
    reset: () => ask('reset'),
    close: async () => {
      child.ref();
      if (child.connected) child.disconnect();
      await exited;
    },
  };
}

module.exports = {startStandIn};
