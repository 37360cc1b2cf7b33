import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {useStore} from 'zustand';
import {useRuntime} from '../../contexts/RuntimeContext';
import {common} from '../../wording/commonMessages';
import {PillButton} from '../../sharedComponents/PillButton';
import {Sheet} from '../../sharedComponents/Sheet';
import {Txt} from '../../sharedComponents/Txt';

const m = defineMessages({
  title: {id: 'always.title', defaultMessage: 'Guidance in your pocket'},
  use: {
    id: 'always.use',
    defaultMessage:
      'Until you arrive or stop, Ski Guide uses your location with the screen locked or the app closed: to guide you, and to show you to friends if you share it.',
  },
  why: {
    id: 'always.why',
    defaultMessage:
      'If you allow location all the time, guidance can also carry on after your phone closes the app to save memory.',
  },
  decline: {id: 'always.decline', defaultMessage: 'No, thanks'},
});

/** Explains background location before the system asks for it. */
export function AlwaysSheet(): ReactElement | null {
  const {formatMessage} = useIntl();
  const {store, answerAlways} = useRuntime().guidance.tracking;
  const decline = (): void => answerAlways(false);
  if (!useStore(store, state => state.offersAlways)) return null;
  return (
    <Sheet title={formatMessage(m.title)} onClose={decline}>
      <Txt>{formatMessage(m.use)}</Txt>
      <Txt>{formatMessage(m.why)}</Txt>
      <PillButton
        label={formatMessage(common.continue)}
        onPress={() => answerAlways(true)}
      />
      <PillButton
        variant="text"
        label={formatMessage(m.decline)}
        onPress={decline}
      />
    </Sheet>
  );
}
