import { randomUUID } from 'node:crypto';

// One white pixel, as a PNG that the real server takes.
const PIXEL =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWP4//8/AAX+Av5Y8msOAAAAAElFTkSuQmCC';

export const createFakePhotos = () => {
  const files = new Set();
  let unclaimedPhoto = null;

  const newPhoto = () => {
    const photo = `${randomUUID()}.jpg`;
    files.add(photo);
    return photo;
  };
  const pick = jest.fn(async () => newPhoto());

  return {
    pick,
    recoverPick: async () => {
      const photo = unclaimedPhoto;
      unclaimedPhoto = null;
      return photo;
    },
    uriOf: (photo) => `file:///documents/${photo}`,
    partOf: (photo) => {
      if (!files.has(photo)) throw new Error(`${photo} was deleted`);
      return new Blob([Buffer.from(PIXEL, 'base64')], { type: 'image/png' });
    },
    remove: (photo) => files.delete(photo),

    files,
    denyCamera: () => pick.mockRejectedValueOnce({ code: 'camera_denied' }),
    /** The next photo is taken, but its answer never reaches this run of the app. */
    dieDuringNextPick: () =>
      pick.mockImplementationOnce(() => {
        unclaimedPhoto = newPhoto();
        return new Promise(() => {});
      }),
  };
};
