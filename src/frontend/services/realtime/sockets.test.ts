import * as v from 'valibot';
import {until} from '../../../../testing/phone/accounts';
import {serverForTests} from '../../../../testing/phone/launchApp';
import {memorySockets} from '../../../../testing/phone/memorySockets';
import {ResortStatus, StatusEntry} from '../../../shared/contracts/resorts';
import {parseKnown} from '../api/parseKnown';
import {createSockets} from './sockets';

const server = serverForTests();

const realServer = () => ({
  sockets: createSockets(server.url),
  admit: () => server.register('Ana'),
  closeLift: () =>
    server.must('PATCH', '/admin/resorts/practice/status', {
      token: server.operatorToken,
      body: {changes: [{target: 'w104', status: 'closed'}]},
    }),
  erase: ({token}) => server.must('DELETE', '/me', {token}),
  cut: () => server.stopAnswering(),
});

function standIn() {
  const sockets = memorySockets();
  return {
    sockets,
    admit() {
      sockets.admit('valid');
      return {token: 'valid'};
    },
    closeLift: () => sockets.send('status:changed', {resortId: 'practice'}),
    erase: () => sockets.send('session:ended', {reason: 'deleted'}),
    cut: sockets.cut,
  };
}

describe.each([
  ['Socket.IO', realServer],
  ['the EventEmitter stand-in', standIn],
])('the socket contract, on %s', (_, setUp) => {
  async function connect({sockets}, token) {
    const log = [];
    const link = sockets.open(token, {
      onOpen: () => log.push('open'),
      onHeartbeat() {},
      onEvent: (event, {reason}) =>
        log.push(reason ? `${event} ${reason}` : event),
      onClose: refusal => log.push(refusal ? `close ${refusal}` : 'close'),
    });
    const hears = (...lines) =>
      until(() => expect([...log].sort()).toEqual(lines.sort()));
    await until(() => expect(log).not.toEqual([]));
    return {link, hears};
  }

  test('an unknown token is refused', async () => {
    const {link, hears} = await connect(setUp(), 'unknown');
    await hears('close unauthorized');
    expect(await link.emit('resort:watch', {resortId: 'practice'})).toBeNull();
  });

  test('a user hears their session and status, and a guest only status', async () => {
    const side = setUp();
    const ana = await side.admit();
    const user = await connect(side, ana.token);
    const guest = await connect(side, null);
    await side.closeLift();
    await user.hears('open', 'session:ready', 'status:changed');
    await side.erase(ana);
    await user.hears(
      'open',
      'session:ready',
      'status:changed',
      'session:ended deleted',
      'close',
    );
    await guest.hears('open', 'status:changed');
  });

  test('events are acknowledged, and a malformed one is refused', async () => {
    const side = setUp();
    const {link} = await connect(side, (await side.admit()).token);
    expect(
      await link.emit('resort:watch', {resortId: 'practice'}),
    ).toMatchObject({ok: true});
    expect(await link.emit('position:update', {lat: 91})).toMatchObject({
      ok: false,
      error: {code: 'invalid_input'},
    });
  });

  test('a cut is reported once, and not to a link that was closed', async () => {
    const side = setUp();
    const [kept, closed] = [
      await connect(side, null),
      await connect(side, null),
    ];
    closed.link.close();
    await side.cut();
    await kept.hears('open', 'close');
    await closed.hears('open');
  });
});

test('an item that this release does not understand is left out of its list', () => {
  const known = {
    targetType: 'lift',
    targetId: 'w1',
    status: 'closed',
    updatedAt: '2027-01-06T08:00:00.000Z',
    lapsesAt: null,
  };
  const entries = [{...known, status: 'on_hold'}, known, null];
  const board = {resortId: 'laax', updatedAt: null, entries};
  expect(parseKnown(v.array(StatusEntry), entries).output).toEqual([known]);
  expect(parseKnown(ResortStatus, board).output.entries).toEqual([known]);
  for (const broken of [{...board, resortId: 7}, '<html>', null])
    expect(parseKnown(ResortStatus, broken).success).toBe(false);
});
