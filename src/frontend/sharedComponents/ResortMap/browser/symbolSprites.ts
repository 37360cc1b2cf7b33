import type {Map as MapLibre, StyleImageMetadata} from 'maplibre-gl';
import {DIFFICULTIES} from '../../../../shared/resort/vocabulary';
import {artUri, signArt, SYMBOL_ART, type Art} from '../../../images/symbolArt';

const RATIO = Math.max(2, Math.ceil(devicePixelRatio));

interface Sprite {
  name: string;
  image: ImageData;
  options: Partial<StyleImageMetadata>;
}

async function draw(name: string, art: Art, options = {}): Promise<Sprite> {
  const picture = new Image();
  picture.src = artUri(art);
  await picture.decode();
  const [width, height] = [art.width * RATIO, art.height * RATIO];
  const canvas = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  })!;
  canvas.drawImage(picture, 0, 0, width, height);
  return {
    name,
    image: canvas.getImageData(0, 0, width, height),
    options: {...options, pixelRatio: RATIO},
  };
}

/** The part of a sign that holds its number, and stretches with it. */
const SIGN_FIT = {
  stretchX: [[17 * RATIO, 25 * RATIO]],
  content: [16, 3, 27, 19].map(edge => edge * RATIO),
};

let sprites: Promise<Sprite[]> | undefined;

export async function addSprites(
  map: MapLibre,
  isAlive: () => boolean,
): Promise<void> {
  sprites ??= Promise.all([
    ...Object.entries(SYMBOL_ART)
      .filter(([name]) => !/^(pin|skier|heading)/.test(name))
      .map(([name, art]) => draw(name, art)),
    ...DIFFICULTIES.map(grade =>
      draw(`sign_${grade}`, signArt(grade), SIGN_FIT),
    ),
  ]);
  for (const {name, image, options} of await sprites) {
    if (isAlive()) map.addImage(name, image, options);
  }
}
