const MAPS = ['google', 'relief'];

/** Which map a phone build carries. The app's configuration, Metro and the linking of native libraries all ask here. */
module.exports = function mapChoice() {
  const map = process.env.SKI_GUIDE_MAP || 'google';
  if (MAPS.includes(map)) return map;
  throw new Error(`Set SKI_GUIDE_MAP to one of: ${MAPS.join(', ')}.`);
};
