import { chunk, friedEgg, herb, lettuce, slice, sprig, tomato } from '../ingredients.js';
import {
  at,
  box,
  column,
  disc,
  lift,
  line,
  oval,
  ring,
  row,
  scale,
  scatter,
  shape,
  turn,
} from '../shapes.js';
import { gingham, roundTable, stripes } from '../surfaces.js';
import { BRASS, CHINA, knifeAndFork, pan, plate, redWine } from '../tableware.js';

const chip = lift(box(76, 13, 3, '#F7CB58'));
const thyme = [
  line('M0-34V38', 2.5, '#4C6B32'),
  column(5, 14, line('M-9-7L0 2L9-7', 4.5, '#4F8A43')),
];

const steakFrites = [
  plate(154, CHINA, BRASS),
  at(40, 72, lettuce, row(2, 26, scale(0.5, tomato))),
  at(56, -32, scatter(20, 42, chip)),
  at(
    -50,
    0,
    lift(
      shape('M-46-50C-34-104 50-98 46-40Q38-4 46 36C54 100-40 104-52 46Q-60 0-46-50', '#85432A'),
    ),
    column(5, 28, line('M-36 10L28-10', 6, '#4D2314')),
    lift(disc(19, '#FBEBA8')),
    scatter(5, 13, scale(0.7, herb)),
  ),
];

const vegetables = [
  tomato,
  slice(26, '#2F7D3A', '#DCE9A4'),
  slice(26, '#4D2456', '#F0DDAE'),
  slice(26, '#F0B417', '#FBE48A'),
];

const ratatouille = [
  pan('#E8692A', '#AE2D1C'),
  ring(28, 101, ...vegetables),
  ring(16, 56, ...vegetables),
  ring(4, 14, ...vegetables),
  turn(40, thyme),
];

const fold = lift(
  shape('M-100-4Q0 84 100-4Z', '#C58B47'),
  at(0, 14, row(5, 26, disc(4, '#9C632C')), at(0, 11, row(4, 22, disc(2.5, '#E3B576')))),
);

const galette = [
  plate(156, CHINA, '#27467F'),
  turn(
    20,
    box(196, 196, 6, '#F9DD84'),
    ring(7, 54, scale(1.2, chunk('#EE9C96', '#F9C9C0'))),
    ring(4, 96, fold),
  ),
  friedEgg,
  scatter(14, 70, herb),
];

const strawberry = lift(
  shape('M0-26C22-12 26 20 0 20S-22-12 0-26', '#DF2B3A'),
  scatter(6, 13, oval(1.4, 2.2, '#FFD3A8')),
);

const tart = [
  plate(156, CHINA, BRASS),
  lift(ring(28, 124, disc(14, '#D99A4B')), disc(126, '#D99A4B')),
  disc(117, '#FCEBB9'),
  ring(14, 90, strawberry),
  ring(8, 50, strawberry),
  ring(6, 19, lift(disc(10, '#3E3F86'))),
  scale(0.5, sprig),
];

const cheese = lift(
  shape('M-28 20L2-32L30 20Q0 32-28 20', '#F9D467'),
  at(0, 5, scatter(4, 15, disc(4, '#DFAB38'))),
);

export const MENU = {
  setting: [
    plate(76, CHINA, BRASS),
    turn(
      12,
      lift(box(58, 96, 4, '#C5D3EA')),
      column(2, 70, box(58, 5, 0, '#C23A3E')),
      scale(0.8, thyme),
    ),
  ],
  cutlery: knifeAndFork,
  drink: redWine,
  sides: [
    [disc(48, '#A9703F'), cheese],
    turn(20, box(128, 44, 22, '#D28F3E'), row(4, 26, turn(35, oval(5, 17, '#F8E2B0')))),
  ],
  variations: [
    { dish: steakFrites, surface: roundTable('#3A2226', '#7D2639', BRASS) },
    { dish: ratatouille, surface: stripes('#9A88CB', '#AD9DD8') },
    { dish: galette, surface: gingham('#3F6DB5') },
    { dish: tart, surface: roundTable('#C79C6B', '#21504A', BRASS) },
  ],
};
