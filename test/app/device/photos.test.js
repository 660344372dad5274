import { Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import photos from '../../../src/device/photos';

/** The phone's files by uri. */
const mockDisk = new Map();

jest.mock('expo-file-system', () => ({
  Paths: {},
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get exists() {
      return mockDisk.has(this.uri);
    }
    get size() {
      return mockDisk.get(this.uri).size;
    }
    delete() {
      if (!mockDisk.delete(this.uri)) throw new Error('The file does not exist');
    }
    async move(directory) {
      mockDisk.set(`${directory}/${this.name}`, mockDisk.get(this.uri));
      this.delete();
      this.uri = `${directory}/${this.name}`;
    }
  },
}));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const imageOf = ({ width, height, bytesPerPixel }) => ({
  width,
  height,
  bytesPerPixel,
  release: () => {},
  saveAsync: async ({ format, compress }) => {
    const uri = `file:///cache/${width}-${compress}.jpg`;
    mockDisk.set(uri, { format, width, size: width * height * bytesPerPixel * compress });
    return { uri, width, height };
  },
});

ImageManipulator.manipulate = (source) => {
  let picture = mockDisk.get(source) ?? source;
  return {
    resize: ({ width }) => {
      picture = { ...picture, width, height: (picture.height * width) / picture.width };
    },
    renderAsync: async () => imageOf(picture),
    release: () => {},
  };
};

const picked = ({ name = 'photo.jpg', width = 3000, height = 4000, bytesPerPixel = 0.2 } = {}) => {
  const uri = `file:///cache/ImagePicker/${name}`;
  mockDisk.set(uri, { width, height, bytesPerPixel });
  return { canceled: false, assets: [{ uri, width, height }] };
};

const pickFromGallery = (photo) => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(picked(photo));
  return photos.pick('gallery');
};

const fileOf = (photo) => mockDisk.get(photos.uriOf(photo));

beforeEach(() => {
  mockDisk.clear();
  Paths.document = 'file:///documents';
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test('keeps a camera photo in the documents folder, and nothing in the cache', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(picked({ bytesPerPixel: 1 }));

  const photo = await photos.pick('camera');

  expect([...mockDisk.keys()]).toEqual([`file:///documents/${photo}`]);
});

test.each([0.2, 0.7, 1, 3])(
  'brings a photo of %d bytes a pixel under 800 KB',
  async (bytesPerPixel) => {
    const photo = await pickFromGallery({ bytesPerPixel });

    expect(fileOf(photo).size).toBeLessThan(800_000);
  }
);

test('leaves an ordinary photo large enough to read', async () => {
  const photo = await pickFromGallery({ width: 3000, height: 4000 });

  expect(fileOf(photo).width).toBeGreaterThan(1200);
});

test('does not enlarge a small photo', async () => {
  const photo = await pickFromGallery({ width: 480, height: 640 });

  expect(fileOf(photo).width).toBe(480);
});

test('turns a HEIC photo into a JPEG', async () => {
  const photo = await pickFromGallery({ name: 'IMG_0042.heic' });

  expect(fileOf(photo).format).toBe('jpeg');
});

test('gives null when the picker is closed', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pick('gallery')).toBeNull();
});

test('reports a denied camera', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(photos.pick('camera')).rejects.toMatchObject({ code: 'camera_denied' });
});

test("reports Android 9's denied storage as a denied camera", async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  await expect(photos.pick('camera')).rejects.toMatchObject({ code: 'camera_denied' });
});

test('recovers the photo that was taken while the app was dead', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(picked());

  const photo = await photos.recoverPick();

  expect([...mockDisk.keys()]).toEqual([`file:///documents/${photo}`]);
});

test('recovers nothing when no photo was taken', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(null);

  expect(await photos.recoverPick()).toBeNull();
});

test("sends a photo from where the app's folder is after an update", async () => {
  const photo = await pickFromGallery();

  Paths.document = 'file:///moved';

  expect(photos.partOf(photo)).toEqual({
    uri: `file:///moved/${photo}`,
    name: 'receipt.jpg',
    type: 'image/jpeg',
  });
});

test('removes a photo, also when asked twice', async () => {
  const photo = await pickFromGallery();

  photos.remove(photo);
  photos.remove(photo);

  expect(mockDisk.size).toBe(0);
});
