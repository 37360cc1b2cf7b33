import {once} from 'node:events';
import {connect, createServer} from 'node:net';

/** A line on loopback to the test database, with the faults of a real one. */
export async function openDatabaseLine(databaseUrl) {
  const {hostname, port} = new URL(databaseUrl);
  const connections = new Set();
  const faults = {isDown: false, diesAtBegin: false, isListenSwallowed: false};

  const front = createServer(client => {
    client.on('error', () => {});
    if (faults.isDown) return client.destroy();
    const database = connect(Number(port || 5432), hostname);
    const connection = {client, isListener: false, isSilent: false};
    connections.add(connection);
    for (const [side, other] of [
      [client, database],
      [database, client],
    ]) {
      side.setNoDelay(true).on('error', () => {});
      side.on('close', () => other.destroy());
    }
    client.on('close', () => connections.delete(connection));
    client.on('data', bytes => {
      if (faults.diesAtBegin && bytes.includes('begin'))
        return client.destroy();
      if (bytes.includes('listen ')) {
        connection.isListener = true;
        connection.isSilent = faults.isListenSwallowed;
      }
      if (!connection.isSilent) database.write(bytes);
    });
    database.on('data', bytes => connection.isSilent || client.write(bytes));
  });
  await once(front.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${front.address().port}`;
  const cutAll = () => connections.forEach(({client}) => client.destroy());

  return {
    url: url.href,
    faults,
    cutAll,
    /** The listening connection stays open, but nothing passes. */
    silenceListener() {
      for (const each of connections) each.isSilent ||= each.isListener;
    },
    close() {
      front.close();
      cutAll();
    },
  };
}
