import {waitFor} from '@testing-library/react-native';
import {device} from './device';

/** Waits for something that no screen shows. */
export const until = check => waitFor(check, {interval: 10});

export const untilConnected = ({account}) =>
  until(() => expect(account.realtime.store.getState().isConnected).toBe(true));

/** Everything on the device and in the query cache, as one text to search. */
export function phoneDump({stores, queryClient}) {
  return JSON.stringify({
    storage: [...device.storage],
    secrets: [...device.secrets],
    files: [...device.files].map(([uri, bytes]) => [
      uri,
      Buffer.from(bytes).toString('latin1'),
    ]),
    stores: stores.contents(),
    queries: queryClient.getQueriesData({}),
  });
}
