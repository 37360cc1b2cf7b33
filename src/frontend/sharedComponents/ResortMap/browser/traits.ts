import type {SurfaceTraits} from '../types';

export const SURFACE_TRAITS: SurfaceTraits = {tiltDeg: 48, hasRelief: true};
