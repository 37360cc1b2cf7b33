/** Browsers do not enlarge sizes given in pixels, so the reader's font size is applied by hand. */
export const TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
