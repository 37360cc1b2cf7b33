import {randomUUID} from 'node:crypto';
import {hashSecret} from '../../src/backend/secrets';
import {A_POINT, AN_ITINERARY, IN_VILLAGE} from './harness';

/**
 * Through the API, gives one user a row in every personal table, with values
 * found nowhere else, among people who have data of their own.
 */
export async function markedAccount(server) {
  const {ask, post} = server;
  const marked = await server.register('MARKER name', {
    username: 'marker-login',
    password: 'MARKER password',
  });
  const [friend, asker, asked, blocked, blocker] = await server.skiers(5);
  const place = {lat: 44.8123457, lng: 6.2512347, altitudeM: 1777.25};
  const ids = Array.from({length: 6}, () => randomUUID());
  const byId = at => ({params: {id: ids[at]}});
  const invite = (from, to) =>
    ask('requestFriend', from, {body: {inviteCode: to.user.inviteCode}});

  await server.befriend(marked, friend);
  await invite(asker, marked);
  await invite(marked, asked);
  await ask('block', marked, {params: {userId: blocked.user.id}});
  await ask('block', blocker, {params: {userId: marked.user.id}});

  await ask('sharePosition', marked, {body: {...IN_VILLAGE, ...place}});
  const report = await post(marked, {
    comment: 'MARKER comment',
    clientId: ids[0],
  });
  await ask('saveDeparturePoint', marked, {
    ...byId(1),
    body: {...A_POINT, ...place, name: 'MARKER point'},
  });
  await ask('saveItinerary', marked, {
    ...byId(2),
    body: {...AN_ITINERARY, startLatLng: place, savedName: 'MARKER route'},
  });
  await ask('deleteDeparturePoint', marked, byId(3));
  await ask('postSos', marked, {
    body: {...place, channel: 'call', clientId: ids[4]},
  });
  await ask('postFeedback', marked, {
    body: {text: 'MARKER feedback', appVersion: 'MARKER.1', clientId: ids[5]},
  });
  const {token: nextToken} = await ask('refresh', marked);

  await server.befriend(friend, asker);
  await ask('sharePosition', friend, {body: IN_VILLAGE});
  await ask('saveDeparturePoint', friend, {
    params: {id: randomUUID()},
    body: A_POINT,
  });
  await ask('saveItinerary', friend, {
    params: {id: randomUUID()},
    body: AN_ITINERARY,
  });
  await ask('postSos', friend, {body: {...IN_VILLAGE, channel: 'sms'}});
  await ask('postFeedback', friend, {
    body: {text: 'The friend’s own', appVersion: '1'},
  });
  const friendsReport = await post(friend, {comment: 'The friend’s own'});
  await ask('confirmReport', friend, {params: {id: report.id}});
  await ask('confirmReport', marked, {params: {id: friendsReport.id}});
  await ask('flagReport', marked, {params: {id: friendsReport.id}});

  const secrets = [
    marked.token,
    nextToken,
    marked.erasureKey,
    marked.recoveryCode.replaceAll('-', ''),
  ];
  const markers = [
    'marker',
    marked.user.id,
    marked.user.inviteCode,
    report.id,
    ...ids,
    ...Object.values(place).map(String),
    ...secrets,
    ...secrets.map(hashSecret),
  ];
  /** The markers that occur anywhere in a value. */
  const markersIn = value => {
    const text = JSON.stringify(value).toLowerCase();
    return markers.filter(marker => text.includes(marker.toLowerCase()));
  };
  return {
    marked,
    friend,
    asker,
    asked,
    blocker,
    report,
    friendsReport,
    ids,
    secrets,
    markersIn,
  };
}
