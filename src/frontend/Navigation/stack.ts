import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {StackParams} from './params';

export const Stack = createNativeStackNavigator<StackParams>();

type AppStack = typeof Stack;

// Gives useNavigation() the app's screens and their params.
declare module '@react-navigation/core' {
  interface RootNavigator extends AppStack {}
}
