import type {Status} from '../../shared/resort/vocabulary';
import type {Point} from './ground';

export type Tags = Readonly<Record<string, string>>;

/** A piste or lift as a mapper would tag it. */
export interface PracticeLine {
  id: number;
  name: string;
  status: Status;
  tags: Tags;
  /** A piste's waypoints from the top, or a lift's stations from the bottom. */
  through: readonly Point[];
}

/** Where pistes start, meet and end. */
export const AT = {
  snowFront: [25, 45],
  hamlet: [-1340, -130],
  plateau: [290, 1560],
  belvedere: [-175, 2675],
  summit: [120, 3680],
  crest: [1190, 2925],
  shoulder: [1160, 1725],
  pasture: [-640, 1700],
  forestEnd: [-540, 1400],
  fork: [-620, 780],
  foxEnd: [-1020, 560],
  lakeTop: [-1275, 2375],
  lakeFoot: [-1010, 1460],
  glacierEnd: [80, 2560],
  plateauTop: [390, 1930],
  combeTop: [1020, 2560],
  combeEnd: [850, 1700],
  hut: [2400, 2050],
  gorge: [1040, 820],
  lastBend: [170, 260],
  firTop: [-2035, 780],
} as const satisfies Record<string, Point>;

/** The piste's number is also its id. A null grade leaves the importer to estimate one. */
function piste(
  ref: number,
  name: string,
  grade: string | null,
  status: Status,
  through: readonly Point[],
): PracticeLine {
  const tags = {
    'piste:type': 'downhill',
    'piste:ref': String(ref),
    ...(grade && {'piste:difficulty': grade}),
  };
  return {id: ref, name, status, tags, through};
}

// prettier-ignore
export const LONG_BLUE = piste(1, 'Chamois', 'easy', 'open', [
  AT.belvedere, [-380, 2580], [-510, 2400], [-440, 2190], [-480, 1950], AT.pasture, AT.forestEnd,
  [-630, 1220], [-570, 1010], AT.fork, [-480, 640], [-270, 520], [-170, 310], [-50, 160], AT.snowFront,
]);

// prettier-ignore
export const PISTES: readonly PracticeLine[] = [
  LONG_BLUE,
  piste(2, 'Myrtilles', 'easy', 'open', [AT.fork, [-800, 660], AT.foxEnd, [-1090, 330], [-1270, 130], AT.hamlet]),
  piste(3, 'Marmottes', 'easy', 'open', [AT.belvedere, AT.glacierEnd, [110, 2320], [330, 2150], AT.plateauTop, [300, 1740], AT.plateau]),
  piste(4, 'Mélèzes', 'intermediate', 'open', [AT.plateau, [400, 1330], [300, 1080], [370, 800], [230, 500], AT.lastBend, AT.snowFront]),
  piste(5, 'Forêt', 'easy', 'open', [AT.plateau, [60, 1490], [-130, 1480], [-330, 1450], AT.forestEnd]),
  piste(6, 'Panorama', 'easy', 'open', [AT.crest, [960, 2880], [790, 2800], [850, 2660], AT.combeTop, [830, 2450], [630, 2370], [610, 2140], AT.plateauTop]),
  piste(7, 'Bouquetin', 'intermediate', 'open', [AT.crest, [1280, 2650], [1200, 2350], [1250, 2020], AT.shoulder]),
  piste(8, 'Adret', 'intermediate', 'open', [AT.shoulder, [1220, 1420], [1030, 1150], AT.gorge, [740, 560], [430, 420], AT.lastBend]),
  piste(9, 'Vallon Perdu', 'advanced', 'open', [
    AT.crest, [1520, 2790], [1760, 2560], [2130, 2370], AT.hut, [2290, 1680], [1960, 1400], [1720, 1120], [1350, 930], AT.gorge,
  ]),
  piste(10, 'Glacier', 'intermediate', 'open', [AT.summit, [370, 3510], [270, 3290], [450, 3060], [330, 2800], AT.glacierEnd]),
  piste(11, 'Grand Mur', 'expert', 'unknown', [AT.summit, [-70, 3450], [-270, 3200], [-290, 2930], AT.belvedere]),
  piste(12, 'Lac Gelé', 'easy', 'open', [AT.lakeTop, [-1080, 2240], [-1090, 2010], [-880, 1850], AT.pasture]),
  piste(13, 'Renard', 'intermediate', 'open', [AT.lakeTop, [-1410, 2100], [-1300, 1780], AT.lakeFoot, [-1110, 1130], [-980, 850], AT.foxEnd]),
  piste(14, 'Bergerie', 'easy', 'unknown', [AT.pasture, [-830, 1600], AT.lakeFoot]),
  piste(15, 'Traverse', 'easy', 'open', [AT.shoulder, AT.combeEnd, [560, 1620], AT.plateau]),
  piste(16, 'Combe Folle', null, 'unknown', [AT.combeTop, [1040, 2280], [930, 1990], AT.combeEnd]),
  piste(17, 'Sapins', 'intermediate', 'closed', [AT.firTop, [-2030, 520], [-1830, 330], [-1720, 60], AT.hamlet]),
  piste(18, 'Lutins', 'novice', 'open', [[-500, 385], [-540, 260], [-410, 170], [-300, 75], [-130, 45], AT.snowFront]),
  piste(19, 'Oursons', 'novice', 'open', [[-150, 160], [-150, 100], [-130, 45]]),
  {
    id: 20,
    name: 'Couloir des Choucas',
    status: 'unknown',
    tags: {'piste:type': 'downhill', 'piste:difficulty': 'freeride', 'piste:grooming': 'backcountry'},
    through: [AT.summit, [-250, 3600], [-560, 3350], [-720, 2950], [-690, 2620], [-510, 2400]],
  },
];

