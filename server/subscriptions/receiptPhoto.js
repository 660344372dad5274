import multer from 'multer';
import sharp from 'sharp';

import { MAX_RECEIPT_BYTES } from '../../domain/limits.js';
import { invalidInput, Refusal } from '../http/Refusal.js';
import { createQueue } from '../http/createQueue.js';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_PIXELS = 25_000_000;
const MAX_KEPT_SIDE = 2000;

const readForm = multer({
  limits: {
    fileSize: MAX_RECEIPT_BYTES,
    files: 1,
    fields: 10,
    fieldSize: 4000,
    fieldNestingDepth: 0,
  },
}).single('image');

export const PHOTO_QUEUE = {
  // Photos share Node's few worker threads with the token check of every bus position.
  atOnce: 1,
  // Each of them waits in memory.
  maxWaiting: 200,
};
export const inPhotoQueue = createQueue(PHOTO_QUEUE);

const notAPhoto = () => new Refusal(400, 'image_invalid', 'The receipt is not a readable photo.');

// The form is read into memory, so whatever goes wrong is a fault of the request.
const toRefusal = (error) =>
  error.code === 'LIMIT_FILE_SIZE'
    ? new Refusal(413, 'too_large', `The photo is over ${MAX_RECEIPT_BYTES / 1000} KB.`)
    : invalidInput({ body: 'unreadable' });

export const readReceiptForm = (request, response, next) =>
  readForm(request, response, (error) => next(error && toRefusal(error)));

const encodeAfresh = async (bytes) => {
  const photo = sharp(bytes, { limitInputPixels: MAX_PIXELS });
  const { format } = await photo.metadata();
  if (!PHOTO_FORMATS.includes(format)) throw notAPhoto();
  return photo
    .autoOrient()
    .resize(MAX_KEPT_SIDE, MAX_KEPT_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
};

/** The upload as an upright JPEG, without metadata such as where it was taken. */
export const cleanPhoto = async (file) => {
  if (!file) throw invalidInput({ image: 'required' });
  return inPhotoQueue(async () => {
    try {
      return await encodeAfresh(file.buffer);
    } catch {
      throw notAPhoto();
    }
  });
};
