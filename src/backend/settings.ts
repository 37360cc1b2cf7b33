import {join, resolve} from 'node:path';
import * as v from 'valibot';
import {BACKUP_DAYS} from '../shared/privacy/terms';

// prettier-ignore
const EU_AND_EEA = [
  'AT', 'BE', 'BG', 'CY', 'CZ', 'DE', 'DK', 'EE', 'ES', 'FI', 'FR', 'GR', 'HR', 'HU', 'IE',
  'IS', 'IT', 'LI', 'LT', 'LU', 'LV', 'MT', 'NL', 'NO', 'PL', 'PT', 'RO', 'SE', 'SI', 'SK',
];

const DAYS_RULE = `must be a number of days from 1 to ${BACKUP_DAYS}`;

const Environment = v.object({
  NODE_ENV: v.optional(v.string()),
  DATABASE_URL: v.optional(
    v.pipe(
      v.string(),
      v.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    ),
  ),
  SKI_GUIDE_HOSTING_COUNTRY: v.optional(
    v.pipe(
      v.string(),
      v.toUpperCase(),
      v.values(EU_AND_EEA, 'must name a country of the EU or EEA, such as FR'),
    ),
  ),
  SKI_GUIDE_ERASURE_LEDGER: v.optional(v.string()),
  SKI_GUIDE_BACKUP_DAYS: v.optional(
    v.pipe(
      v.string(),
      v.transform(Number),
      v.number(DAYS_RULE),
      v.integer(DAYS_RULE),
      v.minValue(1, DAYS_RULE),
      v.maxValue(BACKUP_DAYS, DAYS_RULE),
    ),
    String(BACKUP_DAYS),
  ),
  SKI_GUIDE_OPERATOR_TOKEN: v.optional(
    v.pipe(
      v.string(),
      v.regex(/^[!-~]{16,}$/, 'must have 16 characters or more, and no space'),
    ),
  ),
  SKI_GUIDE_TRUSTED_PROXIES: v.optional(v.string()),
  SKI_GUIDE_LOG: v.optional(
    v.picklist(['requests', 'faults'], 'must be "requests" or "faults"'),
  ),
});

const NEEDED_IN_PRODUCTION = {
  DATABASE_URL: 'the embedded database can lose writes in a crash',
  SKI_GUIDE_HOSTING_COUNTRY: 'users are told where their data is hosted',
  SKI_GUIDE_ERASURE_LEDGER:
    'deletions are recorded in a folder that all servers share and no backup restores',
} as const;

export interface Settings {
  dataFolder: string;
  isProduction: boolean;
  databaseUrl: string | null;
  hostingCountry: string | null;
  ledgerFolder: string;
  /** False for the default one in the data folder. */
  isLedgerNamed: boolean;
  backupDays: number;
  operatorToken: string | null;
  /** Addresses or ranges, separated by commas, whose `X-Forwarded-For` is believed. */
  trustedProxies: string | null;
  logsRequests: boolean;
}

/** Throws one error that names every setting at fault, and none of their values. */
export function readSettings(
  environment: Record<string, string | undefined>,
  dataFolder: string,
): Settings {
  const given = Object.fromEntries(
    Object.entries(environment)
      .map(([name, value]) => [name, value?.trim()])
      .filter(([, value]) => value),
  );
  const isProduction = given.NODE_ENV === 'production';
  const result = v.safeParse(Environment, given, {abortPipeEarly: true});
  const problems = [
    ...(result.issues ?? []).map(
      issue => `${v.getDotPath(issue)} ${issue.message}.`,
    ),
    ...Object.entries(NEEDED_IN_PRODUCTION)
      .filter(([name]) => isProduction && !given[name])
      .map(([name, why]) => `${name} must be set in production: ${why}.`),
  ];
  if (!result.success || problems.length > 0) {
    throw new Error(problems.join('\n'));
  }

  const set = result.output;
  return {
    dataFolder,
    isProduction,
    databaseUrl: set.DATABASE_URL ?? null,
    hostingCountry: set.SKI_GUIDE_HOSTING_COUNTRY ?? null,
    ledgerFolder: resolve(
      set.SKI_GUIDE_ERASURE_LEDGER ?? join(dataFolder, 'erasures'),
    ),
    isLedgerNamed: set.SKI_GUIDE_ERASURE_LEDGER !== undefined,
    backupDays: set.SKI_GUIDE_BACKUP_DAYS,
    operatorToken: set.SKI_GUIDE_OPERATOR_TOKEN ?? null,
    trustedProxies: set.SKI_GUIDE_TRUSTED_PROXIES ?? null,
    logsRequests: set.SKI_GUIDE_LOG
      ? set.SKI_GUIDE_LOG === 'requests'
      : isProduction,
  };
}
