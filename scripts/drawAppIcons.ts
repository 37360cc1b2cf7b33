import {writeFileSync} from 'node:fs';
import {Resvg} from '@resvg/resvg-js';
import {LOGO} from '../src/frontend/images/logo';
import {colours} from '../src/frontend/lib/theme';

interface Drawing {
  pixels: number;
  /** The share of the square that the logo fills. */
  scale: number;
  ground: string;
}

const DRAWINGS: Record<string, Drawing> = {
  icon: {pixels: 1024, scale: 0.8, ground: colours.brand},
  // Android crops this one to its launcher's shape.
  'adaptive-icon': {pixels: 1024, scale: 0.5, ground: 'none'},
  splash: {pixels: 600, scale: 0.66, ground: 'none'},
  // Android shows only this one's outline.
  'notification-icon': {pixels: 96, scale: 1, ground: 'none'},
  favicon: {pixels: 96, scale: 0.9, ground: colours.brand},
};

const shapes = LOGO.map(({path, fill}) => `<path d="${path}" fill="${fill}"/>`);

for (const [name, {pixels, scale, ground}] of Object.entries(DRAWINGS)) {
  const inset = 50 * (1 - scale);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${pixels}" height="${pixels}">
    <rect width="100" height="100" fill="${ground}"/>
    <g transform="translate(${inset} ${inset}) scale(${scale})">${shapes.join('')}</g>
  </svg>`;
  writeFileSync(`assets/${name}.png`, new Resvg(svg).render().asPng());
}
