import type {Point} from './ground';
import type {Tags} from './layout';
import {PLACES} from './places';

export interface Scenery {
  tags: Tags;
  /** An area's ends where it starts. */
  through: readonly Point[];
  isCurved: boolean;
}

const curved = (tags: Tags, ...through: Point[]): Scenery => ({
  tags,
  through,
  isCurved: true,
});
const area = (tags: Tags, ...through: Point[]) =>
  curved(tags, ...through, through[0]!);

function chalet([east, north]: Point, turn: number): Scenery {
  const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
  const corners = [
    [-11, -7],
    [11, -7],
    [11, 7],
    [-11, 7],
    [-11, -7],
  ] as const;
  return {
    tags: {building: 'yes'},
    through: corners.map(([x, y]) => [
      east + x * cos - y * sin,
      north + x * sin + y * cos,
    ]),
    isCurved: false,
  };
}

/** Chalets on both sides of a straight street. */
function street(from: Point, to: Point): Scenery[] {
  const [east, north] = [to[0] - from[0], to[1] - from[1]];
  const [lengthM, turn] = [Math.hypot(east, north), Math.atan2(north, east)];
  const chalets = Array.from({length: Math.floor(lengthM / 22)}, (_, i) => {
    const [along, aside] = [
      (22 * (i + 0.5)) / lengthM,
      ((i % 2 ? 1 : -1) * (20 + (i % 3) * 4)) / lengthM,
    ];
    return chalet(
      [
        from[0] + east * along - north * aside,
        from[1] + north * along + east * aside,
      ],
      turn + 0.15 * Math.sin(i * 2),
    );
  });
  return [
    {tags: {highway: 'residential'}, through: [from, to], isCurved: false},
    ...chalets,
  ];
}

const FOREST = {landuse: 'forest'};
const ROCK = {natural: 'bare_rock'};

// prettier-ignore
export const SCENERY: readonly Scenery[] = [
  area(FOREST, [-460, 1340], [-150, 1400], [180, 1420], [290, 1300], [220, 1050], [270, 780], [130, 480], [0, 330], [-170, 500], [-400, 690], [-500, 950], [-520, 1200]),
  area(FOREST, [500, 1400], [850, 1520], [1100, 1400], [950, 1150], [930, 860], [680, 640], [400, 520], [450, 820], [400, 1080]),
  area(FOREST, [-720, 1400], [-930, 1380], [-1020, 1120], [-900, 820], [-720, 820], [-670, 1020], [-730, 1220]),
  area(FOREST, [-1200, 1350], [-1650, 1250], [-1900, 800], [-1880, 520], [-1680, 300], [-1560, 40], [-1380, 120], [-1190, 420], [-1110, 800]),
  area(FOREST, [-680, 600], [-900, 500], [-1020, 250], [-1150, -30], [-750, -80], [-450, 20], [-630, 260]),
  area(FOREST, [330, 250], [800, 460], [1150, 740], [1750, 980], [2350, 1200], [2750, 700], [2300, 0], [1400, -250], [600, -150]),
  area(FOREST, [-2900, -760], [-1500, -700], [0, -740], [1500, -700], [3000, -760], [2400, -1200], [0, -1250], [-2200, -1200]),
  area({natural: 'glacier'}, [160, 3620], [520, 3640], [760, 3380], [640, 3020], [400, 2880], [200, 3080], [80, 3350]),
  area(ROCK, [1350, 3700], [1650, 3780], [1900, 3600], [1780, 3380], [1560, 3460], [1380, 3420]),
  area(ROCK, [-1800, 3450], [-1450, 3560], [-1100, 3480], [-1180, 3220], [-1450, 3260], [-1700, 3150]),
  area({natural: 'water'}, [-1480, 2420], [-1400, 2360], [-1440, 2260], [-1580, 2240], [-1640, 2340]),
  curved({natural: 'cliff'}, [1480, 2500], [1700, 2330], [1980, 2180], [2120, 1950]),
  curved({waterway: 'river'}, [3500, -520], [2400, -620], [1300, -540], [200, -610], [-900, -560], [-2000, -630], [-3100, -560]),
  curved({waterway: 'stream'}, [-1560, 2230], [-1600, 1700], [-1480, 1100], [-1420, 500], [-1520, -100], [-1560, -590]),
  curved({highway: 'secondary'}, [-3100, -450], [-2200, -470], [-1350, -320], [-700, -380], [-250, -260], [150, -240], [420, -200]),
  ...street([-250, -260], [-230, -40]),
  ...street([150, -240], [240, -10]),
  ...street([-200, -150], [150, -140]),
  ...street([-1350, -320], [-1130, -220]),
  ...PLACES.filter(({tags}) => /restaurant|cafe|bar|hotel|guest_house|clinic/.test(tags.amenity ?? tags.tourism ?? ''))
    .map(({at}, i) => chalet(at, i)),
];
