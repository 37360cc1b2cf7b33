import {expect} from 'vitest';
import {PRACTICE} from './harness';
import {eventually} from './listener';

const sorted = items => [...items].sort();
const reportLine = ({id, authorName, confirmations, flags}) =>
  [id, authorName, confirmations, flags].join(' ');
const personLine = ({userId, displayName, direction = 'friend'}) =>
  [direction, userId, displayName].join(' ');

/** A phone that believes each event as it comes, so only the server's order keeps it right. */
export async function trustingPhone(server, user) {
  const [reports, people, alerts] = [new Map(), new Map(), new Set()];
  const line = await server.listen(user);
  const effects = {
    'report:changed': report =>
      report.state === 'visible'
        ? reports.set(report.id, report)
        : reports.delete(report.id),
    'report:gone': ({ids}) => ids.forEach(id => reports.delete(id)),
    'friend:changed': friend => people.set(friend.userId, friend),
    'friend:request': request => people.set(request.userId, request),
    'friend:gone': ({userId}) => people.delete(userId),
    'sos:alert': ({id}) => alerts.add(id),
    'session:ready': () => void fetchAll().catch(() => {}),
  };

  async function fetchAll() {
    const from = line.events.length;
    const [feed, list] = await Promise.all([
      server.ask('listReports', user, {params: PRACTICE}),
      server.ask('listFriends', user),
    ]);
    reports.clear();
    people.clear();
    for (const report of feed) reports.set(report.id, report);
    for (const person of [...list.friends, ...list.requests])
      if (person.direction !== 'outgoing') people.set(person.userId, person);
    for (const {event, payload} of line.events.slice(from))
      if (event !== 'session:ready') effects[event]?.(payload);
  }

  line.socket.onAny((event, payload) => effects[event]?.(payload));
  await fetchAll();

  return {
    ...line,
    /** Waits until it holds what the tables do. `ask` runs SQL. */
    async expectToMatch(ask) {
      const me = `'${user.user.id}'`;
      const other = `case when user_a = ${me} then user_b else user_a end`;
      const tally = kind =>
        `(select count(*) from votes where report_id = reports.id and kind = '${kind}' and not is_dismissed)`;
      const lines = async text =>
        sorted((await ask(text)).map(row => row.line));
      const truth = {
        reports: await lines(`
          select concat_ws(' ', reports.id, display_name, ${tally('confirm')}, ${tally('flag')}) as line
          from reports join users on users.id = author_id where not is_hidden and expires_at > now()`),
        people: await lines(`
          select concat_ws(' ', case state when 'accepted' then 'friend' else 'incoming' end, users.id, display_name) as line
          from friendships join users on users.id = ${other}
          where state = 'accepted' and ${me} in (user_a, user_b) or state = 'pending' and user_b = ${me}`),
        alerts: await lines(`
          select sos_events.id as line from sos_events join friendships on user_id = ${other}
          where state = 'accepted' and ${me} in (user_a, user_b)`),
      };
      await eventually(() =>
        expect({
          reports: sorted([...reports.values()].map(reportLine)),
          people: sorted([...people.values()].map(personLine)),
          alerts: sorted(alerts),
        }).toEqual(truth),
      );
    },
  };
}
