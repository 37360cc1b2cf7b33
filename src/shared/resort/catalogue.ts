import {bboxCentre} from '../geo/bbox';
import type {Bbox} from '../geo/types';
import type {ResortInfo} from './model';
import type {Country} from './vocabulary';

const TIMEZONES: Record<Country, string> = {
  FR: 'Europe/Paris',
  CH: 'Europe/Zurich',
  IT: 'Europe/Rome',
  ES: 'Europe/Madrid',
  AT: 'Europe/Vienna',
};

type Row = [
  id: string,
  name: string,
  countries: [Country, Country?],
  bbox: Bbox,
];

// prettier-ignore
const ROWS: Row[] = [
  ['alpe-dhuez', 'Alpe d’Huez', ['FR'], [6.021, 45.041, 6.144, 45.176]],
  ['arosa-lenzerheide', 'Arosa Lenzerheide', ['CH'], [9.49, 46.707, 9.695, 46.808]],
  ['baqueira-beret', 'Baqueira Beret', ['ES'], [0.924, 42.642, 1.014, 42.745]],
  ['formigal', 'Formigal', ['ES'], [-0.45, 42.744, -0.354, 42.807]],
  ['grand-massif', 'Grand Massif', ['FR'], [6.632, 45.97, 6.806, 46.09]],
  ['ischgl', 'Ischgl–Samnaun', ['AT', 'CH'], [10.228, 46.915, 10.415, 47.02]],
  ['kronplatz', 'Kronplatz', ['IT'], [11.883, 46.684, 12.021, 46.797]],
  ['laax', 'Laax', ['CH'], [9.143, 46.783, 9.3, 46.889]],
  ['les-2-alpes', 'Les 2 Alpes', ['FR'], [6.095, 44.978, 6.247, 45.04]],
  ['les-3-vallees', 'Les 3 Vallées', ['FR'], [6.494, 45.201, 6.677, 45.457]],
  ['livigno', 'Livigno', ['IT'], [10.062, 46.501, 10.183, 46.556]],
  ['paradiski', 'Paradiski', ['FR'], [6.621, 45.448, 6.883, 45.621]],
  ['portes-du-soleil', 'Portes du Soleil', ['FR', 'CH'], [6.623, 46.121, 6.884, 46.317]],
  ['saalbach', 'Saalbach Hinterglemm', ['AT'], [12.523, 47.339, 12.771, 47.475]],
  ['sella-ronda', 'Sella Ronda', ['IT'], [11.662, 46.451, 11.979, 46.622]],
  ['serfaus-fiss-ladis', 'Serfaus-Fiss-Ladis', ['AT'], [10.46, 47.002, 10.656, 47.097]],
  ['serre-chevalier', 'Serre Chevalier', ['FR'], [6.479, 44.884, 6.64, 44.979]],
  ['sierra-nevada', 'Sierra Nevada', ['ES'], [-3.419, 37.042, -3.358, 37.103]],
  ['ski-arlberg', 'Ski Arlberg', ['AT'], [10.082, 47.089, 10.295, 47.277]],
  ['skiwelt', 'SkiWelt Wilder Kaiser', ['AT'], [12.15, 47.381, 12.343, 47.535]],
  ['soelden', 'Sölden', ['AT'], [10.908, 46.909, 11.021, 46.987]],
  ['tignes-val-disere', 'Tignes–Val d’Isère', ['FR'], [6.853, 45.403, 7.076, 45.515]],
  ['verbier-4-vallees', 'Verbier 4 Vallées', ['CH'], [7.171, 46.036, 7.405, 46.204]],
  ['via-lattea', 'Via Lattea', ['IT', 'FR'], [6.698, 44.887, 6.932, 45.033]],
  ['zermatt-cervinia', 'Zermatt–Cervinia', ['CH', 'IT'], [7.614, 45.876, 7.821, 46.045]],
];

/** The fixed list of ski areas. */
export const CATALOGUE: readonly ResortInfo[] = ROWS.map(
  ([id, name, [country, secondCountry], bbox]) => ({
    id,
    name,
    country,
    secondCountry: secondCountry ?? null,
    bbox,
    centre: bboxCentre(bbox),
    timezone: TIMEZONES[country],
    isPractice: false,
  }),
);

/** Names that skiers use for an area or a part of it, and that no village on its map bears. */
export const ALIASES: Partial<Record<string, readonly string[]>> = {
  'alpe-dhuez': ['Grand Domaine'],
  ischgl: ['Silvretta Arena'],
  kronplatz: ['Plan de Corones'],
  'les-3-vallees': ['Three Valleys', 'La Tania'],
  paradiski: ['La Plagne', 'Les Arcs', 'Vallandry', 'Montchavin'],
  saalbach: ['Skicircus', 'Fieberbrunn'],
  'sella-ronda': ['Val Gardena', 'Alta Badia', 'Val di Fassa', 'Dolomites'],
  'serre-chevalier': ['Briançon', 'Chantemerle'],
  'tignes-val-disere': ['Espace Killy'],
  'verbier-4-vallees': ['Four Valleys'],
  'via-lattea': ['Milky Way', 'Voie Lactée'],
  'zermatt-cervinia': ['Matterhorn', 'Breuil'],
};

export const PRACTICE_RESORT_ID = 'practice';
