import {readSettings} from './settings';

const PRODUCTION = {
  NODE_ENV: 'production',
  DATABASE_URL: 'postgres://ski:hunter2@127.0.0.1/ski',
  SKI_GUIDE_HOSTING_COUNTRY: 'no',
  SKI_GUIDE_ERASURE_LEDGER: '/shared/erasures',
};
const read = environment => () => readSettings(environment, '/data');

it('needs nothing for development, and takes an empty value as none', () => {
  expect(read({DATABASE_URL: ' '})()).toMatchObject({
    databaseUrl: null,
    ledgerFolder: '/data/erasures',
    backupDays: 30,
  });
});

it('names all that production lacks at once', () => {
  expect(read({NODE_ENV: 'production'})).toThrow(
    /DATABASE_URL must be set.*\nSKI_GUIDE_HOSTING_COUNTRY must be set.*\nSKI_GUIDE_ERASURE_LEDGER must be set/,
  );
  expect(read(PRODUCTION)()).toMatchObject({
    isProduction: true,
    hostingCountry: 'NO',
    logsRequests: true,
  });
});

it.each([
  ['SKI_GUIDE_HOSTING_COUNTRY', 'CH'],
  ['SKI_GUIDE_HOSTING_COUNTRY', 'GB'],
  ['SKI_GUIDE_BACKUP_DAYS', '31'],
  ['SKI_GUIDE_BACKUP_DAYS', 'soon'],
  ['SKI_GUIDE_OPERATOR_TOKEN', 'hunter2'],
  ['DATABASE_URL', 'mysql://ski:hunter2@127.0.0.1/ski'],
])('refuses %s=%s without repeating the value', (name, value) => {
  const attempt = read({...PRODUCTION, [name]: value});
  expect(attempt).toThrow(`${name} must`);
  expect(attempt).not.toThrow(value);
});
