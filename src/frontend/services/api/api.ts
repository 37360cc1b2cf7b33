// The typed client for the server's endpoints. Every failure, from no signal to
// a refusal, comes out as an ApiFailure.
import axios, {type AxiosRequestConfig, type AxiosResponse} from 'axios';
import * as v from 'valibot';
import {
  fillPath,
  SERVER_TIME_HEADER,
  type Answer,
  type CallInput,
  type Endpoint,
} from '../../../shared/contracts/endpoint';
import {
  ENDPOINTS,
  type EndpointName,
  type Endpoints,
} from '../../../shared/contracts/endpoints';
import {ApiError} from '../../../shared/contracts/errors';
import type {Resort} from '../../../shared/contracts/resorts';
import {MAX_PACKAGE_BYTES} from '../../../shared/package/container';
import {ApiFailure} from './ApiFailure';
import {parseKnown} from './parseKnown';

const CALL_TIMEOUT_MS = 10_000;
const DOWNLOAD_TIMEOUT_MS = 120_000;

export interface Api {
  /** Rejects with an `ApiFailure`. */
  call<Name extends EndpointName>(
    name: Name,
    input: CallInput<Endpoints[Name]>,
    token?: string | null,
  ): Promise<Answer<Endpoints[Name]>>;
  downloadPackage(
    resort: Resort,
    onBytes: (received: number) => void,
    signal?: AbortSignal,
  ): Promise<Uint8Array<ArrayBuffer>>;
  /** Tells the one listener the server's time at each answer. */
  onServerTime(listener: (serverTime: string) => void): void;
}

interface CallParts {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

export function createApi(serverUrl: string): Api {
  const http = axios.create({baseURL: serverUrl, validateStatus: null});
  let tellTime: ((serverTime: string) => void) | undefined;

  async function send(request: AxiosRequestConfig): Promise<AxiosResponse> {
    const response = await http.request(request).catch(() => {
      throw new ApiFailure();
    });
    if (response.status < 300) return response;
    // A proxy's or a hotel network's error page is no refusal from our server.
    const refusal = v.safeParse(ApiError, response.data);
    throw new ApiFailure(refusal.success ? refusal.output : undefined);
  }

  return {
    async call(name, input, token) {
      const endpoint: Endpoint = ENDPOINTS[name];
      const {params, query, body} = input as CallParts;
      const response = await send({
        method: endpoint.method,
        url: fillPath(endpoint.path, params),
        params: query,
        data: body,
        headers: {
          Authorization: token ? `Bearer ${token}` : false,
          'Content-Type': body === undefined ? false : 'application/json',
        },
        timeout: CALL_TIMEOUT_MS,
      });
      const answer = parseKnown(endpoint.answer ?? v.unknown(), response.data);
      const serverTime: unknown = response.headers[SERVER_TIME_HEADER];
      if (!answer.success || typeof serverTime !== 'string')
        throw new ApiFailure();
      tellTime?.(serverTime);
      return answer.output as Answer<Endpoints[typeof name]>;
    },
    async downloadPackage(
      {id, packageVersion, package: file},
      onBytes,
      signal,
    ) {
      const response = await send({
        url: fillPath(ENDPOINTS.getPackage.path, {id}),
        params: {v: packageVersion, sha256: file?.sha256},
        responseType: 'arraybuffer',
        maxContentLength: MAX_PACKAGE_BYTES,
        timeout: DOWNLOAD_TIMEOUT_MS,
        onDownloadProgress: ({loaded}) => onBytes(loaded),
        signal,
      });
      // A Wi-Fi network's login page answers in the server's place.
      if (/html/.test(String(response.headers['content-type'])))
        throw new ApiFailure();
      return new Uint8Array(response.data as ArrayBuffer);
    },
    onServerTime: listener => void (tellTime = listener),
  };
}
