/** Returns the point at `turn` (0 to 1, clockwise from the top) on a circle around `center`. */
export function getCirclePoint(center, circleRadius, turn) {
  const angle = 2 * Math.PI * turn;
  return { x: center + circleRadius * Math.sin(angle), y: center - circleRadius * Math.cos(angle) };
}

const STAR_VERTEX_COUNT = 16;
// The inner vertices of two overlapping squares lie at this fraction of the outer radius.
const STAR_INNER_RATIO = Math.cos(Math.PI / 4) / Math.cos(Math.PI / 8);

/** Returns the SVG `points` of an eight-pointed star. */
export function getStarPoints(center, outerRadius) {
  return Array.from({ length: STAR_VERTEX_COUNT }, (_, index) => {
    const vertexRadius = index % 2 === 0 ? outerRadius : outerRadius * STAR_INNER_RATIO;
    const { x, y } = getCirclePoint(center, vertexRadius, index / STAR_VERTEX_COUNT);
    return `${x.toFixed(2)},${y.toFixed(2)}`;
  }).join(' ');
}
