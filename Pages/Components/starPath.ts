// The outline of the eight-pointed star, as SVG polygon points.

// Two overlapping squares meet at this fraction of their corner radius.
const INNER_RADIUS_RATIO = Math.cos(Math.PI / 4) / Math.cos(Math.PI / 8);
const VERTEX_COUNT = 16;

export function getStarPoints(center: number, radius: number): string {
  return Array.from({ length: VERTEX_COUNT }, (_, index) => {
    const angle = (index * 2 * Math.PI) / VERTEX_COUNT;
    const distance = index % 2 === 0 ? radius : radius * INNER_RADIUS_RATIO;
    return `${(center + distance * Math.sin(angle)).toFixed(2)},${(center - distance * Math.cos(angle)).toFixed(2)}`;
  }).join(' ');
}
