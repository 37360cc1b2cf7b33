export type PackageProblem = 'corrupt' | 'newer_format' | 'too_large';

/** Why a resort package cannot be written or read. Screens translate `problem`. */
export class PackageError extends Error {
  readonly problem: PackageProblem;

  constructor(problem: PackageProblem, message: string) {
    super(message);
    this.name = 'PackageError';
    this.problem = problem;
  }
}

export function corrupt(detail: string): PackageError {
  return new PackageError('corrupt', `The package is damaged: ${detail}.`);
}
