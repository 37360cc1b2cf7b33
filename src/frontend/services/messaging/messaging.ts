// Hands a call, a text or a share to the phone's own apps. None of them can say
// that it arrived.
import {sendSMSAsync} from 'expo-sms';
import {Share} from 'react-native';
import {createLinks} from '../links';
import {smsUrl} from './smsUrl';
import type {Messaging} from './types';

export function createMessaging(): Messaging {
  return {
    isDesk: false,
    // The composer rejects where there is no default SMS app, while a link may still find one.
    compose: (number, text) =>
      sendSMSAsync(number, text).then(
        () => true,
        () => createLinks().open(smsUrl(number, text)),
      ),
    share: message =>
      Share.share({message}).then(
        () => 'opened',
        () => 'failed',
      ),
  };
}
