import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { compressPhoto } from './compressPhoto';

const PICKER_OPTIONS = { mediaTypes: ['images'] };

const cameraDenied = () => Object.assign(new Error('Camera denied'), { code: 'camera_denied' });

const openCamera = async () => {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw cameraDenied();
  try {
    return await ImagePicker.launchCameraAsync(PICKER_OPTIONS);
  } catch (error) {
    // Up to Android 9 the camera also asks for storage as it opens.
    throw error.code === 'ERR_USER_REJECTED_PERMISSIONS' ? cameraDenied() : error;
  }
};

// The system's picker hands over only what is chosen, so it needs no permission.
const openGallery = () => ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS);

// The picker's file is its own copy in the cache, never the one in the gallery.
const keepPicked = async (result) => {
  const uri = result?.assets?.[0]?.uri;
  if (!uri) return null;
  const file = await compressPhoto(uri);
  new File(uri).delete();
  await file.move(Paths.document);
  return file.name;
};

// A photo goes by its name alone, because iOS moves the app's folders when the app is updated.
const fileOf = (photo) => new File(Paths.document, photo);

export default {
  /** A photo from the 'camera' or the 'gallery', or null. It may reject with `camera_denied`. */
  pick: async (source) => keepPicked(await (source === 'camera' ? openCamera() : openGallery())),
  /** The photo that was picked while Android had killed the app, or null. */
  recoverPick: async () => keepPicked(await ImagePicker.getPendingResultAsync()),
  uriOf: (photo) => fileOf(photo).uri,
  /** What a FormData takes to send the photo. */
  partOf: (photo) => ({ uri: fileOf(photo).uri, name: 'receipt.jpg', type: 'image/jpeg' }),
  remove: (photo) => {
    const file = fileOf(photo);
    if (file.exists) file.delete();
  },
};
