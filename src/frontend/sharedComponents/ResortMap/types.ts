import type {ReactElement, Ref} from 'react';
import type {Fix, LatLng} from '../../../shared/geo/types';
import type {ResortPackage} from '../../../shared/resort/model';
import type {SceneChoices} from '../../../shared/scene/buildScene';
import type {Camera, Viewport} from '../../../shared/scene/camera';
import type {MapFeature, Scene} from '../../../shared/scene/types';
import type {PinLook} from '../../images/symbolName';

/** Something of the user's or the community's, shown over the resort. */
export interface MapPin extends LatLng {
  /** Its kind and id, such as `friend:<userId>`, by which the Map's `show` parameter finds it. */
  id: string;
  look: PinLook;
  /** For screen readers. */
  name: string;
  /** Written under the pin. */
  label?: string;
  /** For one pin that stands for several. */
  memberIds?: readonly string[];
  /** The sheet that a tap opens on the Map tab. */
  renderSheet?: (onClose: () => void) => ReactElement;
}

export interface Skier {
  fix: Fix;
  symbol: 'skier' | 'skier_old';
  headingDeg: number | null;
  name: string;
  /** Written under a pretend dot. */
  tag: string | null;
}

/** What the user and the server have settled about the scene. It is plain data. */
export type MapChoices = Omit<SceneChoices, 'formatHeight'>;

export type FollowMode = 'position' | 'heading';

export interface SurfaceHandle {
  /** Jumps when `durationMs` is 0. */
  moveTo(camera: Camera, durationMs: number): void;
}

/** What a renderer is given. It draws, reports touches and camera moves, and decides nothing. */
export interface SurfaceProps {
  ref: Ref<SurfaceHandle>;
  name: string;
  pkg: ResortPackage;
  choices: MapChoices;
  overlay: Scene;
  pins: readonly MapPin[];
  initialCamera: Camera;
  viewport: Viewport;
  /** False while another screen is in front. */
  isAwake: boolean;
  onCameraChange: (camera: Camera, isAtRest: boolean) => void;
  onGesture: () => void;
  onTap: (at: LatLng, feature: MapFeature | null) => void;
  onLongPress: (at: LatLng) => void;
  onPinPress: (pin: MapPin) => void;
}

export interface SurfaceTraits {
  /** The pitch of the 3D view. */
  tiltDeg: number;
  /** Whether heights move things on the screen. */
  hasRelief: boolean;
}
