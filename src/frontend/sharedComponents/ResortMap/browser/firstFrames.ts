import type {Map as MapLibre} from 'maplibre-gl';

/** The longest that the map stays blank, should a tile never come. */
const PATIENCE_MS = 3000;

/**
 * MapLibre paints the whole relief again for each tile that arrives. Until the
 * function returned is called, frames go on asking for tiles, but paint only once they have come.
 */
export function skipPartialFrames(map: MapLibre): () => void {
  const {painter} = map;
  const paint = painter.render.bind(painter);
  function paintEveryFrame(): void {
    clearTimeout(timer);
    painter.render = paint;
  }
  const timer = setTimeout(() => {
    paintEveryFrame();
    map.triggerRepaint();
  }, PATIENCE_MS);
  painter.render = (...frame) => {
    if (map.style.loaded()) paint(...frame);
  };
  map.once('remove', paintEveryFrame);
  return paintEveryFrame;
}
