import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { MAX_RECEIPT_BYTES } from '../../domain/limits';

// The library can't aim at a file size, so these are tried in turn, sharpest first.
const TRIES = [
  { pixels: 2_000_000, compress: 0.7 },
  { pixels: 2_000_000, compress: 0.5 },
  { pixels: 1_000_000, compress: 0.5 },
  { pixels: 250_000, compress: 0.5 },
];

/** Lends a bitmap to `work`. A cheap phone has no memory to wait for the garbage collector. */
const withImage = async (context, work) => {
  let image;
  try {
    image = await context.renderAsync();
    return await work(image);
  } finally {
    image?.release();
    context.release();
  }
};

const saveCopy = (original, { pixels, compress }) => {
  const scale = Math.min(1, Math.sqrt(pixels / (original.width * original.height)));
  const context = ImageManipulator.manipulate(original);
  context.resize({ width: Math.round(original.width * scale) });
  return withImage(context, (image) => image.saveAsync({ format: SaveFormat.JPEG, compress }));
};

/** A new JPEG file that the server will take, from any photo that the phone can read, HEIC too. */
export const compressPhoto = (uri) =>
  withImage(ImageManipulator.manipulate(uri), async (original) => {
    for (const settings of TRIES) {
      const copy = await saveCopy(original, settings);
      const file = new File(copy.uri);
      if (file.size < MAX_RECEIPT_BYTES) return file;
      file.delete();
    }
    throw new Error('The photo could not be made small enough');
  });
