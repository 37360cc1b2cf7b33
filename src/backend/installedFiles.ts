import {existsSync} from 'node:fs';
import {fileURLToPath} from 'node:url';

const beside = (path: string) => fileURLToPath(new URL(path, import.meta.url));

/** The build copies the migrations next to the bundled command. */
export const MIGRATIONS_FOLDER = beside('migrations');

/** Next to the bundled command, or in the checkout's `dist` when run from source. */
export const WEB_FOLDER = existsSync(beside('cli.mjs'))
  ? beside('web')
  : beside('../../dist/web');
