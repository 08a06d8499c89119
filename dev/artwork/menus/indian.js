import { chilliRing, chunk, herb, lime, RICE, sesame, sprig } from '../ingredients.js';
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
  scale,
  scatter,
  shape,
  turn,
} from '../shapes.js';
import { roundTable, runner, tiles } from '../surfaces.js';
import { bowl, BRASS, glass, IRON, pan, plate, spoonAndFork, STEEL } from '../tableware.js';

const COPPER = '#BF6B3C';

const naan = lift(
  shape('M-38 34C-58-6-10-66 18-62C42-52 52 20 32 46Q-8 68-38 34', '#F3D596'),
  scatter(11, 38, oval(7, 4.5, '#C98A3E'), disc(3, '#8C5222')),
);
const cream = line(
  'M0 0A9 9 0 0 1 18 0A20 20 0 0 1-22 0A31 31 0 0 1 40 0A42 42 0 0 1-10 42',
  6,
  '#FFF0D2',
);
const onion = [hoop(15, 4, '#A9468C'), hoop(10, 3, '#F2D3E8')];

const katori = (filling, piece) => lift(bowl(40, BRASS, filling), scatter(6, 23, piece));

const thali = [
  bowl(158, STEEL, '#E4E7EB'),
  ring(
    7,
    97,
    katori('#D9531E', herb),
    katori('#F1B824', chilliRing),
    katori('#477F2F', box(12, 12, 2, RICE)),
    katori('#8B3B1C', disc(6, '#E0AB5E')),
    katori(RICE, herb),
    turn(70, scale(0.85, naan)),
    turn(100, scale(0.85, naan)),
  ),
  lift(disc(50, RICE)),
  scatter(26, 43, oval(6, 2, '#F2B632'), oval(6, 2, '#E4D8BE')),
  scale(0.5, sprig),
];

const butterChicken = [
  pan(BRASS, '#DB5518'),
  ring(9, 92, turn(50, chunk('#F29A45', '#B8481A')), scale(1.15, chunk('#EE8A38', '#FBC583'))),
  scale(1.35, cream),
  scatter(22, 116, herb),
  scale(0.65, sprig),
];

const samosa = lift(
  shape('M-44-28Q0-42 44-28Q34 10 0 44Q-34 10-44-28', '#E0A040'),
  line('M-34-23Q0-33 34-23M2-26L0 32', 3.5, '#B87326'),
  scatter(7, 22, disc(2.2, '#F7D48C')),
);

const samosas = [plate(156, '#1F6E7A', BRASS), ring(6, 92, samosa), katori('#5FA63C', herb)];

const drumstick = lift(
  line('M0 20V56', 10, '#F6E6C6'),
  shape('M0-42C42-40 26 12 7 32H-7C-26 12-42-40 0-42', '#C2381B'),
  at(0, -10, column(3, 15, line('M-12 3L12-3', 4, '#6F1E10'))),
);

const biryani = [
  pan(IRON, '#F0BB48'),
  scatter(170, 122, oval(8, 2.6, RICE), oval(8, 2.6, '#E2801E'), oval(8, 2.6, '#FBE29A')),
  ring(6, 74, turn(65, drumstick), [onion, at(18, 14, onion)]),
  sprig,
];

export const MENU = {
  setting: [plate(76, COPPER, '#E39A66'), scale(0.92, naan)],
  cutlery: spoonAndFork,
  drink: glass('#FAC040', scatter(4, 10, herb)),
  sides: [
    katori('#5FA63C', sesame),
    [plate(48, STEEL), ring(3, 18, onion, onion, scale(0.75, lime))],
  ],
  variations: [
    { dish: thali, surface: tiles('#D2650F', '#DD781C') },
    { dish: butterChicken, surface: tiles('#14666F', '#1E7C84') },
    { dish: samosas, surface: runner('#5E3524', '#C42766', '#F5B32E') },
    { dish: biryani, surface: roundTable('#2B2150', '#5643A0', BRASS) },
  ],
};
