import * as v from 'valibot';
import {INPUT_PROBLEMS, type InputProblem} from '../shared/contracts/inputs';
import {RequestRefused} from './RequestRefused';

const MAX_MESSAGE_LENGTH = 200;

export function validate<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, {abortEarly: true});
  if (result.success) return result.output;
  const [issue] = result.issues;
  const field = v.getDotPath(issue) ?? undefined;
  const message = describe(issue).slice(0, MAX_MESSAGE_LENGTH);
  throw new RequestRefused('invalid_input', {
    field,
    message: field ? `${field}: ${message}` : message,
  });
}

function describe(issue: v.BaseIssue<unknown>): string {
  if (issue.input === undefined) {
    return issue.path ? INPUT_PROBLEMS.required : 'Send a JSON object.';
  }
  if (issue.kind === 'schema') return `Expected ${issue.expected}.`;
  return Object.hasOwn(INPUT_PROBLEMS, issue.message)
    ? INPUT_PROBLEMS[issue.message as InputProblem]
    : issue.message;
}
