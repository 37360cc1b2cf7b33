import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {useRuntime} from '../contexts/RuntimeContext';

/** Shows the receipt after an erasure, sign-in once a sign-in has lapsed, and at launch a recovery code not yet saved. None covers the SOS screen. */
export function AccountRedirects(): null {
  const navigation = useContext(NavigationContainerRefContext);
  const {account} = useRuntime();

  useEffect(() => {
    let isSignInDue = false;
    let isCodeDue = true;

    function redirect(): void {
      if (!navigation?.isReady()) return;
      const {routes} = navigation.getRootState() ?? {routes: []};
      const top = routes.at(-1)?.name;
      if (top === 'Sos' || top === 'DeletionReceipt') return;
      if (account.erasure.store.getState().outcome) {
        navigation.resetRoot({
          index: 1,
          routes: [{name: 'Home'}, {name: 'DeletionReceipt'}],
        });
      } else if (isSignInDue && top !== 'Guidance') {
        isSignInDue = false;
        navigation.navigate('SignIn');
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
      account.erasure.store.subscribe(redirect),
      navigation?.addListener('state', redirect),
      navigation?.addListener('ready', redirect),
    ];
    redirect();
    return () => stops.forEach(stop => stop?.());
  }, [account, navigation]);

  return null;
}
