import memoize from 'lodash/memoize';

/** One material's colours, lit from above and to the left. */
export interface Tint {
  /** The colour to show in a legend. */
  swatch: string;
  top: string;
  left: string;
  right: string;
  cavity: string;
  /** The inner wall that faces the light. */
  cavityWall: string;
  line: string;
}

/** Concrete first. The next few differ in lightness too, for readers who confuse hues. */
const SWATCHES = [
  '#B9B5AD',
  '#DDB964',
  '#5E93C5',
  '#CF6F4E',
  '#6FAE7C',
  '#9479BD',
  '#8FD3D6',
  '#E8A3BC',
  '#6B7280',
  '#BFD06A',
  '#2F8F8A',
  '#A8476B',
  '#B9B6F0',
  '#7F7F35',
  '#F29A4A',
  '#4A5FB0',
] as const;

/** Mixes in white for a share above 0, and black for one below. */
export function shade(colour: string, share: number): string {
  const target = share > 0 ? 255 : 0;
  return colour.replace(/\w\w/g, (hex) => {
    const channel = parseInt(hex, 16);
    const mixed = Math.round(channel + (target - channel) * Math.abs(share));
    return mixed.toString(16).padStart(2, '0');
  });
}

function tintFrom(swatch: string): Tint {
  return {
    swatch,
    top: shade(swatch, 0.45),
    left: swatch,
    right: shade(swatch, -0.18),
    cavity: shade(swatch, -0.48),
    cavityWall: shade(swatch, -0.3),
    line: shade(swatch, -0.58),
  };
}

/** Index 0 is concrete. Past the last swatch the colours come round again, paler each time. */
export const tintAt: (index: number) => Tint = memoize((index: number) => {
  const round = Math.floor(index / SWATCHES.length);
  return tintFrom(shade(SWATCHES[index % SWATCHES.length] ?? SWATCHES[0], 1 - 0.55 ** round));
});

export const CONCRETE = tintAt(0);
export const WOOD = tintFrom('#C4935A');
