import { at, castShadow, lift, scale, SHADOWS, svg, turn } from './shapes.js';
import { posy } from './tableware.js';

// One per variation, so that a cuisine’s pictures differ in composition as well as in food.
const ARRANGEMENTS = [
  { angle: -8, flip: 1 },
  { angle: 12, flip: -1 },
  { angle: 0, flip: -1 },
  { angle: -16, flip: 1 },
];

/** A table for two from above. The shared dish fills the middle, which thumbnails crop to. */
export function drawTable({ setting, cutlery, drink, sides, variations }, index) {
  const { dish, surface } = variations[index];
  const { angle, flip } = ARRANGEMENTS[index];
  const place = (side) => [
    at(272, 0, setting),
    at(276, -108 * flip, lift(cutlery)),
    at(236, 122 * flip, drink),
    at(156, -188 * flip, side),
  ];
  const spread = castShadow(
    place(sides[0]),
    turn(180, place(sides[1])),
    at(158, 186 * flip, posy),
    scale(1.12, dish),
  );
  return svg(720, 480, '-360 -240 720 480', SHADOWS, turn(angle, surface, spread));
}
