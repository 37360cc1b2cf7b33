export type Unsubscribe = () => void;

export interface AppConfig {
  serverUrl: string;
  appVersion: string;
  /** True in the browser and in development builds only. */
  allowsPretendPosition: boolean;
  /** The user's languages, the preferred one first. */
  locales: () => string[];
}

export interface KeyValueStorage {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
  /** Gives back the room that removed values took. */
  compact(): void;
  /** Encrypts anew and forgets the old key, so that no removed value can be recovered from the file. */
  changeKey(): void;
}

export type SecretName =
  | 'storageKey'
  | 'token'
  | 'erasureKey'
  | 'owedErasures'
  | 'departures'
  | 'recoveryCode';

export interface Secrets {
  get(name: SecretName): string | null;
  set(name: SecretName, value: string): void;
  remove(name: SecretName): Promise<void>;
  /** A browser's tabs share the secrets. This does the work while no other tab is doing such work. */
  exclusively(work: () => Promise<void>): Promise<void>;
}

export interface PackageFiles {
  /** Null when there is no such file. */
  read(name: string): Promise<Uint8Array<ArrayBuffer> | null>;
  write(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface Lifecycle {
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Called when the device regains a network, which may or may not reach the server. */
  onReconnect(listener: () => void): Unsubscribe;
  /** Gives Android's back button to the handler until unsubscribed. */
  takeBackButton(handler: () => void): Unsubscribe;
}

export interface Links {
  /** Resolves to false when nothing opened it or the user declined. */
  open(url: string): Promise<boolean>;
  /** Null where the app has no settings page to open. */
  openSettings: (() => void) | null;
}
