import {sqlStateOf} from './database/sqlState';

/**
 * All that a log line can hold. No member has room for a position, token,
 * name, user id or client address, and errors enter only through `faultOf`.
 */
export interface LogEntry {
  /** A route's pattern, a socket event's name or a job's name. */
  source: string;
  status?: number;
  code?: string;
  ms?: number;
  count?: number;
  fault?: Fault;
}

interface Fault {
  type: string;
  code?: string;
  frames: string[];
}

export type Log = (entry: LogEntry) => void;

const MAX_FRAMES = 6;

/** An error without its message, which for a failed query holds the parameters. */
export function faultOf(error: unknown): Fault {
  if (!(error instanceof Error)) return {type: typeof error, frames: []};
  const stack = error.stack ?? '';
  const messageAt = stack.indexOf(error.message);
  const afterMessage =
    messageAt < 0 ? '' : stack.slice(messageAt + error.message.length);
  return {
    type: error.constructor.name,
    code: sqlStateOf(error) ?? (error as NodeJS.ErrnoException).code,
    frames: (afterMessage.match(/(?<=^ {4}at ).+$/gm) ?? []).slice(
      0,
      MAX_FRAMES,
    ),
  };
}

/** One JSON object per line. Unless `logsRequests`, requests appear only when the server is at fault. */
export function lineLog(
  write: (line: string) => void,
  logsRequests: boolean,
): Log {
  return entry => {
    if (!logsRequests && entry.status && !entry.fault) return;
    write(JSON.stringify({time: new Date().toISOString(), ...entry}));
  };
}
