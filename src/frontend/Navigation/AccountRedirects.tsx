import {
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {useRuntime} from '../contexts/RuntimeContext';

/** Shows the receipt after an erasure, sign-in when a sign-in lapses and at each launch after, and at launch a recovery code not yet saved. None covers the SOS screen. */
export function AccountRedirects(): null {
  const navigation = useContext(NavigationContainerRefContext);
  const {account, guidance} = useRuntime();

  useEffect(() => {
    let isSignInDue = account.session.getState().lapsed !== null;
    let isCodeDue = true;

    function redirect(): void {
      if (!navigation?.isReady()) return;
      const {routes} = navigation.getRootState() ?? {routes: []};
      const top = routes.at(-1)?.name;
      if (top === 'Sos' || top === 'DeletionReceipt') return;
      // The server's word on a deletion may come long after it.
      if (top === 'Guidance' && guidance.store.getState().isRunning) return;
      if (account.erasure.store.getState().outcome) {
        navigation.resetRoot({
          index: 1,
          routes: [{name: 'Home'}, {name: 'DeletionReceipt'}],
        });
      } else if (isSignInDue && top !== 'Guidance') {
        isSignInDue = false;
        // A form for the signed-in has no use now, and must not be returned to.
        if (top === 'ChangePassword' || top === 'NewRecoveryCode')
          navigation.dispatch(StackActions.replace('SignIn'));
        else navigation.navigate('SignIn');
      } else if (isCodeDue) {
        isCodeDue = false;
        if (account.recovery.getState().code)
          navigation.navigate('RecoveryCode');
      }
    }

    const stops = [
      account.onSignOut(reason => {
        isSignInDue = reason === 'lapsed';
        if (isSignInDue) redirect();
      }),
      account.onSignIn(() => (isSignInDue = false)),
      account.erasure.store.subscribe(redirect),
      navigation?.addListener('state', redirect),
      navigation?.addListener('ready', redirect),
    ];
    redirect();
    return () => stops.forEach(stop => stop?.());
  }, [account, guidance, navigation]);

  return null;
}
