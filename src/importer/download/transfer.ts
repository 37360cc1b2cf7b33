import {setTimeout as sleep} from 'node:timers/promises';
import axios, {isAxiosError, type AxiosResponse} from 'axios';
import pRetry from 'p-retry';
import {version} from '../../../package.json';
import {QUERY_TIMEOUT_S} from './query';

/** Overpass servers refuse a library's default agent with 406. */
const USER_AGENT = `ski-guide/${version} (ski area map importer)`;

/** Seconds before each new attempt. */
const BACKOFF_S = [5, 20, 60];
const RATE_LIMIT_WAIT_S = {least: 30, most: 600};

/** Longer than an Overpass query may run before its first byte. */
const SILENCE_MS = (QUERY_TIMEOUT_S + 60) * 1000;

/** These mean a wrong address far more often than a passing fault. */
const UNREACHABLE =
  /^(ECONNREFUSED|ENOTFOUND|EPROTO|ERR_FR_|ERR_TLS_)|CERT|VERIFY/;

/** The server gave no usable answer. */
export class TransferError extends Error {
  constructor(
    message: string,
    /** Null when asking again would not help. */
    readonly retry: {afterS: number} | null = {afterS: 0},
  ) {
    super(message);
  }
}

/** How a transfer tells of its progress, and how it keeps time. */
export interface TransferWatch {
  onBytes(received: number, total: number | undefined): void;
  onRetry(cause: string, waitS: number): void;
  wait?: (ms: number) => Promise<void>;
  silenceMs?: number;
}

interface Request<T> {
  url: string;
  /** Makes the request a POST. */
  form?: Record<string, string>;
  maxBytes: number;
  /** Throws a TransferError if the answer is not whole, so that it is asked for again. */
  read(body: Buffer): T;
}

/** Fetches and reads one answer, waiting out passing faults. */
export function transfer<T>(
  request: Request<T>,
  watch: TransferWatch,
): Promise<T> {
  return pRetry(async () => request.read(await fetchBody(request, watch)), {
    retries: BACKOFF_S.length,
    minTimeout: 0,
    shouldRetry: async ({error, retriesConsumed}) => {
      if (!(error instanceof TransferError) || !error.retry) return false;
      const waitS = Math.max(
        error.retry.afterS,
        BACKOFF_S[retriesConsumed] ?? 0,
      );
      watch.onRetry(error.message, waitS);
      await (watch.wait ?? sleep)(waitS * 1000);
      return true;
    },
  });
}

async function fetchBody(
  {url, form, maxBytes}: Request<unknown>,
  watch: TransferWatch,
): Promise<Buffer> {
  // Messages name only the host, because a paid server's address holds its key.
  const {host} = new URL(url);
  const response = await axios
    .request<Buffer>({
      url,
      method: form ? 'POST' : 'GET',
      data: form && new URLSearchParams(form),
      headers: {'User-Agent': USER_AGENT},
      responseType: 'arraybuffer',
      maxContentLength: maxBytes,
      // A redirect would turn the POST into a GET and lose the query.
      maxRedirects: form ? 0 : 5,
      timeout: watch.silenceMs ?? SILENCE_MS,
      validateStatus: null,
      onDownloadProgress: ({loaded, total}) => watch.onBytes(loaded, total),
    })
    .catch((error: unknown) => {
      throw isAxiosError(error) ? brokenTransfer(host, error, maxBytes) : error;
    });
  if (response.status !== 200) throw refusal(host, response);
  return response.data;
}

function brokenTransfer(
  host: string,
  {code = '', message}: {code?: string; message: string},
  maxBytes: number,
): TransferError {
  if (message.includes('maxContentLength')) {
    const limit = `${Math.round(maxBytes / 2 ** 20)} MB`;
    return new TransferError(
      `${host} sent more than the limit of ${limit}`,
      null,
    );
  }
  return UNREACHABLE.test(code)
    ? new TransferError(`${host} cannot be reached (${code})`, null)
    : new TransferError(`the transfer from ${host} broke off (${message})`);
}

function refusal(
  host: string,
  {status, headers}: AxiosResponse,
): TransferError {
  if (status === 429) {
    const {least, most} = RATE_LIMIT_WAIT_S;
    const askedS = Number(headers['retry-after']) || 0;
    return new TransferError(`${host} limits the rate of requests (HTTP 429)`, {
      afterS: Math.min(most, Math.max(least, askedS)),
    });
  }
  if (status >= 500) {
    return new TransferError(
      `${host} is overloaded or failing (HTTP ${status})`,
    );
  }
  const advice =
    status >= 300 && status < 400
      ? 'Give the address that it redirects to'
      : 'Check the address';
  return new TransferError(`${host} answered HTTP ${status}. ${advice}`, null);
}
