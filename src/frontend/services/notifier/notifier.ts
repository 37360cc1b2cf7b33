import notifee, {
  AndroidImportance,
  AuthorizationStatus,
} from '@notifee/react-native';
import type {Notifier} from './types';

export function createNotifier(): Notifier {
  // Notifee warns unless something handles events that arrive in the background.
  notifee.onBackgroundEvent(async () => undefined);
  return {
    async registerDevice() {
      const {authorizationStatus} = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    async notify(title, body, slot) {
      const channelId = await notifee.createChannel({
        id: 'alerts',
        name: 'Ski Guide',
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        ...(slot && {id: slot}),
        title,
        body,
        android: {channelId, pressAction: {id: 'default'}},
        ios: {sound: 'default'},
      });
    },
    dismiss: slot =>
      slot
        ? notifee.cancelNotification(slot)
        : notifee.cancelAllNotifications(),
  };
}
