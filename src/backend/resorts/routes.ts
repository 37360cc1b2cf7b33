// Ski areas: serves the packages that `import` wrote into the data folder, and the official
// status of lifts and pistes, which the operator sets by name.
import type {Handlers} from '../http/handlers';
import {createPace} from '../pacing';
import {listTargets, loadList, setStatus} from './status';
import {statusChangesOf, statusOf} from './statusFeed';

const downloads = createPace(2);

export const resortRoutes = {
  listResorts: async ({library}) => library.list(),
  getPackage: async ({library}, {params: {id}, query, reply}) => {
    const version = Number(query.v ?? library.find(id).packageVersion);
    const bytes = await library.readPackage(id, version);
    await downloads.wait();
    reply.type('application/octet-stream');
    if (query.v) {
      reply.header('cache-control', 'public, max-age=31536000, immutable');
    }
    return bytes;
  },
  getStatus: (context, {params}) => statusOf(context, params.id),
  getStatusChanges: async (context, {params, query, shareBy}) => {
    const answer = await statusChangesOf(context, params.id, query.since);
    shareBy(`${params.id} ${answer.revision} ${answer.isWhole || query.since}`);
    return answer;
  },

  listTargets: (context, {params}) => listTargets(context, params.id),
  loadList: (context, {params, body}) =>
    loadList(context, params.id, body.rows),
  setStatus: (context, {params, body}) =>
    setStatus(context, params.id, body.changes),
} satisfies Partial<Handlers>;
