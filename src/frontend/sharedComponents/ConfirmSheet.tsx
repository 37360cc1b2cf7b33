import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {common} from '../wording/commonMessages';
import {PillButton} from './PillButton';
import {Sheet} from './Sheet';
import {Txt} from './Txt';

interface Props {
  title: string;
  text: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something is removed or thrown away. */
export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <Sheet title={title} onClose={onClose}>
      <Txt>{text}</Txt>
      <PillButton variant="danger" label={confirmLabel} onPress={onConfirm} />
      <PillButton
        variant="outlined"
        label={formatMessage(common.cancel)}
        onPress={onClose}
      />
    </Sheet>
  );
}
