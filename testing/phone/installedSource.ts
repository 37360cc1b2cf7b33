import {readFileSync} from 'node:fs';

/** A library's native source as installed. A mock reads it to learn whether a fault that patches/ mends is still there. */
export const installedSource = (path: string) =>
  readFileSync(`node_modules/${path}`, 'utf8');
