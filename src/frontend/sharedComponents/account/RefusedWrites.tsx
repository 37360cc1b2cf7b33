import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import type {StyleProp, ViewStyle} from 'react-native';
import type {WriteName} from '../../../shared/contracts/queuedWrites';
import type {OutboxEntry} from '../../runtime/account/outboxEntry';
import {useRuntime} from '../../contexts/RuntimeContext';
import {useOutbox} from '../../hooks/useAccount';
import {refusalText} from '../../wording/failureText';
import {Banner} from '../Banner';
import {PillButton} from '../PillButton';

const m = defineMessages({
  dismiss: {id: 'refusedWrites.dismiss', defaultMessage: 'Dismiss'},
});

interface Props<Name extends WriteName> {
  name: Name;
  /** Says what was not sent, around the server's reason. */
  describe: (entry: OutboxEntry<Name>, reason: string) => string;
  style?: StyleProp<ViewStyle>;
}

/** A banner for each queued write that the server refused afterwards. */
export function RefusedWrites<Name extends WriteName>({
  name,
  describe,
  style,
}: Props<Name>): ReactElement {
  const intl = useIntl();
  const {outbox} = useRuntime().account;
  const banners = useOutbox(name).map(
    entry =>
      entry.refusal && (
        <Banner
          key={entry.id}
          tone="danger"
          text={describe(entry, refusalText(intl, entry.refusal))}
          style={style}>
          <PillButton
            compact
            variant="outlined"
            label={intl.formatMessage(m.dismiss)}
            onPress={() => outbox.dismiss(entry.id)}
          />
        </Banner>
      ),
  );
  return <>{banners}</>;
}
