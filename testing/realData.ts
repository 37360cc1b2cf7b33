import {existsSync} from 'node:fs';
import {resolve} from 'node:path';

/** The folder of real ski areas and recordings, which is not part of the repository. */
export const REAL_DATA = resolve(
  process.env.SKI_GUIDE_TEST_DATA ?? '../shared',
);

/** Tests that need real data skip without it, unless the run demands it. */
export const hasRealData = existsSync(resolve(REAL_DATA, 'resort-data'));

if (!hasRealData && process.env.SKI_GUIDE_REQUIRE_TEST_DATA) {
  throw new Error(`This run needs the real data, but ${REAL_DATA} lacks it.`);
}
