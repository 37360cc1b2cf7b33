import {createBackgroundLocation} from './location/backgroundLocation';
import type {BackgroundLocation} from './location/backgroundTypes';
import {createMessaging} from './messaging/messaging';
import type {Messaging} from './messaging/types';
import type {Voice} from './voice/types';
import {createVoice} from './voice/voice';

export interface GuidanceServices {
  backgroundLocation: BackgroundLocation;
  voice: Voice;
  messaging: Messaging;
}

export function createGuidanceServices(): GuidanceServices {
  return {
    backgroundLocation: createBackgroundLocation(),
    voice: createVoice(),
    messaging: createMessaging(),
  };
}
