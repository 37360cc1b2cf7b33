import type {Line} from '../../src/shared/geo/types';
import type {ResortPackage} from '../../src/shared/resort/model';

const resortId = 'golden';
const top: Line[number] = [7.012345, 46.054321, 2410.5];
const bend: Line[number] = [7.013, 46.05, 2200];
const foot: Line[number] = [-0.000001, 46.04, -3.2];
const cycle = <T>(values: readonly T[], i: number) =>
  values[i % values.length]!;
const STATUSES = ['open', 'closed', 'unknown'] as const;

/** What `format-1.skp` opens as: every field of that format, and every value of every choice. Later fields have their fallbacks. */
export const FORMAT_1_PACKAGE: ResortPackage = {
  resort: {
    id: resortId,
    name: 'Val d’Essai',
    country: 'FR',
    secondCountry: 'CH',
    bbox: [-0.1, 46, 7.1, 46.1],
    centre: {lat: 46.05, lng: 10 / 3},
    timezone: 'Europe/Paris',
    isPractice: true,
  },
  slopes: (['green', 'blue', 'red', 'black'] as const).map((difficulty, i) => ({
    id: `way/${i}`,
    resortId,
    pisteId: `way/${i}`,
    name: cycle(['Écureuil ⛷', ''], i),
    otherNames: [],
    ref: cycle([null, '7a', ''], i),
    difficulty,
    isEstimated: i === 1,
    kind: cycle(['piste', 'ski_route', 'off_piste'] as const, i),
    shape: i === 2 ? 'area' : 'line',
    geometry: i === 2 ? [top, bend, foot, top] : [top, bend, foot],
    isTwoWay: i === 0,
    status: cycle(STATUSES, i),
  })),
  lifts: (['chair', 'gondola', 'drag', 'cable', 'carpet'] as const).map(
    (type, i) => ({
      id: `way/1${i}`,
      resortId,
      name: `Lift ${i}`,
      otherNames: [],
      ref: cycle(['A', null], i),
      type,
      isFunicular: type === 'cable',
      geometry: [foot, bend, top],
      midStations: i === 1 ? [1] : [],
      status: cycle(STATUSES, i),
      opensAt: cycle(['08:30', null], i),
      closesAt: cycle([null, '16:45', '17:00'], i),
      timetable: [],
      rideSeconds: null,
    }),
  ),
  pois: (
    [
      'toilet',
      'restaurant',
      'first_aid',
      'viewpoint',
      'lift_pass',
      'hotel',
      'parking',
    ] as const
  ).map((category, i) => ({
    id: `node/${i}`,
    resortId,
    category,
    name: `Hütte ${i}`,
    otherNames: [],
    lat: 46.050001,
    lng: 7.02,
    altitudeM: 2000 + i,
    isInsideVenue: i === 0,
    openingHours: cycle([null, 'Mo-Su 09:00-17:00'], i),
    phone: cycle(['+33 1 00 00 00 00', null], i),
    website: cycle([null, null, 'https://example.org/'], i),
  })),
  landmarks: [],
  listedNames: [],
  edges: ([null, 'green', 'blue', 'red', 'black'] as const).map(
    (difficulty, i) => ({
      id: `e${i}`,
      resortId,
      fromNode: `${i}`,
      toNode: `${i + 1}`,
      kind: cycle(['lift', 'slope', 'link'] as const, i),
      refId: cycle(['way/10', 'way/0', ''], i),
      lengthM: 483.1,
      dropM: cycle([-210.5, 210.5], i),
      difficulty,
      geometry: cycle(
        [
          [bend, top],
          [top, bend],
          [top, foot],
        ],
        i,
      ),
    }),
  ),
  terrain: {
    bbox: [-0.1, 46, 7.1, 46.1],
    columns: 3,
    rows: 2,
    isSurveyed: false,
    heights: Int16Array.of(2400, 32767, 2100, -32768, 0, 1500),
  },
  cover: {shapes: []},
  credits: ['© Nobody', 'Invented'],
  notice: 'Invented for tests.',
  dataDate: '2027-01-06',
};

const otherNames = (i: number) => ['Eichhörnchen', 'Scoiattolo'].slice(i % 3);

/** What `format-2.skp` holds: the same, with every field of that format in use. */
export const INVENTED_PACKAGE: ResortPackage = {
  ...FORMAT_1_PACKAGE,
  slopes: FORMAT_1_PACKAGE.slopes.map((slope, i) => ({
    ...slope,
    otherNames: otherNames(i),
  })),
  lifts: FORMAT_1_PACKAGE.lifts.map((lift, i) => ({
    ...lift,
    timetable: [null, [], [{opensAt: '09:00', closesAt: '12:00'}]]
      .slice(i)
      .map(spans => ({
        from: '12-06',
        until: '04-20',
        weekdays: 31 + i,
        spans,
        isAdded: i === 1,
      })),
    rideSeconds: cycle([200, null], i),
    otherNames: otherNames(i),
  })),
  pois: FORMAT_1_PACKAGE.pois.map((poi, i) => ({
    ...poi,
    otherNames: otherNames(i),
  })),
  listedNames: [
    {name: 'TK 0.', ids: ['way/10']},
    {name: 'Tapis', ids: []},
  ],
  terrain: {...FORMAT_1_PACKAGE.terrain, isSurveyed: true},
  cover: {
    shapes: (
      [
        'glacier',
        'rock',
        'forest',
        'water',
        'building',
        'cliff',
        'stream',
        'street',
        'road',
      ] as const
    ).map((kind, i) => ({
      kind,
      lines: Array.from({length: kind === 'forest' ? 2 : 1}, () => [
        [7.01001, 46.05],
        [-0.00001, 46.06],
        [i, 46.07],
      ]),
    })),
  },
  landmarks: (['village', 'peak', 'pass'] as const).map((kind, i) => ({
    id: `node/2${i}`,
    kind,
    name: `Sankt Probe ${i}`,
    otherNames: otherNames(i),
    lat: 46.060001,
    lng: 7.03,
    altitudeM: 1200 + 1000 * i,
    isHeightEstimated: i === 0,
    rank: i,
  })),
};
