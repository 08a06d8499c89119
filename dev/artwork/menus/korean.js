import {
  basil,
  boiledEgg,
  chilliRing,
  chunk,
  cucumber,
  friedEgg,
  prawn,
  RICE,
  springOnion,
} from '../ingredients.js';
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
import { roundTable, runner, stripes, wood } from '../surfaces.js';
import { bowl, BRASS, CHINA, chopsticks, IRON, pan, plate, riceBowl, STEEL } from '../tableware.js';

const strips = (colour) => scatter(16, 24, lift(box(44, 8, 4, colour)));
const riceCake = lift(box(62, 22, 11, '#F58A4B'), line('M-20-4H14', 4, '#FFC79A'));
const kimchi = chunk('#DD4521', '#F6A56A');

const bibimbap = [
  bowl(156, IRON, RICE),
  ring(
    7,
    82,
    strips('#F5862A'),
    scatter(9, 24, lift(basil)),
    strips('#F7E3A0'),
    scatter(6, 23, chunk('#78391F', '#9C5730')),
    scatter(5, 23, cucumber),
    scatter(6, 23, kimchi),
    strips('#8D3F8C'),
  ),
  scale(1.2, friedEgg),
  scatter(12, 42, oval(3, 1.7, IRON)),
];

const tteokbokki = [
  pan(BRASS, '#C42A17'),
  scatter(22, 100, riceCake),
  at(14, -8, turn(25, row(2, 48, boiledEgg))),
  scatter(15, 112, springOnion),
];

const pajeon = [
  plate(156, '#4B342B', '#7A5847'),
  lift(ring(15, 108, disc(24, '#D5902F')), disc(120, '#F2C55E')),
  scatter(20, 108, oval(14, 9, '#DB9B38')),
  column(
    6,
    30,
    line('M-84 0Q-30-10 10 0T84-2', 8, '#4A9638'),
    line('M-60 13Q0 6 66 13', 5, '#A3CB62'),
  ),
  ring(5, 66, scale(0.8, prawn)),
  scatter(11, 108, chilliRing),
];

const dakgalbi = [
  pan(IRON, '#A92A15'),
  scatter(36, 110, chunk('#D9531F', '#F08C45'), kimchi, scale(0.7, riceCake)),
  lift(
    shape(
      'M-38-123Q0-134 38-123Q54-80 40-40T46 40T38 123Q0 134-38 123Q-54 80-42 40T-44-40T-38-123',
      '#FDE9A2',
    ),
  ),
  line('M-12-108Q22-70 0-30T6 40T-4 108', 20, '#FAC545'),
  scatter(16, 104, springOnion),
];

const banchan = (piece) => [bowl(38, CHINA, '#EDE5D3'), scale(0.6, piece)];

export const MENU = {
  setting: ring(
    3,
    45,
    banchan(scatter(6, 26, kimchi)),
    banchan(scatter(6, 28, cucumber)),
    banchan(strips('#F4CE45')),
  ),
  cutlery: chopsticks(STEEL),
  drink: bowl(35, BRASS, '#F8F0DC'),
  sides: [
    riceBowl(STEEL),
    [
      bowl(50, IRON, '#D4481F'),
      scatter(5, 26, box(17, 17, 3, '#FCE9C5')),
      scatter(4, 28, springOnion),
    ],
  ],
  variations: [
    { dish: bibimbap, surface: wood('#8DBBAA') },
    { dish: tteokbokki, surface: roundTable('#23345C', '#3D6CB4', STEEL) },
    { dish: pajeon, surface: runner('#C89A62', '#2C8088', '#F2B4C0') },
    { dish: dakgalbi, surface: stripes('#E58E96', '#EBA2A6') },
  ],
};
