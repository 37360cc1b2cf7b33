import {once} from 'node:events';
import {createServer, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';

type Reply = (response: ServerResponse) => void;

interface Holdings {
  /** The answer to an Overpass query. */
  answer(query: string): unknown;
  /** A gzipped tile by its name, if the server has it. */
  tile(name: string): Buffer | undefined;
}

export const reply =
  (status: number, body: string | Buffer = '', headers = {}): Reply =>
  response =>
    response.writeHead(status, headers).end(body);

/** Promises the whole body, sends half and hangs up. */
export const cutOff =
  (body: string | Buffer): Reply =>
  response => {
    response.writeHead(200, {'Content-Length': Buffer.byteLength(body)});
    response.write(body.slice(0, body.length / 2), () => response.destroy());
  };

/** A loopback stand-in for an Overpass server and a tile host. Queued faults are replayed first. */
export async function startMapServer(holdings: Holdings) {
  const faults = {osm: [] as Reply[], tile: [] as Reply[]};
  const seen = {queries: [] as string[], tiles: [] as string[], mostAtOnce: 0};
  let open = 0;

  const server = createServer(async (request, response) => {
    seen.mostAtOnce = Math.max(seen.mostAtOnce, ++open);
    response.on('close', () => open--);
    const tile = /^\/tiles\/(\w{3})\/(\1\w{4})\.hgt\.gz$/.exec(
      request.url!,
    )?.[2];
    const query = new URLSearchParams(await text(request)).get('data');
    let send = reply(404);
    if (!request.headers['user-agent']?.startsWith('ski-guide/')) {
      send = reply(406);
    } else if (tile) {
      seen.tiles.push(tile);
      const packed = holdings.tile(tile);
      send = faults.tile.shift() ?? (packed ? reply(200, packed) : send);
    } else if (query && request.url === '/api/interpreter') {
      seen.queries.push(query);
      send =
        faults.osm.shift() ??
        reply(200, JSON.stringify(holdings.answer(query)));
    }
    send(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    osmUrl: `${origin}/api/interpreter`,
    terrainTemplate: `${origin}/tiles/{lat}/{tile}.hgt.gz`,
    faults,
    seen,
    async close() {
      server.closeAllConnections();
      await new Promise(done => server.close(done));
    },
  };
}
