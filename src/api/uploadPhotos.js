import { api } from './client';
import { jpegPart } from './jpegPart';

/** Posts local JPEGs, given as `{ field: uri }`, as one multipart body. */
export async function uploadPhotos(path, uris) {
  const form = new FormData();
  for (const [field, uri] of Object.entries(uris)) {
    if (uri) form.append(field, await jpegPart(uri, `${field}.jpg`));
  }
  return api.post(path, form);
}
