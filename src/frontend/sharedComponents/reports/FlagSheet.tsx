import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {FLAGS_TO_HIDE} from '../../../shared/rules/reports';
import {useRuntime} from '../../contexts/RuntimeContext';
import type {ShownReport} from '../../hooks/useReports';
import {PillButton} from '../PillButton';
import {Sheet} from '../Sheet';
import {Txt} from '../Txt';
import {BlockSheet, blockWords} from '../friends/BlockSheet';
import {headline} from '../../wording/reportWords';

const m = defineMessages({
  text: {
    id: 'flagSheet.text',
    defaultMessage:
      'Flag a report that is false or abusive. {count} flags hide it, and our team can review it. Its author does not see who flagged it.',
  },
  already: {
    id: 'flagSheet.already',
    defaultMessage: 'You have flagged this report.',
  },
  flag: {id: 'flagSheet.flag', defaultMessage: 'Flag this report'},
});

interface Props {
  report: ShownReport;
  onClose: () => void;
}

export function FlagSheet({report, onClose}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {reports} = useRuntime().social;
  const [isBlocking, setIsBlocking] = useState(false);
  const {id, target, condition, authorId, authorName, flaggedByMe} = report;
  if (isBlocking)
    return (
      <BlockSheet
        person={{userId: authorId, displayName: authorName}}
        onClose={onClose}
      />
    );

  return (
    <Sheet title={headline(intl, target, condition)} onClose={onClose}>
      <Txt>
        {formatMessage(flaggedByMe ? m.already : m.text, {
          count: FLAGS_TO_HIDE,
        })}
      </Txt>
      {!flaggedByMe && (
        <PillButton
          variant="danger"
          icon="flag"
          label={formatMessage(m.flag)}
          onPress={() => {
            onClose();
            reports.flag(id);
          }}
        />
      )}
      <PillButton
        variant="outlined"
        icon="account-cancel-outline"
        label={formatMessage(blockWords.blockName, {name: authorName})}
        onPress={() => setIsBlocking(true)}
      />
    </Sheet>
  );
}
