// Local notifications, for guidance and friends' alerts. No push service is
// involved.
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {Notifier} from './types';

const isGranted = ({authorizationStatus}: NotificationSettings): boolean =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

/** On Android, Notifee reads its texts as HTML. */
function literal(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/[&<>]/g, sign => `&#${sign.charCodeAt(0)};`)
    : text;
}

export function createNotifier(): Notifier {
  // Notifee warns unless something handles events that arrive in the background.
  notifee.onBackgroundEvent(async () => undefined);
  let queue = Promise.resolve();
  /** Keeps calls in order, so that a dismissal never overtakes what it is to take down. */
  function inTurn(work: () => Promise<unknown>): Promise<void> {
    queue = queue.then(work).then(
      () => undefined,
      () => undefined,
    );
    return queue;
  }

  return {
    registerDevice: () =>
      notifee.requestPermission().then(isGranted, () => false),
    isAllowed: () =>
      notifee.getNotificationSettings().then(isGranted, () => false),
    notify: (title, body, slot) =>
      inTurn(async () => {
        const channelId = await notifee.createChannel({
          id: 'alerts',
          name: 'Ski Guide',
          importance: AndroidImportance.HIGH,
          sound: 'default',
        });
        const text = literal(body);
        await notifee.displayNotification({
          ...(slot && {id: slot}),
          title: literal(title),
          body: text,
          android: {
            channelId,
            // expo-location's config plugin writes this drawable.
            smallIcon: 'location_foreground_service_icon',
            pressAction: {id: 'default'},
            // Notifee rejects this style with no text.
            ...(text && {style: {type: AndroidStyle.BIGTEXT, text}}),
          },
          ios: {sound: 'default', interruptionLevel: 'timeSensitive'},
        });
      }),
    dismiss: slot =>
      inTurn(() =>
        slot
          ? notifee.cancelNotification(slot)
          : notifee.cancelAllNotifications(),
      ),
  };
}
