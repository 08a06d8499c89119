import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

// Enough to read the small print of an ID, yet quick to send on a mobile connection.
const LONGEST_SIDE = 1600;
// A picture is decoded whole before it is resized, and a larger one can exhaust the memory.
const MAX_MEGAPIXELS = 110;

const NOT_A_PHOTO = 'That file isn’t a photo we can read. Please choose a JPEG, PNG or WebP.';
const NO_SHOT = 'The camera gave us no photo. Try again, or choose one from your library.';
const TOO_LARGE = `That photo is too large. Please choose one of up to ${MAX_MEGAPIXELS} megapixels.`;

const failWith = (message) => (cause) => Promise.reject(new Error(message, { cause }));

// Always re-encoded: a picker can label HEIC as JPEG, and decoding turns a sideways photo upright.
async function toJpeg({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  image.release();
  context.release();
  return jpeg.uri;
}

async function toJpegs({ canceled, assets }, most) {
  if (canceled) return [];
  const uris = [];
  // Browsers and older Android pickers take no notice of a selection limit.
  for (const asset of assets.slice(0, most)) {
    if (asset.width * asset.height > MAX_MEGAPIXELS * 1e6) throw new Error(TOO_LARGE);
    uris.push(await toJpeg(asset).catch(failWith(NOT_A_PHOTO)));
  }
  return uris;
}

/**
 * Each source resolves to the addresses of local JPEGs (none if the person backs out), or rejects
 * with a message fit to show. The system's library picker needs no permission.
 */
export const photoSources = {
  cameraPermission: () => ImagePicker.getCameraPermissionsAsync(),
  askForCamera: () => ImagePicker.requestCameraPermissionsAsync(),

  camera: (cameraType) =>
    ImagePicker.launchCameraAsync({ mediaTypes: ['images'], cameraType }).then(
      (result) => toJpegs(result, 1),
      failWith(NO_SHOT),
    ),

  library: (most) =>
    ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: most > 1,
      selectionLimit: most,
      orderedSelection: true,
    }).then((result) => toJpegs(result, most), failWith(NOT_A_PHOTO)),
};
