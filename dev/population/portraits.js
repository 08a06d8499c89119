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
  mouth: variants('happy', [1, 2, 3, 5, 13]),
  eyes: variants('variant', [2, 9, 12, 22, 23, 24]),
  eyebrows: variants('variant', [3, 6, 9, 12]),
};
const BACKDROPS = [
  ['#FBD3E0', '#F3A6C0'],
  ['#DDD6FE', '#A99BF5'],
  ['#C7E9F1', '#86C5DA'],
  ['#FDE9C4', '#F6C177'],
  ['#D5EFD8', '#93CFA4'],
  ['#FFD9C9', '#F5A18B'],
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
    beardProbability: gender === 'man' ? 10 : 0,
    earringsProbability: gender === 'woman' ? 40 : 0,
  });
  const first = Math.floor(seedrandom.alea(seed)() * BACKDROPS.length);
  const [light, deep] = BACKDROPS[(first + shot) % BACKDROPS.length];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="900">
    <linearGradient id="sky" x2="0.4" y2="1">
      <stop stop-color="${light}"/><stop offset="1" stop-color="${deep}"/>
    </linearGradient>
    <rect width="720" height="900" fill="url(#sky)"/>
    <circle cx="360" cy="440" r="330" fill="#fff" opacity="0.3"/>
    <svg x="-70" y="42" width="860" height="860">${face}</svg>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 80 }).toBuffer();
}
