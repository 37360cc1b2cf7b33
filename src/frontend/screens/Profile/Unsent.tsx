import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {useRuntime} from '../../contexts/RuntimeContext';
import {space} from '../../lib/theme';
import {RefusedWrites} from '../../sharedComponents/account/RefusedWrites';
import {OwedErasure} from '../../sharedComponents/privacy/OwedErasure';
import {UnsavedCode} from './UnsavedCode';

const m = defineMessages({
  feedback: {
    id: 'unsent.feedback',
    defaultMessage: 'Your feedback was not sent. {reason} You wrote: “{text}”',
  },
  profile: {
    id: 'unsent.profile',
    defaultMessage: 'A change to your profile was not saved. {reason}',
  },
});

/** What was done in Profile and is not finished. */
export function Unsent(): ReactElement {
  const {formatMessage} = useIntl();
  const {erasure} = useRuntime().account;
  const isOwed = useStore(erasure.store, state => state.isOwed);
  return (
    <>
      <UnsavedCode style={styles.banner} />
      {isOwed && <OwedErasure style={styles.banner} />}
      <RefusedWrites
        name="postFeedback"
        describe={({input}, reason) =>
          formatMessage(m.feedback, {reason, text: input.body.text})
        }
        style={styles.banner}
      />
      <RefusedWrites
        name="updateMe"
        describe={(_, reason) => formatMessage(m.profile, {reason})}
        style={styles.banner}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: {marginTop: space.l, marginHorizontal: space.gutter},
});
