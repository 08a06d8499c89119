// Renders the app icons and the restaurant pictures: node dev/artwork/main.js
import path from 'node:path';
import sharp from 'sharp';
import { CUISINES } from '../../server/src/profiles/choices.js';
import { STORE_ICON, TRANSPARENT_ICONS } from './icons.js';
import { drawTable } from './table.js';

const ASSETS = path.join(import.meta.dirname, '../../assets');
const PICTURES = path.join(import.meta.dirname, '../../server/data/img');

const render = (svg) => sharp(Buffer.from(svg));

// The App Store refuses an icon with an alpha channel.
await render(STORE_ICON).removeAlpha().toFile(path.join(ASSETS, 'icon.png'));

for (const [name, svg] of Object.entries(TRANSPARENT_ICONS)) {
  await render(svg).toFile(path.join(ASSETS, `${name}.png`));
}

for (const cuisine of Object.keys(CUISINES)) {
  const { MENU } = await import(`./menus/${cuisine}.js`);
  for (const index of MENU.variations.keys()) {
    await render(drawTable(MENU, index))
      .jpeg({ quality: 52, mozjpeg: true })
      .toFile(path.join(PICTURES, `${cuisine}-${index + 1}.jpg`));
  }
}
