jest.mock('@notifee/react-native', () => {
  const {Platform} = require('react-native');
  const {pocket} = require('../pocket');
  const library = '@notifee/react-native/dist';
  const validate = require(
    `${library}/validators/validateNotification`,
  ).default;
  const validateChannel = require(
    `${library}/validators/validateAndroidChannel`,
  ).default;
  const getNotificationSettings = async () => ({
    authorizationStatus: pocket.notificationsAllowed ? 1 : 0,
  });
  // Android shows the texts as HTML.
  const rendered = text =>
    Platform.OS === 'android'
      ? text
          .replace(/<[^>]*>/g, '')
          .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
      : text;

  return {
    __esModule: true,
    ...require(`${library}/types/Notification`),
    ...require(`${library}/types/NotificationAndroid`),
    default: {
      onBackgroundEvent() {},
      getNotificationSettings,
      requestPermission() {
        pocket.notificationsAllowed = pocket.notificationAnswer;
        return getNotificationSettings();
      },
      createChannel: async channel => validateChannel(channel).id,
      async displayNotification(notification) {
        const {id, title, body} = validate(notification);
        if (!pocket.notificationsAllowed) return;
        const shown = {title: rendered(title), body: rendered(body)};
        pocket.notified.push(shown);
        pocket.tray.set(id, shown);
      },
      cancelNotification: async id => void pocket.tray.delete(id),
      cancelAllNotifications: jest.fn(async () => pocket.tray.clear()),
    },
  };
});
