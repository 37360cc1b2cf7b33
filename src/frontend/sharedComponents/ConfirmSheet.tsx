import type {ReactElement, ReactNode} from 'react';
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
  /** A further warning, under the text. */
  children?: ReactNode;
}

/** Asks before something is removed or thrown away. */
export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  onConfirm,
  onClose,
  children,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  return (
    <Sheet title={title} onClose={onClose}>
      <Txt>{text}</Txt>
      {children}
      <PillButton variant="danger" label={confirmLabel} onPress={onConfirm} />
      <PillButton
        variant="outlined"
        label={formatMessage(common.cancel)}
        onPress={onClose}
      />
    </Sheet>
  );
}
