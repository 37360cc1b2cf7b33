import {until, untilConnected} from './accounts';
import {reportNetwork} from './device';
import {openResort} from './launchApp';

/** The app with the practice area open, signed in and caught up. */
export async function openSignedIn(skier, options = {}) {
  const app = await openResort(options);
  app.account.begin(skier);
  await untilConnected(app);
  await Promise.all([
    app.social.friends.refresh(),
    app.social.reports.refresh(),
  ]);
  return app;
}

/** Moves the phone's clock, which keeps ticking. Undo it with `restorePhoneClock`. */
export function shiftPhoneClock(byMs: number) {
  const before = jest.isMockFunction(Date.now)
    ? Date.now.getMockImplementation()
    : Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => before() + byMs);
}

export async function loseSignal(server, {social, account}, how = 'refuse') {
  await server.stopAnswering(how);
  await until(() =>
    expect(account.realtime.store.getState().isConnected).toBe(false),
  );
  // This spares the wait before the app's next try.
  flickerNetwork();
  await until(() =>
    expect(social.reports.link.getState().isOffline).toBe(true),
  );
}

export async function regainSignal(server) {
  await server.resumeAnswering();
  flickerNetwork();
}

function flickerNetwork() {
  reportNetwork(false);
  reportNetwork(true);
}

export function restorePhoneClock() {
  jest.spyOn(Date, 'now').mockRestore();
}
