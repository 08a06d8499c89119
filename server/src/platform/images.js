import sharp from 'sharp';
import { invalid, tooLarge } from './errors.js';

export const MAX_IMAGE_MEGABYTES = 20;
const MAX_MEGAPIXELS = 110;

const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];

/** Re-encodes an upload as an upright JPEG with no metadata, at most `longestSide` pixels long. */
export async function toCleanJpeg({ buffer, fieldname }, longestSide) {
  const unreadable = invalid(
    'not_an_image',
    'That file isn’t a photo we can read. Please choose a JPEG, PNG or WebP.',
    fieldname,
  );
  const refuse = () => Promise.reject(unreadable);
  if (buffer.length === 0) throw unreadable;

  const image = sharp(buffer, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await image.metadata().catch(refuse);
  if (!PHOTO_FORMATS.includes(format)) throw unreadable;
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw tooLarge(`Photos can have up to ${MAX_MEGAPIXELS} megapixels.`, fieldname);
  }

  return image
    .autoOrient()
    .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(refuse);
}
