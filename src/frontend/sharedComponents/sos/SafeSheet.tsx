import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {useRuntime} from '../../contexts/RuntimeContext';
import {common} from '../../wording/commonMessages';
import {PillButton} from '../PillButton';
import {Sheet} from '../Sheet';
import {Txt} from '../Txt';

export const safeWords = defineMessages({
  safe: {id: 'safe.safe', defaultMessage: 'I am safe'},
  text: {
    id: 'safe.text',
    defaultMessage:
      'Your friends are told that you no longer need help. The emergency services are not: if you reached them, call them again.',
  },
  unsent: {
    id: 'safe.unsent',
    defaultMessage:
      'Your friends will hear that you are safe as soon as there is a connection.',
  },
  tell: {id: 'safe.tell', defaultMessage: 'Tell my friends'},
});

interface Props {
  onSaid?: () => void;
  onClose: () => void;
}

/** Asks first, since a slip of the glove would call off the friends who are on their way. */
export function SafeSheet({onSaid, onClose}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const {sos, notices} = useRuntime();
  return (
    <Sheet title={formatMessage(safeWords.safe)} onClose={onClose}>
      <Txt>{formatMessage(safeWords.text)}</Txt>
      <PillButton
        icon="check"
        label={formatMessage(safeWords.tell)}
        onPress={() => {
          onClose();
          sos.saySafe();
          notices.show(formatMessage(safeWords.unsent));
          onSaid?.();
        }}
      />
      <PillButton
        variant="outlined"
        label={formatMessage(common.cancel)}
        onPress={onClose}
      />
    </Sheet>
  );
}
