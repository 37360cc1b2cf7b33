import type {Point} from './ground';
import {AT, type Tags} from './layout';

interface Place {
  name: string;
  at: Point;
  tags: Tags;
}

const TOILETS = {amenity: 'toilets'};

export const BLACK_ONLY_HUT: Place = {
  name: 'Refuge du Vallon Perdu',
  at: [AT.hut[0] + 15, AT.hut[1]],
  tags: {amenity: 'restaurant', tourism: 'alpine_hut'},
};

// The telephone numbers are from a block that France keeps for fiction.
// prettier-ignore
export const PLACES: readonly Place[] = [
  BLACK_ONLY_HUT,
  {name: 'Toilettes du Village', at: [45, -5], tags: TOILETS},
  {name: 'Toilettes du Plateau', at: [255, 1535], tags: TOILETS},
  {name: 'Toilettes du Belvédère', at: [-205, 2700], tags: TOILETS},
  {name: 'Toilettes du Hameau', at: [-1345, -175], tags: TOILETS},
  {name: '', at: [1165, 2950], tags: TOILETS},
  {
    name: 'La Table du Berger',
    at: [-670, 1685],
    tags: {
      amenity: 'restaurant',
      toilets: 'yes',
      opening_hours: 'Mo-Su 09:30-16:30',
      phone: '+33 4 65 71 00 10',
      website: 'https://example.org/table-du-berger',
    },
  },
  {name: 'Café des Cimes', at: [150, 3695], tags: {amenity: 'cafe'}},
  {name: 'Le Grand Plateau', at: [345, 1600], tags: {amenity: 'restaurant', opening_hours: 'Mo-Su 11:00-15:30'}},
  {name: 'Bar de la Luge', at: [-60, -15], tags: {amenity: 'bar'}},
  {name: 'Crêperie du Pont', at: [-1290, -185], tags: {amenity: 'restaurant'}},
  {name: 'Hôtel des Trois Flocons', at: [130, -70], tags: {tourism: 'hotel', phone: '+33 4 65 71 00 20'}},
  {name: 'Chalet Edelweiss', at: [-170, -80], tags: {tourism: 'guest_house'}},
  {name: 'Auberge du Hameau', at: [-1410, -200], tags: {tourism: 'hotel'}},
  {name: 'Cabinet médical', at: [-20, -110], tags: {amenity: 'clinic', phone: '+33 4 65 71 00 30'}},
  {name: 'Poste de secours', at: [-135, 2665], tags: {emergency: 'mountain_rescue'}},
  {name: 'Pointe de l’Aiguille', at: [95, 3720], tags: {tourism: 'viewpoint'}},
  {name: 'Table des Crêtes', at: [1230, 2965], tags: {tourism: 'viewpoint'}},
  {name: 'Forfaits du Village', at: [-10, -10], tags: {shop: 'ticket'}},
  {name: 'Forfaits du Hameau', at: [-1305, -170], tags: {shop: 'ticket'}},
  {name: 'Parking du Village', at: [90, -190], tags: {amenity: 'parking'}},
  {name: 'Parking du Hameau', at: [-1350, -270], tags: {amenity: 'parking'}},
];

// prettier-ignore
export const VILLAGES_AND_PEAKS: readonly Place[] = [
  {name: 'Saint-Flocon', at: [20, -60], tags: {place: 'village', 'name:it': 'San Fiocco'}},
  {name: 'Pont-Givré', at: [-1350, -215], tags: {place: 'hamlet'}},
  {name: 'Pic Frimas', at: [120, 3770], tags: {natural: 'peak'}},
  {name: 'Mont Grésil', at: [1600, 3620], tags: {natural: 'peak'}},
  {name: 'Tête Blanche', at: [-1500, 3420], tags: {natural: 'peak'}},
  {name: 'Col de la Bise', at: [-720, 3740], tags: {natural: 'saddle'}},
];
