import { createAvatar } from '@dicebear/core';
import * as lorelei from '@dicebear/lorelei';
import seedrandom from 'seedrandom';
import sharp from 'sharp';

// Faces are DiceBear's Lorelei, by Lisa Wischofsky (CC0).
const variants = (prefix, numbers) => numbers.map((n) => `${prefix}${String(n).padStart(2, '0')}`);
const HAIR = {
  woman: variants('variant', [13, 15, 16, 18, 19, 21, 23, 24, 26, 32, 33, 35, 38, 40, 41, 42]),
  man: variants('variant', [1, 2, 3, 4, 5, 6, 7, 8, 9, 12, 39, 43, 47]),
};
const FRIENDLY = {
  mouth: variants('happy', [1, 2, 5, 6]),
  eyes: variants('variant', [4, 6, 9, 10, 11, 21]),
  eyebrows: variants('variant', [1, 2, 7]),
  glasses: variants('variant', [1, 3, 4]),
  beardProbability: 0,
};
// Two tones for the backdrop, and one for the shirt.
const BACKDROPS = [
  ['#FBD3E0', '#F3A6C0', '#3B4A7A'],
  ['#DDD6FE', '#A99BF5', '#F7F1E5'],
  ['#C7E9F1', '#86C5DA', '#D9644F'],
  ['#FDE9C4', '#F6C177', '#3F7D6B'],
  ['#D5EFD8', '#93CFA4', '#5B3F8C'],
  ['#FFD9C9', '#F5A18B', '#33415C'],
];

/** A drawn portrait as a JPEG. Each `shot` of one seed is the same face in another setting. */
export function drawPortrait(seed, gender, shot = 0) {
  const face = createAvatar(lorelei, {
    ...FRIENDLY,
    seed,
    flip: shot % 2 === 1,
    hair: HAIR[gender],
    hairColor: ['2b2024', '3d2b25', '5a3a2a', '75492f'],
    skinColor: ['ffe8d6', 'fbdcc4', 'f0c8a8', 'dba983'],
    head: variants('variant', gender === 'man' ? [1, 2, 3] : [4]),
    hairAccessoriesProbability: gender === 'woman' ? 10 : 0,
    earringsProbability: gender === 'woman' ? 40 : 0,
  });
  const first = Math.floor(seedrandom.alea(seed)() * BACKDROPS.length);
  const [light, deep, shirt] = BACKDROPS[(first + shot) % BACKDROPS.length];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="900">
    <linearGradient id="sky" x2="0.4" y2="1">
      <stop stop-color="${light}"/><stop offset="1" stop-color="${deep}"/>
    </linearGradient>
    <rect width="720" height="900" fill="url(#sky)"/>
    <circle cx="360" cy="400" r="330" fill="#fff" opacity="0.3"/>
    <path d="M40 900C50 760 150 715 260 672H420C540 715 640 760 650 900Z"
      fill="${shirt}" stroke="#000" stroke-width="8"/>
    <svg x="-20" y="0" width="760" height="760">${face}</svg>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 80 }).toBuffer();
}
