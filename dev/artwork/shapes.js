// A drawing is SVG markup centred on the origin, or a nested array of drawings, lowest first.

const GOLDEN_ANGLE = 137.508;

export const markup = (...drawing) => drawing.flat(Infinity).join('');

export const svg = (width, height, viewBox, ...drawing) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}">${markup(drawing)}</svg>`;

export const group = (attributes, ...drawing) => `<g ${attributes}>${markup(drawing)}</g>`;

export const disc = (radius, fill) => `<circle r="${radius}" fill="${fill}"/>`;

export const oval = (rx, ry, fill) => `<ellipse rx="${rx}" ry="${ry}" fill="${fill}"/>`;

export const box = (width, height, corner, fill) =>
  `<rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="${corner}" fill="${fill}"/>`;

export const shape = (path, fill) => `<path d="${path}" fill="${fill}"/>`;

export const line = (path, width, colour) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const hoop = (radius, width, colour) =>
  `<circle r="${radius}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;

export const at = (x, y, ...drawing) => group(`transform="translate(${x} ${y})"`, drawing);

export const turn = (degrees, ...drawing) => group(`transform="rotate(${degrees})"`, drawing);

export const scale = (factor, ...drawing) => group(`transform="scale(${factor})"`, drawing);

const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index));

export const row = (count, gap, ...drawing) =>
  times(count, (index) => at((index - (count - 1) / 2) * gap, 0, drawing));

export const column = (count, gap, ...drawing) => turn(90, row(count, gap, turn(-90, drawing)));

/** Sets `count` pieces round a circle, taking the given kinds in turn. */
export const ring = (count, radius, ...kinds) =>
  times(count, (index) => turn((index * 360) / count, at(0, -radius, kinds[index % kinds.length])));

/** Strews pieces as a sunflower sets its seeds: evenly, in no rows, and the same on every run. */
export const scatter = (count, radius, ...kinds) =>
  times(count, (index) => {
    const distance = radius * Math.sqrt((count - index - 0.7) / count);
    const piece = turn(index * 67, kinds[index % kinds.length]);
    return turn(index * GOLDEN_ANGLE + radius * 7, at(distance, 0, piece));
  });

export const SHADOWS = `
  <filter id="cast" x="-50%" y="-50%" width="200%" height="200%" color-interpolation-filters="sRGB">
    <feDropShadow dx="5" dy="7" stdDeviation="1.5" flood-color="#24100A" flood-opacity="0.24"/>
  </filter>
  <filter id="contact" x="-50%" y="-50%" width="200%" height="200%" color-interpolation-filters="sRGB">
    <feDropShadow dx="0" dy="0" stdDeviation="2" flood-color="#3A1505" flood-opacity="0.35"/>
  </filter>`;

export const castShadow = (...drawing) => group('filter="url(#cast)"', drawing);

/** A faint shadow all round, which parts a piece from others of its colour. */
export const lift = (...drawing) => group('filter="url(#contact)"', drawing);
