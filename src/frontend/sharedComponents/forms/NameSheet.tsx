import {valibotResolver} from '@hookform/resolvers/valibot';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {defineMessages, useIntl} from 'react-intl';
import * as v from 'valibot';
import {
  DisplayName,
  ItineraryName,
  LENGTHS,
  PointName,
} from '../../../shared/contracts/inputs';
import {common} from '../../wording/commonMessages';
import {inputRules} from '../../lib/inputRules';
import {ConfirmSheet} from '../ConfirmSheet';
import {FormField} from './FormField';
import {LeaveGuard} from './LeaveGuard';
import {PillButton} from '../PillButton';
import {Sheet} from '../Sheet';

const m = defineMessages({
  name: {id: 'nameSheet.name', defaultMessage: 'Name'},
  discardTitle: {
    id: 'nameSheet.discardTitle',
    defaultMessage: 'Discard this name?',
  },
  discardText: {
    id: 'nameSheet.discardText',
    defaultMessage: 'What you typed has not been saved.',
  },
  discard: {id: 'nameSheet.discard', defaultMessage: 'Discard'},
});

const FORMS = {
  displayName: v.object({name: DisplayName}),
  pointName: v.object({name: PointName}),
  itineraryName: v.object({name: ItineraryName}),
};

interface Props {
  title: string;
  kind: keyof typeof FORMS;
  /** Cut short if it is too long. */
  suggestion: string;
  onSave: (name: string) => void;
  onClose: () => void;
  /** Shown above the field. */
  children?: ReactNode;
}

/** Asks for one name, and for a yes before it drops what was typed. */
export function NameSheet({
  title,
  kind,
  suggestion,
  onSave,
  onClose,
  children,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const {min, max} = LENGTHS[kind];
  const {
    control,
    handleSubmit,
    formState: {isDirty},
  } = useForm({
    resolver: valibotResolver(FORMS[kind]),
    defaultValues: {name: shortened(suggestion, max)},
  });
  const [isLeaving, setIsLeaving] = useState(false);
  const save = (): void => void handleSubmit(({name}) => onSave(name))();

  return isLeaving ? (
    <ConfirmSheet
      title={formatMessage(m.discardTitle)}
      text={formatMessage(m.discardText)}
      confirmLabel={formatMessage(m.discard)}
      onConfirm={onClose}
      onClose={() => setIsLeaving(false)}
    />
  ) : (
    <>
      <Sheet
        title={title}
        onClose={isDirty ? () => setIsLeaving(true) : onClose}>
        {children}
        <FormField
          control={control}
          name="name"
          label={formatMessage(m.name)}
          rule={formatMessage(inputRules.text, {min, max})}
          countTo={max}
          selectTextOnFocus
          enterKeyHint="done"
          onSubmitEditing={save}
        />
        <PillButton label={formatMessage(common.save)} onPress={save} />
      </Sheet>
      <LeaveGuard when={isDirty} />
    </>
  );
}

/** Ends at a whole word where there is one. */
function shortened(text: string, max: number): string {
  if (text.length <= max) return text;
  const space = text.lastIndexOf(' ', max);
  return text.slice(0, space > 0 ? space : max);
}
