import createGraph from 'ngraph.graph';
import ngraphPath from 'ngraph.path';
import {rulerAt} from '../src/shared/geo/measure';
import type {Vertex} from '../src/shared/geo/types';
import type {GraphEdge, ResortPackage} from '../src/shared/resort/model';
import type {Level} from '../src/shared/resort/vocabulary';

// The same graph in ngraph.path, to check and to time our router against.
// The speeds are written out again on purpose: it takes nothing from the router.

const SKI_MPS = {beginner: 4, intermediate: 6, advanced: 8, expert: 10};

export function peerSeconds({kind, lengthM}: GraphEdge, level: Level): number {
  if (kind === 'slope') return lengthM / SKI_MPS[level];
  return kind === 'lift' ? lengthM / 4 + 180 : lengthM;
}

export function peerGraph(
  pkg: ResortPackage,
  level: Level,
  isAllowed: (edge: GraphEdge) => boolean = () => true,
) {
  const ruler = rulerAt(pkg.resort.centre.lat);
  const inMetres = ([lng, lat]: Vertex) => ({
    x: ruler.distance([0, 0], [lng, 0]) * Math.sign(lng),
    y: ruler.distance([0, 0], [0, lat]),
  });
  type Point = ReturnType<typeof inMetres>;

  const graph = createGraph<Point, number>();
  for (const edge of pkg.edges) {
    const {fromNode, toNode, geometry} = edge;
    graph.addNode(fromNode, inMetres(geometry[0]!));
    graph.addNode(toNode, inMetres(geometry.at(-1)!));
    const seconds = peerSeconds(edge, level);
    const rival = graph.getLink(fromNode, toNode)?.data ?? Infinity;
    if (isAllowed(edge) && seconds < rival)
      graph.addLink(fromNode, toNode, seconds);
  }

  const plain = {
    oriented: true,
    distance: (_from: unknown, _to: unknown, link: {data: number}) => link.data,
  };
  // A little above the top speed, so that rounding never makes the estimate too high.
  const topMps = SKI_MPS[level] * 1.01;
  const guided = {
    ...plain,
    heuristic({data: a}: {data: Point}, {data: b}: {data: Point}) {
      const x = a.x - b.x;
      const y = a.y - b.y;
      return Math.sqrt(x * x + y * y) / topMps;
    },
  };
  const finders = {
    Dijkstra: ngraphPath.aStar(graph, plain),
    'A*': ngraphPath.aStar(graph, guided),
    'two-way Dijkstra': ngraphPath.nba(graph, plain),
    'NBA*': ngraphPath.nba(graph, guided),
  };

  return {
    finders,
    /** Infinite when there is no way. */
    secondsBetween(from: string, to: string): number {
      const path = finders.Dijkstra.find(from, to).reverse();
      if (path.length === 0) return Infinity;
      return path
        .slice(1)
        .reduce(
          (sum, {id}, i) => sum + graph.getLink(path[i]!.id, id)!.data,
          0,
        );
    },
  };
}
