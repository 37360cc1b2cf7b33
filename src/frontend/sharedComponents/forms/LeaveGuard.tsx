import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {useRuntime} from '../../contexts/RuntimeContext';
import {ConfirmSheet} from '../ConfirmSheet';

const m = defineMessages({
  title: {id: 'leaveGuard.title', defaultMessage: 'Leave this screen?'},
  text: {id: 'leaveGuard.text', defaultMessage: 'What you typed will be lost.'},
  leave: {id: 'leaveGuard.leave', defaultMessage: 'Leave'},
});

interface Props {
  when: boolean;
  /** What would be lost, if not typed text. */
  text?: string;
}

/** Asks before its screen is left, by any button or gesture. Mount it last, like a sheet. */
export function LeaveGuard({when, text}: Props): ReactElement | null {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const {erasure} = useRuntime().account;
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({data}) => {
    // An erasure takes typed text with it, unasked.
    if (erasure.store.getState().outcome) navigation.dispatch(data.action);
    else setLeaving(data.action);
  });

  return (
    leaving && (
      <ConfirmSheet
        title={formatMessage(m.title)}
        text={text ?? formatMessage(m.text)}
        confirmLabel={formatMessage(m.leave)}
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
