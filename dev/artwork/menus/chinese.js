import { boiledEgg, chilli, lettuce, noodles, springOnion } from '../ingredients.js';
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
  shape,
  turn,
} from '../shapes.js';
import { roundTable, runner, tiles } from '../surfaces.js';
import { bowl, BRASS, CHINA, chopsticks, IRON, plate, riceBowl } from '../tableware.js';

const COBALT = '#2B55A5';

const bun = lift(
  disc(35, '#FFF5E0'),
  ring(9, 6, line('M0 0Q10-8 7-21', 2.5, '#DFC89E')),
  disc(5, '#EE8E34'),
);
const potSticker = lift(
  shape('M-6-46C36-30 36 30-6 46Q-20 0-6-46', '#F9E6BC'),
  oval(10, 34, '#CE8330'),
  at(18, 0, column(4, 13, line('M-3 2L4-2', 2.5, '#D7B678'))),
);
const pakChoi = lift(
  at(0, -24, ring(3, 10, oval(19, 22, '#2F8440'))),
  shape('M-7-24H7Q24 40 0 40T-7-24', '#CFE8A5'),
);
const pork = lift(
  disc(33, '#A8472B'),
  disc(27, '#EDBF9F'),
  line('M-14 6A15 15 0 1 1 8 13', 4, '#FBE6D2'),
);

const porcelain = (filling) => [
  disc(156, CHINA),
  hoop(152, 4, COBALT),
  ring(24, 138, line('M-10 5V-5H9V5H-2V0', 3, COBALT)),
  disc(126, '#E3DED3'),
  disc(119, filling),
];

const steamer = [
  bowl(156, '#E5BC75', '#B98842'),
  hoop(143, 3, '#B98842'),
  ring(7, 78, scale(1.25, lettuce)),
  lettuce,
  ring(6, 80, bun),
  bun,
];

const mapoTofu = [
  porcelain('#BC2F16'),
  scatter(60, 110, disc(6, '#74291A')),
  scatter(19, 98, lift(box(30, 30, 5, '#FBDDA8'))),
  scatter(16, 90, springOnion),
  lift(chilli),
];

const potStickers = [
  porcelain(COBALT),
  ring(10, 80, scale(0.92, potSticker)),
  lift(bowl(33, '#C42E26', '#4A200E')),
  scatter(3, 13, springOnion),
];

const noodleSoup = [
  porcelain('#B26A25'),
  noodles('#F8DA7C', '#C98F35'),
  ring(3, 68, row(3, 32, pork), row(2, 48, boiledEgg), turn(70, row(2, 32, pakChoi))),
  scatter(10, 26, springOnion),
];

const teapot = [
  line('M30 0H60', 13, '#7FB39C'),
  at(-42, 0, hoop(17, 7, '#7FB39C')),
  disc(42, '#A5CFB9'),
  lift(disc(24, '#C3E2D1')),
  lift(disc(7, '#7FB39C')),
];

export const MENU = {
  setting: [
    plate(72, CHINA, COBALT),
    turn(
      25,
      row(2, 32, lift(box(27, 84, 12, '#DE9B3C'), column(3, 22, line('M-9 4L9-4', 3, '#F3C676')))),
    ),
  ],
  cutlery: chopsticks(IRON),
  drink: bowl(32, CHINA, '#D19434'),
  sides: [teapot, riceBowl(COBALT)],
  variations: [
    { dish: steamer, surface: roundTable('#5C1A1A', '#C22F2A', BRASS) },
    { dish: mapoTofu, surface: tiles('#3E9480', '#4FA590') },
    { dish: potStickers, surface: runner('#4A2620', '#B92A28', BRASS) },
    { dish: noodleSoup, surface: roundTable('#8F2320', '#E9B63F', '#B92A28') },
  ],
};
