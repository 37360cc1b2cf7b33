// The first launch: what the app does, what it stores, the skier's level and
// the location permission.
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {useRuntime} from '../../contexts/RuntimeContext';
import {common} from '../../wording/commonMessages';
import {IconLine} from '../../sharedComponents/IconLine';
import {LevelChoice} from '../../sharedComponents/LevelChoice';
import {Page} from '../../sharedComponents/Page';
import {PillButton} from '../../sharedComponents/PillButton';
import {Txt} from '../../sharedComponents/Txt';
import {WelcomeStep} from './WelcomeStep';

const m = defineMessages({
  dataTitle: {
    id: 'onboarding.dataTitle',
    defaultMessage: 'Your data',
  },
  onPhone: {
    id: 'onboarding.onPhone',
    defaultMessage:
      'Your location puts you on the map and starts your routes. That all happens on this phone.',
  },
  sharing: {
    id: 'onboarding.sharing',
    defaultMessage:
      'Your position reaches our server only for friends you accept, or when you use SOS. It is erased after 24 hours.',
  },
  account: {
    id: 'onboarding.account',
    defaultMessage:
      'An account is optional. It holds your names, your level and what you save or post. No e-mail, no ads.',
  },
  erase: {
    id: 'onboarding.erase',
    defaultMessage:
      'You can see all your data, and delete it at once, in Profile.',
  },
  details: {
    id: 'onboarding.details',
    defaultMessage: 'What is stored, and why',
  },
  levelTitle: {id: 'onboarding.levelTitle', defaultMessage: 'How do you ski?'},
  levelText: {
    id: 'onboarding.levelText',
    defaultMessage:
      'Routes keep to these colours and your pace. You can change this at any time.',
  },
  locationTitle: {
    id: 'onboarding.locationTitle',
    defaultMessage: 'See where you are',
  },
  inUse: {
    id: 'onboarding.inUse',
    defaultMessage:
      'Allow location while you use the app, to see your blue dot and what is nearby.',
  },
  background: {
    id: 'onboarding.background',
    defaultMessage:
      'It is used with the screen locked only during guidance, and we ask you then.',
  },
  sos: {
    id: 'onboarding.sos',
    defaultMessage:
      'In an emergency, hold SOS for 2 seconds to call 112 and see your exact position.',
  },
  allow: {id: 'onboarding.allow', defaultMessage: 'Use my location'},
  notNow: {id: 'onboarding.notNow', defaultMessage: 'Not now'},
});

type Step = 'welcome' | 'data' | 'level' | 'location';

export function OnboardingScreen(): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const {onboarding, position} = useRuntime();
  const [step, setStep] = useState<Step>('welcome');
  const continueTo = (next: Step): ReactElement => (
    <PillButton
      label={formatMessage(common.continue)}
      onPress={() => setStep(next)}
    />
  );

  switch (step) {
    case 'welcome':
      return <WelcomeStep onNext={() => setStep('data')} />;
    case 'data':
      return (
        <Page
          key={step}
          title={formatMessage(m.dataTitle)}
          onBack={() => setStep('welcome')}
          dock={continueTo('level')}>
          <IconLine icon="cellphone-marker" text={formatMessage(m.onPhone)} />
          <IconLine
            icon="account-group-outline"
            text={formatMessage(m.sharing)}
          />
          <IconLine
            icon="shield-account-outline"
            text={formatMessage(m.account)}
          />
          <IconLine icon="delete-outline" text={formatMessage(m.erase)} />
          <PillButton
            variant="outlined"
            label={formatMessage(m.details)}
            onPress={() => navigation.navigate('Privacy')}
          />
        </Page>
      );
    case 'level':
      return (
        <Page
          key={step}
          title={formatMessage(m.levelTitle)}
          onBack={() => setStep('data')}
          dock={continueTo('location')}>
          <Txt tone="muted">{formatMessage(m.levelText)}</Txt>
          <LevelChoice />
        </Page>
      );
    case 'location':
      return (
        <Page
          key={step}
          title={formatMessage(m.locationTitle)}
          onBack={() => setStep('level')}
          dock={
            <>
              <PillButton
                icon="crosshairs-gps"
                label={formatMessage(m.allow)}
                onPress={() =>
                  void position.requestPermission().finally(onboarding.finish)
                }
              />
              <PillButton
                variant="text"
                label={formatMessage(m.notNow)}
                onPress={onboarding.finish}
              />
            </>
          }>
          <IconLine icon="crosshairs-gps" text={formatMessage(m.inUse)} />
          <IconLine icon="cellphone-lock" text={formatMessage(m.background)} />
          <IconLine icon="phone-alert-outline" text={formatMessage(m.sos)} />
        </Page>
      );
  }
}
