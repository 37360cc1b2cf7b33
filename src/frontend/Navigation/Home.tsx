import {useEffect, useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {useRuntime} from '../contexts/RuntimeContext';
import {OnboardingScreen} from '../screens/Onboarding/OnboardingScreen';
import {ResortPickerScreen} from '../screens/ResortPicker/ResortPickerScreen';
import {Tabs} from './Tabs';

/** The bottom of the stack, which stays in place so that the SOS screen can lie over any stage. */
export function Home(): ReactElement | null {
  const {account, onboarding, resorts} = useRuntime();
  const isOnboarded = useStore(onboarding.store, state => state.isDone);
  const isRestoring = useStore(resorts.store, state => state.isRestoring);
  const resortId = useStore(resorts.store, state => state.pkg?.resort.id);
  // The tabs hold a camera, a selection and typed text, none of which is for the next person.
  const [departures, setDepartures] = useState(0);
  useEffect(
    () =>
      account.onSignOut(
        reason => reason === 'left' && setDepartures(count => count + 1),
      ),
    [account],
  );

  if (!isOnboarded) return <OnboardingScreen />;
  if (isRestoring) return null;
  return resortId ? <Tabs key={departures} /> : <ResortPickerScreen />;
}
