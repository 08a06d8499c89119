const PETAL = 'M50 47 C38 39 33 27 36 17 C38 9 45 5 50 5 C55 5 62 9 64 17 C67 27 62 39 50 47Z';

const BRAND_GRADIENT = `
  <linearGradient id="brand" x2="1" y2="1">
    <stop offset="0" stop-color="#7C2B86"/>
    <stop offset="1" stop-color="#5D5FEF"/>
  </linearGradient>`;

const tile = (cornerRadius) =>
  `${BRAND_GRADIENT}<rect width="100" height="100" rx="${cornerRadius}" fill="url(#brand)"/>`;

const petal = (angle) => `<path d="${PETAL}" fill="#FFFFFF" transform="rotate(${angle} 50 50)"/>`;

const violet = (scale) => `
  <g transform="translate(50 51) scale(${scale}) translate(-50 -50)">
    ${[0, 72, 144, 216, 288].map(petal).join('')}
    <circle cx="50" cy="50" r="5" fill="#FBBF24"/>
  </g>`;

const square = (size, content) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${content}</svg>`;

export const STORE_ICON = square(1024, tile(0) + violet(0.76));

export const TRANSPARENT_ICONS = {
  // Android may mask away everything outside the middle 61%.
  'adaptive-icon': square(1024, violet(0.52)),
  'splash-icon': square(1024, tile(23) + violet(0.76)),
  favicon: square(96, tile(23) + violet(0.88)),
};
