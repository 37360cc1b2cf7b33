import {colours} from '../lib/theme';

/** Two peaks, a piste and a map pin, on a square of 100. The app's icons are drawn from it too. */
export const LOGO = [
  {path: 'M48 86 73 44 98 86Z', fill: colours.action},
  {path: 'M2 86 40 22 78 86Z', fill: colours.onFill},
  {
    path: 'M40 36C50 48 29 52 32 60 35 67 62 68 50 86H34C52 72 26 72 25 61 24 50 45 47 40 36Z',
    fill: colours.action,
  },
  {
    path: 'M73 40C66 31 61 26 61 19A12 12 0 1 1 85 19C85 26 80 31 73 40ZM73 24A5 5 0 1 0 72.99 24Z',
    fill: colours.accent,
  },
];
