// These scripts run before anything is installed, so they are plain JavaScript with no imports but Node's.
import {spawnSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  readdirSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {dirname, join} from 'node:path';

const BUILD_STAMP = 'dist/.built';
const BUILD_INPUTS = [
  'src',
  'web',
  'messages',
  'assets',
  'scripts/build',
  'index.web.ts',
  'package-lock.json',
];

export function announce(step) {
  console.log(`\n▸ ${step}`);
}

export function succeeds(command, ...parameters) {
  // On Windows npm is a script, which only a shell can start.
  const shell = process.platform === 'win32' && command === 'npm';
  return spawnSync(command, parameters, {stdio: 'inherit', shell}).status === 0;
}

export function runOrExit(command, ...parameters) {
  if (!succeeds(command, ...parameters)) process.exit(1);
}

/** Changes when any file under these paths does. */
export function fingerprint(paths) {
  const hash = createHash('sha256');
  for (const path of paths.filter(existsSync)) {
    const inside = statSync(path).isDirectory()
      ? readdirSync(path, {recursive: true})
      : [''];
    for (const file of inside.sort().map(name => join(path, name))) {
      const {size, mtimeMs} = statSync(file);
      hash.update(`${file} ${size} ${mtimeMs}\n`);
    }
  }
  return hash.digest('hex');
}

/** Does the work unless it last succeeded with the same `state`. */
export function unlessDone(stampFile, state, work) {
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === state)
    return;
  if (work() !== false) markDone(stampFile, state);
}

function markDone(stampFile, state) {
  mkdirSync(dirname(stampFile), {recursive: true});
  writeFileSync(stampFile, state);
}

export function install() {
  const lock = createHash('sha256')
    .update(readFileSync('package-lock.json'))
    .digest('hex');
  unlessDone('node_modules/.installed', lock, () => {
    announce('Installing libraries');
    runOrExit('npm', 'ci', '--include=dev', '--loglevel=error');
    // Installing ends with the "prepare" script, which builds.
    markDone(BUILD_STAMP, fingerprint(BUILD_INPUTS));
  });
}

export function build() {
  unlessDone(BUILD_STAMP, fingerprint(BUILD_INPUTS), () => {
    announce('Building the command and the browser app');
    runOrExit('npm', 'run', '-s', 'build');
  });
}
