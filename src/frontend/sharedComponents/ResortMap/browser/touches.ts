import type {Map as MapLibre, MapMouseEvent} from 'maplibre-gl';

const HOLD_MS = 550;
const SLACK = 10;

interface Handlers {
  onTap: (event: MapMouseEvent) => void;
  onLongPress: (point: [number, number]) => void;
}

/** Tells taps from long presses, which MapLibre does not know. A right click counts as one. */
export function listenToTouches(
  map: MapLibre,
  {onTap, onLongPress}: Handlers,
): void {
  const canvas = map.getCanvas();
  let press: {x: number; y: number; timer: number} | null = null;
  let wasLong = false;
  const cancel = (): void => {
    clearTimeout(press?.timer);
    press = null;
  };

  canvas.addEventListener(
    'pointerdown',
    ({offsetX: x, offsetY: y, isPrimary, button}) => {
      cancel();
      wasLong = false;
      if (!isPrimary) return;
      const fire = (): void => {
        if (press?.timer !== timer) return;
        wasLong = true;
        onLongPress([x, y]);
      };
      // After a slow frame the finger's lifting may still be waiting, and is delivered before the next one.
      const timer = window.setTimeout(
        () => requestAnimationFrame(fire),
        HOLD_MS,
      );
      press = {x, y, timer};
      if (button === 2)
        canvas.addEventListener('pointerup', fire, {once: true, capture: true});
    },
  );
  canvas.addEventListener('pointermove', ({offsetX, offsetY}) => {
    if (press && Math.hypot(offsetX - press.x, offsetY - press.y) > SLACK)
      cancel();
  });
  for (const type of ['pointerup', 'pointercancel', 'pointerleave']) {
    canvas.addEventListener(type, cancel);
  }
  canvas.addEventListener('contextmenu', event => event.preventDefault());
  map.on('remove', cancel);
  map.on('click', event => wasLong || onTap(event));
}
