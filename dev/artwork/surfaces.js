import { at, box, castShadow, column, disc, line, ring, row, shape, turn } from './shapes.js';

const SPAN = 1000;

const ground = (colour) => box(SPAN, SPAN, 0, colour);

const bands = (gap, ...drawing) => column(Math.ceil(SPAN / gap), gap, drawing);

const grid = (gap, ...drawing) => bands(gap, row(Math.ceil(SPAN / gap), gap, drawing));

const crossed = (drawing) => [drawing, turn(90, drawing)];

export const wood = (colour) => [
  ground(colour),
  bands(208, box(SPAN, 104, 0, '#FFFFFF0D')),
  bands(104, box(SPAN, 3, 0, '#00000022')),
  bands(139, line('M-400 22Q-300 10-190 24M130-30Q260-18 400-32', 3, '#0000000F')),
];

export const gingham = (colour) => [
  ground('#FBF1E0'),
  crossed(bands(96, box(SPAN, 48, 0, `${colour}88`))),
];

export const stripes = (colour, stripe) => [
  ground(colour),
  turn(90, bands(84, box(SPAN, 42, 0, stripe))),
];

export const tiles = (colour, motif) => [
  ground(colour),
  grid(
    125,
    ring(4, 8, shape('M0 0Q-22-22 0-46Q22-22 0 0', motif)),
    at(62.5, 62.5, turn(45, box(30, 30, 3, motif))),
  ),
];

export const runner = (table, cloth, trim) => [
  wood(table),
  box(SPAN, 260, 0, cloth),
  column(2, 228, box(SPAN, 6, 0, trim)),
];

export const roundTable = (floor, top, edge) => [
  ground(floor),
  castShadow(disc(378, edge)),
  disc(368, top),
];
