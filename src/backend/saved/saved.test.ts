import {randomUUID} from 'node:crypto';
import {
  A_POINT,
  afterMorning,
  AN_ITINERARY,
  serverPerTest,
} from '../../../testing/server/harness';

const server = serverPerTest();

let skier;
beforeEach(async () => void (skier = await server.skier()));

function savePoint(id, fields) {
  server.clock.advance(1);
  return server.attempt('saveDeparturePoint', skier, {
    params: {id},
    body: {...A_POINT, ...fields},
  });
}
const deletePoint = id =>
  server.ask('deleteDeparturePoint', skier, {params: {id}});
const defaults = async () =>
  (await server.ask('listDeparturePoints', skier)).items
    .filter(each => each.isDefault)
    .map(each => each.name);

describe('the ski room', () => {
  it('has exactly one default in each resort that has a point', async () => {
    const [chalet, car, bar] = [randomUUID(), randomUUID(), randomUUID()];
    expect(await savePoint(chalet)).toEqual({
      ...A_POINT,
      id: chalet,
      isDefault: true,
    });
    await savePoint(car, {name: 'Car'});
    await savePoint(bar, {name: 'Bar', resortId: 'laax'});
    expect(await defaults()).toEqual(['Chalet', 'Bar']);
    await savePoint(car, {name: 'Car', isDefault: true});
    await savePoint(car, {name: 'Van', isDefault: false});
    expect(await defaults()).toEqual(['Van', 'Bar']);
    await deletePoint(car);
    expect(await defaults()).toEqual(['Chalet', 'Bar']);
  });

  it('holds ten points per resort, which can still be renamed', async () => {
    const ids = Array.from({length: 10}, () => randomUUID());
    for (const id of ids) await savePoint(id);
    expect((await savePoint(randomUUID())).code).toBe('ski_room_full');
    expect((await savePoint(ids[3], {name: 'Renamed'})).name).toBe('Renamed');
    expect((await savePoint(randomUUID(), {resortId: 'laax'})).isDefault).toBe(
      true,
    );
    expect((await savePoint(randomUUID(), {resortId: 'atlantis'})).code).toBe(
      'unknown_resort',
    );
  });

  it('never takes a deleted point back, even if the deletion arrived first', async () => {
    const [known, unseen] = [randomUUID(), randomUUID()];
    await savePoint(known);
    for (const id of [known, known, unseen]) {
      await deletePoint(id);
      expect((await savePoint(id)).code).toBe('deleted');
    }
    const {items, deletedIds} = await server.ask('listDeparturePoints', skier);
    expect([items, deletedIds.sort()]).toEqual([[], [known, unseen].sort()]);
  });
});

describe('a saved itinerary', () => {
  it('keeps its stops and choices when a client leaves them out, or only renames it', async () => {
    const params = {id: randomUUID()};
    const save = body =>
      server.ask('saveItinerary', skier, {
        params,
        body: {...AN_ITINERARY, ...body},
      });
    const kept = {
      stops: [
        {
          ...AN_ITINERARY.endLatLng,
          of: {kind: 'poi', id: 'n1', category: 'toilet'},
          stayMin: 15,
        },
      ],
      choices: {
        avoidDragLifts: true,
        rideDown: false,
        avoidedIds: ['w1'],
        allowedIds: [],
        departAt: null,
      },
    };
    await save({...kept, maxDifficulty: 'blue'});
    expect(await save({maxDifficulty: 'red'})).toMatchObject({
      ...kept,
      maxDifficulty: 'red',
    });
    expect(
      await save({
        stops: [],
        maxDifficulty: 'blue',
        savedName: 'Tour',
        changed: ['savedName'],
      }),
    ).toMatchObject({...kept, maxDifficulty: 'red', savedName: 'Tour'});
  });

  it('comes back whole, keeps its date when renamed, and stays deleted', async () => {
    const params = {id: randomUUID()};
    const edgeIds = Array.from(
      {length: 2000},
      (_, at) => `e${at}-of-a-long-day`,
    );
    const route = {...AN_ITINERARY, edgeIds};
    await server.ask('saveItinerary', skier, {
      params,
      body: {...route, ageMs: 5000},
    });
    await server.ask('saveItinerary', skier, {
      params,
      body: {...route, savedName: 'Tour'},
    });
    expect((await server.ask('listItineraries', skier)).items).toEqual([
      {
        ...route,
        ...params,
        stops: [],
        choices: null,
        savedName: 'Tour',
        createdAt: afterMorning(-5000),
      },
    ]);

    await server.ask('deleteItinerary', skier, {params});
    expect(
      (await server.attempt('saveItinerary', skier, {params, body: route}))
        .code,
    ).toBe('deleted');
    expect(await server.ask('listItineraries', skier)).toEqual({
      items: [],
      deletedIds: [params.id],
    });
  });
});
