import { promisify } from 'node:util';
import multer from 'multer';
import { invalid, tooLarge } from '../errors.js';
import { MAX_IMAGE_MEGABYTES } from '../images.js';

/** Makes a reader of multipart bodies with one file per field. The first field is required. */
export function uploadReader(fields) {
  const read = promisify(
    multer({
      limits: { fileSize: MAX_IMAGE_MEGABYTES * 2 ** 20, files: fields.length, fields: 0 },
    }).fields(fields.map((name) => ({ name, maxCount: 1 }))),
  );

  return async (req, res) => {
    await read(req, res).catch((error) => {
      throw error.code === 'LIMIT_FILE_SIZE'
        ? tooLarge(`Photos can be up to ${MAX_IMAGE_MEGABYTES} MB.`, error.field)
        : invalid('invalid_upload', `That upload couldn’t be read: ${error.message}.`);
    });
    if (!req.files?.[fields[0]]) throw invalid('no_photo', 'Please choose a photo.', fields[0]);
    return Object.fromEntries(fields.map((name) => [name, req.files[name]?.[0]]));
  };
}