// prettier-ignore
export const PISTE_AREA: PracticeLine = {
  id: 21,
  name: 'Jardin des Neiges',
  status: 'open',
  tags: {'piste:type': 'downhill', 'piste:difficulty': 'novice', area: 'yes'},
  through: [[-90, 25], [-220, 25], [-290, 110], [-230, 190], [-130, 185], [-85, 110], [-90, 25]],
};

function lift(
  id: number,
  name: string,
  tags: Tags,
  status: Status,
  through: readonly Point[],
): PracticeLine {
  return {id, name, status, tags, through};
}

/** The only lift with known hours. It serves a corner of its own, so the rest works at any hour. */
// prettier-ignore
export const TIMED_LIFT = {
  ...lift(101, 'Téléski du Lac', {aerialway: 't-bar'}, 'open', [[-1030, 1465], [-1280, 2395]]),
  opensAt: '09:00',
  closesAt: '16:15',
};

// prettier-ignore
export const LIFTS: readonly PracticeLine[] = [
  TIMED_LIFT,
  lift(102, 'Belvédère', {aerialway: 'gondola'}, 'open', [[10, 25], [268, 1565], [-170, 2698]]),
  lift(103, 'Aiguille', {aerialway: 'cable_car'}, 'open', [[-150, 2705], [120, 3700]]),
  lift(104, 'Crêtes', {aerialway: 'chair_lift'}, 'open', [[312, 1550], [1205, 2945]]),
  lift(105, 'Soleil', {aerialway: 'chair_lift'}, 'open', [[50, 35], [1175, 1742]]),
  lift(106, 'Vieux Sapin', {aerialway: 'chair_lift'}, 'closed', [[-1365, -140], [-2048, 786]]),
  lift(107, 'Téléski des Lutins', {aerialway: 'platter'}, 'unknown', [[-150, 35], [-490, 405]]),
  lift(108, 'Tapis des Oursons', {aerialway: 'magic_carpet'}, 'open', [[-115, 50], [-132, 168]]),
  lift(109, 'Funiculaire du Hameau', {railway: 'funicular'}, 'open', [[-1320, -150], [-658, 1722]]),
];
