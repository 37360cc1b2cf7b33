import {spawn} from 'node:child_process';
import {once} from 'node:events';

/** Runs the real `serve` command on a free loopback port. Rejects with its complaint if it ends first. */
export async function serveProcess(dataFolder, environment = {}) {
  const child = spawn(
    process.execPath,
    [
      // Optimising PGlite's WebAssembly costs a short run more than it gives back.
      '--liftoff-only',
      '--import',
      'tsx',
      'src/cli/main.ts',
      'serve',
      '--port',
      '0',
      '--data',
      dataFolder,
    ],
    {env: {PATH: process.env.PATH, ...environment}},
  );
  const closed = once(child, 'close');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', chunk => {
        output += chunk;
        const found = /running at (\S+)\n/.exec(output);
        if (found) resolve(found[1]);
      });
    }
    closed.then(() => reject(new Error(output)));
  });
  return {
    url,
    signal: name => child.kill(name),
    /** Gives the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}
