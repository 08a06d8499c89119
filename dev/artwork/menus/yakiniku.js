import { chunk, lemon, lettuce, sesame, shiitake, springOnion, yolk } from '../ingredients.js';
import {
  at,
  box,
  column,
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
import { roundTable, wood } from '../surfaces.js';
import {
  beer,
  bowl,
  BRASS,
  CHINA,
  chopsticks,
  IRON,
  pan,
  plate,
  riceBowl,
  STEEL,
  tray,
} from '../tableware.js';

const CUT = 'M-22-36Q0-44 22-36Q27 0 21 36Q0 43-23 36Q-18 0-22-36';

const rawBeef = lift(
  shape(CUT, '#D23F4B'),
  column(4, 17, line('M-15 4L-6-3L3 2L15-5M-6-3L-4-8', 2.4, '#FAD0CB')),
);
const searedBeef = lift(shape(CUT, '#A85A30'), column(3, 22, line('M-14 6L15-6', 5, '#562712')));
const tongue = lift(oval(33, 38, '#E88686'), oval(25, 30, '#F2A9A2'), scatter(5, 13, springOnion));
const pumpkin = lift(
  shape('M-38 8Q0-46 38 8Q0-6-38 8', '#F7A823'),
  line('M-38 8Q0-46 38 8', 4, '#3C6E35'),
);
const pepper = lift(box(20, 58, 10, '#4CA23E'), line('M-3-18V14', 3, '#9AD67A'));
const embers = scatter(
  26,
  108,
  scale(0.9, chunk('#E2501B', '#FCA63A')),
  chunk('#40221D', '#7C2C18'),
);

const wire = (offset) =>
  at(offset, 0, box(2.5, 2 * Math.sqrt(130 ** 2 - offset ** 2), 0, '#B9B4B0'));
const wires = [-110, -88, -66, -44, -22, 0, 22, 44, 66, 88, 110].map(wire);
const brazier = (colour) => [
  pan(colour, '#24140F'),
  embers,
  wires,
  turn(90, wires),
  hoop(130, 5, STEEL),
];

const charcoalGrill = [
  brazier('#D9C7A6'),
  ring(
    7,
    78,
    searedBeef,
    rawBeef,
    searedBeef,
    rawBeef,
    row(2, 23, pepper),
    rawBeef,
    turn(90, pumpkin),
  ),
  shiitake,
];

const griddle = [
  tray(296, 236, '#AEB4BB'),
  box(264, 204, 10, IRON),
  row(11, 23, box(7, 180, 4, '#E8621F')),
  at(0, -50, row(4, 60, turn(8, searedBeef))),
  at(-60, 48, row(2, 60, turn(8, rawBeef))),
  at(28, 48, column(2, 46, shiitake)),
  at(88, 48, row(2, 26, pepper)),
];

const platter = [
  plate(156, IRON, BRASS),
  ring(8, 100, scale(1.1, lettuce)),
  ring(8, 88, turn(14, rawBeef)),
  lift(bowl(36, CHINA, '#6A2A12')),
  lift(yolk),
];

const tongueGrill = [brazier('#B5573A'), ring(6, 82, tongue), ring(2, 15, turn(180, lemon))];

export const MENU = {
  setting: [plate(72, CHINA, IRON), scale(1.35, lettuce), turn(35, scale(0.8, searedBeef))],
  cutlery: chopsticks('#C0392B'),
  drink: beer,
  sides: [riceBowl(IRON), [bowl(42, CHINA, '#6A2A12'), scatter(10, 26, sesame)]],
  variations: [
    { dish: charcoalGrill, surface: wood('#45464F') },
    { dish: griddle, surface: wood('#8C3A2A') },
    { dish: platter, surface: wood('#CF9F62') },
    { dish: tongueGrill, surface: roundTable('#2F3A45', '#6F8896', STEEL) },
  ],
};
