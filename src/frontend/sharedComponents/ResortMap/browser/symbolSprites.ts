import type {Map as MapLibre} from 'maplibre-gl';
import {DIFFICULTIES} from '../../../../shared/resort/vocabulary';
import {SIGN_CHARACTERS} from '../../../../shared/scene/slopeScene';
import {artUri, signArt, SYMBOL_ART, type Art} from '../../../images/symbolArt';
import {TREES, treesArt} from './coverLayers';

const pixelRatio = Math.max(2, Math.ceil(devicePixelRatio));

async function draw(name: string, art: Art): Promise<[string, ImageData]> {
  const picture = new Image();
  picture.src = artUri(art);
  await picture.decode();
  const [width, height] = [art.width * pixelRatio, art.height * pixelRatio];
  const canvas = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  })!;
  canvas.drawImage(picture, 0, 0, width, height);
  return [name, canvas.getImageData(0, 0, width, height)];
}

export type Sprites = [string, ImageData][];

let sprites: Promise<Sprites> | undefined;

/** The scene's symbols, which are drawn once for all maps. */
export function drawSprites(): Promise<Sprites> {
  return (sprites ??= Promise.all([
    ...Object.entries(SYMBOL_ART)
      .filter(([name]) => !/^(pin|skier|heading)/.test(name))
      .map(([name, art]) => draw(name, art)),
    draw(TREES, treesArt()),
    ...[...DIFFICULTIES, 'closed' as const].flatMap(grade =>
      Array.from({length: SIGN_CHARACTERS}, (_, i) =>
        draw(`sign_${grade}_${i + 1}`, signArt(grade, i + 1)),
      ),
    ),
  ]));
}

export function addSprites(map: MapLibre, drawn: Sprites): void {
  for (const [name, image] of drawn) map.addImage(name, image, {pixelRatio});
}
