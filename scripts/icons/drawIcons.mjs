/** Draws the app's mark, an eight-pointed star inside a ring of dots, on a 1024-unit canvas. */

const CANVAS_SIZE = 1024;
const CENTER = CANVAS_SIZE / 2;
const STAR_POINT_COUNT = 8;
/** The ratio of inner to outer radius at which the star's edges form two overlaid squares. */
const SQUARE_STAR_RATIO = Math.cos(Math.PI / 4) / Math.cos(Math.PI / 8);
const SHARP_STAR_RATIO = 0.58;

const GRADIENTS = `
  <radialGradient id="green" cx="0.5" cy="0.3" r="0.85">
    <stop stop-color="#21703a"/><stop offset="0.55" stop-color="#154c27"/><stop offset="1" stop-color="#0d2818"/>
  </radialGradient>
  <linearGradient id="gold" gradientUnits="userSpaceOnUse" x1="-200" y1="-400" x2="200" y2="400">
    <stop stop-color="#f7e7b9"/><stop offset="0.5" stop-color="#e0c480"/><stop offset="1" stop-color="#c19c58"/>
  </linearGradient>`;

function getPolarPoint(radius, turns) {
  const angle = 2 * Math.PI * turns;
  return [radius * Math.sin(angle), -radius * Math.cos(angle)].map((value) => value.toFixed(2));
}

function getStarPath(outerRadius, radiusRatio = SQUARE_STAR_RATIO) {
  const vertexCount = 2 * STAR_POINT_COUNT;
  const vertices = Array.from({ length: vertexCount }, (_, index) =>
    getPolarPoint(outerRadius * (index % 2 === 0 ? 1 : radiusRatio), index / vertexCount),
  );
  return `M${vertices.join('L')}Z`;
}

function drawDotRing(dotCount, ringRadius, getDotRadius) {
  const dots = Array.from({ length: dotCount }, (_, index) => {
    const [x, y] = getPolarPoint(ringRadius, index / dotCount);
    return `<circle cx="${x}" cy="${y}" r="${getDotRadius(index)}"/>`;
  });
  return dots.join('');
}

/** At `scale` 1 the mark's radius is 400 units. */
function drawMark(fill, scale) {
  return `<g transform="translate(${CENTER} ${CENTER}) scale(${scale})" fill="${fill}" fill-rule="evenodd">
    ${drawDotRing(24, 372, (index) => (index % 3 === 0 ? 28 : 18))}
    <path d="${getStarPath(296)}${getStarPath(254)}"/>
    <path d="${getStarPath(196, SHARP_STAR_RATIO)}"/>
  </g>`;
}

/** The status bar shows this at 24 dp, where the full mark's lines would merge. */
function drawSmallMark() {
  return `<g transform="translate(${CENTER} ${CENTER})" fill="white" fill-rule="evenodd">
    ${drawDotRing(16, 435, () => 48)}
    <path d="${getStarPath(335)}"/>
  </g>`;
}

function createSvg(content) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}"><defs>${GRADIENTS}</defs>${content}</svg>`;
}

const SQUARE = `<rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="url(#green)"/>`;
const DISC = `<circle cx="${CENTER}" cy="${CENTER}" r="${CENTER}" fill="url(#green)"/>`;
/** Keeps the mark inside an adaptive icon's safe zone, a circle of 66 in 108 dp. */
const ADAPTIVE_SCALE = 0.68;

export const ICONS = [
  { fileName: 'icon.png', size: 1024, svg: createSvg(SQUARE + drawMark('url(#gold)', 1)) },
  { fileName: 'adaptive-icon-background.png', size: 432, svg: createSvg(SQUARE) },
  {
    fileName: 'adaptive-icon-foreground.png',
    size: 432,
    svg: createSvg(drawMark('url(#gold)', ADAPTIVE_SCALE)),
  },
  {
    fileName: 'adaptive-icon-monochrome.png',
    size: 432,
    svg: createSvg(drawMark('white', ADAPTIVE_SCALE)),
  },
  { fileName: 'notification-icon.png', size: 96, svg: createSvg(drawSmallMark()) },
  { fileName: 'splash-icon.png', size: 768, svg: createSvg(DISC + drawMark('url(#gold)', 1.04)) },
];
