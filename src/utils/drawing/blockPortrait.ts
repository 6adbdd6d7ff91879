import times from 'lodash/times';
import type { Product } from '../catalog/product';
import type { Rect } from '../pallets/rect';
import { cavitiesOf } from './cavities';
import type { Point } from './drawing';
import { project } from './patch';
import { CONCRETE, shade } from './tints';

const FRAME = { width: 720, height: 540, margin: 30 };
const CAVITY_RADIUS_MM = 14;
const MM2_PER_GRAIN = 260;
const GRAINS = [
  { colour: '#000', opacity: 0.09, sizeMm: 2.2 },
  { colour: '#fff', opacity: 0.2, sizeMm: 2.4 },
  { colour: '#000', opacity: 0.17, sizeMm: 3.4, share: 0.2 },
];

const ALONG = project(1, 0);
const ACROSS = project(0, 1);
const DOWN = project(0, 0, -1);

/** The transform that lays flat artwork on a plane of the block. */
function plane(right: Point, down: Point, corner: Point): string {
  return `transform="matrix(${[right, down, corner].map(({ x, y }) => `${x} ${y}`).join(' ')})"`;
}

function gradient(id: string, direction: string, from: string, to: string): string {
  return `<linearGradient id="${id}" ${direction}>
    <stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/></linearGradient>`;
}

/** Scattered grains: unlike pixel noise, they leave a PNG small. */
function grains(width: number, height: number): string {
  let state = width * height;
  const random = (limit: number): string => {
    state = (state * 48_271) % 2_147_483_647;
    return ((state / 2_147_483_647) * limit).toFixed(1);
  };
  return GRAINS.map(({ colour, opacity, sizeMm, share = 1 }) => {
    const dots = times(
      (share * width * height) / MM2_PER_GRAIN,
      () => `M${random(width - 8)} ${random(height - 8)}m3 3l${random(2)} ${random(1)}`,
    );
    return `<path d="${dots.join('')}" stroke="${colour}" stroke-opacity="${opacity}"
      stroke-width="${sizeMm}"/>`;
  }).join('');
}

function face(side: 'top' | 'left' | 'right', on: string, width: number, height: number): string {
  const colour = CONCRETE[side];
  return `${gradient(side, 'x2="0.25" y2="1"', shade(colour, 0.06), shade(colour, -0.07))}
    <g ${on}><rect width="${width}" height="${height}" fill="url(#${side})"
      stroke="url(#${side})" stroke-width="2"/>${grains(width, height)}</g>`;
}

/** An opening, and through it the two far walls, which darken with depth. */
function cavity({ x, y, lengthMm, widthMm }: Rect, id: string): string {
  const opening = `x="${x}" y="${y}" width="${lengthMm}" height="${widthMm}"
    rx="${CAVITY_RADIUS_MM}" ${plane(ALONG, ACROSS, project(0, 0))}`;
  const far = project(x, y);
  const left = project(x, y + widthMm).x;
  const right = project(x + lengthMm, y).x;
  const inside = `d="M${left} ${far.y}H${right}v${(lengthMm + widthMm) / 2}H${left}z"`;
  const roundTheCorner = `gradientUnits="userSpaceOnUse"
    x1="${far.x - CAVITY_RADIUS_MM}" x2="${far.x + CAVITY_RADIUS_MM}"`;

  return `${gradient(`${id}-walls`, roundTheCorner, shade(CONCRETE.right, -0.2), shade(CONCRETE.left, -0.1))}
    <clipPath id="${id}"><rect ${opening}/></clipPath>
    <rect ${opening} stroke="#fff" stroke-opacity="0.4" stroke-width="4"/>
    <g clip-path="url(#${id})">
      <path ${inside} fill="url(#${id}-walls)"/><path ${inside} fill="url(#depth)"/></g>`;
}

/** The catalog's picture of a block, as an SVG document with a transparent ground. */
export function blockPortrait(product: Product): string {
  const { lengthMm, widthMm, heightMm } = product;
  // The far corner of the top is the origin.
  const left = project(0, widthMm);
  const right = project(lengthMm, 0);
  const near = project(lengthMm, widthMm);
  const scale = Math.min(
    (FRAME.width - 4 * FRAME.margin) / (right.x - left.x),
    (FRAME.height - 2 * FRAME.margin) / (near.y + heightMm),
  );
  const shadow = (blurPx: number, opacity: number, reachPx: number): string =>
    `<filter id="blur${blurPx}" x="-1" y="-1" width="3" height="3">
      <feGaussianBlur stdDeviation="${blurPx / scale}"/></filter>
    <g filter="url(#blur${blurPx})"><rect y="${-reachPx / scale / 2}" width="${lengthMm + reachPx / scale}"
      height="${widthMm + reachPx / scale / 2}" fill="#000" opacity="${opacity}"
      ${plane(ALONG, ACROSS, project(0, 0, -heightMm))}/></g>`;
  const cavities = cavitiesOf(product, { x: 0, y: 0, lengthMm, widthMm });

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${FRAME.width}" height="${FRAME.height}"
      fill="none" stroke-linecap="round" stroke-linejoin="round">
    ${gradient('depth', 'x2="0" y2="1"', 'rgba(28,25,23,0.05)', 'rgba(28,25,23,0.7)')}
    <g transform="translate(${FRAME.width / 2} ${FRAME.height / 2 - FRAME.margin / 3}) scale(${scale})
        translate(${-(left.x + right.x) / 2} ${-(near.y + heightMm) / 2})">
      ${shadow(11, 0.2, 30)}${shadow(3, 0.45, 2)}
      ${face('right', plane(ACROSS, DOWN, right), widthMm, heightMm)}
      ${face('left', plane(ALONG, DOWN, left), lengthMm, heightMm)}
      ${face('top', plane(ALONG, ACROSS, project(0, 0)), lengthMm, widthMm)}
      <path d="M${left.x} ${left.y}L${near.x} ${near.y}L${right.x} ${right.y}M${near.x} ${near.y}v${heightMm}"
        stroke="#fff" stroke-opacity="0.35" stroke-width="2.5"/>
      ${cavities.map((rect, index) => cavity(rect, `cavity${index}`)).join('')}
    </g></svg>`;
}
