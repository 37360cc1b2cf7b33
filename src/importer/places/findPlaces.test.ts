import {
  collection,
  feature,
  flat,
  lngLat,
  node,
  prepare,
  prepareMap,
  square,
} from '../../../testing/importer/sources';
import {readPhone, readWebsite} from '../read/contact';

const categoriesOf = tags =>
  prepareMap(node(1, tags)).pois.map(poi => poi.category);

it.each([
  [{amenity: 'cafe'}, 'restaurant'],
  [{amenity: 'bar;nightclub'}, 'restaurant'],
  [{tourism: 'alpine_hut'}, 'restaurant'],
  [{tourism: 'guest_house'}, 'hotel'],
  [{tourism: 'viewpoint'}, 'viewpoint'],
  [{amenity: 'toilets', access: 'customers'}, 'toilet'],
  [{emergency: 'mountain_rescue'}, 'first_aid'],
  [{healthcare: 'doctor'}, 'first_aid'],
  [{shop: 'ticket'}, 'lift_pass'],
  [{amenity: 'parking'}, 'parking'],
])('%j is a %s', (tags, category) => {
  expect(categoriesOf(tags)).toEqual([category]);
});

it.each([
  {emergency: 'defibrillator'},
  {emergency: 'first_aid_kit'},
  {amenity: 'pharmacy', healthcare: 'pharmacy'},
  {tourism: 'wilderness_hut'},
  {'disused:amenity': 'restaurant'},
])('%j is no place of ours', tags => {
  expect(categoriesOf(tags)).toEqual([]);
});

it.each([
  [{amenity: 'parking', access: 'private'}, [20, 20], 'private'],
  [{toilets: 'yes', 'toilets:access': 'private'}, [20, 20], 'private'],
  [{amenity: 'cafe', seasonal: 'summer'}, [20, 20], 'open in summer only'],
  [{tourism: 'alpine_hut', food: 'no'}, [20, 20], 'hut without food'],
  [
    {amenity: 'doctors', 'healthcare:speciality': 'dermatology'},
    [20, 20],
    'specialist practice',
  ],
  [{shop: 'ticket'}, [400, 0], 'ticket office far from a lift'],
  [{amenity: 'cafe'}, [1200, 0], 'far from the slopes'],
  [{amenity: 'hospital'}, [9000, 0], 'outside the ski area'],
])('%j at %j is left out: %s', (tags, at, reason) => {
  expect(prepareMap(node(1, tags, at))).toMatchObject({
    pois: [],
    reasons: [reason],
  });
});

it('a place beside the middle of a long lift is near the slopes', () => {
  const cable = feature('way/1', {aerialway: 'gondola'}, 'LineString', [
    [...lngLat(0, 0), 1500],
    [...lngLat(3000, 0), 1600],
  ]);
  expect(
    prepareMap(cable, node(2, {amenity: 'cafe'}, [1500, 50])).pois,
  ).toHaveLength(1);
});

it('a hotel with a restaurant and toilets is in three lists, and its toilets say whose they are', () => {
  const tags = {
    tourism: 'hotel',
    amenity: 'restaurant',
    toilets: 'yes',
    name: 'Alpina',
  };
  expect(prepareMap(node(1, tags)).pois).toMatchObject([
    {id: 'n1', category: 'hotel', isInsideVenue: false},
    {id: 'n1-restaurant', category: 'restaurant'},
    {id: 'n1-toilet', name: 'Alpina', isInsideVenue: true},
  ]);
});

describe('the same place twice', () => {
  const outline = tags =>
    feature('way/2', tags, 'Polygon', [flat(square(0, 0, 60))]);

  it('an outline stands at its middle', () => {
    const [{lng, lat}] = prepareMap(outline({amenity: 'parking'})).pois;
    expect([lng, lat]).toEqual(
      lngLat(30, 30).map(degrees => expect.closeTo(degrees, 5)),
    );
  });

  it('a point and its building are one, with the details of both', () => {
    const {pois} = prepareMap(
      node(
        1,
        {tourism: 'hotel', name: 'Hôtel Alpina', phone: '+33 1 23'},
        [5, 5],
      ),
      outline({
        tourism: 'hotel',
        name: 'ALPINA',
        website: 'example.org',
        opening_hours: '24/7',
      }),
    );
    expect(pois).toMatchObject([
      {
        id: 'n1',
        name: 'Hôtel Alpina',
        phone: '+33 1 23',
        website: 'https://example.org/',
        openingHours: '24/7',
      },
    ]);
  });

  it('two doors of one toilet are one, but neighbouring bars are two', () => {
    const {pois} = prepareMap(
      node(1, {amenity: 'toilets'}, [20, 20]),
      node(2, {amenity: 'toilets'}, [26, 20]),
      node(3, {amenity: 'bar', name: 'Igloo'}, [20, 20]),
      node(4, {amenity: 'bar', name: 'Yeti'}, [26, 20]),
    );
    expect(pois.map(poi => poi.id)).toEqual(['n1', 'n3', 'n4']);
  });

  it("the operator's row moves a mapped place, which keeps its id", () => {
    const [lng, lat] = lngLat(60, 20);
    const {pois} = prepare({
      'map.geojson': collection(
        node(1, {amenity: 'cafe', name: 'yeti', phone: '+33 1 23'}),
      ),
      'places.csv': `name,category,lat,lng\nYeti,restaurant,${lat},${lng}`,
    });
    expect(pois).toMatchObject([
      {id: 'n1', name: 'Yeti', lat, lng, phone: '+33 1 23'},
    ]);
  });
});

it.each([
  [undefined, 1625],
  ['1640 m', 1640],
  ['5330', 1625],
  ['high', 1625],
])('a place tagged ele=%s on ground of 1625 m is at %i', (ele, altitudeM) => {
  expect(
    prepareMap(node(1, {amenity: 'cafe', ele}, [-60, 500])).pois[0].altitudeM,
  ).toBe(altitudeM);
});

it.each([
  ['http://example.org/a?b=c', 'http://example.org/a?b=c'],
  ['www.example.org;https://example.com', 'https://www.example.org/'],
  ['javascript:alert(1)', null],
  ['ftp://example.org', null],
  ['info@example.org', null],
  ['www. example.org', null],
  ['none', null],
])('the website %s is %s', (tag, website) => {
  expect(readWebsite(tag)).toBe(website);
});

it.each([
  ['+41 27 966 00 00; +41 79 000 00 00', '+41 27 966 00 00'],
  ['*21*0900#', null],
  ['ask at the desk', null],
])('the phone %s is %s', (tag, phone) => {
  expect(readPhone(tag)).toBe(phone);
});
