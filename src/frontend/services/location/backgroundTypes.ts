import type {Fix} from '../../../shared/geo/types';

/** Fixes for guidance and an SOS, which go on while the app is off screen. */
export interface BackgroundLocation {
  /** False in a browser, which has fixes only while the page is shown. */
  worksWhenLocked: boolean;
  /** Sets the one handler. The system keeps the app awake until it resolves. */
  handle(handler: (fixes: Fix[]) => Promise<void>): void;
  /** Rejects without permission, and on Android unless the app is on screen. Android shows the words meanwhile. */
  start(notice: {title: string; body: string}): Promise<void>;
  stop(): Promise<void>;
  /** Whether "Always" would help and is not granted, and the system would still ask. */
  canAskAlways(): Promise<boolean>;
  askAlways(): Promise<void>;
}
