import {strFromU8} from 'fflate';
import type {ResortPackage} from '../../../../shared/resort/model';
import type {Camera} from '../../../../shared/scene/camera';
import {
  messageCodec,
  scriptFor,
  type FromPage,
  type MessageCodec,
  type PageState,
  type ToPage,
} from './bridge';

interface Setup {
  pkg: ResortPackage;
  packageBytes: Uint8Array;
  camera: Camera;
  runScript: (script: string) => void;
  onMessage: (message: FromPage) => void;
}

/**
 * The app's end of the bridge. It sends the package once to each page that
 * starts, then only what has changed, and holds all back while the map sleeps.
 */
export class PageLink {
  private readonly codec: MessageCodec<ToPage, FromPage>;
  private wanted: Partial<PageState> = {};
  /** What the page has. Null while there is no page, and `unopened` until it has the package. */
  private sent: Partial<PageState> | 'unopened' | null = null;
  /** Where the camera is, or is going. */
  private camera: Camera;
  private isMoveOwed = false;

  constructor(private readonly setup: Setup) {
    this.codec = messageCodec(setup.pkg);
    this.camera = setup.camera;
  }

  show(changes: Partial<PageState>): void {
    this.wanted = {...this.wanted, ...changes};
    this.catchUp();
  }

  moveTo(camera: Camera, durationMs: number): void {
    this.camera = camera;
    this.isMoveOwed = true;
    this.catchUp(durationMs);
  }

  receive(text: string): void {
    const message = this.codec.decode(text);
    if (message.type === 'started') {
      this.sent = 'unopened';
      this.catchUp();
    } else if (
      message.type === 'camera' &&
      message.isAtRest &&
      !this.isMoveOwed
    ) {
      this.camera = message.camera;
    }
    this.setup.onMessage(message);
  }

  /** The page's process has ended. */
  lose(): void {
    this.sent = null;
  }

  private catchUp(durationMs = 0): void {
    const {wanted, camera} = this;
    if (this.sent === null) return;
    if (this.sent === 'unopened') {
      if (!wanted.isAwake) return;
      const packageBase64 = btoa(strFromU8(this.setup.packageBytes, true));
      this.send({type: 'open', packageBase64, camera});
      this.sent = {};
    }

    const changes = changesFrom(
      this.sent,
      wanted.isAwake ? wanted : asleep(this.sent, wanted),
    );
    this.sent = {...this.sent, ...changes};
    if (Object.keys(changes).length > 0) this.send({type: 'show', changes});
    if (!this.isMoveOwed || !wanted.isAwake) return;
    this.isMoveOwed = false;
    this.send({type: 'move', camera, durationMs});
  }

  private send(message: ToPage): void {
    this.setup.runScript(scriptFor(this.codec.encode(message)));
  }
}

function changesFrom(
  sent: Partial<PageState>,
  wanted: Partial<PageState>,
): Partial<PageState> {
  return Object.fromEntries(
    Object.entries(wanted).filter(
      ([name, value]) => sent[name as keyof PageState] !== value,
    ),
  );
}

/** A sleeping map keeps what it has, except a pin that has gone: its owner may have been erased. */
function asleep(
  {pins = []}: Partial<PageState>,
  wanted: Partial<PageState>,
): Partial<PageState> {
  const kept = pins.filter(({id}) => wanted.pins?.some(pin => pin.id === id));
  return {isAwake: false, ...(kept.length < pins.length && {pins: kept})};
}
