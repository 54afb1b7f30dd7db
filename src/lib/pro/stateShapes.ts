import type { StateMap } from '@/lib/api/stats';

export interface Point {
  x: number;
  y: number;
}

/** Reads the server's paths, whose rings are `M x y l dx dy ... z` in integers. */
function parseRings(path: string): Point[][] {
  return path
    .split('M')
    .slice(1)
    .map((ring) => {
      let point = { x: 0, y: 0 };
      return [...ring.matchAll(/(-?\d+)[ l]?(-?\d+)/g)].map(([, dx, dy]) => {
        point = { x: point.x + Number(dx), y: point.y + Number(dy) };
        return point;
      });
    });
}

/** The even-odd rule: a ray from an inner point crosses an odd number of edges. */
function containsPoint(rings: Point[][], { x, y }: Point): boolean {
  const crossings = rings.flatMap((ring) =>
    ring.filter((end, index) => {
      const start = ring.at(index - 1) ?? end;
      const spansRay = start.y > y !== end.y > y;
      return spansRay && x < start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y);
    }),
  );
  return crossings.length % 2 === 1;
}

function getDistance(rings: Point[][], point: Point): number {
  if (containsPoint(rings, point)) return 0;
  return Math.min(...rings.flat().map(({ x, y }) => Math.hypot(x - point.x, y - point.y)));
}

/** The state under `point`, or else the nearest within `maxDistance`, so that islands can be hit. */
export function findStateId(
  shapes: StateMap['states'],
  point: Point,
  maxDistance: number,
): string | undefined {
  return shapes
    .map(({ id, path }) => ({ id, distance: getDistance(parseRings(path), point) }))
    .filter(({ distance }) => distance <= maxDistance)
    .sort((first, second) => first.distance - second.distance)[0]?.id;
}
