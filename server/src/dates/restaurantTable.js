import { statSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import { SetupError } from '../platform/errors.js';
import { typedText } from '../platform/text.js';
import { AREAS, CUISINES } from '../profiles/choices.js';
import { WEEKDAYS } from './openingHours.js';

const SAMPLE_TABLE = path.join(import.meta.dirname, '../../data/restaurants.json');

const asTyped = z.string().overwrite((text) => text.normalize('NFKC').trim());
const keyOf = (labels) => asTyped.toLowerCase().pipe(z.enum(Object.keys(labels)));
const time = asTyped
  .overwrite((text) => text.padStart(5, '0'))
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'must be a time from 00:00 to 24:00');

const tableSchema = (folder) =>
  z
    .array(
      z.strictObject({
        placeId: asTyped.regex(/^[\w-]{1,64}$/, 'must be 1 to 64 letters, digits, - or _'),
        name: typedText('It', 100),
        address: typedText('It', 200),
        area: keyOf(AREAS),
        cuisine: keyOf(CUISINES),
        lat: z.number().min(-90).max(90),
        lng: z.number().min(-180).max(180),
        rating: z.number().min(0).max(5).nullable().default(null),
        photoRef: z
          .string()
          .trim()
          .refine(
            (name) => statSync(path.resolve(folder, name), { throwIfNoEntry: false })?.isFile(),
            'names no file, seen from the table’s folder',
          )
          .nullable()
          .default(null),
        timeZone: asTyped.refine(IANAZone.isValidZone, 'must be a zone such as Asia/Tokyo'),
        hours: z
          .record(z.enum(WEEKDAYS), z.array(z.tuple([time, time])))
          .nullable()
          .default(null),
      }),
    )
    .min(1, 'must list at least one restaurant');

function fault(file, [index, ...field], message) {
  const row = index === undefined ? [] : [`row ${index + 1}`];
  const place = [file, ...row, ...(field.length > 0 ? [`field ${field.join('.')}`] : [])];
  return new SetupError(`The restaurant table ${place.join(', ')}: ${message}`);
}

/** Reads and checks the operator's table, or the bundled one of invented places. */
export async function loadRestaurants({ restaurantsFile: file = SAMPLE_TABLE }) {
  const folder = path.dirname(file);
  const rows = await fs
    .readFile(file)
    .then((bytes) => JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)))
    .catch((error) => {
      throw fault(file, [], `cannot be read as UTF-8 JSON. ${error.message}`);
    });

  const { data, error } = tableSchema(folder).safeParse(rows);
  if (error) throw fault(file, error.issues[0].path, error.issues[0].message);

  const byId = new Map();
  const byArea = new Map(Object.keys(AREAS).map((area) => [area, []]));
  for (const [index, row] of data.entries()) {
    if (byId.has(row.placeId)) throw fault(file, [index, 'placeId'], 'is used twice');
    const restaurant = { ...row, sample: file === SAMPLE_TABLE };
    byId.set(row.placeId, restaurant);
    byArea.get(row.area).push(restaurant);
  }
  return { byId, byArea, locatePhoto: ({ photoRef }) => path.resolve(folder, photoRef) };
}
