import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {LatLng} from '../../shared/geo/types';
import type {PoiCategory} from '../../shared/resort/vocabulary';
import type {RouteEnd} from '../lib/routeEnd';
import type {Draft} from '../runtime/planning/draft';

export type TabParams = {
  /** `show` flies there and opens its sheet. `frame` brings these points into view. */
  Map: {show?: RouteEnd; frame?: LatLng[]} | undefined;
  Friends: undefined;
  Reports: {targetId?: string} | undefined;
  SkiRoom: undefined;
  Profile: undefined;
};

export type StackParams = {
  /** Onboarding, then the first choice of a resort, then the tabs. */
  Home: NavigatorScreenParams<TabParams> | undefined;
  Sos: undefined;
  ResortPicker: undefined;

  MapSearch: undefined;

  /** With `along`, it ranks places by the minutes that they add to that route. */
  Nearby: {category?: PoiCategory; along?: Draft} | undefined;
  /** Without `from`, it starts at the current position. */
  Builder:
    | {to?: RouteEnd; from?: RouteEnd; itineraryId?: string; draft?: Draft}
    | undefined;
  SavedItineraries: undefined;
  Guidance: undefined;

  AddFriend: undefined;
  NewReport: {targetType: 'slope' | 'lift'; targetId: string} | undefined;
  BlockedPeople: undefined;

  SignIn: undefined;
  Register: undefined;
  Recover: {username: string} | undefined;
  ChangePassword: undefined;
  NewRecoveryCode: undefined;
  RecoveryCode: undefined;
  MyData: undefined;
  Privacy: undefined;
  DeletionReceipt: undefined;
  Feedback: undefined;
};

export type StackProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;
