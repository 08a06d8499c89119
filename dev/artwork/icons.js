import { at, box, disc, ring, scale, shape, svg } from './shapes.js';

const PETAL = 'M50 47 C38 39 33 27 36 17 C38 9 45 5 50 5 C55 5 62 9 64 17 C67 27 62 39 50 47Z';

const BRAND_GRADIENT = `
  <linearGradient id="brand" x2="1" y2="1">
    <stop offset="0" stop-color="#7C2B86"/>
    <stop offset="1" stop-color="#5D5FEF"/>
  </linearGradient>`;

const tile = (corner) => [BRAND_GRADIENT, box(100, 100, corner, 'url(#brand)')];

const petal = at(-50, -50, shape(PETAL, '#FFFFFF'));

const violet = (size) => at(0, 1, scale(size, ring(5, 0, petal), disc(5, '#FBBF24')));

const icon = (pixels, ...drawing) => svg(pixels, pixels, '-50 -50 100 100', drawing);

export const STORE_ICON = icon(1024, tile(0), violet(0.76));

export const TRANSPARENT_ICONS = {
  // Android may mask away everything outside the middle 61%.
  'adaptive-icon': icon(1024, violet(0.52)),
  'splash-icon': icon(1024, tile(23), violet(0.76)),
  favicon: icon(96, tile(23), violet(0.88)),
};
