/** Phones enlarge text by themselves, so sizes are used as they are. */
export const TEXT_SCALE = 1;
