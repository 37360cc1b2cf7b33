// What opens behind the dialler once the SOS disc has been held: the position
// to read out, and other ways to send it.
import {useEffect, useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {EMERGENCY_NUMBER, textNumbersFor} from '../../../shared/sos/numbers';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useNow} from '../../hooks/useNow';
import {usePosition} from '../../hooks/usePosition';
import {colours, radius, space} from '../../lib/theme';
import type {StackProps} from '../../Navigation/params';
import {Banner} from '../../sharedComponents/Banner';
import {Page} from '../../sharedComponents/Page';
import {PillButton} from '../../sharedComponents/PillButton';
import {SafeSheet} from '../../sharedComponents/sos/SafeSheet';
import {Txt} from '../../sharedComponents/Txt';
import {FriendsNote} from './FriendsNote';
import {PositionCard} from './PositionCard';

const m = defineMessages({
  title: {id: 'sos.title', defaultMessage: 'Emergency'},
  call: {id: 'sos.call', defaultMessage: 'Call 112'},
  callInDoubt: {
    id: 'sos.callInDoubt',
    defaultMessage: 'The call did not start. Try again, or dial 112 yourself.',
  },
  text: {id: 'sos.text', defaultMessage: 'Text {number}'},
  textCaveat: {
    id: 'sos.textCaveat',
    defaultMessage: 'A text to 112 may not arrive. Call if you can.',
  },
  nationalText: {
    id: 'sos.nationalText',
    defaultMessage:
      '{country, select, FR {In France, {number} takes texts from people who cannot speak or hear.} other {In Austria, {number} takes texts from people who cannot speak or hear.}}',
  },
  share: {id: 'sos.share', defaultMessage: 'Share with contacts'},
  copied: {
    id: 'sos.copied',
    defaultMessage: 'The text is copied. Paste it into a message.',
  },
  failed: {
    id: 'sos.failed',
    defaultMessage:
      'No messaging app opened. Press and hold the text below to copy it.',
  },
});

export function SosScreen({navigation}: StackProps<'Sos'>): ReactElement {
  const {formatMessage} = useIntl();
  const {sos} = useRuntime();
  usePosition(state => state.realFix);
  const now = useNow(1000);
  const isCallInDoubt = useStore(sos.store, state => state.isCallInDoubt);
  const [outcome, setOutcome] = useState<'opened' | 'copied' | 'failed'>();
  const [isSayingSafe, setIsSayingSafe] = useState(false);
  useEffect(() => sos.close, [sos]);
  const whereabouts = sos.whereabouts();

  const textButton = (number: string): ReactElement => (
    <PillButton
      variant="outlined"
      icon="message-text-outline"
      label={formatMessage(m.text, {number})}
      onPress={async () =>
        setOutcome((await sos.compose(number)) ? 'opened' : 'failed')
      }
    />
  );

  return (
    <>
      <Page
        title={formatMessage(m.title)}
        dock={
          <PillButton
            variant="danger"
            icon="phone"
            label={formatMessage(m.call)}
            onPress={sos.raise}
          />
        }>
        {isCallInDoubt && (
          <Banner tone="danger" text={formatMessage(m.callInDoubt)} />
        )}
        <PositionCard {...whereabouts} place={sos.place()} now={now} />
        <View style={styles.group}>
          {textButton(EMERGENCY_NUMBER)}
          <Txt variant="small" tone="muted" centred>
            {formatMessage(m.textCaveat)}
          </Txt>
        </View>
        <PillButton
          variant="outlined"
          icon="share-variant"
          label={formatMessage(m.share)}
          onPress={async () => setOutcome(await sos.share())}
        />
        {outcome && outcome !== 'opened' && (
          <Banner
            tone={outcome === 'failed' ? 'danger' : 'info'}
            text={formatMessage(m[outcome])}
          />
        )}
        <FriendsNote onSafe={() => setIsSayingSafe(true)} />
        {textNumbersFor(whereabouts.resort).map(({country, number}) => (
          <View key={country} style={styles.group}>
            {textButton(number)}
            <Txt variant="small" tone="muted" centred>
              {formatMessage(m.nationalText, {country, number})}
            </Txt>
          </View>
        ))}
        <Txt selectable variant="small" style={styles.message}>
          {sos.text()}
        </Txt>
      </Page>
      {isSayingSafe && (
        <SafeSheet
          onSaid={navigation.goBack}
          onClose={() => setIsSayingSafe(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: {gap: space.xs},
  message: {
    padding: space.m,
    borderRadius: radius.card,
    backgroundColor: colours.panel,
  },
});
