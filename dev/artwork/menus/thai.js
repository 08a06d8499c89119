import {
  chilli,
  chilliRing,
  chunk,
  leaf,
  lime,
  noodles,
  prawn,
  RICE,
  slice,
  sprig,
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
import { runner, stripes, tiles, wood } from '../surfaces.js';
import { bowl, BRASS, CHINA, glass, pan, plate, spoonAndFork, STEEL } from '../tableware.js';

const CELADON = '#A9CDB4';

const leafPlate = (colour) => [
  plate(156, colour),
  turn(-20, lift(box(226, 204, 44, '#3C9144')), row(10, 19, box(2, 190, 0, '#62AE5C'))),
];
const orchid = lift(
  ring(5, 15, oval(11, 16, '#C545A8')),
  ring(3, 6, oval(5, 7, '#FBE3F4')),
  disc(4, '#F8C534'),
);
const mushroom = lift(box(12, 32, 5, '#F6E8CE'), shape('M-20 0A20 20 0 0 1 20 0Z', '#D8BC94'));

const padThai = [
  leafPlate(CHINA),
  scale(0.9, noodles('#F7D28A', '#D39A45')),
  scatter(16, 80, box(34, 5, 2, '#FFF7DF'), box(28, 6, 2, '#3C9144')),
  ring(3, 50, prawn),
  turn(140, at(0, -108, row(2, 58, lime))),
  at(-92, -56, scatter(16, 22, lift(oval(6, 4.5, '#E5BC7C')))),
];

const greenCurry = [
  bowl(154, CHINA, '#BBCB68'),
  line('M-96 20A98 98 0 0 1 40-90M96-10A98 98 0 0 1-20 98', 8, '#E6EDB9'),
  scatter(15, 104, chunk('#F5E4BE', '#FFF6DE'), slice(22, '#5B2C68', '#EDE6B2')),
  scatter(6, 100, scale(0.8, chilli)),
  scale(1.2, sprig),
];

const tomYum = [
  pan(STEEL, '#C63C16'),
  scatter(22, 118, disc(5, '#F6A23C')),
  scatter(12, 108, mushroom, leaf('#2F7D3A'), box(52, 9, 3, '#DDE09A')),
  ring(5, 70, scale(1.15, prawn)),
  slice(26, '#4E9F31', '#C2E274'),
];

const mango = [
  lift(oval(45, 82, '#F59E14')),
  column(5, 27, line('M-30 5Q0-9 30 5', 17, '#FDC337')),
];

const mangoRice = [
  leafPlate('#7A4A2B'),
  at(
    -48,
    12,
    lift(disc(56, RICE)),
    scatter(24, 48, oval(5, 2.2, '#E8DDC4')),
    scatter(9, 20, oval(4, 2.5, '#EDB730')),
  ),
  at(54, 0, turn(-14, mango)),
  at(-30, -72, orchid),
];

export const MENU = {
  setting: [
    plate(74, CELADON, '#6FA487'),
    turn(
      30,
      row(
        2,
        36,
        line('M0-46V64', 4, '#8E6234'),
        column(3, 27, scale(0.75, chunk('#E3A033', '#99531C'))),
      ),
    ),
  ],
  cutlery: spoonAndFork,
  drink: glass('#EA8433', ring(3, 12, box(15, 15, 4, '#FFD9B0C0'))),
  sides: [
    [plate(46, CHINA), scale(1.1, sprig), orchid],
    [bowl(42, CELADON, '#B8682A'), scatter(7, 25, chilliRing, springOnion)],
  ],
  variations: [
    { dish: padThai, surface: runner('#7D4C2C', '#7B2F8E', BRASS) },
    { dish: greenCurry, surface: tiles('#C93A72', '#D65486') },
    { dish: tomYum, surface: wood('#1F9099') },
    { dish: mangoRice, surface: stripes('#1F6149', '#2A7357') },
  ],
};
