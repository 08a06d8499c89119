import { basil, bread, chilli, herb, prawn, slice, sprig, tomato } from '../ingredients.js';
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
import { stripes, tiles, wood } from '../surfaces.js';
import { bowl, CHINA, glass, IRON, knifeAndFork, pan, plate, tray } from '../tableware.js';

const TERRACOTTA = '#B9572E';

const mussel = lift(
  shape('M0-32C26-16 22 30 0 32C-20 28-16-10 0-32', '#262A40'),
  at(1, 6, oval(9, 17, '#F29A45')),
);
const pimento = line('M-4-24Q8 0-4 24', 8, '#D22D20');
const olive = lift(oval(13, 10, '#7F9A35'), at(6, 0, disc(4, '#D22D20')));
const ham = lift(
  shape('M-32-12Q-14-22 2-13T32-12V12Q14 21-2 13T-32 12Z', '#B9333B'),
  line('M-29 6Q-14-3 0 5T29 5', 4, '#F8D5C8'),
);

const paella = [
  pan('#C62F26', '#F0B02A'),
  hoop(139, 22, IRON),
  scatter(70, 122, oval(6, 2.6, '#FBD970'), oval(6, 2.6, '#D98B1B')),
  scatter(22, 120, disc(5.5, '#58A23A')),
  ring(10, 95, prawn, mussel),
  ring(5, 50, pimento),
  slice(25, '#F5C211', '#FCE877'),
];

const gambas = [
  bowl(154, TERRACOTTA, '#F5D66B'),
  scatter(22, 116, oval(10, 7, '#FCF0C8')),
  ring(6, 88, turn(-40, scale(1.15, prawn))),
  column(2, 28, lift(chilli)),
  scatter(28, 116, herb),
];

const pintxos = [
  tray(296, 226, '#7E4B2A'),
  at(0, -68, row(3, 90, turn(-14, bread, ham, scale(0.55, basil)))),
  row(3, 90, turn(-14, bread, row(2, 26, scale(0.7, tomato)), olive)),
  at(0, 68, row(3, 90, turn(-14, bread, turn(90, scale(1.5, basil)), scale(0.75, prawn)))),
];

const omelette = (outline) => lift(line(outline, 10, '#DC9A30'), shape(outline, '#F6CC58'));
const browning = oval(13, 8, '#E3A439');

const tortilla = [
  plate(156, CHINA, '#2A5BB0'),
  ring(24, 134, oval(7, 4, '#2A5BB0'), disc(3.5, '#E9A825')),
  omelette('M-6 0L90-58A108 108 0 1 0 90 58Z'),
  at(28, 0, omelette('M0 0L90-54A108 108 0 0 1 90 54Z'), at(68, 0, scatter(3, 28, browning))),
  at(-52, 0, scatter(5, 44, browning)),
  column(2, 136, scatter(4, 30, browning)),
  scatter(16, 96, herb),
  at(-34, 0, scale(0.75, sprig)),
];

export const MENU = {
  setting: [
    plate(74, CHINA, '#2A5BB0'),
    scatter(9, 40, lift(box(26, 24, 7, '#EDBB55'))),
    scatter(5, 13, disc(11, '#D2391F')),
    scatter(6, 30, herb),
  ],
  cutlery: knifeAndFork,
  drink: glass('#A81F3A', at(8, 7, slice(16, '#F2801C', '#FBB040'))),
  sides: [
    [bowl(46, TERRACOTTA, CHINA), scatter(6, 27, olive)],
    [plate(50, CHINA), column(3, 21, ham)],
  ],
  variations: [
    { dish: paella, surface: tiles('#5F9BD6', '#7DB0E2') },
    { dish: gambas, surface: wood('#2F6BAE') },
    { dish: pintxos, surface: tiles('#EBB93E', '#F5D172') },
    { dish: tortilla, surface: stripes('#C9552F', '#D66C3E') },
  ],
};
