// The app's root: it gives the runtime, the language and the gesture and safe-
// area providers to the navigation.
import {QueryClientProvider} from '@tanstack/react-query';
import {StatusBar} from 'expo-status-bar';
import type {ReactElement} from 'react';
import {RawIntlProvider} from 'react-intl';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import type {Runtime} from './runtime/createRuntime';
import {RuntimeContext} from './contexts/RuntimeContext';
import {colours} from './lib/theme';
import {Navigation} from './Navigation/Navigation';
import {ErrorBoundary} from './sharedComponents/ErrorBoundary';

export function App({runtime}: {runtime: Runtime}): ReactElement {
  const intl = useStore(runtime.language.store, state => state.intl);
  return (
    <RuntimeContext value={runtime}>
      <RawIntlProvider value={intl}>
        <QueryClientProvider client={runtime.queryClient}>
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
              <StatusBar style="dark" />
              <ErrorBoundary>
                <Navigation />
              </ErrorBoundary>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </RawIntlProvider>
    </RuntimeContext>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colours.ground},
});
