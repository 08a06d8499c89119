import { basil, chunk, cucumber, RICE, sprig } from '../ingredients.js';
import {
  at,
  box,
  column,
  disc,
  hoop,
  lift,
  line,
  oval,
  ring,
  row,
  scale,
  scatter,
  turn,
} from '../shapes.js';
import { runner, stripes, tiles, wood } from '../surfaces.js';
import { bowl, BRASS, CHINA, chopsticks, IRON, plate, tray } from '../tableware.js';

const NORI = '#1E2E27';

const fillet = (colour, fat) =>
  lift(box(40, 80, 15, colour), column(4, 16, line('M-15 5Q0-4 15-5', 3, fat)));
const salmon = fillet('#FA8345', '#FFD3B0');
const tuna = fillet('#CE2C43', '#E25A69');
const bream = fillet('#F9DCD2', '#EE9C9A');
const omelette = lift(box(42, 80, 7, '#FAD04B'), box(44, 17, 1, NORI));
const roe = scatter(12, 19, [disc(6.5, '#F2571B'), disc(2, '#FFC590')]);
const gunkan = [box(54, 78, 26, NORI), column(2, 22, scale(0.9, roe))];
const ginger = scatter(6, 13, lift(oval(15, 10, '#F9BDB4')));
const wasabi = scale(0.6, chunk('#9CC452', '#BCDB7C'));

const nigiri = (topping) => [lift(box(51, 76, 22, RICE)), topping];

const maki = (...fillings) =>
  lift(
    disc(30, NORI),
    disc(25, RICE),
    ring(3, 7, ...fillings.map((colour) => box(15, 14, 4, colour))),
  );

const nigiriRow = (...pieces) =>
  pieces.map((piece, index) => at(index * 64 - 96, 0, turn(10, piece)));

const board = [
  tray(296, 226, '#E6BE83'),
  at(0, -50, nigiriRow(...[salmon, tuna, omelette, bream].map(nigiri))),
  at(
    0,
    50,
    nigiriRow(nigiri(tuna), gunkan, nigiri(salmon), [
      scale(1.9, basil),
      at(0, 14, ginger),
      at(0, -24, wasabi),
    ]),
  ),
];

const rolls = [
  plate(154, '#27467F', '#9DB6DD'),
  ring(10, 102, maki('#FA8345', '#FA8345', '#9CC452'), maki('#CE2C43')),
  ring(3, 38, maki('#62AE45', '#FAD04B', '#FA8345')),
];

const fan = (piece) => row(3, 27, turn(12, piece));

const chirashi = [
  bowl(154, '#27305A', RICE),
  turn(60, ring(3, 96, row(2, 18, cucumber))),
  ring(3, 74, fan(salmon), fan(tuna), fan(bream)),
  turn(60, ring(3, 42, scale(1.5, basil))),
  scale(1.45, roe),
];

const tub = [
  bowl(156, IRON, '#A92620'),
  hoop(149, 3, BRASS),
  ring(8, 88, ...[salmon, bream, omelette, tuna].map(nigiri)),
  scale(1.15, sprig),
  ginger,
];

export const MENU = {
  setting: [tray(124, 136, '#39414B'), row(2, 54, scale(0.9, nigiri(salmon)))],
  cutlery: chopsticks('#B5302A'),
  drink: bowl(34, '#E8E0CC', '#93B246'),
  sides: [
    bowl(40, CHINA, '#47220F'),
    [plate(48, '#8FB8AE'), at(-9, -6, ginger), at(20, 18, wasabi)],
  ],
  variations: [
    { dish: board, surface: tiles('#243C6E', '#2F4C85') },
    { dish: rolls, surface: wood('#E3C08B') },
    { dish: chirashi, surface: runner('#D9B27C', '#E9A3A6', '#FBE6E0') },
    { dish: tub, surface: stripes('#9DB583', '#A8BF8F') },
  ],
};
