import { RICE } from './ingredients.js';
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
  scatter,
  shape,
  turn,
} from './shapes.js';

export const CHINA = '#FFFCF5';
export const IRON = '#2C2A2E';
export const STEEL = '#D3D8DE';
export const BRASS = '#DDB04E';

export const plate = (radius, colour, trim = colour) => [
  disc(radius, colour),
  hoop(radius * 0.94, radius * 0.035, trim),
  disc(radius * 0.76, '#40200010'),
];

export const bowl = (radius, colour, filling) => [
  disc(radius, colour),
  disc(radius * 0.92, '#00000024'),
  disc(radius * 0.83, filling),
];

export const pan = (colour, filling) => [
  turn(18, ring(2, 140, line('M-34 0Q-34-34 0-34T34 0', 12, colour))),
  bowl(154, colour, filling),
];

export const tray = (width, height, colour) => [
  box(width, height, 22, colour),
  box(width - 20, height - 20, 14, '#FFFFFF1C'),
];

export const glass = (drink, ...garnish) => [
  disc(37, '#F1F6F7D0'),
  hoop(36, 2.5, '#FFFFFF'),
  disc(28, drink),
  line('M-20-7A21 21 0 0 1-6-20', 4, '#FFFFFF90'),
  garnish,
];

export const redWine = glass('#8A1C3B');

export const beer = [
  at(40, 0, box(30, 15, 7, '#E8EFF1')),
  glass('#EFA92B', at(-4, -3, disc(23, '#FFF6DF')), scatter(5, 18, disc(2.5, '#F3D595'))),
];

export const chopsticks = (colour) => [
  at(-48, 0, box(14, 36, 7, '#E9DCC3')),
  column(2, 12, shape('M-78-2L78-4V4L-78 2Z', colour)),
];

const fork = (colour) => [
  line('M-30 0H68', 8, colour),
  shape('M-48-11H-42Q-24-8-24 0T-42 11H-48Z', colour),
  column(3, 9, line('M-68 0H-46', 4, colour)),
];

export const knifeAndFork = [
  at(0, -12, fork(STEEL)),
  at(0, 14, line('M0 0H68', 9, STEEL), shape('M4-4.5H-72Q-60 13 4 10Z', STEEL)),
];

export const spoonAndFork = [
  at(0, -14, fork(BRASS)),
  at(0, 16, line('M-30 0H68', 8, BRASS), at(-48, 0, oval(22, 14, BRASS), oval(16, 9, '#00000018'))),
];

const bloom = lift(ring(5, 10, oval(8, 10, '#9163EE')), disc(4, '#FBBF24'));

export const posy = [ring(5, 23, oval(10, 16, '#4C9A55')), ring(3, 16, bloom)];

export const riceBowl = (colour) => [
  bowl(54, colour, RICE),
  scatter(16, 38, oval(5, 2.2, '#E4D8BE')),
];
