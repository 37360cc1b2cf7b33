import type {ErrorCode} from '../../../shared/contracts/errors';
import type {
  Acknowledgement,
  AlreadyKnown,
  ClientEvent,
  ClientPayload,
  ServerEvent,
} from '../../../shared/contracts/events';

export interface LinkListener {
  onOpen(): void;
  /** The server's sign of life, about every 25 s. */
  onHeartbeat(): void;
  /** The payload has not been checked yet. */
  onEvent(event: ServerEvent, payload: unknown): void;
  /** Called once, with the server's reason if it refused. Nothing is heard after it. */
  onClose(refusal?: ErrorCode): void;
}

/** One connection, which never reopens by itself. */
export interface Link {
  /** Resolves to null when no reply comes. Nothing is held back for later. */
  emit<Event extends ClientEvent>(
    event: Event,
    payload: ClientPayload<Event>,
  ): Promise<Acknowledgement | null>;
  /** Ends it without calling `onClose`. */
  close(): void;
}

export interface Sockets {
  /** Without a token, the link carries only the status of slopes and lifts. */
  open(
    token: string | null,
    listener: LinkListener,
    known?: AlreadyKnown,
  ): Link;
}
