import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useUser} from '../../hooks/useAccount';
import {common} from '../../wording/commonMessages';
import {colours} from '../../lib/theme';
import type {StackProps} from '../../Navigation/params';
import {Card} from '../../sharedComponents/Card';
import {Page} from '../../sharedComponents/Page';
import {PillButton} from '../../sharedComponents/PillButton';
import {Toggle} from '../../sharedComponents/Toggle';
import {Txt} from '../../sharedComponents/Txt';

const m = defineMessages({
  title: {id: 'recoveryCode.title', defaultMessage: 'Your recovery code'},
  text: {
    id: 'recoveryCode.text',
    defaultMessage:
      'If you forget your password, this code is the only way back into your account. Keep it somewhere safe. It replaces any earlier code.',
  },
  owner: {id: 'recoveryCode.owner', defaultMessage: 'For {username}'},
  once: {
    id: 'recoveryCode.once',
    defaultMessage: 'Once you continue, this code will not be shown again.',
  },
  noted: {id: 'recoveryCode.noted', defaultMessage: 'I have saved this code'},
});

export function RecoveryCodeScreen({
  navigation,
}: StackProps<'RecoveryCode'>): ReactElement {
  const {formatMessage} = useIntl();
  const {recovery} = useRuntime().account;
  const code = useStore(recovery, state => state.code);
  const username = useUser()?.username;
  const [isNoted, setIsNoted] = useState(false);

  return (
    <Page
      title={formatMessage(m.title)}
      dock={
        <>
          <Toggle
            role="checkbox"
            label={formatMessage(m.noted)}
            value={isNoted}
            onChange={setIsNoted}
          />
          <PillButton
            label={formatMessage(common.continue)}
            disabled={!isNoted}
            onPress={() => {
              recovery.setState({code: null});
              navigation.goBack();
            }}
          />
        </>
      }>
      <Card style={styles.card}>
        <Txt tone="muted" centred>
          {formatMessage(m.owner, {username})}
        </Txt>
        <Txt variant="subheading" tone="brand" centred selectable>
          {code}
        </Txt>
      </Card>
      <Txt>{formatMessage(m.text)}</Txt>
      <Txt variant="label">{formatMessage(m.once)}</Txt>
    </Page>
  );
}

const styles = StyleSheet.create({
  card: {borderColor: colours.actionTint, backgroundColor: colours.actionTint},
});
