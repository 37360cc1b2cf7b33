import type {ReactElement} from 'react';
import type {Submission} from '../../hooks/useSubmission';
import {Banner} from '../Banner';
import {PillButton} from '../PillButton';

interface Props {
  label: string;
  submission: Submission;
}

/** A form's button, under the reason why it last failed, where the keyboard hides neither. */
export function SubmitDock({label, submission}: Props): ReactElement {
  const {problem, isBusy, submit} = submission;
  return (
    <>
      {problem && <Banner tone="danger" text={problem} />}
      <PillButton label={label} busy={isBusy} onPress={submit} />
    </>
  );
}
