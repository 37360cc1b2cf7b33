import {vi} from 'vitest';
import {runCommand} from '../src/cli/program';

/** Runs `ski-guide` in this process, which spares each test the start of a new one. */
export async function runCli(...args: string[]) {
  const written = {stdout: '', stderr: ''};
  const spies = (['stdout', 'stderr'] as const).map(stream =>
    vi.spyOn(process[stream], 'write').mockImplementation(chunk => {
      written[stream] += chunk;
      return true;
    }),
  );
  try {
    const exitCode = await runCommand(args);
    return {exitCode, ...written};
  } finally {
    spies.forEach(spy => spy.mockRestore());
  }
}
