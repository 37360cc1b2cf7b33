import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useUser, useUsername} from '../../hooks/useAccount';
import {colours, space} from '../../lib/theme';
import {Icon} from '../../sharedComponents/Icon';
import {GlyphButton} from '../../sharedComponents/GlyphButton';
import {
  SignInButtons,
  signInWords,
} from '../../sharedComponents/account/SignInPrompt';
import {Txt} from '../../sharedComponents/Txt';

const m = defineMessages({
  guest: {id: 'identity.guest', defaultMessage: 'Skiing as a guest'},
  benefits: {
    id: 'identity.benefits',
    defaultMessage: 'An account adds friends and live reports.',
  },
  signedOut: {
    id: 'identity.signedOut',
    defaultMessage: '“{username}” is signed out',
  },
  rename: {id: 'identity.rename', defaultMessage: 'Change display name'},
});

export function Identity({onRename}: {onRename: () => void}): ReactElement {
  const {formatMessage} = useIntl();
  const user = useUser();
  const username = useUsername();
  const [title, detail] = user
    ? [user.displayName, user.username]
    : username
      ? [
          formatMessage(m.signedOut, {username}),
          formatMessage(signInWords.lapsed),
        ]
      : [formatMessage(m.guest), formatMessage(m.benefits)];

  return (
    <View style={styles.block}>
      <View style={styles.line}>
        <View style={[styles.disc, user && styles.signedIn]}>
          <Icon
            name="ski"
            size={32}
            colour={user ? colours.onFill : colours.brand}
          />
        </View>
        <View style={styles.words}>
          <Txt variant="heading">{title}</Txt>
          <Txt variant="small" tone="muted">
            {detail}
          </Txt>
        </View>
        {user && (
          <GlyphButton
            icon="pencil-outline"
            label={formatMessage(m.rename)}
            onPress={onRename}
          />
        )}
      </View>
      {!user && <SignInButtons />}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {gap: space.m, padding: space.gutter},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.l},
  disc: {
    padding: space.m,
    borderRadius: 28,
    backgroundColor: colours.actionTint,
  },
  signedIn: {backgroundColor: colours.brand},
  words: {flex: 1},
});
