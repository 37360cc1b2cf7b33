import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import type {Person} from '../../../shared/contracts/friends';
import {useRuntime} from '../../contexts/RuntimeContext';
import {ConfirmSheet} from '../ConfirmSheet';

export const blockWords = defineMessages({
  people: {id: 'block.people', defaultMessage: 'Blocked people'},
  block: {id: 'block.block', defaultMessage: 'Block'},
  blockName: {id: 'block.blockName', defaultMessage: 'Block {name}'},
  title: {id: 'block.title', defaultMessage: 'Block {name}?'},
  text: {
    id: 'block.text',
    defaultMessage:
      'You will not see their reports or get their requests, and any friendship ends. You can undo this under Friends, Blocked people.',
  },
  done: {id: 'block.done', defaultMessage: '{name} is blocked.'},
  refused: {
    id: 'block.refused',
    defaultMessage: 'Someone could not be blocked. {reason}',
  },
});

interface Props {
  person: Person;
  onClose: () => void;
}

export function BlockSheet({person, onClose}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const {social, notices} = useRuntime();
  const name = person.displayName;
  return (
    <ConfirmSheet
      title={formatMessage(blockWords.title, {name})}
      text={formatMessage(blockWords.text)}
      confirmLabel={formatMessage(blockWords.block)}
      onConfirm={() => {
        onClose();
        social.block(person.userId);
        notices.show(formatMessage(blockWords.done, {name}));
      }}
      onClose={onClose}
    />
  );
}
