import fc from 'fast-check';
import {resetDevice} from '../../../../testing/phone/device';
import {startRuntime} from '../../../../testing/phone/launchApp';
import {quitApp} from '../../../../testing/phone/process';
import {ApiFailure} from '../../services/api/ApiFailure';

const IDS = {
  ana: '00000000-0000-4000-8000-00000000000a',
  ben: '00000000-0000-4000-8000-00000000000b',
};

const signInOf = name => ({
  token: name,
  erasureKey: `${name}-key`,
  user: {
    id: IDS[name],
    username: name,
    displayName: name,
    level: 'beginner',
    inviteCode: 'ABCDEFGH',
    createdAt: '2027-01-01T00:00:00.000Z',
    sharingPaused: false,
    rulesAccepted: false,
  },
});

const LINES = ['up', 'down', 'lossy', 'faulty', 'revoked'];
const steps = fc.array(
  fc.constantFrom(
    'write',
    'write',
    'write',
    'flush',
    'restart',
    'signOut',
    'ana',
    'ben',
    ...LINES,
  ),
  {maxLength: 25, size: 'max'},
);

test('whatever happens, every write arrives, in order, as the person who made it', () =>
  fc.assert(
    fc.asyncProperty(steps, async script => {
      await quitApp();
      resetDevice();
      const written = {ana: [], ben: []};
      // A guest after a sign-out may be someone else, whose writes do not wait for the one before.
      let guestNumber = 0;
      const arrived = {ana: new Set(), ben: new Set(), guest: new Set()};
      let line = 'up';

      async function call(name, input, token) {
        const refuse = code => new ApiFailure({code, message: code});
        if (name !== 'postFeedback' || line === 'down') throw new ApiFailure();
        if (line === 'faulty') throw refuse('internal');
        if (line === 'revoked' && token) throw refuse('unauthorized');
        arrived[token ?? 'guest'].add(input.body.text);
        if (line === 'lossy') throw new ApiFailure();
        return {};
      }
      const services = {
        api: {call, onServerTime() {}},
        sockets: {open: () => ({close() {}, emit: async () => null})},
      };

      let {account} = await startRuntime(services);
      const flush = () =>
        Promise.all([account.outbox.flush(), account.departures.settle()]);
      const ending = [
        'flush',
        'up',
        'ana',
        'flush',
        'flush',
        'ben',
        'flush',
        'flush',
      ];
      for (const [index, step] of [...script, ...ending].entries()) {
        if (LINES.includes(step)) line = step;
        else if (step in IDS) {
          const {user, lapsed} = account.session.getState();
          if (((user ?? lapsed)?.username ?? step) !== step) guestNumber += 1;
          account.begin(signInOf(step));
        } else if (step === 'signOut') {
          guestNumber += 1;
          account.signOut();
        } else if (step === 'flush') await flush();
        else if (step === 'restart') {
          await flush();
          ({account} = await startRuntime(services));
        } else {
          const text = `message ${index}`;
          const author =
            account.session.getState().user?.username ?? guestNumber;
          (written[author] ??= []).push(text);
          account.outbox.enqueue('postFeedback', {
            body: {text, appVersion: '1'},
          });
        }
      }

      for (const [author, texts] of Object.entries(written)) {
        const got =
          arrived[author] ??
          [...arrived.guest].filter(text => texts.includes(text));
        expect([...got]).toEqual(texts);
      }
      expect(account.outbox.store.getState().entries).toEqual([]);
    }),
  ));
