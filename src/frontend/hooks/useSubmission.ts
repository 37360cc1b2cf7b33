import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';
import {useIntl} from 'react-intl';
import {failureText} from '../wording/failureText';
import {failureCode, type FailureCode} from '../services/api/ApiFailure';

interface Options<Values extends FieldValues, Output> {
  send: (values: Output) => Promise<unknown>;
  /** Runs once the form no longer counts as unsaved and its screen is on top, so it may leave. */
  onSent: () => void;
  /** Refusals that belong beside a field. */
  fieldOf?: Partial<Record<FailureCode, FieldPath<Values>>>;
}

export interface Submission {
  submit: () => void;
  isBusy: boolean;
  isUnsaved: boolean;
  /** Why the last try failed, unless a field shows it. */
  problem: string | null;
}

/** Sends a form to the server, keeping what was typed if that fails. */
export function useSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  {send, onSent, fieldOf}: Options<Values, Output>,
): Submission {
  const intl = useIntl();
  const navigation = useNavigation();
  const [problem, setProblem] = useState<string | null>(null);
  const [isSent, setIsSent] = useState(false);
  const {isSubmitting, isDirty} = form.formState;

  const leave = useEffectEvent(onSent);
  useEffect(() => {
    if (!isSent) return;
    // The SOS screen may have opened while the answer was on its way.
    if (!navigation.isFocused())
      return navigation.addListener('focus', () => leave());
    leave();
  }, [isSent, navigation]);

  async function attempt(values: Output): Promise<void> {
    setProblem(null);
    try {
      await send(values);
      setIsSent(true);
    } catch (error) {
      const message = failureText(intl, error);
      const field = fieldOf?.[failureCode(error)];
      if (!field) setProblem(message);
      else form.setError(field, {type: 'server', message}, {shouldFocus: true});
    }
  }

  const isBusy = isSubmitting || isSent;
  return {
    submit: () => void (isBusy || form.handleSubmit(attempt)()),
    isBusy,
    isUnsaved: isDirty && !isSent,
    problem,
  };
}
