import type * as v from 'valibot';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** `:name` stands for a member of `params`. */
  path: string;
  summary: string;
  /** `optional` serves guests too, but still refuses a token that is not valid. */
  auth: 'none' | 'optional' | 'user' | 'operator';
  params?: v.GenericSchema;
  query?: v.GenericSchema;
  body?: v.GenericSchema;
  /** For the few bodies that outgrow the usual limit. */
  maxBodyBytes?: number;
  status: 200 | 201 | 204;
  /** Absent with status 204, and where the answer is a file. */
  answer?: v.GenericSchema;
}

type Part = 'params' | 'query' | 'body';

/** What a caller passes: those of `params`, `query` and `body` that the endpoint has. */
export type CallInput<E extends Endpoint> = {
  [P in keyof E & Part]: v.InferInput<Extract<E[P], v.GenericSchema>>;
};

/** The same parts once validated, as a handler gets them. */
export type CheckedInput<E extends Endpoint> = {
  [P in keyof E & Part]: v.InferOutput<Extract<E[P], v.GenericSchema>>;
};

export type Answer<E extends Endpoint> = E extends {
  answer: infer Schema extends v.GenericSchema;
}
  ? v.InferOutput<Schema>
  : void;

/** Every answer carries the server's time in this header; see `clockOffsetMs`. */
export const SERVER_TIME_HEADER = 'x-server-time';

export function fillPath(
  path: string,
  params: Readonly<Record<string, string>> = {},
): string {
  return path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
}
