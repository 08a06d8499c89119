import fs from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const found = process.env.PATH.split(path.delimiter)
    .flatMap((folder) => NAMES.map((name) => path.join(folder, name)))
    .find((file) => fs.existsSync(file));
  if (!found) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

export const launchOptions = { executablePath: process.env.CHROMIUM_PATH ?? findChromium() };

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Asia/Tokyo',
};
export const SMALL_PHONE = { viewport: { width: 320, height: 568 } };
export const LAPTOP = { viewport: { width: 1280, height: 800 } };
