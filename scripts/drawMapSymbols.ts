import {mkdirSync, rmSync, writeFileSync} from 'node:fs';
import {Resvg} from '@resvg/resvg-js';
import {SYMBOL_ART} from '../src/frontend/images/symbolArt';

const IMAGES = 'src/frontend/images';
const DENSITIES = {'': 1, '@2x': 2, '@3x': 3};

rmSync(`${IMAGES}/symbols`, {recursive: true, force: true});
mkdirSync(`${IMAGES}/symbols`);
for (const [name, {svg}] of Object.entries(SYMBOL_ART)) {
  for (const [suffix, value] of Object.entries(DENSITIES)) {
    const image = new Resvg(svg, {
      fitTo: {mode: 'zoom', value},
      font: {loadSystemFonts: false},
    }).render();
    writeFileSync(`${IMAGES}/symbols/${name}${suffix}.png`, image.asPng());
  }
}

const names = Object.keys(SYMBOL_ART).sort();
writeFileSync(
  `${IMAGES}/symbolImages.ts`,
  [
    '// Written by scripts/drawMapSymbols.ts.',
    "import type {SymbolName} from './symbolName';",
    ...names.map(name => `import ${name} from './symbols/${name}.png';`),
    '',
    'export const SYMBOL_IMAGES: Record<SymbolName, number> = {',
    ...names.map(name => `  ${name},`),
    '};',
    '',
  ].join('\n'),
);
