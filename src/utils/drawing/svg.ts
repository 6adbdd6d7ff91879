import type { Drawing, DrawingPath } from './drawing';

function pathToSvg({ d, fill, stroke, strokeWidth }: DrawingPath): string {
  const line = stroke ? ` stroke="${stroke}" stroke-width="${strokeWidth}"` : '';
  return `<path d="${d}" fill="${fill}"${line}/>`;
}

/** An inline element with no size of its own. It stands on the bottom edge of the box it is given. */
export function drawingToSvg({ width, height, paths }: Drawing): string {
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" ` +
    'preserveAspectRatio="xMidYMax meet" stroke-linecap="round" stroke-linejoin="round">' +
    `${paths.map(pathToSvg).join('')}</svg>`
  );
}
