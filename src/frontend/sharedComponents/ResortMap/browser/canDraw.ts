let hasWebGl: boolean | undefined;

/** Whether this page has WebGL 2, which MapLibre needs. */
export function canDraw(): boolean {
  if (hasWebGl === undefined) {
    const context = document.createElement('canvas').getContext('webgl2');
    hasWebGl = context !== null;
    context?.getExtension('WEBGL_lose_context')?.loseContext();
  }
  return hasWebGl;
}
