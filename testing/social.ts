/** What another skier's phone would send, for tests with the stand-in server. */
function skierAt(server, account) {
  const send = (method, path, body = undefined) =>
    server.must(method, path, {token: account.token, body});
  return {
    ...account,
    id: account.user.id,
    send,
    ask: ({user}) =>
      send('POST', '/friends/requests', {inviteCode: user.inviteCode}),
    moveTo: ({lat, lng}, ageMs = 0) =>
      send('PUT', '/me/position', {
        lat,
        lng,
        accuracyM: 5,
        resortId: 'practice',
        ageMs,
      }),
    friends: async () => (await send('GET', '/friends')).friends,
    feed: () => send('GET', '/resorts/practice/reports'),
    report: ({targetType, targetId}, condition, comment = '') =>
      send('POST', '/resorts/practice/reports', {
        targetType,
        targetId,
        condition,
        comment,
      }),
  };
}

export const registerSkiers = (server, ...names) =>
  Promise.all(
    names.map(async name => skierAt(server, await server.register(name))),
  );

/** In the practice area. Neither has hours, which would cut a report's life short. */
export const CRETES = {targetType: 'lift', targetId: 'w104'};
export const CHAMOIS = {targetType: 'slope', targetId: 'w1'};
