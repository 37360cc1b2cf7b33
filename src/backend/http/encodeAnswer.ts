import {hash} from 'node:crypto';
import {promisify} from 'node:util';
import {gzip} from 'node:zlib';
import type {FastifyReply} from 'fastify';
import {LRUCache} from 'lru-cache';
import Negotiator from 'negotiator';

const compress = promisify(gzip);

/** Below this, compressing saves less than it costs. */
const SMALL_BYTES = 1024;
const KEPT_ANSWERS = 200;

interface Encoded {
  json: Buffer;
  gzipped?: Promise<Buffer>;
}

/** Makes the JSON of large answers, compressed if the client takes that, and once for a whole crowd. */
export class AnswerEncoder {
  private readonly kept = new LRUCache<string, Encoded>({
    max: KEPT_ANSWERS,
    ttl: 10_000,
    ttlAutopurge: true,
  });

  async encode(
    reply: FastifyReply,
    answer: unknown,
    sharedBy?: string,
  ): Promise<Buffer> {
    const key = sharedBy && hash('sha256', sharedBy);
    let encoded = key ? this.kept.get(key) : undefined;
    if (!encoded) {
      encoded = {json: Buffer.from(JSON.stringify(answer))};
      if (key) this.kept.set(key, encoded);
    }
    reply.type('application/json; charset=utf-8');
    if (encoded.json.length < SMALL_BYTES) return encoded.json;
    const takesGzip = new Negotiator(reply.request).encoding(['gzip']);
    if (!takesGzip) return encoded.json;
    reply.header('content-encoding', 'gzip').header('vary', 'accept-encoding');
    return (encoded.gzipped ??= compress(encoded.json, {level: 3}));
  }
}
