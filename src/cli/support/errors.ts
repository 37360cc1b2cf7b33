export const EXIT_CODE = {failure: 1, usage: 2, noRoute: 3} as const;

/** Ends a command with a message for the operator and a chosen exit code. */
export class CommandError extends Error {
  constructor(
    message: string,
    readonly exitCode: number = EXIT_CODE.failure,
  ) {
    super(message);
  }
}
