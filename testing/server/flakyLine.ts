import {once} from 'node:events';
import {connect, createServer} from 'node:net';

/**
 * A line between clients and a server on loopback that a test can cut.
 * `refuse` drops connections, `hang` keeps them waiting, and `lose_replies`
 * lets requests through but drops the connection as the reply begins.
 */
export async function openFlakyLine(serverPort) {
  const open = new Set();
  let fault = null;

  function track(socket) {
    open.add(socket);
    socket.setNoDelay(true);
    socket.on('error', () => {}).on('close', () => open.delete(socket));
    return socket;
  }

  const front = createServer(client => {
    track(client);
    if (fault === 'refuse') return client.destroy();
    if (fault === 'hang') return client.resume();
    const server = track(connect(serverPort(), '127.0.0.1'));
    client.on('close', () => server.destroy()).pipe(server);
    server.on('error', () => client.destroy());
    if (fault === 'lose_replies') server.once('data', () => client.destroy());
    else server.pipe(client);
  });
  await once(front.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${front.address().port}`,
    setFault(next) {
      if (fault === null && next === null) return;
      fault = next;
      for (const socket of open) socket.destroy();
    },
  };
}
