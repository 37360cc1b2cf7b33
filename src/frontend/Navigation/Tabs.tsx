import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useRequests} from '../hooks/useFriends';
import {useSosAlerts} from '../hooks/useSosAlerts';
import {colours} from '../lib/theme';
import {FriendsScreen} from '../screens/Friends/FriendsScreen';
import {SkiMapScreen} from '../screens/Map/SkiMapScreen';
import {ProfileScreen} from '../screens/Profile/ProfileScreen';
import {ReportsScreen} from '../screens/Reports/ReportsScreen';
import {SkiRoomScreen} from '../screens/SkiRoom/SkiRoomScreen';
import {SheetScope} from '../sharedComponents/BehindSheets';
import {Icon, type IconName} from '../sharedComponents/Icon';
import {Txt} from '../sharedComponents/Txt';
import type {TabParams} from './params';
import {TABS_GO_BACK_TO} from './useLinking';

const names = defineMessages<keyof TabParams>({
  Map: {id: 'tabs.map', defaultMessage: 'Map'},
  Friends: {id: 'tabs.friends', defaultMessage: 'Friends'},
  Reports: {id: 'tabs.reports', defaultMessage: 'Reports'},
  SkiRoom: {id: 'tabs.skiRoom', defaultMessage: 'Ski room'},
  Profile: {id: 'tabs.profile', defaultMessage: 'Profile'},
});

const ICONS: Record<keyof TabParams, [active: IconName, idle: IconName]> = {
  Map: ['map', 'map-outline'],
  Friends: ['account-group', 'account-group-outline'],
  Reports: ['bullhorn', 'bullhorn-outline'],
  SkiRoom: ['home', 'home-outline'],
  Profile: ['account-circle', 'account-circle-outline'],
};

const BAR_HEIGHT = 64;

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  const {formatMessage} = useIntl();
  const requests = useRequests('incoming').length;
  const alerts = useSosAlerts().filter(({safeAt}) => !safeAt).length;
  const {bottom} = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  // A label may use its tab's padding too, as "Meldungen" must on a small phone.
  const labelStyle = {minWidth: width / Object.keys(names).length};
  return (
    <Tab.Navigator
      backBehavior={TABS_GO_BACK_TO}
      screenLayout={({children}) => <SheetScope>{children}</SheetScope>}
      screenOptions={({route: {name}}) => ({
        headerShown: false,
        title: formatMessage(names[name]),
        tabBarAccessibilityLabel: formatMessage(names[name]),
        tabBarActiveTintColor: colours.actionText,
        tabBarInactiveTintColor: colours.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {height: BAR_HEIGHT + bottom, paddingTop: 4},
        tabBarIcon: ({focused, color}) => (
          <Icon name={ICONS[name][focused ? 0 : 1]} size={28} colour={color} />
        ),
        tabBarLabel: ({focused, children}) => (
          <Txt
            centred
            variant="tinyLabel"
            tone={focused ? 'actionText' : 'muted'}
            maxFontSizeMultiplier={1}
            numberOfLines={1}
            style={labelStyle}>
            {children}
          </Txt>
        ),
      })}>
      <Tab.Screen name="Map" component={SkiMapScreen} />
      <Tab.Screen
        name="Friends"
        component={FriendsScreen}
        options={
          alerts + requests > 0
            ? {
                tabBarBadge: alerts > 0 ? '!' : requests,
                tabBarBadgeStyle: {
                  backgroundColor: alerts > 0 ? colours.danger : colours.action,
                  color: colours.onFill,
                },
              }
            : {}
        }
      />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="SkiRoom" component={SkiRoomScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
