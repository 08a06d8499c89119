import { at, box, disc, hoop, lift, line, oval, ring, scale, scatter, shape } from './shapes.js';

export const RICE = '#FFFAEE';

export const leaf = (colour) => [
  shape('M0-22C18-10 16 14 0 22C-16 14-18-10 0-22', colour),
  line('M0-13V16', 2, '#FFFFFF50'),
];

export const basil = leaf('#37903F');

export const sprig = ring(3, 16, basil);

export const herb = box(8, 4.5, 2, '#3C8A3B');

export const sesame = oval(3.5, 2, '#FFF3D6');

export const springOnion = hoop(5, 3.5, '#72BC4B');

export const chilliRing = hoop(5.5, 4, '#D92C22');

export const chilli = [
  shape('M-24-7Q8-4 30-12Q16 12-24 7Q-30 0-24-7', '#D0231F'),
  line('M-26 0L-36-4', 5, '#3F8A38'),
];

export const lettuce = lift(
  ring(9, 25, disc(13, '#74B943')),
  disc(28, '#8CCB55'),
  line('M0 28V-24M0 10L-15-6M0 10L15-6', 3, '#CDEBA0'),
);

const wedge = (rind, flesh) =>
  lift(
    shape('M-30-10A30 30 0 0 0 30-10Z', rind),
    shape('M-24-10A24 24 0 0 0 24-10Z', flesh),
    line('M0-8V12M0-8L-15 6M0-8L15 6', 2, '#FFFFFFC0'),
  );

export const lemon = wedge('#F5C211', '#FCE877');

export const lime = wedge('#4E9F31', '#C2E274');

export const slice = (radius, skin, flesh) =>
  lift(
    disc(radius, skin),
    disc(radius * 0.8, flesh),
    ring(6, radius * 0.42, oval(radius * 0.08, radius * 0.17, '#FFF6CFB0')),
  );

export const tomato = slice(26, '#D32F23', '#EE5A3C');

export const cucumber = slice(19, '#2F7D3A', '#CDE69C');

export const yolk = [disc(20, '#F9AC19'), at(-6, -7, oval(6, 4, '#FFDE8A'))];

export const friedEgg = [
  lift(shape('M-42-6C-44-36-10-46 12-40S50-14 42 12S12 46-12 40S-40 20-42-6', '#FFFFFF')),
  yolk,
];

export const boiledEgg = lift(oval(23, 30, '#FFF9EA'), at(0, 4, scale(0.75, yolk)));

export const prawn = lift(
  shape('M18 14L2 34L18 31L28 38Z', '#DF4527'),
  shape('M-27 14C-44-34 42-42 29 8L22 20L13 14C20-14-14-14-8 10Q-16 24-27 14', '#FA8A5C'),
  line('M-27-6L-13-1M-15-20L-7-9M3-23L2-11M20-16L11-7M27-1L17 1', 3, '#FFE0C9'),
);

export const shiitake = lift(disc(22, '#70432A'), ring(3, 0, oval(3, 14, '#F4E2C3')));

export const chunk = (colour, glaze) =>
  lift(
    shape('M-20-12Q-12-24 4-19Q22-20 22-2Q25 16 6 19Q-8 25-18 13Q-26 2-20-12', colour),
    line('M-10-7Q-2-13 9-9M-4 6L8 4', 5, glaze),
  );

export const noodles = (colour, shade) => {
  const strands = 'M-38 8A38 38 0 0 1 38 8M-28 10A28 28 0 0 1 28 10M-18 12A18 18 0 0 1 18 12';
  return [disc(88, shade), scatter(20, 76, [line(strands, 11, shade), line(strands, 7, colour)])];
};

export const bread = lift(oval(40, 26, '#C47E35'), oval(34, 20, '#F8E2B0'));
