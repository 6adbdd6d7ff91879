import FlatQueue from 'flatqueue';
import type { Point } from '../geo/geometry';

export interface Vertex {
  point: Point;
  edges: { to: Vertex; km: number }[];
}

export function vertexAt(point: Point): Vertex {
  return { point, edges: [] };
}

export function join(a: Vertex, b: Vertex, km: number): void {
  a.edges.push({ to: b, km });
  b.edges.push({ to: a, km });
}

export function areJoined(a: Vertex, b: Vertex): boolean {
  return a === b || a.edges.some(({ to }) => to === b);
}

/** Dijkstra's algorithm: the length of the shortest path to each vertex that can be reached. */
export function shortestPaths(start: Vertex): Map<Vertex, number> {
  const best = new Map([[start, 0]]);
  const queue = new FlatQueue<[Vertex, number]>();
  queue.push([start, 0], 0);
  for (let next = queue.pop(); next; next = queue.pop()) {
    const [vertex, soFar] = next;
    if (soFar !== best.get(vertex)) continue;
    for (const { to, km } of vertex.edges) {
      const total = soFar + km;
      if (total >= (best.get(to) ?? Infinity)) continue;
      best.set(to, total);
      queue.push([to, total], total);
    }
  }
  return best;
}
