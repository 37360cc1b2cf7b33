// Which screen is shown when. One stack lies over the tabs, with the SOS disc
// and the notices above every screen. params.ts types each screen's parameters,
// and is all that the other folders may import from here.
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {useRuntime} from '../contexts/RuntimeContext';
import {colours} from '../lib/theme';
import {ResortPickerScreen} from '../screens/ResortPicker/ResortPickerScreen';
import {SosButton} from '../screens/Sos/SosButton';
import {SosScreen} from '../screens/Sos/SosScreen';
import {SheetScope} from '../sharedComponents/BehindSheets';
import {ErrorBoundary} from '../sharedComponents/ErrorBoundary';
import {NoticeBar} from '../sharedComponents/NoticeBar';
import {AccountRedirects} from './AccountRedirects';
import {accountScreens} from './accountScreens';
import {guidanceScreens} from './guidanceScreens';
import {Home} from './Home';
import {mapScreens} from './mapScreens';
import {planningScreens} from './planningScreens';
import {socialScreens} from './socialScreens';
import {Stack} from './stack';
import {useLinking} from './useLinking';

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colours.action,
    background: colours.ground,
    border: colours.divider,
  },
};

export function Navigation(): ReactElement {
  const {resorts} = useRuntime();
  const resortId = useStore(resorts.store, state => state.pkg?.resort.id);

  return (
    <NavigationContainer
      {...useLinking()}
      theme={THEME}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        // From iOS 26 a swipe anywhere would go back, even one that pans a map.
        screenOptions={{
          headerShown: false,
          fullScreenGestureEnabled: false,
        }}
        // A boundary for each screen leaves SOS working whichever one fails.
        screenLayout={({children}) => (
          <ErrorBoundary>
            <SheetScope>{children}</SheetScope>
          </ErrorBoundary>
        )}>
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen name="Sos" component={SosScreen} />
        {accountScreens}
        {resortId !== undefined && (
          // The key closes these screens when another resort opens.
          <Stack.Group navigationKey={resortId}>
            <Stack.Screen name="ResortPicker" component={ResortPickerScreen} />
            {mapScreens}
            {planningScreens}
            {guidanceScreens}
            {socialScreens}
          </Stack.Group>
        )}
      </Stack.Navigator>
      <AccountRedirects />
      <NoticeBar />
      <SosButton />
    </NavigationContainer>
  );
}
