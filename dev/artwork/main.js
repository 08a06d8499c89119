// Renders the artwork that the app ships: node dev/artwork/main.js
import path from 'node:path';
import sharp from 'sharp';
import { STORE_ICON, TRANSPARENT_ICONS } from './icons.js';

const ASSETS = path.join(import.meta.dirname, '../../assets');

const render = (svg) => sharp(Buffer.from(svg));

// The App Store refuses an icon with an alpha channel.
await render(STORE_ICON).removeAlpha().toFile(path.join(ASSETS, 'icon.png'));

for (const [name, svg] of Object.entries(TRANSPARENT_ICONS)) {
  await render(svg).toFile(path.join(ASSETS, `${name}.png`));
}
