// Installs and builds. The lock names no registry, so npm would first fetch
// each library's whole list of versions, which is half of its work. A passing
// copy of the lock, which npm prefers, gives it the addresses.
import {execFileSync} from 'node:child_process';
import {readFileSync, rmSync, writeFileSync} from 'node:fs';
import {build, install} from '../scripts/launch/steps.mjs';

const COPY = 'npm-shrinkwrap.json';

const registry = execFileSync('npm', ['config', 'get', 'registry'], {
  encoding: 'utf8',
})
  .trim()
  .replace(/\/$/, '');
const lock = JSON.parse(readFileSync('package-lock.json', 'utf8'));
for (const [path, entry] of Object.entries(lock.packages)) {
  if (!path || entry.inBundle) continue;
  const name = entry.name ?? path.split('node_modules/').at(-1);
  entry.resolved = `${registry}/${name}/-/${name.split('/').at(-1)}-${entry.version}.tgz`;
}
process.on('exit', () => rmSync(COPY));
writeFileSync(COPY, JSON.stringify(lock));
install();
build();
