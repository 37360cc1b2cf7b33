// The relief build draws its map in a web view. These are the messages between
// the app (PageLink) and the page in it (ReliefPage).
import type {LatLng} from '../../../../shared/geo/types';
import type {ResortPackage} from '../../../../shared/resort/model';
import type {Camera} from '../../../../shared/scene/camera';
import type {MapFeature} from '../../../../shared/scene/types';
import type {MapPin, Skier, SurfaceProps} from '../types';

/** All that the page shows, besides the package. */
export interface PageState extends Pick<
  SurfaceProps,
  'name' | 'choices' | 'overlay' | 'pins' | 'viewport' | 'isAwake'
> {
  language: {locale: string; messages: Record<string, string>};
  skier: Skier | null;
}

export type ToPage =
  | {type: 'open'; packageBase64: string; camera: Camera}
  | {type: 'show'; changes: Partial<PageState>}
  | {type: 'move'; camera: Camera; durationMs: number};

export type FromPage =
  | {type: 'started' | 'noGraphics' | 'gesture'}
  | {type: 'camera'; camera: Camera; isAtRest: boolean}
  | {type: 'tap'; at: LatLng; feature: MapFeature | null}
  | {type: 'longPress'; at: LatLng}
  | {type: 'pinPress'; pin: MapPin};

/** What the page offers to the scripts that the app runs in it. */
export interface PageGlobals {
  startMap(): void;
  receiveMessage(text: string): void;
}

export const START_SCRIPT = 'window.startMap()';

/** The message is one string literal, so that nothing in it can run. */
export const scriptFor = (text: string): string =>
  `window.receiveMessage(${JSON.stringify(text)});true`;

export interface MessageCodec<Sent, Received> {
  encode(message: Sent): string;
  decode(text: string): Received;
}

/** JSON in which a slope, lift, place or landmark is only its number, since both sides hold the package. */
export function messageCodec<Sent, Received>(
  pkg: ResortPackage | null,
): MessageCodec<Sent, Received> {
  const members: object[] = pkg
    ? [...pkg.slopes, ...pkg.lifts, ...pkg.pois, ...pkg.landmarks]
    : [];
  const numbers = new Map<unknown, number>(
    members.map((member, i) => [member, i]),
  );
  return {
    encode: message =>
      JSON.stringify(message, (_, value: unknown) =>
        numbers.has(value) ? {member: numbers.get(value)} : value,
      ),
    decode: text =>
      JSON.parse(text, (_, value: {member?: unknown} | null) =>
        typeof value?.member === 'number' ? members[value.member] : value,
      ) as Received,
  };
}
