import FlatQueue from 'flatqueue';
import type { Point } from '../geo/geometry';

export interface Vertex {
  point: Point;
  edges: { to: Vertex; km: number }[];
  /** The length of the shortest path here, once `spreadFrom` has run. */
  km: number;
}

export function vertexAt(point: Point): Vertex {
  return { point, edges: [], km: Infinity };
}

export function join(a: Vertex, b: Vertex, km: number): void {
  a.edges.push({ to: b, km });
  b.edges.push({ to: a, km });
}

export function areJoined(a: Vertex, b: Vertex): boolean {
  return a === b || a.edges.some(({ to }) => to === b);
}

/** Dijkstra's algorithm. A vertex that was queued twice improves nothing the second time. */
export function spreadFrom(start: Vertex): void {
  const queue = new FlatQueue<Vertex>();
  start.km = 0;
  for (let vertex: Vertex | undefined = start; vertex; vertex = queue.pop()) {
    for (const { to, km } of vertex.edges) {
      if (vertex.km + km >= to.km) continue;
      to.km = vertex.km + km;
      queue.push(to, to.km);
    }
  }
}
