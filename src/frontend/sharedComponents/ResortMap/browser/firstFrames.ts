import type {Map as MapLibre} from 'maplibre-gl';

/** The longest that a frame waits, should a tile never come. */
const PATIENCE_MS = 500;

/**
 * MapLibre draws the whole relief again for each tile that arrives. Until the
 * function returned is called, a frame waits for the tiles that are on their way.
 */
export function skipPartialFrames(map: MapLibre): () => void {
  const repaint = map.triggerRepaint.bind(map);
  let timer: ReturnType<typeof setTimeout> | undefined;
  function stopWaiting(): void {
    clearTimeout(timer);
    timer = undefined;
  }
  function paint(): void {
    stopWaiting();
    repaint();
  }
  map.triggerRepaint = () => {
    // A map that is being removed has no style to ask.
    if (!map.style || map.areTilesLoaded()) paint();
    else timer ??= setTimeout(paint, PATIENCE_MS);
  };
  map.once('remove', stopWaiting);
  return () => {
    map.triggerRepaint = repaint;
    if (timer) paint();
  };
}
