import {
  basil,
  bread,
  chunk,
  herb,
  lettuce,
  noodles,
  sesame,
  sprig,
  tomato,
} from '../ingredients.js';
import { at, box, disc, lift, oval, ring, row, scale, scatter, shape, turn } from '../shapes.js';
import { gingham, runner, stripes, wood } from '../surfaces.js';
import { bowl, CHINA, knifeAndFork, plate, redWine } from '../tableware.js';

const mozzarella = shape('M-22-6Q-18-22 2-19Q24-18 22 2Q20 22-2 19Q-26 16-22-6', '#FFF6DC');

const olive = (colour) => lift(oval(13, 9, colour), at(-3, -3, oval(5, 2, '#FFFFFF60')));

const pizza = [
  disc(155, CHINA),
  lift(disc(144, '#E8B062')),
  ring(17, 133, oval(9, 4, '#B9742F'), oval(12, 4, '#F4CC8A'), disc(3.5, '#7C4620')),
  disc(120, '#D63E26'),
  scatter(12, 100, mozzarella),
  ring(3, 0, box(2.5, 286, 0, '#7C2A1260')),
  scatter(7, 96, basil),
];

const spaghetti = [
  plate(154, CHINA, '#2F62AD'),
  scale(1.15, noodles('#F8D671', '#DDA53F')),
  scatter(16, 52, disc(23, '#D23A22')),
  ring(5, 52, scale(0.85, chunk('#86412A', '#A85B39'))),
  scatter(26, 70, sesame),
  sprig,
];

const parcel = lift(
  ring(4, 28, row(6, 11, disc(6, '#F5CF6B'))),
  box(58, 58, 0, '#F5CF6B'),
  lift(disc(19, '#FBE297')),
);

const ravioli = [
  plate(154, CHINA, '#D8662F'),
  disc(118, '#86A83E'),
  ring(7, 80, turn(20, parcel)),
  parcel,
  scatter(22, 110, herb),
  scatter(5, 104, scale(0.55, tomato)),
  scale(0.8, sprig),
];

const caprese = [
  plate(154, '#2F62AD', CHINA),
  ring(14, 88, scale(1.4, tomato), lift(scale(1.5, mozzarella))),
  ring(7, 90, turn(25, basil)),
  scale(1.15, sprig),
  scatter(20, 118, disc(3, '#4A2420')),
];

export const MENU = {
  setting: [
    plate(76, CHINA, '#4A8F55'),
    turn(
      -30,
      scale(1.15, bread),
      scatter(9, 20, lift(box(12, 12, 3, '#E0432B'))),
      scale(0.6, basil),
    ),
  ],
  cutlery: knifeAndFork,
  drink: redWine,
  sides: [
    [bowl(48, CHINA, '#E4C552'), scatter(8, 29, olive('#7F9A35'), olive('#4A2C40'))],
    [bowl(50, '#B8763F', '#4B8B39'), lettuce, ring(3, 20, scale(0.45, tomato))],
  ],
  variations: [
    { dish: pizza, surface: gingham('#D23B32') },
    { dish: spaghetti, surface: wood('#5E8C6A') },
    { dish: ravioli, surface: runner('#9C6238', '#C9502F', '#F5DDB5') },
    { dish: caprese, surface: stripes('#F6D35C', '#FBE9A8') },
  ],
};
