export const SQL_STATE = {
  foreignKeyViolation: '23503',
  diskFull: '53100',
  deadlock: '40P01',
} as const;

/** PostgreSQL's code for an error, which Drizzle keeps in the cause. */
export function sqlStateOf(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  const {code} = (error.cause ?? error) as {code?: unknown};
  return typeof code === 'string' ? code : undefined;
}
