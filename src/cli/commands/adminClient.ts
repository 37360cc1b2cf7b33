import axios from 'axios';
import * as v from 'valibot';
import {
  readOperatorToken,
  readServerAddress,
} from '../../backend/operatorAccess';
import {
  ADMIN_ENDPOINTS,
  type AdminEndpoints,
} from '../../shared/contracts/admin';
import {
  fillPath,
  type Answer,
  type CallInput,
} from '../../shared/contracts/endpoint';
import {ApiError} from '../../shared/contracts/errors';

const TIMEOUT_MS = 30_000;
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

export type AdminClient = <Name extends keyof AdminEndpoints>(
  name: Name,
  input: CallInput<AdminEndpoints[Name]>,
) => Promise<Answer<AdminEndpoints[Name]>>;

interface AnyInput {
  params?: Record<string, string>;
  query?: object;
  body?: object;
}

/** Talks to the named server, or else to the one that is running on this data folder. */
export async function connectAdmin(
  dataFolder: string,
  server?: string,
): Promise<AdminClient> {
  const baseURL = server ?? (await readServerAddress(dataFolder));
  if (!baseURL) {
    throw new Error(
      `No server is running on ${dataFolder}. Start "serve", or name one with --server.`,
    );
  }
  const token =
    process.env.SKI_GUIDE_OPERATOR_TOKEN?.trim() ||
    (await readOperatorToken(dataFolder));
  if (!token) {
    throw new Error(
      `${dataFolder} holds no operator token. Set SKI_GUIDE_OPERATOR_TOKEN to the server's.`,
    );
  }
  const http = axios.create({
    baseURL,
    headers: {authorization: `Bearer ${token}`},
    timeout: TIMEOUT_MS,
    maxRedirects: 0,
    validateStatus: null,
    ...(LOOPBACK.includes(new URL(baseURL).hostname) && {proxy: false}),
  });

  return async (name, input) => {
    const {method, path, status, answer} = ADMIN_ENDPOINTS[name];
    const {params, query, body} = input as AnyInput;
    const response = await http
      .request({method, url: fillPath(path, params), params: query, data: body})
      .catch((error: NodeJS.ErrnoException) => {
        throw new Error(`${baseURL} does not answer (${error.code}).`);
      });
    if (response.status === status && v.is(answer, response.data)) {
      return response.data as Answer<AdminEndpoints[typeof name]>;
    }
    throw new Error(
      v.is(ApiError, response.data)
        ? response.data.message
        : `${baseURL} is not a Ski Guide server: it answered with status ${response.status}.`,
    );
  };
}
