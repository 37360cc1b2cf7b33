// The Profile tab: level, language and account, and the way to My data,
// feedback and deletion.
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {useStore} from 'zustand';
import {LABELS} from '../../../shared/privacy/words';
import {LANGUAGE_NAMES} from '../../wording/languages';
import {usualMaximum} from '../../runtime/core/preferences';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useUser} from '../../hooks/useAccount';
import {usePreferences} from '../../hooks/usePreferences';
import {useResort} from '../../hooks/useResort';
import {levelNames} from '../../wording/skiWords';
import {DifficultyMark} from '../../sharedComponents/marks/DifficultyMark';
import {LevelChoice, limitNames} from '../../sharedComponents/LevelChoice';
import {NameSheet} from '../../sharedComponents/forms/NameSheet';
import {Page} from '../../sharedComponents/Page';
import {Row} from '../../sharedComponents/Row';
import {SectionTitle} from '../../sharedComponents/SectionTitle';
import {Sheet} from '../../sharedComponents/Sheet';
import {
  DeletionRows,
  DeletionSheet,
} from '../../sharedComponents/privacy/DeletionSheet';
import type {DeletionScope} from '../../runtime/account/wipe';
import {feedbackWords} from '../../wording/feedbackWords';
import {privacyWords} from '../../wording/privacyWords';
import {fieldWords} from '../../sharedComponents/account/fields';
import {signInWords} from '../../sharedComponents/account/SignInPrompt';
import {Colophon} from './Colophon';
import {Identity} from './Identity';
import {LanguageSheet, languageWords} from './LanguageSheet';
import {SignOutSheet, signOutWords} from './SignOutSheet';
import {Unsent} from './Unsent';
import {resortName} from '../../wording/resortWords';

const m = defineMessages({
  title: {id: 'profile.title', defaultMessage: 'Profile'},
  settings: {id: 'profile.settings', defaultMessage: 'Settings'},
  level: {id: 'profile.level', defaultMessage: 'Level'},
  resort: {id: 'profile.resort', defaultMessage: 'Ski area'},
  data: {id: 'profile.data', defaultMessage: 'Your data'},
  myDataDetail: {
    id: 'profile.myDataDetail',
    defaultMessage: 'See and export all that is stored',
  },
  blocked: {id: 'profile.blocked', defaultMessage: 'Blocked people'},
});

type SheetName = 'name' | 'level' | 'language' | 'signOut' | DeletionScope;

export function ProfileScreen(): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {navigate} = useNavigation();
  const {account, language} = useRuntime();
  const user = useUser();
  const preferences = usePreferences();
  const {resort} = useResort();
  const chosen = useStore(language.choice, state => state.chosen);
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const close = (): void => setSheet(null);
  const maximum = usualMaximum(preferences);

  return (
    <>
      <Page title={formatMessage(m.title)} layout="rows">
        <Unsent />
        <Identity onRename={() => setSheet('name')} />

        <SectionTitle>{formatMessage(m.settings)}</SectionTitle>
        <Row
          leading={<DifficultyMark difficulty={maximum} size={24} />}
          title={formatMessage(m.level)}
          detail={[levelNames[preferences.level], limitNames[maximum]]
            .map(message => formatMessage(message))
            .join(' · ')}
          onPress={() => setSheet('level')}
        />
        <Row
          icon="image-filter-hdr"
          title={formatMessage(m.resort)}
          detail={resortName(intl, resort)}
          onPress={() => navigate('ResortPicker')}
        />
        <Row
          icon="translate"
          title={formatMessage(languageWords.title)}
          detail={
            chosen
              ? LANGUAGE_NAMES[chosen]
              : formatMessage(languageWords.automatic)
          }
          onPress={() => setSheet('language')}
        />
        {user && (
          <Row
            icon="account-cancel-outline"
            title={formatMessage(m.blocked)}
            onPress={() => navigate('BlockedPeople')}
          />
        )}
        <Row
          icon="message-text-outline"
          title={formatMessage(feedbackWords.title)}
          onPress={() => navigate('Feedback')}
        />

        <SectionTitle>{formatMessage(m.data)}</SectionTitle>
        <Row
          icon="database-eye-outline"
          title={formatMessage(privacyWords.myData)}
          detail={formatMessage(m.myDataDetail)}
          onPress={() => navigate('MyData')}
        />
        <Row
          icon="shield-lock-outline"
          title={formatMessage(privacyWords.title)}
          detail={formatMessage(privacyWords.link)}
          onPress={() => navigate('Privacy')}
        />
        {user && (
          <>
            <SectionTitle>{formatMessage(LABELS.account)}</SectionTitle>
            <Row
              icon="form-textbox-password"
              title={formatMessage(signInWords.changePassword)}
              onPress={() => navigate('ChangePassword')}
            />
            <Row
              icon="key-outline"
              title={formatMessage(signInWords.newCode)}
              onPress={() => navigate('NewRecoveryCode')}
            />
            <Row
              icon="logout"
              title={formatMessage(signOutWords.action)}
              onPress={() => setSheet('signOut')}
            />
          </>
        )}
        <DeletionRows onChoose={setSheet} />
        <Colophon />
      </Page>

      {sheet === 'name' && user && (
        <NameSheet
          title={formatMessage(fieldWords.displayName)}
          kind="displayName"
          suggestion={user.displayName}
          onSave={displayName => {
            account.changeProfile({displayName});
            close();
          }}
          onClose={close}
        />
      )}
      {sheet === 'level' && (
        <Sheet title={formatMessage(m.level)} onClose={close}>
          <LevelChoice />
        </Sheet>
      )}
      {sheet === 'language' && <LanguageSheet onClose={close} />}
      {sheet === 'signOut' && <SignOutSheet onClose={close} />}
      {(sheet === 'account' || sheet === 'phone') && (
        <DeletionSheet scope={sheet} onClose={close} />
      )}
    </>
  );
}
