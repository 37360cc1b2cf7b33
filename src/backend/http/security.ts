import type {IncomingMessage} from 'node:http';
import helmet from '@fastify/helmet';
import type {FastifyInstance} from 'fastify';
import type {Settings} from '../settings';

/** Safari does not count a socket as 'self', so the page's own host is named. */
function ownSocket({headers: {host = ''}}: IncomingMessage): string {
  return /^[\w.-]+(:\d+)?$/.test(host)
    ? `ws://${host} wss://${host}`
    : "'self'";
}

/** The browser app may load from and talk to this server, and no other host. */
export async function addSecurityHeaders(
  app: FastifyInstance,
  {isProduction}: Settings,
): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // MapLibre runs a worker and makes its images in memory.
        workerSrc: ["'self'", 'blob:'],
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:', ownSocket],
        fontSrc: ["'self'", 'data:'],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: isProduction,
    xFrameOptions: {action: 'deny'},
  });
}
