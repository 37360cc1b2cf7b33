// Known ground in the practice area, for tests and for trying the app.
// practiceArea.test.ts holds each promise below to the real importer and router.
import {bboxCentre} from '../../shared/geo/bbox';
import {vertexSpot} from '../../shared/geo/measure';
import type {LatLng} from '../../shared/geo/types';
import {PRACTICE_RESORT_ID} from '../../shared/resort/catalogue';
import type {ResortInfo} from '../../shared/resort/model';
import {curveThrough} from './curve';
import {toBbox, toVertex, type Point} from './ground';
import {AT, LONG_BLUE} from './layout';
import {BLACK_ONLY_HUT} from './places';

type Landmark = LatLng & {altitudeM: number};

const BBOX = toBbox([-2400, -600], [2800, 4100]);

export const PRACTICE_RESORT: ResortInfo = {
  id: PRACTICE_RESORT_ID,
  name: 'Practice area (invented)',
  country: 'FR',
  secondCountry: null,
  bbox: BBOX,
  centre: bboxCentre(BBOX),
  timezone: 'Europe/Paris',
  isPractice: true,
};

const landmark = (point: Point): Landmark => vertexSpot(toVertex(point));

/**
 * A place on Chamois, the long blue, so many metres above its fork with
 * Myrtilles (below it if negative), and so many to the skier's right.
 */
export function aboveFork(metres: number, asideM = 0): Landmark {
  const line = curveThrough(LONG_BLUE.through);
  let remaining = Math.abs(metres);
  const step = metres < 0 ? 1 : -1;
  let index = line.findIndex(
    ([east, north]) => east === AT.fork[0] && north === AT.fork[1],
  );
  for (;;) {
    const [from, to] = [line[index], line[index + step]];
    if (!from || !to)
      throw new RangeError(`Chamois does not reach ${metres} m.`);
    const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
    const [east, north] = [
      (to[0] - from[0]) / length,
      (to[1] - from[1]) / length,
    ];
    if (remaining <= length) {
      return landmark([
        from[0] + east * remaining + north * step * asideM,
        from[1] + north * remaining - east * step * asideM,
      ]);
    }
    remaining -= length;
    index += step;
  }
}

export const LANDMARKS = {
  /** The foot of the pistes, beside the Belvédère gondola. */
  village: landmark(AT.snowFront),
  /** A second base, at the foot of Myrtilles and of the funicular. */
  hamlet: landmark(AT.hamlet),
  /** Beside the gondola's mid-station. */
  plateau: landmark(AT.plateau),
  /** The top of the gondola, where Chamois starts for the village. */
  belvedere: landmark(AT.belvedere),
  /** The top of the cable car. No blue leaves it, but the cable car carries people down. */
  summit: landmark(AT.summit),
  /** Refuge du Vallon Perdu, which only the black of that name reaches. */
  blackOnlyHut: landmark(BLACK_ONLY_HUT.at),
  /** On Chamois, 500 m above the fork, with no junction between. */
  blueStart: aboveFork(500),
  /** Chamois goes on to the left for the village. Myrtilles leaves to the right for the hamlet. */
  fork: landmark(AT.fork),
  /** 60 m beside Chamois, 350 m above the fork, and no nearer to any other piste. */
  offRoute: aboveFork(350, -60),
  /** Reached only by Téléski du Lac, which runs from 09:00 to 16:15. */
  timedLiftTop: landmark(AT.lakeTop),
  /** Reached only by the Vieux Sapin chair, which is closed. */
  closedLiftTop: landmark(AT.firTop),
} satisfies Record<string, Landmark>;
