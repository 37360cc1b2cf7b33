#!/usr/bin/env node
import {runCommand} from './program';

// A reader that has seen enough, such as `head`, must not cut an import short.
for (const stream of [process.stdout, process.stderr]) {
  stream.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') throw error;
  });
}

void runCommand(process.argv.slice(2)).then(exitCode => {
  process.exitCode = exitCode;
});
