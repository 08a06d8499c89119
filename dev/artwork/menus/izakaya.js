import { boiledEgg, chunk, leaf, lemon, lettuce, RICE, springOnion } from '../ingredients.js';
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
import { runner, wood } from '../surfaces.js';
import { beer, bowl, CHINA, chopsticks, IRON, pan, plate, tray } from '../tableware.js';

const chicken = chunk('#B9651F', '#E39B45');
const leek = lift(box(42, 21, 7, '#BBD672'), row(2, 14, box(4, 15, 2, '#6B6A2B')));
const meatball = lift(disc(22, '#8B441E'), line('M-11-6Q-6-14 4-13', 4, '#C77D3E'));
const stick = line('M0-98V128', 5, '#EFD5A0');
const negima = [stick, column(3, 62, chicken), column(2, 62, leek)];
const pod = lift(oval(27, 7, '#67A83B'), row(3, 14, disc(8, '#82C04E')));

const yakitori = [
  tray(292, 222, '#EFE6D2'),
  row(3, 104, negima),
  row(2, 104, stick, column(4, 41, meatball)),
];

const daikon = lift(
  disc(35, '#EDCF8E'),
  hoop(27, 2, '#F8E5B8'),
  ring(2, 0, line('M-12-12L12 12M-12 12L12-12', 2.5, '#CDA459')),
);
const konjac = lift(shape('M-36 24L0-36L36 24Z', '#8D8179'), scatter(8, 16, disc(1.8, '#51463F')));
const fishCake = lift(box(30, 76, 12, '#F6E3BC'), box(30, 40, 8, '#A95C24'));
const naruto = lift(
  ring(12, 21, disc(6, CHINA)),
  disc(22, CHINA),
  line('M0 0A4 4 0 0 1 8 0A9 9 0 0 1-10 0A13 13 0 0 1 13-8', 4, '#EE6A96'),
);

const oden = [
  pan('#5A3A30', '#C98B3A'),
  ring(8, 85, daikon, konjac, scale(1.15, boiledEgg), fishCake),
  scale(1.25, naruto),
  scatter(9, 66, springOnion),
];

const karaage = [
  plate(154, '#2E4D80', '#DCE5F2'),
  ring(7, 82, scale(1.1, lettuce)),
  disc(66, '#5C9C38'),
  scatter(8, 84, scale(1.45, chunk('#CC7D26', '#EDB055'), scatter(7, 17, disc(1.5, '#94501A')))),
  at(74, 76, turn(-45, scale(1.4, lemon))),
];

const fish = lift(
  shape('M92 0L130-25L121 0L130 25Z', '#56606C'),
  shape('M-128 0C-80-46 40-34 104 0C40 34-80 46-128 0', '#E4DDCB'),
  shape('M-128 0C-80-46 40-34 104 0Q-20-8-128 0', '#6F8194'),
  oval(58, 15, '#D8963CA0'),
  row(4, 28, line('M-7 15L7-15', 5, '#6A3A1B')),
  line('M-80-20Q-66 0-80 20', 3, '#48505A'),
  at(-101, -3, disc(6.5, CHINA), disc(3.5, IRON)),
);

const grilledFish = [
  tray(300, 226, '#2E5D55'),
  at(0, -28, column(2, 66, fish)),
  at(-50, 72, row(2, 62, lemon)),
  at(70, 68, turn(70, scale(1.9, leaf('#7DBB4A'))), chunk(RICE, '#E2CBA0')),
];

export const MENU = {
  setting: [
    plate(72, '#B7C6BE', '#5C7268'),
    row(3, 29, lift(box(26, 58, 10, '#F8CB45'), box(10, 38, 5, '#FCE38C'))),
  ],
  cutlery: chopsticks('#E7C68C'),
  drink: beer,
  sides: [
    [bowl(52, CHINA, '#EDE5D3'), turn(-30, column(4, 17, pod))],
    [bowl(48, '#34508A', '#5B3016'), lift(box(48, 48, 6, RICE)), scatter(5, 14, springOnion)],
  ],
  variations: [
    { dish: yakitori, surface: wood('#6E4228') },
    { dish: oden, surface: runner('#B9834C', '#2A3F70', '#E9E1CE') },
    { dish: karaage, surface: wood('#B5442F') },
    { dish: grilledFish, surface: runner('#503425', '#D29A3A', '#503425') },
  ],
};
