/** Renders every launcher and launch screen icon from assets/brand/icon.svg. */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { Resvg, type RenderedImage } from '@resvg/resvg-js';
import { PNG } from 'pngjs';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Zidar/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_ICON_SIZE = 96;
const PNG_WITHOUT_ALPHA = 2;

const square = readFileSync('assets/brand/icon.svg', 'utf8');

/** A new picture whose `body` can use the source's layers by id. */
function compose(viewBox: string, body: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">
    <defs>${square}</defs>${body}
  </svg>`;
}

const rounded = compose(
  '14 14 80 80',
  `<clipPath id="corners"><rect x="14" y="14" width="80" height="80" rx="18"/></clipPath>
  <g clip-path="url(#corners)"><use href="#background"/><use href="#foreground"/></g>`,
);

/** A launcher shows the middle two thirds of a layer, and may cut that down to a circle. */
function adaptiveLayer(id: string): string {
  return compose('-9 -9 126 126', `<use href="#${id}"/>`);
}

function render(svg: string, size: number): RenderedImage {
  const options = {
    fitTo: { mode: 'width', value: size },
    font: { loadSystemFonts: false },
  } as const;
  return new Resvg(svg, options).render();
}

function save(path: string, svg: string, size: number): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, render(svg, size).asPng());
}

save('assets/brand/icon.png', square, 192);

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const folder = `${ANDROID}/mipmap-${density}`;
  save(`${folder}/ic_launcher.png`, rounded, 48 * scale);
  for (const layer of ['foreground', 'monochrome']) {
    save(`${folder}/ic_launcher_${layer}.png`, adaptiveLayer(layer), 108 * scale);
  }
}
save(
  `${ANDROID}/drawable-xxxhdpi/launch_icon.png`,
  rounded,
  LAUNCH_ICON_SIZE * ANDROID_SCALES.xxxhdpi,
);

for (const scale of [2, 3]) {
  save(`${IOS}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`, rounded, LAUNCH_ICON_SIZE * scale);
}

// The App Store refuses an icon that has an alpha channel, even an opaque one.
const { width, height, pixels } = render(square, 1024);
writeFileSync(
  `${IOS}/AppIcon.appiconset/AppIcon.png`,
  PNG.sync.write({ width, height, data: pixels }, { colorType: PNG_WITHOUT_ALPHA }),
);
