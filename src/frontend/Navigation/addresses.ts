// The browser's address for each screen. An address holds public ids at most:
// never a position, a person, a saved place or anything typed.
import * as v from 'valibot';
import {POI_CATEGORIES} from '../../shared/resort/vocabulary';
import type {RouteEnd} from '../lib/routeEnd';
import type {Runtime} from '../runtime/createRuntime';
import {featureEnd} from '../wording/featureWords';
import type {StackParams, TabParams} from './params';

type ScreenName = Exclude<keyof StackParams, 'Home'>;

/** As much of React Navigation's state as an address depends on. */
export interface Routes {
  index?: number;
  routes: {name: string; params?: object; state?: Routes}[];
}

/** Under a prefix, since the server's own addresses include `/friends` and `/privacy`. */
const PREFIX = '/app/';

const TABS: Record<keyof TabParams, string> = {
  Map: '/',
  Friends: `${PREFIX}friends`,
  Reports: `${PREFIX}reports`,
  SkiRoom: `${PREFIX}ski-room`,
  Profile: `${PREFIX}profile`,
};

const always = (): boolean => true;
const inResort = ({resorts, onboarding}: Runtime): boolean =>
  onboarding.store.getState().isDone && resorts.store.getState().pkg !== null;
const signedIn = ({account}: Runtime): boolean =>
  account.session.getState().user !== null;
const signedOut = (runtime: Runtime): boolean => !signedIn(runtime);

/** Each screen's path, and when it has something to show. */
const SCREENS: Record<
  ScreenName,
  [path: string, isOpen: (runtime: Runtime) => boolean]
> = {
  Sos: ['sos', always],
  ResortPicker: ['areas', inResort],
  MapSearch: ['search', inResort],
  Nearby: ['nearby', inResort],
  Builder: ['route', inResort],
  SavedItineraries: ['itineraries', inResort],
  Guidance: ['guidance', inResort],
  AddFriend: ['friends/add', inResort],
  NewReport: ['reports/new', inResort],
  BlockedPeople: ['blocked', inResort],
  SignIn: ['sign-in', signedOut],
  Register: ['register', signedOut],
  Recover: ['recover', signedOut],
  ChangePassword: ['password', signedIn],
  NewRecoveryCode: ['recovery-code/new', signedIn],
  RecoveryCode: [
    'recovery-code',
    ({account}) => account.recovery.getState().code !== null,
  ],
  MyData: ['my-data', always],
  Privacy: ['privacy', always],
  DeletionReceipt: [
    'deleted',
    ({account}) => account.erasure.store.getState().outcome !== null,
  ],
  Feedback: ['feedback', always],
};

const frontOf = ({routes, index = routes.length - 1}: Routes) => routes[index]!;

const isPublic = ({kind}: RouteEnd): boolean =>
  kind === 'poi' || kind === 'landmark';

function queryOf(
  name: ScreenName,
  params: object = {},
): Record<string, string> {
  if (name === 'Nearby') {
    const {category} = params as NonNullable<StackParams['Nearby']>;
    return category ? {category} : {};
  }
  if (name !== 'Builder') return {};
  const {from, to} = params as NonNullable<StackParams['Builder']>;
  // Half of a route would come back as another route.
  if (!to || !isPublic(to) || (from && !isPublic(from))) return {};
  return {...(from && {from: from.id!}), to: to.id!};
}

function endCalled(
  {resorts, language}: Runtime,
  id: string | null,
): RouteEnd | undefined {
  const {pkg} = resorts.store.getState();
  if (!pkg) return undefined;
  const {intl} = language.store.getState();
  const poi = pkg.pois.find(each => each.id === id);
  if (poi) return featureEnd(intl, pkg, {kind: 'poi', poi});
  const landmark = pkg.landmarks.find(each => each.id === id);
  return landmark && featureEnd(intl, pkg, {kind: 'landmark', landmark});
}

function paramsOf(
  runtime: Runtime,
  name: ScreenName,
  query: URLSearchParams,
): object | undefined {
  const category = query.get('category');
  if (name === 'Nearby' && v.is(v.picklist(POI_CATEGORIES), category))
    return {category};
  if (name !== 'Builder') return undefined;
  const [from, to] = ['from', 'to'].map(end =>
    endCalled(runtime, query.get(end)),
  );
  return to && (from || !query.has('from')) ? {from, to} : undefined;
}

export function addressOf(state: Routes): string {
  const {name, params, state: tabs} = frontOf(state);
  if (name === 'Home')
    return TABS[(tabs ? frontOf(tabs).name : 'Map') as keyof TabParams];
  const query = new URLSearchParams(
    queryOf(name as ScreenName, params),
  ).toString();
  return PREFIX + SCREENS[name as ScreenName][0] + (query && `?${query}`);
}

/** An address that names nothing, or a screen with nothing to show, opens the map. */
export function routesAt(runtime: Runtime, address: string): Routes {
  const {pathname, searchParams} = new URL(address, 'https://unused.invalid');
  const name = (Object.keys(SCREENS) as ScreenName[]).find(
    each => PREFIX + SCREENS[each][0] === pathname,
  );
  if (name && SCREENS[name][1](runtime))
    return {
      routes: [
        {name: 'Home'},
        {name, params: paramsOf(runtime, name, searchParams)},
      ],
    };
  const tab = Object.entries(TABS).find(([, path]) => path === pathname)?.[0];
  const state = tab && inResort(runtime) ? {routes: [{name: tab}]} : undefined;
  return {routes: [{name: 'Home', state}]};
}

/** Whether the screen in front has lost its purpose, as one that Forward returns to may have. */
export function isSpent(runtime: Runtime, state: Routes): boolean {
  const {name} = frontOf(state);
  return name !== 'Home' && !SCREENS[name as ScreenName][1](runtime);
}
